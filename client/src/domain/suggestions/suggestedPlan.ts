import type { Booking, BookPlanRequest, PlanDay, PlanItem } from "@meltem/api-client";
import { isItemActive } from "../plan/dates";
import {
  createBookingItem,
  createSessionItem,
  createVenueItem,
  listNewOverlaps,
  listUnplannedBookings,
  toSaveItem,
  upsertItem,
} from "../plan/items";
import { toTimeRange } from "../plan/minuteRange";
import { buildTimeline, type TimelineSources, type TimelineStop } from "../plan/timeline";
import type { IsoDate } from "../time";
import type { SuggestedStop } from "./types";

export interface SuggestedTimelineStop extends TimelineStop {
  /** Undefined for an item that the day already had. */
  suggestion: SuggestedStop | undefined;
}

/** The saved items, followed by the day's bookings that are not among them. */
export function listExistingItems({ date, items }: PlanDay, bookings: Booking[]): PlanItem[] {
  return [...items, ...listUnplannedBookings(bookings, date, items).map(createBookingItem)];
}

/** The item has the stop's id, so that the same day always gives the same request. */
function toPlanItem(date: IsoDate, stop: SuggestedStop): PlanItem {
  const { id, venue, event } = stop;
  const times = toTimeRange(date, stop);
  if (!event) return createVenueItem(id, venue, times);
  return createSessionItem(id, event, { id, startsAt: times.startTime, endsAt: times.endTime });
}

/** A booking that overlaps the saved plan stays booked, but cannot join the plan. */
export function listDayItems(
  savedDay: PlanDay,
  existingItems: PlanItem[],
  stops: SuggestedStop[],
): PlanItem[] {
  let items = savedDay.items;
  for (const item of existingItems) {
    if (listNewOverlaps(items, item).length === 0) items = upsertItem(items, item);
  }
  return stops.map(stop => toPlanItem(savedDay.date, stop)).reduce(upsertItem, items);
}

export function buildSuggestedTimeline(
  date: IsoDate,
  items: PlanItem[],
  stops: SuggestedStop[],
  sources: TimelineSources,
): SuggestedTimelineStop[] {
  const activeItems = items.filter(item => isItemActive(item, date));

  return buildTimeline(date, activeItems, sources).map(timelineStop => {
    const suggestion = stops.find(({ id }) => id === timelineStop.item.id);
    if (!suggestion?.request) return { ...timelineStop, suggestion };
    const { guests, children = 0 } = suggestion.request;
    const reservation = { guests, children, meal: suggestion.meal ?? null };
    return { ...timelineStop, suggestion, reservation };
  });
}

export function createBookPlanRequest(
  { date, version }: PlanDay,
  items: PlanItem[],
  stops: SuggestedStop[],
): BookPlanRequest {
  const requestItems = items.map((item, order) => {
    const { id, startTime, endTime } = item;
    const booking = stops.find(stop => stop.id === id)?.request;
    return booking ? { id, order, startTime, endTime, booking } : toSaveItem(item, order);
  });
  return { date, version, items: requestItems };
}
