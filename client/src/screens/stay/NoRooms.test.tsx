import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { createHotelFixture } from "@test/stay";
import { screen } from "@testing-library/react-native";

test("a party too large for every room is asked for fewer guests, not for other dates", async () => {
  const { state } = createHotelFixture([{ maxGuests: 2 }]);
  await renderApp({ path: "/rooms?checkIn=2027-06-18&checkOut=2027-06-20&adults=3", state });
  await screen.findByText("Too many guests for one room");

  await pressButton("Change guests");
  await pressButton("Remove an adult");
  await pressButton("Done");

  expect(await screen.findByText("Waterfront Room")).toBeOnTheScreen();
});
