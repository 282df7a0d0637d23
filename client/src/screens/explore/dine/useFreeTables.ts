import type { Meal, TableSlot, Venue } from "@meltem/api-client";
import type { UseQueryResult } from "@tanstack/react-query";
import { groupNearestSlots, type TablePreferences } from "@/domain/tables/tableSearch";
import { addDays, createInstant, getIstanbulDate, type IsoDate } from "@/domain/time";
import { matchesAny, takesTableBookings } from "@/domain/venues/venueFilters";
import { useTableSlotsQuery } from "@/hooks/availability";
import { useNow } from "@/hooks/useNow";

export interface FreeTables {
  date: IsoDate;
  partySize: number;
  /** The preferred time, or else now. */
  target: Date;
  /** True if no date was chosen and today has no table left. */
  isMovedToTomorrow: boolean;
  query: UseQueryResult<TableSlot[]>;
  /** Undefined until the slots have loaded. */
  slotsByVenueId: Map<string, TableSlot[]> | undefined;
}

/** One request covers every venue and meal, so changing a filter sends no other. */
export function useFreeTables(
  preferences: TablePreferences | null,
  venues: Venue[],
  meals: Meal[],
): FreeTables | null {
  const now = useNow();
  const today = getIstanbulDate(now);
  // A chosen date can pass while the app stays open.
  const chosenDate = preferences?.date && preferences.date >= today ? preferences.date : null;
  const venueIds = new Set(venues.map(venue => venue.id));

  function matchesFilters(slot: TableSlot): boolean {
    return venueIds.has(slot.venueId) && matchesAny(meals, [slot.meal]);
  }

  const firstSearch = preferences && {
    date: chosenDate ?? today,
    partySize: preferences.partySize,
  };
  const firstQuery = useTableSlotsQuery(firstSearch);
  const isMovedToTomorrow =
    !chosenDate &&
    venues.some(takesTableBookings) &&
    firstQuery.data?.some(matchesFilters) === false;
  const tomorrowSearch =
    firstSearch && isMovedToTomorrow ? { ...firstSearch, date: addDays(today, 1) } : null;
  const tomorrowQuery = useTableSlotsQuery(tomorrowSearch);

  const search = tomorrowSearch ?? firstSearch;
  if (!search) return null;

  const query = tomorrowSearch ? tomorrowQuery : firstQuery;
  const target = preferences?.time ? createInstant(search.date, preferences.time) : now;
  const slotsByVenueId = query.data && groupNearestSlots(query.data.filter(matchesFilters), target);
  return { ...search, target, isMovedToTomorrow, query, slotsByVenueId };
}
