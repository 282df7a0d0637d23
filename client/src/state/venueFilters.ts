import { atom } from "jotai";
import { DEFAULT_TABLE_PREFERENCES, type TablePreferences } from "@/domain/tables/tableSearch";
import { EMPTY_VENUE_FILTERS } from "@/domain/venues/venueFilters";
import { createVisitorAtom } from "./visitorAtom";

export const shopFiltersAtom = createVisitorAtom(EMPTY_VENUE_FILTERS);

export const dineFiltersAtom = createVisitorAtom(EMPTY_VENUE_FILTERS);

/** Null while the visitor browses Dine without looking for a table. */
export const tablePreferencesAtom = createVisitorAtom<TablePreferences | null>(null);

/** Looks for the next free tables. Earlier filters could hide them, so only the party size is kept. */
export const startTableSearchAtom = atom(null, (get, set) => {
  const { partySize } = get(tablePreferencesAtom) ?? DEFAULT_TABLE_PREFERENCES;
  set(tablePreferencesAtom, { ...DEFAULT_TABLE_PREFERENCES, partySize });
  set(dineFiltersAtom, EMPTY_VENUE_FILTERS);
});
