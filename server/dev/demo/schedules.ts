import type { Meal } from "../../src/database/schema/tables.js";
import type { OpeningHour, OpeningPeriod } from "../../src/database/schema/venues.js";
import type { DemoTableSchedule } from "./demo-types.js";

export const SUNDAY = 0;
export const MONDAY = 1;
export const TUESDAY = 2;
export const WEDNESDAY = 3;
export const THURSDAY = 4;
export const FRIDAY = 5;
export const SATURDAY = 6;

export const SUNDAY_TO_THURSDAY = [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY];
export const FRIDAY_AND_SATURDAY = [FRIDAY, SATURDAY];
export const MONDAY_TO_FRIDAY = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY];
export const WEEKEND = [SATURDAY, SUNDAY];
export const EVERY_DAY = [...SUNDAY_TO_THURSDAY, ...FRIDAY_AND_SATURDAY];

const SLOT_INTERVAL_MINUTES = 30;
const MEAL_DURATION_MINUTES = { breakfast: 60, brunch: 90, lunch: 75, dinner: 120 };

/** An end that is not after the start is on the next day. */
type TimeRange = [start: string, end: string];

export function listWeekdaysExcept(excludedWeekday: number): number[] {
  return EVERY_DAY.filter(weekday => weekday !== excludedWeekday);
}

export function createPeriod([opens, closes]: TimeRange): OpeningPeriod {
  return { opens, closes, closesNextDay: closes <= opens };
}

export function createHours(weekdays: number[], ...ranges: TimeRange[]): OpeningHour[] {
  return weekdays.flatMap(weekday => ranges.map(range => ({ weekday, ...createPeriod(range) })));
}

export function createMealSchedule(
  meal: Meal,
  weekdays: number[],
  [firstTime, lastTime]: TimeRange,
  capacity: number,
): DemoTableSchedule[] {
  return weekdays.map(weekday => ({
    meal,
    weekday,
    firstTime,
    lastTime,
    intervalMinutes: SLOT_INTERVAL_MINUTES,
    durationMinutes: MEAL_DURATION_MINUTES[meal],
    capacity,
  }));
}
