import { randomUUID } from "node:crypto";
import { createEventSession } from "@dev/mock-server/factories/availability";
import {
  createBooking,
  createSessionBooking,
  createStayBooking,
} from "@dev/mock-server/factories/bookings";
import {
  createEvent,
  createHotel,
  createRoomType,
  createVenue,
} from "@dev/mock-server/factories/catalogue";
import { completeSignIn, findQrCode, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { Linking, Share } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { createInstant } from "@/domain/time";

const NOTE_LABEL = "Note for the restaurant (optional)";
const CALL_BUTTON_NAME = /^Call \+90\s252\s000\s00\s01$/;
const ONE_HOUR_BEFORE_START = createInstant("2027-06-12", "18:30");

function renderBooking(booking, { state, ...options } = {}) {
  return renderApp({
    path: `/bookings/${booking.id}`,
    signedIn: true,
    state: { bookings: [booking], ...state },
    ...options,
  });
}

test("acceptance check 6: a late cancellation is blocked and the venue's phone is shown", async () => {
  const booking = createBooking();
  const { server } = await renderBooking(booking, { now: ONE_HOUR_BEFORE_START });

  await pressButton("Cancel");

  expect(await screen.findByRole("button", { name: CALL_BUTTON_NAME })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Cancel booking" })).not.toBeOnTheScreen();
  expect(server.getRequests(`PATCH /bookings/${booking.id}`)).toEqual([]);
});

test("a late change leads to a call to the venue", async () => {
  await renderBooking(createBooking(), { now: ONE_HOUR_BEFORE_START });

  await pressButton("Modify");
  await pressButton(CALL_BUTTON_NAME);

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+902520000001");
});

describe("the ticket", () => {
  test("has a QR code that holds only the booking code", async () => {
    await renderBooking(createBooking({ code: "K7MQ2XPD" }));

    expect((await findQrCode()).findByType(QRCode).props.value).toBe("K7MQ2XPD");
    expect(screen.getByText("K7MQ 2XPD")).toBeOnTheScreen();
  });

  test("of a stay shows its dates and times", async () => {
    await renderBooking(createStayBooking(createHotel(), createRoomType()));

    expect(await screen.findByLabelText("Check-in, Fri 18 June")).toBeOnTheScreen();
    expect(screen.getByLabelText("Check-out, Sun 20 June")).toBeOnTheScreen();
    expect(screen.getByText("Arrive from 15:00, leave by 12:00")).toBeOnTheScreen();
  });

  test("of a boat shows the pier, the boarding time and the access", async () => {
    const pier = createVenue({ type: "boat", name: "Ferry Pier" });
    const boat = { type: "trip", boardingMinutes: 15, stepFreeBoarding: true } as const;
    const event = createEvent({ kind: "boat", boat });

    await renderBooking(createSessionBooking(pier, event, createEventSession()));

    expect(await screen.findByLabelText("Boarding, 20:45")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Pier, Ferry Pier/ })).toBeOnTheScreen();
    expect(screen.getByText("Step-free boarding")).toBeOnTheScreen();
  });

  test("of a workshop shows the children's ages", async () => {
    const party = { guests: 2, children: 2, childAges: [4, 9] };

    await renderBooking(createBooking({ kind: "event", eventCategory: "kids", ...party }));

    expect(await screen.findByLabelText("Children, 2")).toBeOnTheScreen();
    expect(screen.getByText("4, 9")).toBeOnTheScreen();
  });

  test("of a family package shows the party and the price", async () => {
    const priceNote = "₺2,400 a family";

    await renderBooking(createBooking({ kind: "package", guests: 3, children: 1, priceNote }));

    expect(await screen.findByText("2 adults, 1 child")).toBeOnTheScreen();
    expect(screen.getByText(priceNote)).toBeOnTheScreen();
  });
});

