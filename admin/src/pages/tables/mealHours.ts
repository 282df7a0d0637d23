import type { Meal, StaffTableSchedule } from "@meltem/api-client";
import { zSaveTableScheduleRequest } from "@meltem/api-client/zod";
import type { TFunction } from "i18next";
import type { z } from "zod";
import type { NumberValue } from "@/forms/ParsedInputs";

/** A dinner time before this one is after midnight. */
const DINNER_CUTOFF_TIME = "06:00";

export type WeeklyEntry = StaffTableSchedule["weekly"][number];
export type MealHours = WeeklyEntry["hours"];
export type MealHoursValues = Record<keyof MealHours, NumberValue>;

export const DEFAULT_CAPACITY = 12;
const DEFAULT_PACING = { intervalMinutes: 30, capacity: DEFAULT_CAPACITY };

export const DEFAULT_HOURS: Record<Meal, MealHours> = {
  breakfast: { ...DEFAULT_PACING, firstTime: "08:00", lastTime: "10:00", durationMinutes: 60 },
  brunch: { ...DEFAULT_PACING, firstTime: "10:30", lastTime: "11:30", durationMinutes: 90 },
  lunch: { ...DEFAULT_PACING, firstTime: "12:00", lastTime: "15:00", durationMinutes: 90 },
  dinner: { ...DEFAULT_PACING, firstTime: "18:00", lastTime: "22:00", durationMinutes: 120 },
};

export const mealHoursSchema = zSaveTableScheduleRequest.shape.weekly.element.shape.hours;

export function areTimesOrdered(
  meal: Meal,
  { firstTime, lastTime }: Pick<MealHours, "firstTime" | "lastTime">,
): boolean {
  const startsNextDay = meal === "dinner" && firstTime < DINNER_CUTOFF_TIME;
  const endsNextDay = meal === "dinner" && lastTime < DINNER_CUTOFF_TIME;
  return startsNextDay === endsNextDay ? firstTime <= lastTime : endsNextDay;
}

/** Adds the server's rule on the order of the times, which the generated schema lacks. */
export function createMealHoursSchema(meal: Meal, t: TFunction): z.ZodType<MealHours> {
  return mealHoursSchema.refine(hours => areTimesOrdered(meal, hours), {
    path: ["lastTime"],
    message: t("tables.hours.order"),
  });
}
