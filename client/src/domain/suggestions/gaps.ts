import { type MinuteRange, roundDownToStep, roundUpToStep } from "../plan/minuteRange";
import type { BusyRange, GetWalkMinutes, Planner } from "./planner";
import { getArrivalMinute } from "./stopTypes";
import type { SuggestedStop, Waypoint } from "./types";

/** Added to every walk, since a group is slower than the routing speed. */
const WALK_MARGIN_MINUTES = 5;
const MIN_WALK_IN_MINUTES = 30;
const MAX_WALK_IN_MINUTES = 45;

/** Free time, with where the party is before it and where it must be afterwards. */
export interface Gap extends MinuteRange {
  from: Waypoint | undefined;
  to: Waypoint | undefined;
}

export function sortByStart<Range extends MinuteRange>(ranges: Range[]): Range[] {
  return [...ranges].sort((first, second) => first.startMinute - second.startMinute);
}

/** The parts of the visit that neither an existing item nor one of `stops` takes. */
export function listGaps({ visit, entrance, busyRanges }: Planner, stops: SuggestedStop[]): Gap[] {
  const gaps: Gap[] = [];
  let from = entrance;
  let busyUntilMinute = -Infinity;

  function addGap(to: Waypoint | undefined, untilMinute: number): void {
    const startMinute = Math.max(busyUntilMinute, visit.startMinute);
    const endMinute = Math.min(untilMinute, visit.endMinute);
    if (startMinute < endMinute) gaps.push({ from, to, startMinute, endMinute });
  }

  for (const busyRange of sortByStart<BusyRange>([...busyRanges, ...stops])) {
    addGap(busyRange.venue, getArrivalMinute(busyRange));
    // Existing bookings may overlap each other.
    if (busyRange.endMinute > busyUntilMinute) {
      busyUntilMinute = busyRange.endMinute;
      from = busyRange.venue;
    }
  }
  addGap(entrance, visit.endMinute);
  return gaps;
}

function scheduleWalkIn(candidate: SuggestedStop, free: MinuteRange): SuggestedStop | undefined {
  const startMinute = roundUpToStep(Math.max(free.startMinute, candidate.startMinute));
  const endMinute = roundDownToStep(
    Math.min(free.endMinute, candidate.endMinute, startMinute + MAX_WALK_IN_MINUTES),
  );
  const isLongEnough = endMinute - startMinute >= MIN_WALK_IN_MINUTES;
  return isLongEnough ? { ...candidate, startMinute, endMinute } : undefined;
}

/** `candidate` with its times in `gap`, or undefined if it leaves no time for one of the two walks. */
export function fitStop(
  candidate: SuggestedStop,
  gap: Gap,
  getWalkMinutes: GetWalkMinutes,
): SuggestedStop | undefined {
  const { venue, request } = candidate;

  function getLatestEnd(departureMinute: number): number {
    const walkMinutes = gap.to ? getWalkMinutes(venue, gap.to, departureMinute) : 0;
    return gap.endMinute - walkMinutes - WALK_MARGIN_MINUTES;
  }

  if (candidate.endMinute <= gap.startMinute || candidate.startMinute >= gap.endMinute) {
    return undefined;
  }
  const walkMinutes = gap.from ? getWalkMinutes(gap.from, venue, gap.startMinute) : 0;
  const startMinute = gap.startMinute + walkMinutes + WALK_MARGIN_MINUTES;
  if (startMinute >= gap.endMinute) return undefined;

  const stop = request
    ? candidate
    : scheduleWalkIn(candidate, { startMinute, endMinute: getLatestEnd(startMinute) });
  if (!stop || getArrivalMinute(stop) < startMinute) return undefined;
  return stop.endMinute <= getLatestEnd(stop.endMinute) ? stop : undefined;
}
