import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";

// Istanbul is UTC+3 all year. Dates are `YYYY-MM-DD` and times `HH:MM`, so both sort as text.
export const TIME_ZONE = "Europe/Istanbul";
const UTC_OFFSET_MS = 3 * millisecondsInHour;

export function toIstanbulDate(instant: Date): string {
  return new Date(instant.getTime() + UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function toIstanbulTime(instant: Date): string {
  return new Date(instant.getTime() + UTC_OFFSET_MS).toISOString().slice(11, 16);
}

export function toInstant(date: string, time: string): Date {
  return new Date(Date.parse(`${date}T${time}Z`) - UTC_OFFSET_MS);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** The dates from `startDate` up to, but not including, `endDate`. */
export function listDates(startDate: string, endDate: string): string[] {
  const length = countDaysBetween(startDate, endDate);
  return Array.from({ length }, (_, index) => addDaysToDate(startDate, index));
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
