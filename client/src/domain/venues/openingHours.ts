import type { OpeningException, OpeningPeriod, Venue } from "@meltem/api-client";
import { addMinutes } from "date-fns/addMinutes";
import {
  addDays,
  createInstant,
  getIstanbulDate,
  getIstanbulTime,
  getMinuteOfDay,
  getWeekday,
  type Instant,
  type IsoDate,
  MINUTES_PER_DAY,
} from "../time";

export const CLOSES_SOON_MINUTES = 30;
const MAX_LOOKAHEAD_DAYS = 366;

export type OpeningSchedule = Pick<Venue, "openingHours" | "openingExceptions">;

export type OpeningStatus =
  /** `closesAt` is null if the venue stays open for at least the next 24 hours. */
  | { state: "open"; closesAt: Date | null }
  | { state: "closesSoon"; closesAt: Date }
  /** `opensAt` is null if the venue does not open within a year. */
  | { state: "closed"; opensAt: Date | null }
  /** The venue publishes no hours. */
  | { state: "unknown" };

interface ScheduleDay {
  date: IsoDate;
  weekday: number;
  /** Days after the reference date. */
  offset: number;
}

/** Half-open, in minutes after 00:00 on the reference date. */
interface MinuteRange {
  start: number;
  end: number;
}

function getScheduleDay(referenceDate: IsoDate, offset: number): ScheduleDay {
  const date = addDays(referenceDate, offset);
  return { date, weekday: getWeekday(date), offset };
}

export function hasOpeningHours(schedule: OpeningSchedule): boolean {
  return schedule.openingHours.length > 0 || schedule.openingExceptions.length > 0;
}

export function findOpeningException(
  schedule: OpeningSchedule,
  date: IsoDate,
): OpeningException | undefined {
  return schedule.openingExceptions.find(exception => exception.date === date);
}

function listDayPeriods(schedule: OpeningSchedule, day: ScheduleDay): OpeningPeriod[] {
  const periods =
    findOpeningException(schedule, day.date)?.periods ??
    schedule.openingHours.filter(hours => hours.weekday === day.weekday);
  return [...periods].sort(
    (first, second) => getMinuteOfDay(first.opens) - getMinuteOfDay(second.opens),
  );
}

/** The periods that start on `date`, earliest first. An exception replaces the weekly hours. */
export function listOpeningPeriods(schedule: OpeningSchedule, date: IsoDate): OpeningPeriod[] {
  return listDayPeriods(schedule, getScheduleDay(date, 0));
}

function listMinuteRanges(schedule: OpeningSchedule, day: ScheduleDay): MinuteRange[] {
  const dayStart = day.offset * MINUTES_PER_DAY;
  return listDayPeriods(schedule, day).map(period => ({
    start: dayStart + getMinuteOfDay(period.opens),
    end: dayStart + getMinuteOfDay(period.closes) + (period.closesNextDay ? MINUTES_PER_DAY : 0),
  }));
}

/** Follows adjoining and overlapping `ranges`. Returns `minute` itself if none contains it. */
function findClosingMinute(ranges: MinuteRange[], minute: number): number {
  let closingMinute = minute;
  for (const { start, end } of ranges) {
    if (start <= closingMinute && closingMinute < end) closingMinute = end;
  }
  return closingMinute;
}

function findOpeningMinute(
  schedule: OpeningSchedule,
  date: IsoDate,
  minute: number,
): number | null {
  for (let offset = 0; offset <= MAX_LOOKAHEAD_DAYS; offset += 1) {
    const ranges = listMinuteRanges(schedule, getScheduleDay(date, offset));
    const nextRange = ranges.find(range => range.start > minute);
    if (nextRange) return nextRange.start;
  }
  return null;
}

export function getOpeningStatus(schedule: OpeningSchedule, instant: Instant): OpeningStatus {
  if (!hasOpeningHours(schedule)) return { state: "unknown" };

  const date = getIstanbulDate(instant);
  const minute = getMinuteOfDay(getIstanbulTime(instant));
  const midnight = createInstant(date, "00:00");
  const ranges = [-1, 0, 1].flatMap(offset =>
    listMinuteRanges(schedule, getScheduleDay(date, offset)),
  );
  const closingMinute = findClosingMinute(ranges, minute);
  const remainingMinutes = closingMinute - minute;

  if (remainingMinutes === 0) {
    const openingMinute = findOpeningMinute(schedule, date, minute);
    return {
      state: "closed",
      opensAt: openingMinute === null ? null : addMinutes(midnight, openingMinute),
    };
  }
  if (remainingMinutes >= MINUTES_PER_DAY) return { state: "open", closesAt: null };
  return {
    state: remainingMinutes <= CLOSES_SOON_MINUTES ? "closesSoon" : "open",
    closesAt: addMinutes(midnight, closingMinute),
  };
}

/** The date whose hours apply at `instant`: the previous one while its last period continues. */
export function getOpeningDate(schedule: OpeningSchedule, instant: Instant): IsoDate {
  const date = getIstanbulDate(instant);
  const previousDay = getScheduleDay(date, -1);
  const minute = getMinuteOfDay(getIstanbulTime(instant));
  const isContinuing = listMinuteRanges(schedule, previousDay).some(range => range.end > minute);
  return isContinuing ? previousDay.date : date;
}

/** Whether the venue is open from `start` until `end`, which are at most 24 hours apart. */
export function isOpenThroughout(schedule: OpeningSchedule, start: Instant, end: Instant): boolean {
  const status = getOpeningStatus(schedule, start);
  if (status.state === "closed" || status.state === "unknown") return false;
  return status.closesAt === null || status.closesAt >= new Date(end);
}

/** For filtering a list: the date arithmetic runs once, not once per venue. */
export function createOpenPredicate(instant: Instant): (schedule: OpeningSchedule) => boolean {
  const days = [-1, 0].map(offset => getScheduleDay(getIstanbulDate(instant), offset));
  const minute = getMinuteOfDay(getIstanbulTime(instant));
  return schedule =>
    days.some(day => findClosingMinute(listMinuteRanges(schedule, day), minute) > minute);
}
