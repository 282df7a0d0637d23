import { type EventSession, listEventSessions } from "@meltem/api-client";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { createEventListings, type EventListing } from "@/domain/events/listings";
import {
  type DateSpan,
  listUpcomingSessions,
  mergeLiveSessions,
  type ScheduledSession,
  toScheduledSession,
} from "@/domain/events/sessions";
import { addDays, getIstanbulDate, type IsoDate } from "@/domain/time";
import { useEventSessionsQuery } from "./availability";
import { useEventsQuery, useVenuesQuery } from "./catalogue";
import { combineQueries } from "./combineQueries";
import { useIsOffline } from "./useIsOffline";
import { useNow } from "./useNow";

/** At 30 sessions a day, the schedule takes about 1.1 MB of the phone's storage. */
export const SCHEDULE_DAYS_AHEAD = 180;
const LIVE_DAY_COUNT = 8;

interface EventListingsResult {
  /** Every event, package and boat with its upcoming sessions. Empty until `query` has data. */
  listings: EventListing[];
  /** The events, the venues and the schedule, combined. */
  query: UseQueryResult;
}

export interface LiveEventListingsResult extends EventListingsResult {
  capacityQuery: UseQueryResult;
}

async function fetchSchedule(): Promise<ScheduledSession[]> {
  const startDate = getIstanbulDate(new Date());
  const query = { startDate, endDate: addDays(startDate, SCHEDULE_DAYS_AHEAD) };
  return (await listEventSessions({ query })).data.map(toScheduledSession);
}

/** Session times without their capacity, so they can be persisted and shown offline. */
export function useEventScheduleQuery(): UseQueryResult<ScheduledSession[]> {
  return useQuery({ queryKey: ["catalogue", "eventSchedule"], queryFn: fetchSchedule });
}

/** `live.sessions` replace the schedule within `live.span`. Memoise `live`. */
export function useEventListings(live?: {
  span: DateSpan;
  sessions: EventSession[];
}): EventListingsResult {
  const now = useNow();
  const eventsQuery = useEventsQuery();
  const venuesQuery = useVenuesQuery();
  const scheduleQuery = useEventScheduleQuery();
  const events = eventsQuery.data;
  const venues = venuesQuery.data;
  const schedule = scheduleQuery.data;

  const listings = useMemo(() => {
    if (!events || !venues || !schedule) return [];
    const sessions = live ? mergeLiveSessions(schedule, live.sessions, live.span) : schedule;
    return createEventListings(events, venues, listUpcomingSessions(sessions, now));
  }, [events, venues, schedule, live, now]);

  return { listings, query: combineQueries([scheduleQuery, eventsQuery, venuesQuery]) };
}

/** While online, the sessions of `LIVE_DAY_COUNT` days from `startDate` have their capacity. */
export function useLiveEventListings(startDate: IsoDate): LiveEventListingsResult {
  const isOffline = useIsOffline();
  const span = useMemo(
    () => ({ startDate, endDate: addDays(startDate, LIVE_DAY_COUNT - 1) }),
    [startDate],
  );
  const capacityQuery = useEventSessionsQuery(span);
  const sessions = isOffline || capacityQuery.isError ? undefined : capacityQuery.data;
  const live = useMemo(() => sessions && { span, sessions }, [span, sessions]);

  return { ...useEventListings(live), capacityQuery };
}
