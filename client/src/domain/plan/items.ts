import type {
  Booking,
  Event,
  EventSession,
  PlanItem,
  SavePlanItem,
  Venue,
} from "@meltem/api-client";
import { addMinutes } from "date-fns/addMinutes";
import type { IsoDate } from "../time";
import type { TimeRange } from "./minuteRange";

/** The server's limit. */
export const MAX_ITEMS_PER_DAY = 30;
/** A stay appears in the plan as its check-in. */
const CHECK_IN_DURATION_MINUTES = 30;

const ITEM_DEFAULTS = {
  order: 0,
  venueId: null,
  bookingId: null,
  eventSessionId: null,
  eventId: null,
  bookingKind: null,
  bookingStatus: null,
  cancelled: false,
};

export type SessionTimes = Pick<EventSession, "id" | "startsAt" | "endsAt">;

export type Overlap = [PlanItem, PlanItem];

/** The visitor sets the times of a venue visit. Bookings and event sessions bring their own. */
export function isFlexible(item: PlanItem): boolean {
  return item.venueId !== null;
}

export function createVenueItem(id: string, venue: Venue, times: TimeRange): PlanItem {
  const references = { venueId: venue.id, hostVenueId: venue.id };
  return { ...ITEM_DEFAULTS, ...times, ...references, id, title: venue.name };
}

export function createSessionItem(id: string, event: Event, session: SessionTimes): PlanItem {
  return {
    ...ITEM_DEFAULTS,
    id,
    title: event.title,
    startTime: session.startsAt,
    endTime: session.endsAt,
    eventSessionId: session.id,
    eventId: event.id,
    hostVenueId: event.venueId,
  };
}

export function createBookingItem(booking: Booking): PlanItem {
  const { id, kind, status, startAt } = booking;
  const isStay = kind === "room";
  return {
    ...ITEM_DEFAULTS,
    id,
    title: isStay ? booking.venueName : booking.title,
    startTime: startAt,
    endTime: isStay ? addMinutes(startAt, CHECK_IN_DURATION_MINUTES).toISOString() : booking.endAt,
    bookingId: id,
    bookingKind: kind,
    bookingStatus: status,
    eventId: booking.eventId,
    hostVenueId: booking.venueId,
    cancelled: status === "cancelled" || status === "declined",
  };
}

/** In order of start. Of two items that start together, a flexible one comes first. */
export function sortItems(items: PlanItem[]): PlanItem[] {
  return [...items].sort(
    (first, second) =>
      Date.parse(first.startTime) - Date.parse(second.startTime) ||
      Number(isFlexible(second)) - Number(isFlexible(first)),
  );
}

/** Intervals are half-open. A cancelled item takes no time. */
export function areOverlapping(first: PlanItem, second: PlanItem): boolean {
  if (first.id === second.id || first.cancelled || second.cancelled) return false;
  return (
    Date.parse(first.startTime) < Date.parse(second.endTime) &&
    Date.parse(second.startTime) < Date.parse(first.endTime)
  );
}

export function listOverlaps(items: PlanItem[]): Overlap[] {
  return items.flatMap((item, index) =>
    items
      .slice(index + 1)
      .filter(laterItem => areOverlapping(item, laterItem))
      .map((laterItem): Overlap => [item, laterItem]),
  );
}

export function canSaveItems(items: PlanItem[]): boolean {
  return items.length <= MAX_ITEMS_PER_DAY && listOverlaps(items).length === 0;
}

function isPlaceholderFor(item: PlanItem, bookedItem: PlanItem): boolean {
  if (item.bookingId !== null || bookedItem.bookingId === null) return false;
  const isSameSubject =
    item.hostVenueId === bookedItem.hostVenueId && item.eventId === bookedItem.eventId;
  return isSameSubject && areOverlapping(item, bookedItem);
}

export function removeItem(items: PlanItem[], itemId: string): PlanItem[] {
  return items.filter(item => item.id !== itemId);
}

/** Replaces the item with the same id. A booking also replaces the unbooked visit that it is for. */
export function upsertItem(items: PlanItem[], newItem: PlanItem): PlanItem[] {
  const otherItems = removeItem(items, newItem.id).filter(item => !isPlaceholderFor(item, newItem));
  return sortItems([...otherItems, newItem]);
}

/** The overlaps that `upsertItem` would cause. */
export function listNewOverlaps(items: PlanItem[], newItem: PlanItem): Overlap[] {
  return listOverlaps(upsertItem(items, newItem)).filter(overlap => overlap.includes(newItem));
}

export function listUnplannedBookings(
  bookings: Booking[],
  date: IsoDate,
  items: PlanItem[],
): Booking[] {
  return bookings.filter(
    booking => booking.serviceDate === date && !items.some(item => item.bookingId === booking.id),
  );
}

export function toSaveItem(item: PlanItem, order: number): SavePlanItem {
  const { id, startTime, endTime, venueId, bookingId, eventSessionId } = item;
  return { id, order, startTime, endTime, venueId, bookingId, eventSessionId };
}
