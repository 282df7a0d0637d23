import { atom } from "jotai";
import { DEFAULT_TABLE_PREFERENCES, type TablePreferences } from "@/domain/tableSearch";
import { EMPTY_VENUE_FILTERS } from "@/domain/venueFilters";

export const shopFiltersAtom = atom(EMPTY_VENUE_FILTERS);

export const dineFiltersAtom = atom(EMPTY_VENUE_FILTERS);

/** Null while the visitor browses Dine without looking for a table. */
export const tablePreferencesAtom = atom<TablePreferences | null>(null);

/** Looks for the next free tables. Earlier filters could hide them, so only the party size is kept. */
export const startTableSearchAtom = atom(null, (get, set) => {
  const { partySize } = get(tablePreferencesAtom) ?? DEFAULT_TABLE_PREFERENCES;
  set(tablePreferencesAtom, { ...DEFAULT_TABLE_PREFERENCES, partySize });
  set(dineFiltersAtom, EMPTY_VENUE_FILTERS);
});
