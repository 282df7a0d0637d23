import { expect, it } from "vitest";
import { buildBooking } from "../testFactories";
import { canEraseGuest, listAvailableActions } from "./bookingActions";

const PREVIOUS_DAY = new Date("2027-06-11T12:00+03:00");
const BEFORE_START = new Date("2027-06-12T19:29+03:00");
const AT_START = new Date("2027-06-12T19:30+03:00");
const NEXT_DAY = new Date("2027-06-13T12:00+03:00");

it("offers no check-in before the booking's day", () => {
  expect(listAvailableActions(buildBooking(), PREVIOUS_DAY)).toEqual(["modify", "cancel"]);
});

it("offers changes after the visitor's deadline", () => {
  expect(listAvailableActions(buildBooking(), BEFORE_START)).toEqual([
    "checkIn",
    "modify",
    "cancel",
  ]);
});

it("offers no-show from the start on", () => {
  expect(listAvailableActions(buildBooking(), AT_START)).toContain("markNoShow");
});

it("offers undo in place of check-in and no-show once the guest has arrived", () => {
  const booking = buildBooking({ checkedInAt: BEFORE_START.toISOString() });

  expect(listAvailableActions(booking, AT_START)).toEqual(["undoCheckIn", "modify", "cancel"]);
});

it("offers check-in on a later day of a stay", () => {
  const booking = buildBooking({ kind: "room", endAt: "2027-06-15T09:00:00.000Z" });

  expect(listAvailableActions(booking, NEXT_DAY)).toContain("checkIn");
});

it("offers check-in between midnight and a 00:30 dinner", () => {
  const booking = buildBooking({
    startAt: "2027-06-12T21:30:00.000Z",
    endAt: "2027-06-12T23:30:00.000Z",
  });

  expect(listAvailableActions(booking, new Date("2027-06-13T00:20+03:00"))).toContain("checkIn");
});

it("offers neither check-in nor no-show while a booking is pending", () => {
  expect(listAvailableActions(buildBooking({ status: "pending" }), AT_START)).toEqual([
    "modify",
    "cancel",
  ]);
});

it("offers only no-show for yesterday's completed booking", () => {
  expect(listAvailableActions(buildBooking({ status: "completed" }), NEXT_DAY)).toEqual([
    "markNoShow",
  ]);
});

it.each(["cancelled", "declined", "no_show"] as const)("offers nothing in status %s", status => {
  expect(listAvailableActions(buildBooking({ status }), AT_START)).toEqual([]);
});

it("lets an administrator erase the guest of a completed phone booking", () => {
  const booking = buildBooking({ source: "phone", status: "completed" });

  expect(canEraseGuest(booking, "administrator")).toBe(true);
});

it.each([
  ["to a manager", {}, "manager"],
  ["while the guest is expected", { status: "confirmed" }, "administrator"],
  ["for a booking made in the app", { source: "app" }, "administrator"],
  ["twice", { guestName: null }, "administrator"],
] as const)("does not offer erasure %s", (_variant, overrides, role) => {
  const booking = buildBooking({ source: "phone", status: "completed", ...overrides });

  expect(canEraseGuest(booking, role)).toBe(false);
});
