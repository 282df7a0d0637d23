import { minutesInDay, minutesInHour } from "date-fns/constants";
import type { OpeningHour, OpeningPeriod } from "../database/schema/venues.js";

const MINUTES_PER_WEEK = 7 * minutesInDay;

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
