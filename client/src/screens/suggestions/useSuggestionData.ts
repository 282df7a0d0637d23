import type { PlanDay } from "@meltem/api-client";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { getPlanDay } from "@/domain/plan/dates";
import { listExistingItems } from "@/domain/suggestions/suggestedPlan";
import type { SuggestionCriteria, SuggestionInput } from "@/domain/suggestions/types";
import { useEventSessionsQuery, useTableSlotsQuery } from "@/hooks/availability";
import { useUpcomingBookingsQuery } from "@/hooks/bookings";
import {
  useAmenitiesQuery,
  useDestinationQuery,
  useEventsQuery,
  useVenuesQuery,
} from "@/hooks/catalogue";
import { combineQueries } from "@/hooks/combineQueries";
import { useMapGraphQuery } from "@/hooks/map";
import { usePlanQuery } from "@/hooks/plan";
import { useIsSignedIn } from "@/hooks/session";
import { useNow } from "@/hooks/useNow";
import { useTimelineSources } from "@/hooks/useTimelineSources";

export interface SuggestionData {
  input: SuggestionInput;
  savedDay: PlanDay;
}

interface SuggestionDataResult {
  /** Undefined until everything has loaded. Its identity changes only with its contents. */
  data: SuggestionData | undefined;
  query: UseQueryResult;
}

export function useSuggestionData(criteria: SuggestionCriteria): SuggestionDataResult {
  const { date } = criteria;
  const now = useNow();
  const isSignedIn = useIsSignedIn();
  const sources = useTimelineSources();
  const sessionsQuery = useEventSessionsQuery({ startDate: date, endDate: date });
  // Every slot with a free seat, so that the party size can be told apart as the obstacle.
  const slotsQuery = useTableSlotsQuery({ date, partySize: 1 });
  const destinationQuery = useDestinationQuery();
  const amenitiesQuery = useAmenitiesQuery();
  const planQuery = usePlanQuery();
  const catalogueQueries = [useVenuesQuery(), useEventsQuery(), useMapGraphQuery()];
  const userQueries = [planQuery, useUpcomingBookingsQuery()];

  const query = combineQueries([
    sessionsQuery,
    slotsQuery,
    destinationQuery,
    amenitiesQuery,
    ...catalogueQueries,
    ...(isSignedIn ? userQueries : []),
  ]);
  const hasOldAvailability = [sessionsQuery, slotsQuery].some(
    ({ isFetching, isFetchedAfterMount }) => isFetching && !isFetchedAfterMount,
  );
  const isLoaded = query.data !== undefined && !hasOldAvailability;
  const sessions = sessionsQuery.data;
  const slots = slotsQuery.data;
  const limits = destinationQuery.data?.limits;
  const entrance = amenitiesQuery.data?.find(amenity => amenity.kind === "info");
  const days = planQuery.data;

  const data = useMemo(() => {
    if (!isLoaded || !sessions || !slots || !limits) return undefined;
    const { bookings, ...catalogue } = sources;
    const savedDay = getPlanDay(days ?? [], criteria.date);
    const existingItems = listExistingItems(savedDay, bookings);
    const input = { ...catalogue, criteria, now, limits, sessions, slots, existingItems, entrance };
    return { input, savedDay };
  }, [isLoaded, sessions, slots, limits, sources, days, criteria, now, entrance]);

  return { data, query };
}
