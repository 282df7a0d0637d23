import { createEventSession, createTableSlot } from "@dev/mock-server/factories/availability";
import {
  createDailyHours,
  createEvent,
  createHotel,
  createRoomType,
  createVenue,
} from "@dev/mock-server/factories/catalogue";
import type { Venue } from "@meltem/api-client";
import { completeSignIn, pressButton } from "@test/interactions";
import type { LaunchOptions } from "@test/launchApp";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { createInstant } from "@/domain/time";

function renderVenue(venue: Venue, { state, ...options }: LaunchOptions = {}) {
  return renderApp({
    ...options,
    path: `/venues/${venue.id}`,
    state: { venues: [venue], ...state },
  });
}

function createScheduledEvents(venue: Venue, titles: string[]) {
  const events = titles.map(title =>
    createEvent({ venueId: venue.id, title, description: `About ${title}` }),
  );
  return { events, eventSessions: events.map(event => createEventSession({ eventId: event.id })) };
}

describe("opening hours", () => {
  test("acceptance check 7: a venue open 10:00–02:00 shows Open now at 01:00 Istanbul time", async () => {
    const venue = createVenue({ openingHours: createDailyHours("10:00", "02:00") });

    await renderVenue(venue, { now: "2027-06-11T01:00:00+03:00" });

    expect(await screen.findByText("Open now")).toBeOnTheScreen();
  });

  test("after midnight it shows the hours of the evening that is still running", async () => {
    const openingHours = [
      { weekday: 4, opens: "10:00", closes: "02:00", closesNextDay: true },
      { weekday: 5, opens: "09:00", closes: "17:00", closesNextDay: false },
    ];

    await renderVenue(createVenue({ openingHours }), { now: "2027-06-11T01:00:00+03:00" });

    expect(await screen.findByRole("button", { name: /^Thursday, 10:00–02:00/ })).toBeOnTheScreen();
  });

  test("between two periods it is closed, says when it opens and lists both", async () => {
    const openingHours = [
      ...createDailyHours("12:00", "15:00"),
      ...createDailyHours("18:00", "23:00"),
    ];

    await renderVenue(createVenue({ openingHours }), { now: "2027-06-10T16:00:00+03:00" });

    expect(await screen.findByText("Opens at 18:00")).toBeOnTheScreen();
    expect(screen.getByText(/closed now/)).toBeOnTheScreen();
    expect(screen.getByText("12:00–15:00, 18:00–23:00")).toBeOnTheScreen();
  });

  test.each([
    ["22:45", /Closes soon/],
    ["23:00", /opens tomorrow at 12:00/],
  ])("at %s a venue that closes at 23:00 shows %s", async (time, expectedText) => {
    const venue = createVenue({ openingHours: createDailyHours("12:00", "23:00") });

    await renderVenue(venue, { now: createInstant("2027-06-10", time) });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("the week's hours name this week's and later holidays", async () => {
    const openingExceptions = [
      { date: "2027-06-12", label: "Marina Day", periods: [] },
      { date: "2027-08-30", label: "Victory Day", periods: [] },
    ];
    await renderVenue(createVenue({ openingExceptions }));

    await pressButton("Today, 12:00–23:00");

    expect(screen.getByLabelText("Friday, 12:00–23:00")).toBeOnTheScreen();
    expect(screen.getByLabelText("Saturday, Marina Day, Closed")).toBeOnTheScreen();
    expect(screen.getByLabelText("Mon 30 August, Victory Day, Closed")).toBeOnTheScreen();
  });
});

describe("booking", () => {
  test("acceptance check 1: Reserve asks a guest to sign in, then opens the slot picker", async () => {
    const venue = createVenue();
    const tableSlots = [createTableSlot({ venueId: venue.id, date: "2027-06-10", time: "19:30" })];
    await renderVenue(venue, { state: { tableSlots } });

    await pressButton("Reserve a table");
    await completeSignIn();

    expect(await screen.findByRole("radio", { name: "19:30" })).toBeOnTheScreen();
  });

  test.each(["bar", "cafe"] as const)("a %s welcomes walk-ins and takes no booking", async type => {
    await renderVenue(createVenue({ type }));

    expect(await screen.findByText("Walk-ins welcome")).toBeOnTheScreen();
    expect(screen.queryAllByText("Reserve a table")).toHaveLength(0);
  });

  test("a hotel lists its room types and offers to book one", async () => {
    await renderVenue(createHotel({ roomTypes: [createRoomType({ name: "Harbour Suite" })] }));

    expect(await screen.findByText("Harbour Suite")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Book a room" })).toBeEnabled();
  });

  test("a family venue with one activity opens it directly", async () => {
    const venue = createVenue({ type: "family" });
    await renderVenue(venue, { state: createScheduledEvents(venue, ["Pottery"]) });

    await pressButton("Book an activity");

    expect(await screen.findByText("About Pottery")).toBeOnTheScreen();
  });

  test("activities that failed to load can be retried", async () => {
    const venue = createVenue({ type: "family" });
    const fault = { code: "internal_error", route: "GET /event-sessions" } as const;
    const { server } = await renderVenue(venue, {
      state: { ...createScheduledEvents(venue, ["Pottery"]), fault },
    });
    await screen.findByRole("heading", { name: "This didn’t load" });

    server.state.fault = null;
    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: "Book an activity" })).toBeOnTheScreen();
  });

  test("a pier with several boats asks which to book", async () => {
    const venue = createVenue({ type: "boat" });
    await renderVenue(venue, { state: createScheduledEvents(venue, ["Sea Taxi", "Gulet"]) });

    await pressButton("Book a boat");
    await screen.findByRole("heading", { name: "What would you like to book?" });
    await pressButton(/^Gulet/);

    expect(await screen.findByText("About Gulet")).toBeOnTheScreen();
  });
});

test("only events with an upcoming session are listed", async () => {
  const venue = createVenue();
  const { events, eventSessions } = createScheduledEvents(venue, ["Piano Night"]);
  const endedEvent = createEvent({ venueId: venue.id, title: "Tango Night" });

  await renderVenue(venue, { state: { events: [...events, endedEvent], eventSessions } });

  expect(await screen.findByText(/ Night$/)).toHaveTextContent("Piano Night");
});

test.each([
  ["Call, +90 252 000 00 01", "tel:+902520000001"],
  ["Send an email, fish@example.com", "mailto:fish@example.com"],
])("the row %j opens %s", async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderVenue(createVenue({ phone: "+902520000001", email: "fish@example.com" }));

  await pressButton(name);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test.each(["Directions", "Add to plan"])("the button %j opens its own view", async name => {
  await renderVenue(createVenue(), { signedIn: true });

  await pressButton(name);

  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
});

test("sharing sends the venue's name and deep link", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const venue = createVenue({ name: "İskele Balık" });
  await renderVenue(venue);

  await pressButton("Share");

  expect(share).toHaveBeenCalledWith({
    message: `İskele Balık · Meltem\nmeltem://venues/${venue.id}`,
  });
});

test("a link to a removed venue says so", async () => {
  await renderApp({ path: `/venues/${createVenue().id}` });

  expect(await screen.findByText("We couldn’t find that")).toBeOnTheScreen();
});

test("a link to a removed venue leads on to Explore", async () => {
  await renderApp({ path: `/venues/${createVenue().id}` });

  await pressButton("Start exploring");

  expect(await screen.findByRole("heading", { name: "Explore" })).toBeOnTheScreen();
});
