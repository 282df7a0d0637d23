import type { Programme } from "@meltem/api-client";
import { type EventListing, getFamilyActivityType, sortByNextSession } from "../events/listings";
import { addDays, DAYS_PER_WEEK, type IsoDate } from "../time";

/** Events in the next seven days, soonest first. Boats, packages and play sessions run all season. */
export function listWeekEvents(listings: EventListing[], today: IsoDate): EventListing[] {
  const endDate = addDays(today, DAYS_PER_WEEK - 1);
  const weekListings = listings
    .filter(
      ({ event, venue }) =>
        event.kind === "event" && getFamilyActivityType(event, venue) !== "play",
    )
    .filter(({ sessions: [nextSession] }) => nextSession && nextSession.date <= endDate);
  return sortByNextSession(weekListings);
}

/** The programme that is running, or else the next one. `programmes` are in order of start. */
export function findCurrentProgramme(
  programmes: Programme[],
  today: IsoDate,
): Programme | undefined {
  return programmes.find(programme => programme.endDate >= today);
}
