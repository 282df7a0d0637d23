import type { PlanDay, PlanItem } from "@meltem/api-client";
import { addMinutes } from "date-fns/addMinutes";
import { getIstanbulDate, type IsoDate, MINUTES_PER_DAY, MINUTES_PER_HOUR } from "../time";
import { toMinute } from "./minuteRange";

/** How long after midnight an item may start and still belong to the evening before. */
const OVERNIGHT_MINUTES = 6 * MINUTES_PER_HOUR;
export const PLAN_DAY_MINUTES = MINUTES_PER_DAY + OVERNIGHT_MINUTES;

/** Today, or yesterday while its night lasts. */
export function getFirstPlanDate(now: Date): IsoDate {
  return getIstanbulDate(addMinutes(now, -OVERNIGHT_MINUTES));
}

/** A day that was never saved is empty and has version 0. */
export function getPlanDay(days: PlanDay[], date: IsoDate): PlanDay {
  return days.find(day => day.date === date) ?? { date, version: 0, items: [] };
}

/** True if the item's booking was changed to a day other than `date`. */
export function isOnAnotherDate(item: PlanItem, date: IsoDate): boolean {
  const startMinute = toMinute(date, item.startTime);
  return item.bookingId !== null && (startMinute < 0 || startMinute >= PLAN_DAY_MINUTES);
}

/** Whether the visitor will be at the item on `date`. */
export function isItemActive(item: PlanItem, date: IsoDate): boolean {
  return !item.cancelled && !isOnAnotherDate(item, date);
}

/** The earliest day that has an item still to finish, or else today. */
export function findDefaultDate(days: PlanDay[], now: Date): IsoDate {
  const dates = days
    .filter(day =>
      day.items.some(item => isItemActive(item, day.date) && new Date(item.endTime) > now),
    )
    .map(day => day.date);
  return dates.sort()[0] ?? getIstanbulDate(now);
}
