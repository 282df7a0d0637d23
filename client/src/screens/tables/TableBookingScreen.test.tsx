import { randomUUID } from "node:crypto";
import { createTableSlot } from "@dev/mock-server/factories/availability";
import { createTableBooking } from "@dev/mock-server/factories/bookings";
import { createVenue } from "@dev/mock-server/factories/catalogue";
import { setNow } from "@test/device";
import {
  completeSignIn,
  findQrCode,
  pressButton,
  selectRadio,
  selectTab,
} from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { renderTableBooking } from "@test/renderTableBooking";
import { setTimeZone } from "@test/timeZone";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { createInstant } from "@/domain/time";

const NOTE_LABEL = "Note for the restaurant (optional)";

function listTimes() {
  return screen
    .queryAllByRole("radio", { name: /^\d\d:\d\d/ })
    .map(tile => tile.props.accessibilityLabel);
}

test("acceptance check 1: a guest cannot book, and returns to the slot picker after signing in", async () => {
  const venue = createVenue();
  const slots = [{ date: "2027-06-10" }];
  await renderTableBooking({ venue, slots, path: `/venues/${venue.id}`, signedIn: false });

  await pressButton("Reserve a table");
  expect(await screen.findByText("Sign in to reserve your table")).toBeOnTheScreen();
  await completeSignIn();

  expect(await screen.findByRole("radio", { name: "19:30" })).toBeOnTheScreen();
});

describe("acceptance check 4: table capacity", () => {
  test("a request for 4 is rejected once 8 of 10 seats are booked, and the slot disappears", async () => {
    const { server, tableSlots } = await renderTableBooking({
      slots: [{ time: "19:30", remainingCapacity: 10 }, { time: "20:00" }],
      params: "date=2027-06-12&partySize=4",
    });
    await selectRadio("19:30");
    tableSlots[0].remainingCapacity = 2;

    await pressButton("Confirm");

    expect(await screen.findByText("Just taken, pick another")).toBeOnTheScreen();
    await waitFor(() => expect(listTimes()).toEqual(["20:00"]));
    expect(server.state.bookings).toEqual([]);
  });

  test("a slot with 2 free seats disappears for a party of 3", async () => {
    await renderTableBooking({
      slots: [{ time: "19:30", remainingCapacity: 2 }, { time: "20:00" }],
    });
    await selectRadio("19:30");

    await pressButton("Add a guest");

    await waitFor(() => expect(listTimes()).toEqual(["20:00"]));
    expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
  });
});

test("books the chosen date, party size, time and note", async () => {
  const { server, tableSlots } = await renderTableBooking({ params: "" });
  await selectRadio("Saturday 12 June");
  await pressButton("Add a guest");
  await selectRadio("19:30");
  await fireEventAsync.changeText(screen.getByLabelText(NOTE_LABEL), " One high chair, please\n");

  await pressButton("Confirm");

  await findQrCode();
  expect(server.state.bookings).toMatchObject([
    { refId: tableSlots[0].id, guests: 3, note: "One high chair, please" },
  ]);
});

test("going back with a typed note asks first", async () => {
  await renderTableBooking();
  await fireEventAsync.changeText(await screen.findByLabelText(NOTE_LABEL), "A birthday");

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
});

test("a phone in New York books the date that was tapped", async () => {
  setTimeZone("America/New_York");
  const { server } = await renderTableBooking({
    now: "2027-08-20T02:00:00Z",
    slots: [{ date: "2027-08-27" }, { date: "2027-08-28" }, { date: "2027-08-29" }],
    params: "",
  });
  expect(new Date().getDate()).toBe(19);

  await pressButton("Calendar");
  await pressButton("28 August 2027");
  await selectRadio("19:30");
  await pressButton("Confirm");

  expect(await screen.findByLabelText("Date, Sat 28 August")).toBeOnTheScreen();
  expect(server.state.bookings).toMatchObject([{ serviceDate: "2027-08-28" }]);
});

