import { addDays as addCalendarDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

/** A calendar date in Istanbul, as `YYYY-MM-DD`. These sort and compare as strings. */
export type IsoDate = string;
/** A wall-clock time in Istanbul, as `HH:MM`. */
export type ClockTime = string;
/** A point in time: a `Date`, or an ISO 8601 date-time as the API sends it. */
export type Instant = Date | string;

export const MINUTE_MS = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;

// Turkey has no daylight saving time, so the offset needs no time zone database.
const ISTANBUL_OFFSET_MINUTES = 3 * MINUTES_PER_HOUR;

/** Fractional, and negative if `end` is before `start`. */
export function getMinutesBetween(start: Instant, end: Instant): number {
  return differenceInMilliseconds(end, start) / MINUTE_MS;
}

export function getIstanbulDate(instant: Instant): IsoDate {
  return addMinutes(instant, ISTANBUL_OFFSET_MINUTES).toISOString().slice(0, 10);
}

export function getIstanbulTime(instant: Instant): ClockTime {
  return addMinutes(instant, ISTANBUL_OFFSET_MINUTES).toISOString().slice(11, 16);
}

export function createInstant(date: IsoDate, time: ClockTime): Date {
  return addMinutes(`${date}T${time}:00Z`, -ISTANBUL_OFFSET_MINUTES);
}

export function getMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

// parseISO and formatISO both use the phone's zone, so a calendar date survives the round trip.
function formatIsoDate(localDate: Date): IsoDate {
  return formatISO(localDate, { representation: "date" });
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(addCalendarDays(parseISO(date), dayCount));
}

export function listDates(startDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** 0 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return parseISO(date).getDay();
}

/** The Monday on or before `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return formatIsoDate(startOfISOWeek(parseISO(date)));
}

export function countNights(checkIn: IsoDate, checkOut: IsoDate): number {
  return differenceInCalendarDays(parseISO(checkOut), parseISO(checkIn));
}
