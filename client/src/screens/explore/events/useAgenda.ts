import type { Programme } from "@meltem/api-client";
import { useMemo } from "react";
import {
  type AgendaFilters,
  type AgendaItem,
  createAgenda,
  filterByCategory,
  resolveDateFilter,
} from "@/domain/events/agenda";
import { type DateSpan, listSessionDates } from "@/domain/events/sessions";
import type { IsoDate } from "@/domain/time";
import { useProgrammesQuery } from "@/hooks/catalogue";
import { combineQueries } from "@/hooks/combineQueries";
import { type LiveEventListingsResult, useLiveEventListings } from "@/hooks/eventSchedule";

export interface Agenda {
  result: LiveEventListingsResult;
  /** The dates that the filters select. */
  span: DateSpan | undefined;
  items: AgendaItem[];
  /** An event counts once, on however many days it is listed. */
  resultCount: number;
  /** The days with an event in the selected categories, inside `span` or not. */
  markedDates: IsoDate[];
  /** Current and upcoming. */
  programmes: Programme[];
}

export function useAgenda({ dates, categories }: AgendaFilters, today: IsoDate): Agenda {
  const span = useMemo(() => resolveDateFilter(dates, today), [dates, today]);
  const result = useLiveEventListings(span?.startDate ?? today);
  const programmesQuery = useProgrammesQuery();
  const allListings = result.listings;
  const allProgrammes = programmesQuery.data;

  const content = useMemo(() => {
    const listings = filterByCategory(allListings, categories);
    const programmes = allProgrammes?.filter(programme => programme.endDate >= today) ?? [];
    const items = createAgenda(listings, programmes, span);
    const eventIds = items.flatMap(item => (item.type === "event" ? [item.listing.event.id] : []));
    return {
      items,
      programmes,
      resultCount: new Set(eventIds).size,
      markedDates: listSessionDates(listings.flatMap(listing => listing.sessions)),
    };
  }, [allListings, allProgrammes, categories, span, today]);

  return {
    ...content,
    span,
    result: { ...result, query: combineQueries([result.query, programmesQuery]) },
  };
}
