import type { TableSlot, Venue } from "@meltem/api-client";
import type { ClockTime, IsoDate } from "../time";
import { isWalkInOnly } from "../venues/venueFilters";

export const MAX_SLOTS_PER_VENUE = 4;

export interface TablePreferences {
  /** Null means today, or tomorrow if no table is left today. */
  date: IsoDate | null;
  /** Null means as early as possible. */
  time: ClockTime | null;
  partySize: number;
}

export const DEFAULT_TABLE_PREFERENCES: TablePreferences = { date: null, time: null, partySize: 2 };

function getDistanceMs(slot: TableSlot, target: Date): number {
  return Math.abs(Date.parse(slot.startsAt) - target.getTime());
}

/** Each venue's slots nearest to `target`, in time order, by venue id. */
export function groupNearestSlots(slots: TableSlot[], target: Date): Map<string, TableSlot[]> {
  const slotsByDistance = slots
    .map(slot => ({ slot, distanceMs: getDistanceMs(slot, target) }))
    .sort((first, second) => first.distanceMs - second.distanceMs);

  const slotsByVenueId = new Map<string, TableSlot[]>();
  for (const { slot } of slotsByDistance) {
    const venueSlots = slotsByVenueId.get(slot.venueId);
    if (!venueSlots) slotsByVenueId.set(slot.venueId, [slot]);
    else if (venueSlots.length < MAX_SLOTS_PER_VENUE) venueSlots.push(slot);
  }
  for (const venueSlots of slotsByVenueId.values()) {
    venueSlots.sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
  }
  return slotsByVenueId;
}

/** Venues with a table, nearest to `target` first, then walk-in venues, then full ones. */
export function sortByAvailability(
  venues: Venue[],
  slotsByVenueId: Map<string, TableSlot[]>,
  target: Date,
): Venue[] {
  const availableVenues = venues
    .flatMap(venue => {
      const distancesMs = slotsByVenueId.get(venue.id)?.map(slot => getDistanceMs(slot, target));
      return distancesMs ? { venue, distanceMs: Math.min(...distancesMs) } : [];
    })
    .sort((first, second) => first.distanceMs - second.distanceMs)
    .map(({ venue }) => venue);
  const otherVenues = venues.filter(venue => !slotsByVenueId.has(venue.id));

  return [
    ...availableVenues,
    ...otherVenues.filter(isWalkInOnly),
    ...otherVenues.filter(venue => !isWalkInOnly(venue)),
  ];
}