describe("times", () => {
  test("at 23:00 only 23:15 is hidden, and the times after midnight name both days", async () => {
    await renderTableBooking({
      now: createInstant("2027-06-12", "23:00"),
      slots: [{ time: "23:15" }, { time: "00:00" }, { time: "00:30" }],
    });

    await waitFor(() =>
      expect(listTimes()).toEqual([
        "00:00, Saturday night into Sunday",
        "00:30, Saturday night into Sunday",
      ]),
    );
  });

  test("a time exactly 30 minutes away is offered until the minute passes", async () => {
    await renderTableBooking({ now: createInstant("2027-06-12", "19:00") });
    await screen.findByRole("radio", { name: "19:30" });

    setNow(createInstant("2027-06-12", "19:01"));

    await waitFor(() => expect(listTimes()).toEqual([]));
  });

  test("the previous evening's last time can still be picked after midnight", async () => {
    const now = createInstant("2027-06-13", "00:10");
    await renderTableBooking({ now, slots: [{ time: "01:00" }], params: "" });

    await selectRadio("Saturday 12 June");

    expect(await screen.findByRole("radio", { name: /^01:00/ })).toBeOnTheScreen();
  });

  test("a failed load can be retried", async () => {
    const fault = { code: "internal_error", route: "GET /tables/slots" } as const;
    const { server } = await renderTableBooking({ state: { fault } });
    await screen.findByText("This didn’t load");
    server.state.fault = null;

    await pressButton("Try again");

    expect(await screen.findByRole("radio", { name: "19:30" })).toBeOnTheScreen();
  });

  test("a full day offers the next day with a table", async () => {
    await renderTableBooking({
      slots: [{ date: "2027-06-13", remainingCapacity: 1 }, { date: "2027-06-14" }],
    });

    await pressButton("Next free day: Mon 14 June");

    expect(await screen.findByRole("radio", { name: "19:30" })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Monday 14 June" })).toBeChecked();
  });

  test("a full meal offers its waitlist", async () => {
    const { server } = await renderTableBooking({ slots: [{ remainingCapacity: 0 }] });

    await pressButton("Notify me");

    await waitFor(() =>
      expect(server.state.waitlistEntries).toMatchObject([
        { date: "2027-06-12", meal: "dinner", partySize: 2 },
      ]),
    );
  });

  test("a meal that is not served that day offers no waitlist", async () => {
    await renderTableBooking({ slots: [] });

    expect(await screen.findByText("Dinner can’t be booked on this day")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Notify me" })).not.toBeOnTheScreen();
  });

  test("says so when no later day has a table either", async () => {
    await renderTableBooking({ slots: [] });

    expect(await screen.findByText(/^No later day has a table either/)).toBeOnTheScreen();
  });
});

describe("meals", () => {
  const lunch = { meal: "lunch", time: "13:00" } as const;

  test("starts on the first meal that has a free time", async () => {
    const venue = createVenue({ meals: ["breakfast", "lunch", "dinner"] });

    await renderTableBooking({ venue, slots: [lunch, {}] });

    expect(await screen.findByRole("tab", { name: "Lunch", selected: true })).toBeOnTheScreen();
  });

  test("shows only the times of the chosen meal", async () => {
    await renderTableBooking({ slots: [lunch, {}] });

    await selectTab("Dinner");

    await waitFor(() => expect(listTimes()).toEqual(["19:30"]));
  });
});

describe("links", () => {
  test("preselect the date, party size and time", async () => {
    const id = randomUUID();

    await renderTableBooking({
      slots: [{ id }],
      params: `date=2027-06-12&partySize=4&slotId=${id}`,
    });

    expect(await screen.findByText("Sat 12 June, 19:30")).toBeOnTheScreen();
    expect(screen.getByText("Dinner for 4")).toBeOnTheScreen();
  });

  test.each(["date=soon&partySize=-1&meal=tea", "date=2020-01-01"])(
    "with %s fall back to today for two",
    async params => {
      await renderTableBooking({ params });

      expect(await screen.findByRole("radio", { name: "Thursday 10 June" })).toBeChecked();
      expect(screen.getByText("Dinner for 2")).toBeOnTheScreen();
    },
  );

  test("to a café say that it takes no table bookings", async () => {
    await renderTableBooking({ venue: createVenue({ type: "cafe", bookable: false }) });

    expect(await screen.findByText("No table bookings here")).toBeOnTheScreen();
  });
});

describe("changing a booking", () => {
  async function openChangeForm(party = { guests: 2, children: 0 }) {
    const venue = createVenue();
    const tableSlots = [
      createTableSlot({ venueId: venue.id, time: "19:30", remainingCapacity: 1 }),
      createTableSlot({ venueId: venue.id, time: "21:00" }),
    ];
    const booking = createTableBooking(venue, tableSlots[0], { ...party, note: "By the window" });
    const state = { venues: [venue], tableSlots, bookings: [booking] };
    const app = await renderApp({ path: `/bookings/${booking.id}`, signedIn: true, state });
    await pressButton("Modify");
    return app;
  }

  test("moves it to another time and keeps its note", async () => {
    const { server } = await openChangeForm();

    await selectRadio("21:00");
    await pressButton("Save changes");

    expect(await screen.findByLabelText("Time, 21:00")).toBeOnTheScreen();
    expect(server.state.bookings).toMatchObject([{ note: "By the window" }]);
  });

  test("changes how many of a family's guests are children", async () => {
    const { server } = await openChangeForm({ guests: 4, children: 2 });

    await pressButton("Remove a guest");
    await pressButton("Remove a child");
    await pressButton("Save changes");

    await screen.findByText("Your booking has been updated");
    expect(server.state.bookings).toMatchObject([{ guests: 3, children: 1 }]);
  });

  test("keeps an adult in a family's smaller party", async () => {
    const { server } = await openChangeForm({ guests: 3, children: 2 });

    await pressButton("Remove a guest");
    await pressButton("Save changes");

    await screen.findByText("Your booking has been updated");
    expect(server.state.bookings).toMatchObject([{ guests: 2, children: 1 }]);
  });

  test("counts its own seats as free", async () => {
    await openChangeForm();

    await pressButton("Add a guest");
    await pressButton("Save changes");

    expect(await screen.findByLabelText("Guests, 3")).toBeOnTheScreen();
  });
});
