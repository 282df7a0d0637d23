import type { Booking, PlanItem } from "@meltem/api-client";
import { createBookingItem, isFlexible, sortItems } from "./items";

/** Unsaved changes to a day, kept as a diff so that they also apply to a newer saved version. */
export interface PlanEdits {
  /** Added or re-timed. */
  changedItems: PlanItem[];
  removedIds: string[];
}

export const NO_EDITS: PlanEdits = { changedItems: [], removedIds: [] };

function isChanged(item: PlanItem, savedItems: PlanItem[]): boolean {
  const savedItem = savedItems.find(({ id }) => id === item.id);
  if (!savedItem) return true;
  const hasSameTimes = item.startTime === savedItem.startTime && item.endTime === savedItem.endTime;
  return isFlexible(item) && !hasSameTimes;
}

export function diffItems(savedItems: PlanItem[], items: PlanItem[]): PlanEdits {
  const ids = new Set(items.map(item => item.id));
  return {
    changedItems: items.filter(item => isChanged(item, savedItems)),
    removedIds: savedItems.map(item => item.id).filter(id => !ids.has(id)),
  };
}

export function hasChanges({ changedItems, removedIds }: PlanEdits): boolean {
  return changedItems.length > 0 || removedIds.length > 0;
}

/**
 * An unsaved booked item follows its booking, as a saved one does on the server, and is dropped once
 * the booking is cancelled or over. `upcomingBookings` is undefined until it has loaded.
 */
export function applyEdits(
  savedItems: PlanItem[],
  { changedItems, removedIds }: PlanEdits,
  upcomingBookings: Booking[] | undefined,
): PlanItem[] {
  const replacedIds = new Set([...removedIds, ...changedItems.map(item => item.id)]);
  const currentItems = changedItems.flatMap(item => {
    if (item.bookingId === null || !upcomingBookings) return item;
    const booking = upcomingBookings.find(({ id }) => id === item.bookingId);
    return booking ? { ...createBookingItem(booking), id: item.id } : [];
  });
  return sortItems([...savedItems.filter(item => !replacedIds.has(item.id)), ...currentItems]);
}
