import { createSessionBooking } from "@dev/mock-server/factories/bookings";
import { createVenue } from "@dev/mock-server/factories/catalogue";
import { createPackage, createSessionAt } from "@dev/mock-server/factories/events";
import { pressButton, selectRadio } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";

const venue = createVenue({ type: "family" });
const event = createPackage({ venueId: venue.id });

/** The booking holds the last 3 places of the 12:00 session. */
function createState() {
  const eventSessions = [
    createSessionAt(event, "2027-06-12", "12:00", { remainingCapacity: 0 }),
    createSessionAt(event, "2027-06-13", "15:00"),
  ];
  const booking = createSessionBooking(venue, event, eventSessions[0], {
    guests: 3,
    children: 1,
    childAges: [6],
    note: "No nuts",
  });
  return { venues: [venue], events: [event], eventSessions, bookings: [booking] };
}

async function openModifyForm() {
  const state = createState();
  const { server } = await renderApp({
    path: `/bookings/${state.bookings[0].id}`,
    signedIn: true,
    state,
  });
  await pressButton("Modify");
  return server;
}

test("the booking's own places count as free", async () => {
  await openModifyForm();

  expect(await screen.findByRole("radio", { name: /Your booking, 3 places left/ })).toBeChecked();
  expect(screen.getByRole("button", { name: "Save changes" })).toBeEnabled();
});

test("moving to another session keeps the party, the ages and the note", async () => {
  const server = await openModifyForm();

  await selectRadio(/15:00/);
  await pressButton("Save changes");

  expect(await screen.findByText("Your booking has been updated")).toBeOnTheScreen();
  expect(server.getRequests(`PATCH /bookings/${server.state.bookings[0].id}`)[0].body).toEqual({
    refId: server.state.eventSessions[1].id,
    guests: 3,
    children: 1,
    childAges: [6],
    note: "No nuts",
  });
});

test("going back with an edited note asks first", async () => {
  await openModifyForm();
  await fireEventAsync.changeText(await screen.findByDisplayValue("No nuts"), "No nuts or eggs");

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /^Keep/ })).toBeOnTheScreen();
});

test("a guest who follows a link to a change is asked to sign in", async () => {
  const state = createState();
  await renderApp({ path: `/events/${event.id}?bookingId=${state.bookings[0].id}`, state });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
