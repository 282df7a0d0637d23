import type { Meal, SaveTableScheduleRequest } from "@meltem/api-client";
import { zMeal } from "@meltem/api-client/zod";
import { getWeekday } from "@/domain/dates";
import { DEFAULT_HOURS, type MealHours, type MealHoursValues } from "../mealHours";
import { findWeeklyHours } from "../weekly/hoursGroups";

type Schedule = SaveTableScheduleRequest;

export const OVERRIDE_MODES = ["weekly", "custom", "closed"] as const;

/** Holds `hours` in every mode, so that they survive a change of mode. */
export interface MealOverrideValues {
  mode: (typeof OVERRIDE_MODES)[number];
  hours: MealHoursValues;
}

type MealOverride = { mode: "weekly" | "closed" } | { mode: "custom"; hours: MealHours };

export function mapMeals<Value>(getValue: (meal: Meal) => Value): Record<Meal, Value> {
  return {
    breakfast: getValue("breakfast"),
    brunch: getValue("brunch"),
    lunch: getValue("lunch"),
    dinner: getValue("dinner"),
  };
}

export function getMealOverrides(
  schedule: Schedule,
  date: string,
): Record<Meal, MealOverrideValues> {
  return mapMeals((meal): MealOverrideValues => {
    const exception = schedule.exceptions.find(entry => entry.date === date && entry.meal === meal);
    if (exception?.hours) return { mode: "custom", hours: exception.hours };
    const hours = findWeeklyHours(schedule.weekly, meal, getWeekday(date)) ?? DEFAULT_HOURS[meal];
    return { mode: exception ? "closed" : "weekly", hours };
  });
}

export function removeDateExceptions(
  { weekly, exceptions, version }: Schedule,
  date: string,
): Schedule {
  return { weekly, exceptions: exceptions.filter(entry => entry.date !== date), version };
}

export function applyMealOverrides(
  schedule: Schedule,
  date: string,
  overrides: Record<Meal, MealOverride>,
): Schedule {
  const dateExceptions = zMeal.options.flatMap(meal => {
    const override = overrides[meal];
    if (override.mode === "weekly") return [];
    return { date, meal, hours: override.mode === "custom" ? override.hours : null };
  });
  const { exceptions } = removeDateExceptions(schedule, date);
  return { ...schedule, exceptions: [...exceptions, ...dateExceptions] };
}

export function listExceptionDates({ exceptions }: Schedule, today: string): string[] {
  return [...new Set(exceptions.map(entry => entry.date))].filter(date => date >= today).toSorted();
}

/** True when neither the weekly schedule nor an exception leaves a meal open on `date`. */
export function isDateClosed(schedule: Schedule, date: string): boolean {
  const overrides = getMealOverrides(schedule, date);
  return zMeal.options.every(meal => {
    const { mode } = overrides[meal];
    if (mode === "weekly") return !findWeeklyHours(schedule.weekly, meal, getWeekday(date));
    return mode === "closed";
  });
}
