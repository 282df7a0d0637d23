import type { PlanItem, Venue } from "@meltem/api-client";
import { type IsoDate, MINUTES_PER_DAY, MINUTES_PER_HOUR } from "../time";
import { hasOpeningHours, isOpenThroughout } from "../venues/openingHours";
import {
  type MinuteRange,
  roundUpToStep,
  type TimeRange,
  toMinute,
  toMinuteRange,
  toTimeRange,
} from "./minuteRange";

const DEFAULT_START_MINUTE = 10 * MINUTES_PER_HOUR;
const DEFAULT_DURATION_MINUTES = 60;
/** The interval between proposed starts, and the free time on each side of a proposed visit. */
const SEARCH_STEP_MINUTES = 15;

/** False for a venue that publishes no hours. */
export function isClosedDuring(venue: Venue, { startTime, endTime }: TimeRange): boolean {
  return hasOpeningHours(venue) && !isOpenThroughout(venue, startTime, endTime);
}

function createVisitRange(startMinute: number): MinuteRange {
  return { startMinute, endMinute: startMinute + DEFAULT_DURATION_MINUTES };
}

function isFree({ startMinute, endMinute }: MinuteRange, busyRanges: MinuteRange[]): boolean {
  return busyRanges.every(
    busyRange =>
      endMinute + SEARCH_STEP_MINUTES <= busyRange.startMinute ||
      startMinute - SEARCH_STEP_MINUTES >= busyRange.endMinute,
  );
}

/** The first free hour in which `venue` is open; failing that, the first free hour. */
export function findVisitRange(
  venue: Venue,
  date: IsoDate,
  items: PlanItem[],
  now: Date,
): MinuteRange {
  const nowMinute = roundUpToStep(toMinute(date, now), SEARCH_STEP_MINUTES);
  const firstMinute = Math.max(DEFAULT_START_MINUTE, nowMinute);
  const busyRanges = items.filter(item => !item.cancelled).map(item => toMinuteRange(date, item));

  const freeRanges: MinuteRange[] = [];
  for (let minute = firstMinute; minute < MINUTES_PER_DAY; minute += SEARCH_STEP_MINUTES) {
    const range = createVisitRange(minute);
    if (isFree(range, busyRanges)) freeRanges.push(range);
  }
  const openRange = freeRanges.find(range => !isClosedDuring(venue, toTimeRange(date, range)));
  return openRange ?? freeRanges[0] ?? createVisitRange(firstMinute);
}
