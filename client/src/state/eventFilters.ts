import { EMPTY_AGENDA_FILTERS } from "@/domain/events/agenda";
import type { DiscoverGroup } from "@/domain/events/discoverItems";
import { DEFAULT_FAMILY_FILTERS } from "@/domain/events/familyFilters";
import { createVisitorAtom } from "./visitorAtom";

// Explore mounts one section at a time, so the filters are kept outside the components.
export const agendaFiltersAtom = createVisitorAtom(EMPTY_AGENDA_FILTERS);
export const familyFiltersAtom = createVisitorAtom(DEFAULT_FAMILY_FILTERS);
export const discoverGroupsAtom = createVisitorAtom<DiscoverGroup[]>([]);
