import { createTableSlot } from "@dev/mock-server/factories/availability";
import { createVenue } from "@dev/mock-server/factories/catalogue";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";

const venue = createVenue();

test("books the chosen time and opens its ticket", async () => {
  const state = { venues: [venue], tableSlots: [createTableSlot({ venueId: venue.id })] };
  await renderApp({ path: `/venues/${venue.id}/table?date=2027-06-12`, signedIn: true, state });

  await fireEventAsync.press(await screen.findByRole("radio", { name: "19:30" }));
  await pressButton("Confirm");

  expect(await screen.findByRole("img", { name: "QR code" })).toBeOnTheScreen();
});
