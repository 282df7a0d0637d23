import type { CheckInBooking, CheckInOutcome } from "@meltem/api-client";
import { createInstant, TODAY } from "../demo/demo";
import { REGULAR_VIEWPORT } from "../support/phones";
import { type ConsoleScenarios, SERVER_ERROR } from "./ConsoleDriver";

const BOOKING: CheckInBooking = {
  id: "{dinner}",
  code: "K7MQ2XPD",
  kind: "table",
  status: "confirmed",
  title: "İskele Balık",
  serviceDate: TODAY,
  startAt: createInstant("12:30"),
  endAt: createInstant("14:00"),
  guestName: "Gülşen Çağlayan Öztürk",
  guests: 4,
  children: 1,
  childAges: [],
  note: null,
  checkedInAt: createInstant("12:05"),
};

const BOOKINGS_BY_OUTCOME: Record<CheckInOutcome, CheckInBooking | null> = {
  valid: BOOKING,
  already_used: BOOKING,
  cancelled: BOOKING,
  pending: { ...BOOKING, kind: "room", title: "Loft", endAt: "2027-06-14T09:00:00Z" },
  wrong_day: { ...BOOKING, serviceDate: "2027-06-13", startAt: "2027-06-13T09:30:00Z" },
  wrong_venue: null,
  unknown: null,
};

export const MOBILE_SCENARIOS: ConsoleScenarios = {
  async "check-in"(driver) {
    const { checkIn } = driver.text;
    await driver.openPage("/check-in");
    await driver.captureState("check-in");
    await driver.page.setViewportSize(REGULAR_VIEWPORT);
    await driver.captureState("mobile-check-in");

    for (const [outcome, booking] of Object.entries(BOOKINGS_BY_OUTCOME)) {
      const venueName = booking?.kind === "room" ? "Meltem Palas" : BOOKING.title;
      await driver.stubResponse("/staff/check-ins", { outcome, booking, venueName });
      await driver.fillField(checkIn.code, BOOKING.code);
      await driver.pressButton(checkIn.action);
      await driver.captureState(`mobile-check-in-${outcome}`);
      await driver.page.keyboard.press("Escape");
    }
    await driver.refuseWrites("/staff/check-ins", SERVER_ERROR);
    await driver.pressButton(checkIn.action);
    await driver.captureState("mobile-check-in-failed");
    await driver.page.keyboard.press("Escape");
    await driver.pressButton(checkIn.camera.start);
    await driver.page.getByText(checkIn.camera.retry).waitFor();
    await driver.captureState("mobile-check-in-no-camera");
  },

  async "mobile pages"(driver) {
    await driver.page.setViewportSize(REGULAR_VIEWPORT);
    for (const section of ["today", "rooms", "tables", "sessions", "bookings"]) {
      await driver.openPage(`/${section}`);
      await driver.captureState(`mobile-${section}`);
    }
    await driver.pressButton(driver.text.shell.openMenu);
    await driver.captureState("mobile-menu");
    await driver.openPage("/bookings?bookingId={confirmed-stay}");
    await driver.captureState("mobile-booking");
  },
};
