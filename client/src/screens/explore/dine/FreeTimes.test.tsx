import { createTableSlot } from "@dev/mock-server/factories/availability";
import { createVenue } from "@dev/mock-server/factories/catalogue";
import type { TableSlot } from "@meltem/api-client";
import { setNetwork } from "@test/device";
import { completeSignIn, pressButton, selectRadio } from "@test/interactions";
import type { LaunchOptions } from "@test/launchApp";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { createInstant } from "@/domain/time";

const TODAY = "2027-06-10";
const TOMORROW = "2027-06-11";

const iskele = createVenue({ name: "İskele" });
const forno = createVenue({ name: "Forno" });

function createSlot(time: string, overrides: Partial<TableSlot> = {}) {
  return createTableSlot({ venueId: iskele.id, date: TODAY, time, ...overrides });
}

async function findTable(tableSlots: TableSlot[], { state, ...options }: LaunchOptions = {}) {
  const app = await renderApp({
    ...options,
    state: { venues: [iskele, forno], tableSlots, ...state },
  });
  await pressButton("Find a table");
  return app;
}

function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

test("a table takes three taps from Home: Find a table, a time, Confirm", async () => {
  const slot = createSlot("19:30");
  const { server } = await renderApp({
    signedIn: true,
    state: { venues: [iskele], tableSlots: [slot] },
  });

  await pressButton("Find a table");
  await pressButton("Reserve 19:30 at İskele");
  await pressButton("Confirm");

  expect(await screen.findByText("Confirmed")).toBeOnTheScreen();
  expect(server.state.bookings).toMatchObject([{ refId: slot.id, guests: 2, status: "confirmed" }]);
});

test("a guest who taps a time signs in and finds it selected", async () => {
  await findTable([createSlot("19:00"), createSlot("19:30")]);

  await pressButton("Reserve 19:30 at İskele");
  await completeSignIn();

  expect(await screen.findByRole("radio", { name: "19:30" })).toBeChecked();
});

test("one request gives every card its times", async () => {
  const { server } = await findTable([
    createSlot("19:30"),
    createSlot("20:00", { venueId: forno.id }),
  ]);

  expect(await findButton("Reserve 19:30 at İskele")).toBeOnTheScreen();
  expect(await findButton("Reserve 20:00 at Forno")).toBeOnTheScreen();
  expect(server.getRequests("GET /tables/slots")).toHaveLength(1);
});

test("the search moves on to tomorrow when nothing is left today", async () => {
  await findTable([createSlot("22:00"), createSlot("19:00", { date: TOMORROW })], {
    now: createInstant(TODAY, "21:45"),
  });

  expect(await findButton("Reserve 19:00 at İskele")).toBeOnTheScreen();
  expect(screen.getByText("Tomorrow · 2")).toBeOnTheScreen();
  expect(screen.getByText(/No tables are left today/)).toBeOnTheScreen();
});

test("a slot after midnight keeps the search on tonight, and names both days", async () => {
  await findTable([createSlot("00:30")], { now: createInstant(TODAY, "23:30") });

  expect(await findButton("Reserve 00:30 at İskele, Thursday night into Friday")).toBeOnTheScreen();
  expect(screen.getByText("Tonight · 2")).toBeOnTheScreen();
});

test("a chosen date and party size replace the times", async () => {
  await findTable([
    createSlot("19:30"),
    createSlot("20:00", { date: TOMORROW, remainingCapacity: 2 }),
    createSlot("21:00", { date: TOMORROW }),
  ]);

  await pressButton(/^Date and guests/);
  await selectRadio("Friday 11 June");
  await pressButton("Add a guest");
  await pressButton("Show free times");

  expect(await findButton(/^Reserve /)).toHaveTextContent("21:00");
});

test("a later date is chosen in the calendar above the sheet", async () => {
  await findTable([createSlot("19:30"), createSlot("21:00", { date: "2027-06-28" })]);

  await pressButton(/^Date and guests/);
  await pressButton("Calendar");
  await pressButton("28 June 2027");
  await pressButton("Show free times");

  expect(await findButton("Reserve 21:00 at İskele")).toBeOnTheScreen();
});

test("the meal filter also filters the times", async () => {
  await findTable([createSlot("13:00", { meal: "lunch" }), createSlot("19:30")]);

  await pressButton("Meal");
  await fireEventAsync.press(await screen.findByRole("checkbox", { name: "Dinner" }));
  await pressButton("Show 2 results");

  expect(await findButton(/^Reserve /)).toHaveTextContent("19:30");
});

test("a full restaurant leads to its other days", async () => {
  await findTable(
    [createSlot("19:30"), createSlot("20:00", { venueId: forno.id, date: TOMORROW })],
    { signedIn: true },
  );

  await pressButton("Other days at Forno");

  expect(await findButton("Next free day: Fri 11 June")).toBeOnTheScreen();
});

test("a bar welcomes walk-ins in place of times", async () => {
  await findTable([], { state: { venues: [createVenue({ type: "bar" })] } });

  expect(await screen.findByText("Walk-ins welcome")).toBeOnTheScreen();
});

test("a failed request for times can be retried", async () => {
  const { server } = await findTable([createSlot("19:30")], {
    state: { fault: { code: "internal_error", route: "GET /tables/slots" } },
  });
  await screen.findByText("Free times didn’t load");

  server.state.fault = null;
  await pressButton("Try again");

  expect(await findButton("Reserve 19:30 at İskele")).toBeOnTheScreen();
});

test("going offline withdraws the times and says why", async () => {
  await findTable([createSlot("19:30")]);
  await findButton("Reserve 19:30 at İskele");

  setNetwork("offline");

  expect(await screen.findByText(/Free times will appear when you reconnect/)).toBeOnTheScreen();
  expect(screen.queryAllByText("19:30")).toHaveLength(0);
});
