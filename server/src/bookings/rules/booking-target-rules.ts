import { min } from "date-fns/min";
import { ProblemException } from "../../common/problem.js";
import type { BookingRow } from "../../database/schema/bookings.js";
import { getEarliestSlotStart } from "../../tables/slot-schedule.js";
import type { BookingContext } from "../booking-context.js";
import type { BookingSelection, SeatSelection } from "./booking-selection.js";
import type { BookingTarget, SeatTarget } from "../creation/booking-targets.repository.js";

/** `current` is the booking being modified. It may keep a target that is no longer offered. */
export function assertBookable(
  { kind, refId }: BookingSelection,
  target: BookingTarget | undefined,
  current: BookingRow | undefined,
): asserts target is BookingTarget {
  if (!target) {
    throw new ProblemException("not_found", `No ${kind} with refId ${refId}`, { refId });
  }
  if (!target.isBookable && refId !== current?.refId) {
    throw new ProblemException("not_bookable", `refId ${refId} takes no bookings`, { refId });
  }
  if (current && target.venueId !== current.venueId) {
    throw new ProblemException(
      "not_bookable",
      `refId must belong to venue ${current.venueId}, found ${target.venueId}`,
      { refId },
    );
  }
}

/** Staff may seat a late party until the end. Visitors book before the start. */
export function assertBookingWindowOpen(
  { actor, now }: BookingContext,
  { kind, refId }: SeatSelection,
  { startAt, endAt }: SeatTarget,
): void {
  const isOpenToVisitors = kind === "table" ? startAt >= getEarliestSlotStart(now) : startAt > now;
  const isOpen = actor.type === "staff" ? endAt > now : isOpenToVisitors;
  if (!isOpen) {
    throw new ProblemException(
      "booking_window_closed",
      `Booking has closed for refId ${refId}, which starts at ${startAt.toISOString()}`,
      { refId },
    );
  }
}

/** The time to validate stay dates against: a stay in progress may keep its past `checkIn`. */
export function getStayValidationTime(
  checkIn: string,
  current: BookingRow | undefined,
  now: Date,
): Date {
  return checkIn === current?.checkIn ? min([now, current.startAt]) : now;
}
