import { addMinutes } from "date-fns/addMinutes";
import { createInstant, getMinutesBetween, type Instant, type IsoDate } from "../time";

/** Times that the visitor picks, or that the app picks for them, are multiples of this. */
export const TIME_STEP_MINUTES = 5;

/** Half-open, in minutes after 00:00 on the plan's date. From 1440, a minute is on the next day. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** Half-open, as ISO 8601 instants. */
export interface TimeRange {
  startTime: string;
  endTime: string;
}

export function toMinute(date: IsoDate, instant: Instant): number {
  return getMinutesBetween(createInstant(date, "00:00"), instant);
}

export function toInstant(date: IsoDate, minute: number): string {
  return addMinutes(createInstant(date, "00:00"), minute).toISOString();
}

export function toMinuteRange(date: IsoDate, { startTime, endTime }: TimeRange): MinuteRange {
  return { startMinute: toMinute(date, startTime), endMinute: toMinute(date, endTime) };
}

export function toTimeRange(date: IsoDate, { startMinute, endMinute }: MinuteRange): TimeRange {
  return { startTime: toInstant(date, startMinute), endTime: toInstant(date, endMinute) };
}

export function roundUpToStep(minutes: number, stepMinutes = TIME_STEP_MINUTES): number {
  return Math.ceil(minutes / stepMinutes) * stepMinutes;
}

export function roundDownToStep(minutes: number, stepMinutes = TIME_STEP_MINUTES): number {
  return Math.floor(minutes / stepMinutes) * stepMinutes;
}
