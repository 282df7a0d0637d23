import { listEventSessions } from "@meltem/api-client";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { createEventListings, type EventListing } from "@/domain/events/listings";
import {
  listUpcomingSessions,
  type ScheduledSession,
  toScheduledSession,
} from "@/domain/events/sessions";
import { addDays, getIstanbulDate } from "@/domain/time";
import { useEventsQuery, useVenuesQuery } from "./catalogue";
import { useNow } from "./useNow";

/** At 30 sessions a day, this fills half of the 2 MB that Android allows a storage row. */
export const SCHEDULE_DAYS_AHEAD = 180;

export interface EventListingsResult {
  /** Every event, package and boat with its upcoming sessions. Empty until `query` has data. */
  listings: EventListing[];
  /** The state of the least complete underlying query. Its `refetch` refetches all of them. */
  query: UseQueryResult;
}

async function fetchSchedule(): Promise<ScheduledSession[]> {
  const startDate = getIstanbulDate(new Date());
  const query = { startDate, endDate: addDays(startDate, SCHEDULE_DAYS_AHEAD) };
  return (await listEventSessions({ query })).data.map(toScheduledSession);
}

function combineQueries(queries: [UseQueryResult, ...UseQueryResult[]]): UseQueryResult {
  const reportedQuery =
    queries.find(query => query.data === undefined) ??
    queries.find(query => query.isError) ??
    queries[0];
  const otherQueries = queries.filter(query => query !== reportedQuery);

  return {
    ...reportedQuery,
    refetch: async () => {
      const otherRefetches = otherQueries.map(query => query.refetch());
      const [result] = await Promise.all([reportedQuery.refetch(), ...otherRefetches]);
      return result;
    },
  };
}

/** Session times without their capacity, so they can be persisted and shown offline. */
export function useEventScheduleQuery(): UseQueryResult<ScheduledSession[]> {
  return useQuery({ queryKey: ["catalogue", "eventSchedule"], queryFn: fetchSchedule });
}

export function useEventListings(): EventListingsResult {
  const now = useNow();
  const eventsQuery = useEventsQuery();
  const venuesQuery = useVenuesQuery();
  const scheduleQuery = useEventScheduleQuery();
  const events = eventsQuery.data;
  const venues = venuesQuery.data;
  const schedule = scheduleQuery.data;

  const listings = useMemo(() => {
    if (!events || !venues || !schedule) return [];
    return createEventListings(events, venues, listUpcomingSessions(schedule, now));
  }, [events, venues, schedule, now]);

  return { listings, query: combineQueries([scheduleQuery, eventsQuery, venuesQuery]) };
}
