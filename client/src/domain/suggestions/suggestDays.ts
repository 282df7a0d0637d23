import { listGaps, sortByStart } from "./gaps";
import { findBestStops } from "./placement";
import type { Planner } from "./planner";
import { getSubjectId } from "./stopTypes";
import { THEMES, type Theme } from "./themes";
import { containsMinute, MEAL_PERIODS, MEAL_TYPES } from "./timetable";
import type { MealType, StopType, SuggestedDay, SuggestedStop, WalkInType } from "./types";

const MAX_DAY_COUNT = 3;
/** Both limits include what the day already holds. */
const MIN_STOP_COUNT = 2;
const MAX_STOP_COUNT = 9;
/** Sets the pace: a visit of eight hours gets three activities. */
const VISIT_MINUTES_PER_ACTIVITY = 150;

/** One attempt per entry to fill the time that is left. */
const WALK_IN_SEQUENCE: WalkInType[] = ["treat", "sight", "cafe", "shop", "drink", "sight", "shop"];

function hasMeal({ busyRanges }: Planner, meal: MealType): boolean {
  return busyRanges.some(
    ({ venue, startMinute }) =>
      venue?.type === "restaurant" && containsMinute(MEAL_PERIODS[meal], startMinute),
  );
}

/** Greedy insertion: meals, then the theme's activities, then walk-ins. Nothing is moved again. */
function buildStops(planner: Planner, theme: Theme, usedIds: ReadonlySet<string>): SuggestedStop[] {
  const { visit, busyRanges } = planner;
  const stops: SuggestedStop[] = [];
  const unusedCandidates = planner.candidates.filter(stop => !usedIds.has(getSubjectId(stop)));

  function addStop(types: StopType[], candidates = planner.candidates): boolean {
    if (busyRanges.length + stops.length >= MAX_STOP_COUNT) return false;
    const bestStops = findBestStops(
      { ...planner, candidates },
      { stops, gaps: listGaps(planner, stops), types, usedIds, limit: 1 },
    );
    stops.push(...bestStops);
    return bestStops.length > 0;
  }

  for (const meal of MEAL_TYPES.filter(type => !hasMeal(planner, type))) addStop([meal]);

  for (const type of theme.requiredTypes) {
    if (!addStop([type])) return [];
  }

  const activityLimit = Math.round(
    (visit.endMinute - visit.startMinute) / VISIT_MINUTES_PER_ACTIVITY,
  );
  let activityCount = [...busyRanges, ...stops].filter(({ event }) => event).length;
  while (activityCount < activityLimit && addStop(theme.optionalTypes, unusedCandidates)) {
    activityCount += 1;
  }

  for (const type of WALK_IN_SEQUENCE) addStop([type]);

  return sortByStart(stops);
}

/** A day must bring an activity of its own or, if it has no activities, a meal of its own. */
function isDistinct(stops: SuggestedStop[], usedIds: ReadonlySet<string>): boolean {
  const activities = stops.filter(stop => stop.event);
  const mainStops = activities.length > 0 ? activities : stops.filter(stop => stop.meal);
  return mainStops.some(stop => !usedIds.has(getSubjectId(stop)));
}

/** Up to three different days. The same input always gives the same days. */
export function suggestDays(planner: Planner): SuggestedDay[] {
  const days: SuggestedDay[] = [];

  for (const theme of THEMES) {
    if (days.length === MAX_DAY_COUNT) break;
    const usedStops = days.flatMap(day => day.stops);
    const usedIds = new Set(usedStops.flatMap(stop => [stop.id, getSubjectId(stop)]));
    const stops = buildStops(planner, theme, usedIds);
    if (planner.busyRanges.length + stops.length >= MIN_STOP_COUNT && isDistinct(stops, usedIds)) {
      days.push({ theme: theme.name, stops });
    }
  }
  return days;
}