describe("statuses", () => {
  test.each([
    ["pending", null, "Waiting for the hotel to confirm"],
    ["declined", "Closed for repairs", "Closed for repairs"],
    ["declined", null, /didn’t answer in time/],
    ["no_show", null, /marked this booking as missed/],
    ["confirmed", "Fully booked", "The hotel couldn’t change your stay"],
  ])("%s with the reason %p is explained", async (status, statusReason, expectedText) => {
    await renderBooking(createBooking({ status, statusReason }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ["Storm warning", "Storm warning"],
    [null, "Please call them if you’d like to know why."],
  ])(
    "a cancellation by staff with the reason %p is explained",
    async (statusReason, expectedText) => {
      await renderBooking(
        createBooking({ status: "cancelled", cancelledByStaff: true, statusReason }),
      );

      expect(await screen.findByText("Cancelled by the venue")).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test("the visitor's own cancellation is not attributed to the venue", async () => {
    await renderBooking(createBooking({ status: "cancelled" }));
    await screen.findByText("Cancelled");

    expect(screen.queryByText("Cancelled by the venue")).not.toBeOnTheScreen();
  });

  test.each(["declined", "cancelled", "completed", "no_show"])(
    "%s has no QR code, and offers to book again",
    async status => {
      await renderBooking(createBooking({ status }));

      expect(await screen.findByRole("button", { name: "Book again" })).toBeOnTheScreen();
      expect(screen.queryByRole("img", { name: "QR code" })).not.toBeOnTheScreen();
    },
  );
});

describe("Modify", () => {
  test("on a stay opens the rooms that it can move to", async () => {
    const roomType = createRoomType();
    const hotel = createHotel({ roomTypes: [roomType] });
    const booking = createStayBooking(hotel, roomType);
    const { server } = await renderBooking(booking, { state: { venues: [hotel] } });

    await pressButton("Modify");

    const route = `GET /bookings/${booking.id}/room-availability`;
    await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  });

  test("on an event opens its sessions, to change that booking", async () => {
    const venue = createVenue();
    const event = createEvent({ venueId: venue.id });
    const session = createEventSession({ eventId: event.id });
    const state = { venues: [venue], events: [event], eventSessions: [session] };
    await renderBooking(createSessionBooking(venue, event, session), { state });

    await pressButton("Modify");

    expect(await screen.findByRole("button", { name: "Save changes" })).toBeOnTheScreen();
  });
});

describe("cancelling", () => {
  test("is still allowed exactly at the deadline", async () => {
    const booking = createBooking();
    await renderBooking(booking, { now: booking.modifiableUntil });

    await pressButton("Cancel");
    await pressButton("Cancel booking");

    expect(await screen.findByText("Your booking has been cancelled")).toBeOnTheScreen();
    expect(booking.status).toBe("cancelled");
  });

  test("asks first, and sends nothing if the visitor keeps the booking", async () => {
    const booking = createBooking();
    const { server } = await renderBooking(booking);

    await pressButton("Cancel");
    await pressButton("Keep booking");

    expect(await findQrCode()).toBeOnTheScreen();
    expect(server.getRequests(`PATCH /bookings/${booking.id}`)).toEqual([]);
  });

  test.each([
    ["internal_error", "Try again"],
    ["change_deadline_passed", CALL_BUTTON_NAME],
  ])("refused with %s offers %s", async (code, name) => {
    await renderBooking(createBooking(), { state: { fault: { code, route: "PATCH /bookings" } } });

    await pressButton("Cancel");
    await pressButton("Cancel booking");

    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });
});

describe("the note", () => {
  test("can be edited after the change deadline", async () => {
    await renderBooking(createBooking(), { now: ONE_HOUR_BEFORE_START });

    await pressButton("Your note, Add a note");
    await fireEventAsync.changeText(await screen.findByLabelText(NOTE_LABEL), "Running late");
    await pressButton("Save");

    expect(
      await screen.findByRole("button", { name: "Your note, Running late" }),
    ).toBeOnTheScreen();
  });

  test("keeps its draft when the sheet is closed", async () => {
    await renderBooking(createBooking());
    await pressButton(/^Your note/);
    await fireEventAsync.changeText(await screen.findByLabelText(NOTE_LABEL), "A birthday");

    await pressButton("Close");
    await pressButton(/^Your note/);

    expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue("A birthday");
  });

  test("is read-only from the start of the booking", async () => {
    const booking = createBooking({ note: "By the window" });

    await renderBooking(booking, { now: booking.startAt });

    expect(await screen.findByText("By the window")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Your note/ })).not.toBeOnTheScreen();
  });
});

test("Directions lead to the booking's venue", async () => {
  const venue = createVenue({ name: "Ferry Pier" });
  await renderBooking(createBooking({ venueId: venue.id }), { state: { venues: [venue] } });

  await pressButton("Directions");

  expect(await screen.findByRole("button", { name: /Ferry Pier/ })).toBeOnTheScreen();
});

test("Calendar opens the phone's calendar editor", async () => {
  await renderBooking(createBooking());

  await pressButton("Calendar");

  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalledTimes(1));
});

test("sharing sends the time and the venue's link, without the code", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const booking = createBooking();
  await renderBooking(booking);

  await pressButton("Share");

  expect(share).toHaveBeenCalledWith({
    message: `İskele Balık · Sat 12 June, 19:30 · 2 guests\nmeltem://venues/${booking.venueId}`,
  });
});

test("a guest who follows a link sees the booking after signing in", async () => {
  await renderBooking(createBooking(), { signedIn: false });

  await pressButton("Sign in");
  await completeSignIn();

  expect(await findQrCode()).toBeOnTheScreen();
});

test("a link that the server refuses as malformed is not found", async () => {
  const fault = { code: "invalid_request", route: "GET /bookings/abc" };

  await renderApp({ path: "/bookings/abc", signedIn: true, state: { fault } });

  expect(await screen.findByText("We couldn’t find that")).toBeOnTheScreen();
});

test("another visitor's booking is not found", async () => {
  await renderBooking(createBooking({ userId: randomUUID() }));

  expect(await screen.findByText("We couldn’t find that")).toBeOnTheScreen();
});
