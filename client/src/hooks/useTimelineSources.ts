import { useMemo } from "react";
import type { TimelineSources } from "@/domain/plan/timeline";
import { useUpcomingBookingsQuery } from "./bookings";
import { useEventsQuery, useVenuesQuery } from "./catalogue";
import { useFindWalk } from "./map";

/** What a timeline looks its details up in. A list is empty until it has loaded. */
export function useTimelineSources(): TimelineSources {
  const venues = useVenuesQuery().data;
  const events = useEventsQuery().data;
  const bookings = useUpcomingBookingsQuery().data;
  const findWalk = useFindWalk();

  return useMemo(
    () => ({ venues: venues ?? [], events: events ?? [], bookings: bookings ?? [], findWalk }),
    [venues, events, bookings, findWalk],
  );
}
