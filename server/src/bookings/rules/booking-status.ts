import { subHours } from "date-fns/subHours";
import type { BookingRow, BookingStatus } from "../../database/schema/bookings.js";
import { CHANGE_DEADLINE_HOURS, TABLE_CHANGE_DEADLINE_HOURS } from "../booking-limits.js";

/** A booking with one of these is upcoming until it ends. */
export const ACTIVE_STATUSES: BookingStatus[] = ["pending", "confirmed"];

/** A completed booking used its capacity, so past occupancy stays correct. */
export const CAPACITY_HOLDING_STATUSES: BookingStatus[] = [...ACTIVE_STATUSES, "completed"];

/** The last instant at which the visitor may modify or cancel. */
export function getModifiableUntil(booking: Pick<BookingRow, "kind" | "startAt">): Date {
  const hours = booking.kind === "table" ? TABLE_CHANGE_DEADLINE_HOURS : CHANGE_DEADLINE_HOURS;
  return subHours(booking.startAt, hours);
}
