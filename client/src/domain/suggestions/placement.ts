import type { VenueType } from "@meltem/api-client";
import { projectPosition } from "../map/coordinates";
import { toTimeRange } from "../plan/minuteRange";
import { isClosedDuring } from "../plan/visitTimes";
import { getWalkingMinutes } from "../routing/route";
import { getMinuteOfDay } from "../time";
import { fitStop, type Gap } from "./gaps";
import type { BusyRange, Planner } from "./planner";
import { getSubjectId } from "./stopTypes";
import { getMealTimes, MEAL_TYPES } from "./timetable";
import type { StopType, SuggestedStop, Waypoint } from "./types";

// Every cost is in minutes of idle time.
const WALK_COST_PER_MINUTE = 2;
const REPEATED_SUBJECT_COST = 120;
const REPEATED_SESSION_COST = 90;
const BRUNCH_COST = 30;
const LATE_FIRST_ACTIVITY_COST = 90;
const FEATURED_VENUE_BONUS = 10;
const AFTERNOON_START_MINUTE = getMinuteOfDay("12:00");
const MIN_MINUTES_BETWEEN_FOOD = 75;
const FOOD_VENUE_TYPES: (VenueType | undefined)[] = ["restaurant", "cafe"];

interface StopSearch {
  /** The day's new stops so far. */
  stops: SuggestedStop[];
  /** Where a stop may go. */
  gaps: Gap[];
  types: StopType[];
  limit: number;
  /** The stop ids and subject ids of other suggested days, which rank lower. */
  usedIds?: ReadonlySet<string>;
}

interface Placement {
  candidate: SuggestedStop;
  gap: Gap;
  cost: number;
}

/** By the straight line, so it is cheap and never more than the real walk. */
function estimateWalkMinutes(from: Waypoint | undefined, to: Waypoint | undefined): number {
  if (!from || !to) return 0;
  const { x, y } = projectPosition(to, from);
  return getWalkingMinutes(Math.hypot(x, y));
}

/** A meal should be on time. Any other stop should shorten the longest wait in its gap. */
function getTimingCost(planner: Planner, stop: SuggestedStop, gap: Gap): number {
  const meal = MEAL_TYPES.find(type => type === stop.type);
  if (meal) {
    const { idealStartMinute } = getMealTimes(meal, planner.criteria.childAges.length > 0);
    return Math.abs(stop.startMinute - idealStartMinute);
  }
  const longestWait = Math.max(stop.startMinute - gap.startMinute, gap.endMinute - stop.endMinute);
  return longestWait - (gap.endMinute - gap.startMinute);
}

/** Children should not wait until the afternoon for the day's main activity. */
function isLateFirstActivity(planner: Planner, search: StopSearch, stop: SuggestedStop): boolean {
  if (!stop.event || planner.criteria.childAges.length === 0) return false;
  return stop.startMinute >= AFTERNOON_START_MINUTE && !search.stops.some(({ event }) => event);
}

function getCost(planner: Planner, search: StopSearch, stop: SuggestedStop, gap: Gap): number {
  const { venue } = stop;
  const walkMinutes = estimateWalkMinutes(gap.from, venue) + estimateWalkMinutes(venue, gap.to);
  return (
    getTimingCost(planner, stop, gap) +
    walkMinutes * WALK_COST_PER_MINUTE +
    (search.usedIds?.has(getSubjectId(stop)) ? REPEATED_SUBJECT_COST : 0) +
    (stop.event && search.usedIds?.has(stop.id) ? REPEATED_SESSION_COST : 0) +
    (isLateFirstActivity(planner, search, stop) ? LATE_FIRST_ACTIVITY_COST : 0) +
    (stop.meal === "brunch" ? BRUNCH_COST : 0) -
    (venue.featured ? FEATURED_VENUE_BONUS : 0)
  );
}

/** Two events may share a venue, but a walk-in or a meal never repeats one. */
function isRepeat(candidate: SuggestedStop, stop: SuggestedStop): boolean {
  if (candidate.event && stop.event) return candidate.event.id === stop.event.id;
  return candidate.venue.id === stop.venue.id;
}

/** A café is too close to other food, except for a dessert after a meal. */
function isTooCloseToFood(stop: SuggestedStop, others: BusyRange[]): boolean {
  if (stop.venue.type !== "cafe") return false;
  return others.some(({ venue, startMinute, endMinute }) => {
    if (!FOOD_VENUE_TYPES.includes(venue?.type)) return false;
    if (startMinute >= stop.endMinute)
      return startMinute - stop.endMinute < MIN_MINUTES_BETWEEN_FOOD;
    const isDessert = stop.type === "treat" && venue?.type === "restaurant";
    return !isDessert && stop.startMinute - endMinute < MIN_MINUTES_BETWEEN_FOOD;
  });
}

/** Cheapest first. The sort is stable, so equal costs keep the catalogue's order. */
function rankPlacements(planner: Planner, search: StopSearch): Placement[] {
  const candidates = planner.candidates
    .filter(candidate => search.types.includes(candidate.type))
    .filter(candidate => !search.stops.some(stop => isRepeat(candidate, stop)));

  const others = [...planner.busyRanges, ...search.stops];
  const placements: Placement[] = [];
  for (const gap of search.gaps) {
    for (const candidate of candidates) {
      const stop = fitStop(candidate, gap, estimateWalkMinutes);
      if (!stop || isTooCloseToFood(stop, others)) continue;
      placements.push({ candidate, gap, cost: getCost(planner, search, stop, gap) });
    }
  }
  return placements.sort((first, second) => first.cost - second.cost);
}

/**
 * The best stops that could each be added to the day, one per subject.
 * Routes and opening hours are slow to check, so that is done in rank order and only as needed.
 */
export function findBestStops(planner: Planner, search: StopSearch): SuggestedStop[] {
  const stopsBySubjectId = new Map<string, SuggestedStop>();

  for (const { candidate, gap } of rankPlacements(planner, search)) {
    if (stopsBySubjectId.size >= search.limit) break;
    if (stopsBySubjectId.has(getSubjectId(candidate))) continue;

    const stop = fitStop(candidate, gap, planner.getWalkMinutes);
    if (stop && !isClosedDuring(stop.venue, toTimeRange(planner.criteria.date, stop))) {
      stopsBySubjectId.set(getSubjectId(stop), stop);
    }
  }
  return [...stopsBySubjectId.values()];
}
