import { listGaps, sortByStart } from "./gaps";
import { findBestStops } from "./placement";
import type { Planner } from "./planner";
import { containsMinute } from "./timetable";
import type { ActivityType, SuggestedStop, WalkInType } from "./types";

const MAX_ALTERNATIVE_COUNT = 6;
const ACTIVITY_TYPES: ActivityType[] = ["workshop", "play", "package", "boat", "culture", "sport"];
const WALK_IN_TYPES: WalkInType[] = ["treat", "cafe", "drink", "sight", "shop"];

/** Without a `replacement`, it drops the stop. */
export function replaceStop(
  stops: SuggestedStop[],
  stop: SuggestedStop,
  replacement?: SuggestedStop,
): SuggestedStop[] {
  const otherStops = stops.filter(({ id }) => id !== stop.id);
  return replacement ? sortByStart([...otherStops, replacement]) : otherStops;
}

/**
 * What fits between the neighbours of `stop`, including the same thing at another time.
 * A meal is replaced by that meal; anything else by an activity, or failing that a walk-in.
 */
export function listAlternatives(
  planner: Planner,
  stops: SuggestedStop[],
  stop: SuggestedStop,
): SuggestedStop[] {
  const candidates = planner.candidates.filter(({ id }) => id !== stop.id);
  const otherStops = replaceStop(stops, stop);
  const gaps = listGaps(planner, otherStops).filter(gap => containsMinute(gap, stop.endMinute));
  const search = { stops: otherStops, gaps, limit: MAX_ALTERNATIVE_COUNT };
  const typeGroups = stop.meal ? [[stop.type]] : [ACTIVITY_TYPES, WALK_IN_TYPES];

  return typeGroups
    .flatMap(types => findBestStops({ ...planner, candidates }, { ...search, types }))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

/** False once the stop has filled up, or is too close to its start to book. */
export function isStillAvailable(planner: Planner, stop: SuggestedStop): boolean {
  return planner.candidates.some(({ id }) => id === stop.id);
}
