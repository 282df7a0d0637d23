import type { Meal } from "@meltem/api-client";
import isEqual from "fast-deep-equal";
import { WEEKDAYS } from "@/domain/time";
import { DEFAULT_HOURS, type MealHours, type WeeklyEntry } from "../mealHours";

/** The weekdays on which a meal has the same hours. */
export interface HoursGroup<Hours = MealHours> {
  weekdays: number[];
  hours: Hours;
}

export function findWeeklyHours(
  weekly: WeeklyEntry[],
  meal: Meal,
  weekday: number,
): MealHours | undefined {
  return weekly.find(entry => entry.meal === meal && entry.weekday === weekday)?.hours;
}

/** In the order of each group's first day, from Monday. */
export function groupMealHours(weekly: WeeklyEntry[], meal: Meal): HoursGroup[] {
  const groups: HoursGroup[] = [];
  for (const weekday of WEEKDAYS) {
    const hours = findWeeklyHours(weekly, meal, weekday);
    if (!hours) continue;
    const group = groups.find(candidate => isEqual(candidate.hours, hours));
    if (group) group.weekdays.push(weekday);
    else groups.push({ weekdays: [weekday], hours });
  }
  return groups;
}

/** `meal` is closed on the weekdays that are in none of the `groups`. */
export function replaceMealHours(
  weekly: WeeklyEntry[],
  meal: Meal,
  groups: HoursGroup[],
): WeeklyEntry[] {
  return [
    ...weekly.filter(entry => entry.meal !== meal),
    ...groups.flatMap(({ weekdays, hours }) => weekdays.map(weekday => ({ weekday, meal, hours }))),
  ];
}

export function hasMeal(weekly: WeeklyEntry[], meal: Meal): boolean {
  return weekly.some(entry => entry.meal === meal);
}

/** A meal that `weekly` already has keeps its hours. */
export function addDefaultMeals(
  weekly: WeeklyEntry[],
  { meals, weekdays, capacity }: { meals: Meal[]; weekdays: number[]; capacity: number },
): WeeklyEntry[] {
  const newEntries = meals
    .filter(meal => !hasMeal(weekly, meal))
    .flatMap(meal =>
      weekdays.map(weekday => ({ weekday, meal, hours: { ...DEFAULT_HOURS[meal], capacity } })),
    );
  return [...weekly, ...newEntries];
}

/** Sets the `weekdays` of `targetGroup` and removes them from the other groups. */
export function assignWeekdays<Hours>(
  groups: HoursGroup<Hours>[],
  targetGroup: HoursGroup<Hours>,
  weekdays: number[],
): HoursGroup<Hours>[] {
  return groups.map(group => ({
    ...group,
    weekdays:
      group === targetGroup
        ? weekdays
        : group.weekdays.filter(weekday => !weekdays.includes(weekday)),
  }));
}

export function listClosedWeekdays(groups: { weekdays: number[] }[]): number[] {
  return WEEKDAYS.filter(weekday => !groups.some(group => group.weekdays.includes(weekday)));
}
