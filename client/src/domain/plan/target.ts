import type { Booking, Event, PlanItem, Venue } from "@meltem/api-client";
import { getIstanbulDate, type IsoDate } from "../time";
import { createBookingItem, createSessionItem, type SessionTimes } from "./items";

/** Something that brings its own date and times. */
type FixedTarget = { booking: Booking } | { event: Event; session: SessionTimes };

export type PlanTarget = FixedTarget | { venue: Venue };

export function getTargetDate(target: FixedTarget): IsoDate {
  return "booking" in target
    ? target.booking.serviceDate
    : getIstanbulDate(target.session.startsAt);
}

export function createTargetItem(id: string, target: FixedTarget): PlanItem {
  return "booking" in target
    ? createBookingItem(target.booking)
    : createSessionItem(id, target.event, target.session);
}

/** A session also counts as planned if a booking for it is. */
export function isTargetPlanned(target: FixedTarget, items: PlanItem[]): boolean {
  if ("booking" in target) return items.some(item => item.bookingId === target.booking.id);
  const { event, session } = target;
  return items.some(
    item => !item.cancelled && item.eventId === event.id && item.startTime === session.startsAt,
  );
}
