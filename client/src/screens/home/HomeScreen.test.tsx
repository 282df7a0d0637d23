import { createEventSession } from "@dev/mock-server/factories/availability";
import { createBooking } from "@dev/mock-server/factories/bookings";
import {
  createAmenity,
  createEvent,
  createProgramme,
  createVenue,
} from "@dev/mock-server/factories/catalogue";
import type { Event } from "@meltem/api-client";
import { setNow } from "@test/device";
import { findQrCode, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen, waitFor } from "@testing-library/react-native";
import { createInstant } from "@/domain/time";

const venue = createVenue({ name: "Günbatımı", featured: true });
const stage = createVenue({ name: "Amphitheatre", type: "attraction" });

function createEventOn(date: string, overrides: Partial<Event>) {
  const event = createEvent({ venueId: stage.id, ...overrides });
  const startsAt = createInstant(date, "21:00").toISOString();
  return { event, session: createEventSession({ eventId: event.id, startsAt }) };
}

function createState(...schedule: ReturnType<typeof createEventOn>[]) {
  return {
    venues: [venue, stage],
    events: schedule.map(({ event }) => event),
    eventSessions: schedule.map(({ session }) => session),
  };
}

test.each([
  ["01:00", "Good evening"],
  ["08:00", "Good morning"],
  ["12:00", "Good afternoon"],
])("at %s in Istanbul, Home shows that day's date and %j", async (time, expectedGreeting) => {
  await renderApp({ now: createInstant("2027-06-12", time) });

  expect(screen.getByRole("heading", { name: expectedGreeting })).toBeOnTheScreen();
  expect(screen.getByText("Saturday 12 June")).toBeOnTheScreen();
});

test("This week holds the events of the next seven days, without boats", async () => {
  const state = createState(
    createEventOn("2027-06-16", { title: "Sunset Jazz" }),
    createEventOn("2027-06-17", { title: "Sunset Cinema" }),
    createEventOn("2027-06-11", { title: "Sunset Cruise", kind: "boat" }),
  );

  await renderApp({ state });

  expect(await screen.findByText(/^Sunset/)).toHaveTextContent("Sunset Jazz");
});

test("the running programme is shown rather than a past or later one", async () => {
  const programmes = [
    createProgramme({ title: "Spring Fair", startDate: "2027-04-01", endDate: "2027-04-09" }),
    createProgramme({ title: "Summer Fair", startDate: "2027-06-01", endDate: "2027-06-10" }),
    createProgramme({ title: "Autumn Fair", startDate: "2027-10-01", endDate: "2027-10-09" }),
  ];

  await renderApp({ state: { programmes } });

  expect(await screen.findByText(/ Fair$/)).toHaveTextContent("Summer Fair");
});

test.each([
  ["Account", "Account"],
  ["Notifications", "Notifications"],
  ["Plan your day", "Suggest a day"],
  ["Getting here", "Getting here"],
])("the button %j opens the screen %j", async (buttonText, expectedTitle) => {
  await renderApp();

  await pressButton(new RegExp(buttonText));

  expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

test("a featured venue opens its detail", async () => {
  await renderApp({ state: createState() });

  await pressButton(/^Günbatımı/);

  expect(await screen.findByText(venue.description)).toBeOnTheScreen();
});

test("the next booking's QR code is one tap away", async () => {
  await renderApp({ signedIn: true, state: { bookings: [createBooking()] } });

  await pressButton(/^Your next booking/);

  expect(await findQrCode()).toBeOnTheScreen();
});

test("an amenity shortcut opens the amenities of its kind", async () => {
  const amenities = [createAmenity({ kind: "atm", title: "Bazaar cash machine" })];
  await renderApp({ state: { amenities } });

  await pressButton("ATM");

  expect(await screen.findByText("Bazaar cash machine")).toBeOnTheScreen();
});

test("a repeat launch shows Home from the cache while no request is answered", async () => {
  const state = {
    ...createState(createEventOn("2027-06-12", { title: "Sunset Jazz" })),
    bookings: [createBooking()],
  };
  const cachedTexts = ["Sunset Jazz", "Günbatımı", "Your next booking"];
  const { server, restartApp } = await renderApp({ signedIn: true, state });
  for (const text of cachedTexts) await screen.findByText(text);
  server.state.fault = { code: "timeout" };
  setNow(createInstant("2027-06-11", "09:00"));

  await restartApp();

  for (const text of cachedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryAllByRole("progressbar")).toHaveLength(0);
});

test("one retry loads every section after a failed first launch", async () => {
  const { server } = await renderApp({
    state: {
      ...createState(),
      amenities: [createAmenity({ kind: "atm" })],
      fault: { code: "internal_error" },
    },
  });
  await screen.findByText("This didn’t load");

  server.state.fault = null;
  await pressButton("Try again");

  expect(await screen.findByText("Günbatımı")).toBeOnTheScreen();
  expect(await screen.findByText("ATM")).toBeOnTheScreen();
});

test("an empty catalogue leaves only the visitor information, with no empty sections", async () => {
  await renderApp();

  await waitFor(() => expect(screen.queryAllByRole("progressbar").length).toBe(0));

  expect(screen.getAllByRole("heading").map(heading => heading.props.children)).toEqual([
    "Good afternoon",
    "Your visit",
  ]);
  expect(screen.getByText("Admission is free")).toBeOnTheScreen();
  expect(screen.getByText("Pets are welcome")).toBeOnTheScreen();
});
