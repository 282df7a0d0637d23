import { createBooking } from "@dev/mock-server/factories/bookings";
import type { Booking } from "@meltem/api-client";
import { createInstant } from "../time";
import { findNextBooking } from "./nextBooking";

const NOW = createInstant("2027-06-10", "19:40");

function createBookingAt(date: string, time: string, overrides: Partial<Booking> = {}) {
  return createBooking({ startAt: createInstant(date, time).toISOString(), ...overrides });
}

const currentStay = createBookingAt("2027-06-09", "15:00", {
  kind: "room",
  endAt: createInstant("2027-06-13", "12:00").toISOString(),
});

test("a table that has just started still comes before tomorrow's", () => {
  const tonight = createBookingAt("2027-06-10", "19:30");

  expect(findNextBooking([createBookingAt("2027-06-11", "19:30"), tonight], NOW)).toBe(tonight);
});

test("a stay in progress gives way to tonight's table", () => {
  const tonight = createBookingAt("2027-06-10", "21:00");

  expect(findNextBooking([currentStay, tonight], NOW)).toBe(tonight);
});

test("a stay in progress is shown when nothing follows it", () => {
  expect(findNextBooking([currentStay], NOW)).toBe(currentStay);
});

test("cached bookings that have ended or were cancelled are skipped", () => {
  const ended = createBookingAt("2027-06-09", "19:30");
  const cancelled = createBookingAt("2027-06-11", "19:30", { status: "cancelled" });

  expect(findNextBooking([ended, cancelled], NOW)).toBeUndefined();
});
