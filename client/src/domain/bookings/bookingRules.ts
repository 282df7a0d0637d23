import type { Booking, BookingKind, BookingLimits, CreateBookingRequest } from "@meltem/api-client";
import { zUpdateBookingRequest } from "@meltem/api-client/zod-app";
import { addMinutes } from "date-fns/addMinutes";
import { compareAsc } from "date-fns/compareAsc";
import { type Instant, MINUTES_PER_HOUR } from "../time";

/** A booking in progress is still upcoming. */
export function isUpcoming({ status, endAt }: Booking, now: Date): boolean {
  const isActive = status === "pending" || status === "confirmed";
  return isActive && now < new Date(endAt);
}

export function compareStartTimes(first: Booking, second: Booking): number {
  return compareAsc(first.startAt, second.startAt);
}

/** Whether both are for one table slot, one session, or one room type on the same dates. */
export function isSameInventory(
  first: CreateBookingRequest,
  second: CreateBookingRequest | Booking,
): boolean {
  if (first.refId !== second.refId) return false;
  if (first.kind !== "room" || second.kind !== "room") return true;
  return first.checkIn === second.checkIn && first.checkOut === second.checkOut;
}

/** The deadline that a booking would get. An existing booking carries it as `modifiableUntil`. */
export function getChangeDeadline(
  kind: BookingKind,
  startAt: Instant,
  limits: BookingLimits,
): Date {
  const hours = kind === "table" ? limits.tableChangeDeadlineHours : limits.changeDeadlineHours;
  return addMinutes(startAt, -hours * MINUTES_PER_HOUR);
}

/** A change exactly at `deadline` is still allowed. */
export function hasDeadlinePassed(deadline: Instant, now: Date): boolean {
  return now > new Date(deadline);
}

export function isNoteValid(note: string | null | undefined): boolean {
  return zUpdateBookingRequest.shape.note.safeParse(note).success;
}

export function isNoteEditable(booking: Booking, now: Date): boolean {
  return isUpcoming(booking, now) && now < new Date(booking.startAt);
}
