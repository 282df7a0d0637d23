import { createVenue } from "@dev/mock-server/factories/catalogue";
import { createBoat, createSessionAt } from "@dev/mock-server/factories/events";
import { createMapGraph, createMapNode, getNodeLocation } from "@dev/mock-server/factories/map";
import { findQrCode, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

const node = createMapNode("pier");
const pier = createVenue({ type: "boat", name: "Ferry Pier", ...getNodeLocation(node) });

function renderBoat(overrides = {}) {
  const boat = createBoat({ venueId: pier.id, ...overrides });
  const state = {
    venues: [pier],
    events: [boat],
    eventSessions: [createSessionAt(boat, "2027-06-12", "11:00")],
    mapGraph: createMapGraph({ nodes: [node] }),
  };
  return renderApp({ path: `/events/${boat.id}`, signedIn: true, state });
}

test("shows the pier, the boarding time, the duration and step-free boarding", async () => {
  await renderBoat();

  expect(
    await screen.findByRole("radio", { name: /11:00–12:30, Boarding 10:45/ }),
  ).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/Leaves from\s*Ferry Pier/);
  expect(screen.getByText("1 h 30 min")).toBeOnTheScreen();
  expect(screen.getByText("Step-free boarding")).toBeOnTheScreen();
});

test("says when boarding has steps", async () => {
  await renderBoat({ boat: { type: "transfer", boardingMinutes: 10, stepFreeBoarding: false } });

  expect(await screen.findByText("Boarding has steps")).toBeOnTheScreen();
});

test("directions lead to the pier", async () => {
  await renderBoat();

  await pressButton("Directions to the pier");

  expect(await screen.findByRole("button", { name: /^To.*Ferry Pier/ })).toBeOnTheScreen();
});

test("a boat is booked like an event", async () => {
  const { server } = await renderBoat();

  await pressButton("Reserve 2 places");

  await findQrCode();
  expect(server.getRequests("POST /bookings")[0].body).toMatchObject({ kind: "boat", guests: 2 });
});
