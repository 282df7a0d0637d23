import { DEFAULT_ACCOUNT_ID } from "@dev/mock-server/factories/account";
import { createVenue } from "@dev/mock-server/factories/catalogue";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen, waitFor } from "@testing-library/react-native";

function renderWaitlist() {
  const venue = createVenue({ name: "İskele Balık" });
  const entry = {
    id: crypto.randomUUID(),
    userId: DEFAULT_ACCOUNT_ID,
    kind: "table",
    title: venue.name,
    venueId: venue.id,
    date: "2027-06-12",
    meal: "dinner",
    partySize: 4,
  };
  const state = { venues: [venue], waitlistEntries: [entry] };
  return renderApp({ path: "/waitlist", signedIn: true, state });
}

test("an entry opens the table search for its date and party", async () => {
  const { server } = await renderWaitlist();

  await pressButton("İskele Balık, Sat 12 June · Dinner, 4 guests");

  await waitFor(() =>
    expect(server.getRequests("GET /tables/slots").map(({ query }) => query)).toContainEqual(
      expect.objectContaining({ date: "2027-06-12", partySize: "4" }),
    ),
  );
});

test("cancelling the last alert empties the list", async () => {
  await renderWaitlist();

  await pressButton(/^Cancel alert, İskele Balık/);

  expect(await screen.findByText("You’re not waiting for anything")).toBeOnTheScreen();
});

test("a failed cancellation says so and keeps the entry", async () => {
  const { server } = await renderWaitlist();
  server.state.fault = { code: "internal_error", route: "DELETE /waitlist" };

  await pressButton(/^Cancel alert, İskele Balık/);

  await screen.findByText(/went wrong on our side/);
  expect(screen.getByRole("button", { name: /^İskele Balık, / })).toBeOnTheScreen();
});
