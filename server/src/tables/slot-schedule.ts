import { addMinutes } from "date-fns/addMinutes";
import { MIN_TABLE_LEAD_MINUTES, TABLE_SLOT_DAYS_AHEAD } from "../bookings/booking-limits.js";
import {
  addDaysToDate,
  getWeekday,
  listDates,
  toInstant,
  toIstanbulDate,
  toIstanbulTime,
} from "../common/istanbul-time.js";
import {
  type Meal,
  mealEnum,
  type MealHours,
  type TableSlotRow,
} from "../database/schema/tables.js";

/** A dinner time before this one is after midnight, on the day after the dinner's date. */
export const DINNER_CUTOFF_TIME = "06:00";

export interface TableSchedule {
  weekly: { weekday: number; meal: Meal; hours: MealHours }[];
  exceptions: { date: string; meal: Meal; hours: MealHours | null }[];
}

export type ScheduledSlot = Pick<
  TableSlotRow,
  "date" | "meal" | "time" | "startsAt" | "endsAt" | "capacity"
>;

/** The slots of `schedule` from `now` to the last bookable date, in date order. */
export function listScheduledSlots(schedule: TableSchedule, now: Date): ScheduledSlot[] {
  const endDate = addDaysToDate(toIstanbulDate(now), TABLE_SLOT_DAYS_AHEAD + 1);
  return listDates(getFirstScheduleDate(now), endDate)
    .flatMap(date => mealEnum.enumValues.flatMap(meal => listMealSlots(schedule, date, meal)))
    .filter(slot => slot.startsAt >= now);
}

/** The earliest start of a slot that a visitor may book, inclusive. */
export function getEarliestSlotStart(now: Date): Date {
  return addMinutes(now, MIN_TABLE_LEAD_MINUTES);
}

/** Yesterday, because its dinner may still have slots after midnight. */
export function getFirstScheduleDate(now: Date): string {
  return addDaysToDate(toIstanbulDate(now), -1);
}

export function areMealTimesOrdered(meal: Meal, { firstTime, lastTime }: MealHours): boolean {
  const dayDifference = getDayOffset(meal, lastTime) - getDayOffset(meal, firstTime);
  return dayDifference === 0 ? firstTime <= lastTime : dayDifference > 0;
}

function listMealSlots(schedule: TableSchedule, date: string, meal: Meal): ScheduledSlot[] {
  const hours = findMealHours(schedule, date, meal);
  if (!hours) {
    return [];
  }

  const slots: ScheduledSlot[] = [];
  const lastStartsAt = getSlotStart(date, meal, hours.lastTime);
  let startsAt = getSlotStart(date, meal, hours.firstTime);
  while (startsAt <= lastStartsAt) {
    const time = toIstanbulTime(startsAt);
    const endsAt = addMinutes(startsAt, hours.durationMinutes);
    slots.push({ date, meal, time, startsAt, endsAt, capacity: hours.capacity });
    startsAt = addMinutes(startsAt, hours.intervalMinutes);
  }
  return slots;
}

function findMealHours(schedule: TableSchedule, date: string, meal: Meal): MealHours | null {
  const weekday = getWeekday(date);
  const exception = schedule.exceptions.find(entry => entry.date === date && entry.meal === meal);
  const weekly = schedule.weekly.find(entry => entry.weekday === weekday && entry.meal === meal);
  return (exception ?? weekly)?.hours ?? null;
}

function getSlotStart(date: string, meal: Meal, time: string): Date {
  return toInstant(addDaysToDate(date, getDayOffset(meal, time)), time);
}

function getDayOffset(meal: Meal, time: string): number {
  return meal === "dinner" && time < DINNER_CUTOFF_TIME ? 1 : 0;
}
