import { minutesInDay, minutesInHour } from "date-fns/constants";
import { addDaysToDate, getWeekday } from "../common/istanbul-time.js";
import type { OpeningHour, OpeningPeriod, VenueRow } from "../database/schema/venues.js";

const MINUTES_PER_WEEK = 7 * minutesInDay;

export type OpeningSchedule = Pick<VenueRow, "openingHours" | "openingExceptions">;

/** Whether `period` lasts from 1 minute to 24 hours. */
export function hasValidDuration({ opens, closes, closesNextDay }: OpeningPeriod): boolean {
  return closesNextDay ? closes <= opens : closes > opens;
}

/** The indexes of the periods that open while another is still open. Sunday follows Saturday. */
export function findOverlappingIndexes(hours: OpeningHour[]): number[] {
  return hours.flatMap((hour, index) =>
    hours.some(other => other !== hour && opensDuring(hour, other)) ? [index] : [],
  );
}

/** Whether `period`, which starts on `date`, overlaps a period of the previous or the next date. */
export function overlapsAdjacentDate(
  schedule: OpeningSchedule,
  date: string,
  period: OpeningPeriod,
): boolean {
  const hour = { ...period, weekday: getWeekday(date) };
  const previousHours = listDateHours(schedule, addDaysToDate(date, -1));
  const nextHours = listDateHours(schedule, addDaysToDate(date, 1));
  return (
    previousHours.some(previous => opensDuring(hour, previous)) ||
    nextHours.some(next => opensDuring(next, hour))
  );
}

function listDateHours(schedule: OpeningSchedule, date: string): OpeningHour[] {
  const weekday = getWeekday(date);
  const exception = schedule.openingExceptions.find(entry => entry.date === date);
  return exception
    ? exception.periods.map(period => ({ ...period, weekday }))
    : schedule.openingHours.filter(hour => hour.weekday === weekday);
}

function opensDuring(hour: OpeningHour, other: OpeningHour): boolean {
  const offsetMinutes = getStartMinuteOfWeek(hour) - getStartMinuteOfWeek(other);
  return (offsetMinutes + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < getDurationMinutes(other);
}

function getStartMinuteOfWeek({ weekday, opens }: OpeningHour): number {
  return weekday * minutesInDay + toMinuteOfDay(opens);
}

function getDurationMinutes({ opens, closes, closesNextDay }: OpeningPeriod): number {
  return toMinuteOfDay(closes) - toMinuteOfDay(opens) + (closesNextDay ? minutesInDay : 0);
}

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}
