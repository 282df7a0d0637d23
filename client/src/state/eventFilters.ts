import { atom } from "jotai";
import { EMPTY_AGENDA_FILTERS } from "@/domain/events/agenda";
import type { DiscoverGroup } from "@/domain/events/discoverItems";
import { DEFAULT_FAMILY_FILTERS } from "@/domain/events/familyFilters";

// Explore mounts one section at a time, so the filters are kept outside the components.
export const agendaFiltersAtom = atom(EMPTY_AGENDA_FILTERS);
export const familyFiltersAtom = atom(DEFAULT_FAMILY_FILTERS);
export const discoverGroupsAtom = atom<DiscoverGroup[]>([]);
