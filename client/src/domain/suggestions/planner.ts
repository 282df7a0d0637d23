import type { Event, Venue } from "@meltem/api-client";
import { isItemActive } from "../plan/dates";
import { type MinuteRange, toInstant, toMinute, toMinuteRange } from "../plan/minuteRange";
import { listCandidates } from "./candidates";
import type { SuggestedStop, SuggestionCriteria, SuggestionInput, Waypoint } from "./types";

/** Allowed for a walk that the map cannot measure. */
const UNKNOWN_WALK_MINUTES = 10;

/** Something that takes time in the day: an existing item or a suggested stop. */
export interface BusyRange extends MinuteRange {
  venue: Venue | undefined;
  event?: Event;
}

/** Infinity if there is no route. */
export type GetWalkMinutes = (from: Waypoint, to: Waypoint, departureMinute: number) => number;

/** What every step of building a day reads. */
export interface Planner {
  criteria: SuggestionCriteria;
  /** The part of the visit that is still ahead. */
  visit: MinuteRange;
  entrance: Waypoint | undefined;
  busyRanges: BusyRange[];
  candidates: SuggestedStop[];
  getWalkMinutes: GetWalkMinutes;
}

function createWalkLookup({ criteria, findWalk }: SuggestionInput): GetWalkMinutes {
  const minutesByKey = new Map<string, number>();

  const measureWalk: GetWalkMinutes = (from, to, departureMinute) => {
    const walk = findWalk(from, to, toInstant(criteria.date, departureMinute));
    if (walk.status === "found") return walk.minutes;
    // A walk that is not on the map may have stairs.
    return walk.status === "unknown" && !criteria.stepFree ? UNKNOWN_WALK_MINUTES : Infinity;
  };

  return (from, to, departureMinute) => {
    const key = `${from.mapNodeId} ${to.mapNodeId} ${departureMinute}`;
    const minutes = minutesByKey.get(key) ?? measureWalk(from, to, departureMinute);
    minutesByKey.set(key, minutes);
    return minutes;
  };
}

export function createPlanner(input: SuggestionInput): Planner {
  const { criteria, now, venues, events, existingItems, entrance } = input;
  const { date, startMinute, endMinute } = criteria;
  const busyRanges = existingItems
    .filter(item => isItemActive(item, date))
    .map(item => ({
      ...toMinuteRange(date, item),
      venue: venues.find(({ id }) => id === item.hostVenueId),
      event: events.find(({ id }) => id === item.eventId),
    }));

  return {
    criteria,
    visit: { startMinute: Math.max(startMinute, Math.ceil(toMinute(date, now))), endMinute },
    entrance,
    busyRanges,
    candidates: listCandidates(input),
    getWalkMinutes: createWalkLookup(input),
  };
}
