import { createBooking } from "@dev/mock-server/factories/bookings";
import { setNow } from "@test/device";
import { completeSignIn, findQrCode, pressButton, selectTab } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { createInstant, listDates } from "@/domain/time";

const CARD_NAME = /^İskele Balık, Table/;

function createBookingAt(date, time = "19:30", overrides = {}) {
  return createBooking({ startAt: createInstant(date, time).toISOString(), ...overrides });
}

function renderBookings(bookings, state = {}) {
  return renderApp({ path: "/bookings", signedIn: true, state: { bookings, ...state } });
}

function findCard(name: string | RegExp = CARD_NAME) {
  return screen.findByRole("button", { name });
}

test("acceptance check 10: offline, the cached list shows with a banner and Cancel is disabled", async () => {
  const { restartApp } = await renderBookings([createBooking()]);
  await findCard();

  await restartApp({ network: "offline" });

  expect(await screen.findByText("You’re offline. Your tickets still work.")).toBeOnTheScreen();
  await pressButton(CARD_NAME);
  expect(await screen.findByRole("button", { name: "Cancel" })).toBeDisabled();
});

test("bookings and QR codes survive a failed refresh and an offline restart", async () => {
  const { server, restartApp } = await renderBookings([createBooking()]);
  await findCard();
  server.state.fault = { code: "internal_error", route: "GET /bookings" };
  await restartApp();
  await screen.findByRole("button", { name: "Try again" });

  await restartApp({ network: "offline" });
  await pressButton(CARD_NAME);

  expect(await findQrCode()).toBeOnTheScreen();
});

test("a stay's card names its hotel", async () => {
  const stay = { kind: "room", checkIn: "2027-06-18", checkOut: "2027-06-20" };
  await renderBookings([
    createBookingAt("2027-06-18", "15:00", { ...stay, title: "Loft", venueName: "Meltem Palas" }),
  ]);

  expect(await findCard(/^Loft/)).toHaveTextContent(/Meltem Palas/);
});

test("a guest sees their bookings after signing in", async () => {
  await renderApp({ path: "/bookings", state: { bookings: [createBooking()] } });

  await pressButton("Sign in");
  await completeSignIn();

  expect(await findCard()).toBeOnTheScreen();
});

test("an empty list leads to Explore", async () => {
  await renderBookings([]);
  await screen.findByText("No bookings yet – explore");

  await pressButton("Start exploring");

  expect(await screen.findByRole("tab", { name: "Explore", selected: true })).toBeOnTheScreen();
});

describe("Upcoming", () => {
  test("groups bookings under one heading for each period", async () => {
    const dates = ["2027-06-10", "2027-06-12", "2027-06-13", "2027-06-14", "2027-07-03"];

    await renderBookings(dates.map(date => createBookingAt(date)));

    await screen.findByRole("heading", { name: "July 2027" });
    const headings = screen.getAllByRole("heading").map(heading => heading.props.children);
    expect(headings).toEqual(["My bookings", "Today", "This week", "Next week", "July 2027"]);
  });

  test("lists a table after midnight under its evening, and names both days", async () => {
    await renderBookings([createBookingAt("2027-06-11", "00:30", { serviceDate: "2027-06-10" })]);

    expect(await findCard(/00:30, Thursday night into Friday/)).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
  });

  test("keeps a booking in progress until it ends, even offline", async () => {
    const { restartApp } = await renderBookings([createBookingAt("2027-06-10", "11:00")]);
    await findCard();
    await restartApp({ network: "offline" });
    await findCard();

    setNow(createInstant("2027-06-10", "13:00"));

    expect(await screen.findByText("No bookings yet – explore")).toBeOnTheScreen();
  });

  test("shows the venue's answer on returning to the tab", async () => {
    const booking = createBooking({ status: "pending" });
    await renderBookings([booking]);
    await findCard(/Pending$/);
    await selectTab("Home");
    booking.status = "confirmed";

    await selectTab("Bookings");

    expect(await findCard(/Confirmed$/)).toBeOnTheScreen();
  });
});

describe("Past", () => {
  test("gains a cancelled booking at once, without a refresh", async () => {
    const { server } = await renderBookings([createBooking()]);
    await selectTab("Past");
    await screen.findByText("No past bookings");
    await selectTab("Upcoming");
    await pressButton(CARD_NAME);
    server.state.fault = { code: "timeout", route: "GET /bookings" };

    await pressButton("Cancel");
    await pressButton("Cancel booking");
    await pressButton("Back");

    expect(await screen.findByText("No bookings yet – explore")).toBeOnTheScreen();
    await selectTab("Past");
    expect(await findCard(/Cancelled$/)).toBeOnTheScreen();
  });

  test("requests the next page at the end of the list", async () => {
    const bookings = listDates("2027-05-01", 21).map(date => createBookingAt(date));
    const { server } = await renderBookings(bookings);
    await selectTab("Past");

    await fireEventAsync(await findCard(/21 May/), "endReached");

    await waitFor(() => {
      const cursors = server.getRequests("GET /bookings").map(({ query }) => query.cursor);
      expect(cursors).toContain(bookings[1].id);
    });
  });
});
