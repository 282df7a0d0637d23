import type { MinuteRange } from "../plan/minuteRange";
import { type ClockTime, getMinuteOfDay } from "../time";
import type { MealType, WalkInType } from "./types";

interface MealTimes {
  /** A suggested table starts within this range. */
  starts: MinuteRange;
  idealStartMinute: number;
}

function createRange(start: ClockTime, end: ClockTime): MinuteRange {
  return { startMinute: getMinuteOfDay(start), endMinute: getMinuteOfDay(end) };
}

function createMealTimes(first: ClockTime, ideal: ClockTime, end: ClockTime): MealTimes {
  return { starts: createRange(first, end), idealStartMinute: getMinuteOfDay(ideal) };
}

export const MEAL_TYPES: MealType[] = ["breakfast", "lunch", "dinner"];

const ADULT_MEAL_TIMES = {
  breakfast: createMealTimes("07:00", "09:00", "09:15"),
  lunch: createMealTimes("12:00", "13:00", "14:15"),
  // Early enough for an evening show.
  dinner: createMealTimes("18:00", "18:30", "21:15"),
};

const FAMILY_MEAL_TIMES = {
  breakfast: createMealTimes("07:00", "08:30", "09:15"),
  lunch: createMealTimes("12:00", "12:30", "13:45"),
  dinner: createMealTimes("17:30", "18:30", "19:45"),
};

/** A restaurant that is already in the day counts as the meal in whose period it starts. */
export const MEAL_PERIODS: Record<MealType, MinuteRange> = {
  breakfast: createRange("05:00", "11:00"),
  lunch: createRange("11:00", "17:00"),
  dinner: createRange("17:00", "24:00"),
};

/** When a stop without a booking makes sense, such as no ice cream before lunch. */
export const WALK_IN_TIMES: Record<WalkInType, MinuteRange> = {
  treat: createRange("13:30", "22:00"),
  cafe: createRange("07:00", "19:00"),
  drink: createRange("16:30", "24:00"),
  sight: createRange("07:00", "21:00"),
  shop: createRange("09:00", "22:00"),
};

export function getMealTimes(meal: MealType, hasChildren: boolean): MealTimes {
  return hasChildren ? FAMILY_MEAL_TIMES[meal] : ADULT_MEAL_TIMES[meal];
}

export function containsMinute({ startMinute, endMinute }: MinuteRange, minute: number): boolean {
  return startMinute <= minute && minute < endMinute;
}
