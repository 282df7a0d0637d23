import type { StaffEventSession } from "@meltem/api-client";
import { type DateRange, listRangeDates } from "@/domain/dates";
import { addDays, getIstanbulDate, getIstanbulTime, WEEKDAYS } from "@/domain/time";
import { parseTime } from "@/domain/typedValues";
import type { NumberValue } from "@/forms/ParsedInputs";

const DEFAULT_SERIES_DAY_COUNT = 28;
const DEFAULT_DURATION_MINUTES = 60;

export interface SeriesValues extends DateRange {
  recurrence: "single" | "repeating";
  /** The date of a single session. */
  date: string;
  weekdays: number[];
  startTimes: string[];
  durationMinutes: NumberValue;
  capacity: NumberValue;
}

/** Copies the duration and capacity of `template`, if the event has a session already. */
export function createSeriesValues(
  date: string,
  template?: Pick<StaffEventSession, "durationMinutes" | "capacity">,
): SeriesValues {
  return {
    recurrence: "single",
    date,
    startDate: date,
    endDate: addDays(date, DEFAULT_SERIES_DAY_COUNT - 1),
    weekdays: WEEKDAYS,
    startTimes: [""],
    durationMinutes: template?.durationMinutes ?? DEFAULT_DURATION_MINUTES,
    capacity: template?.capacity ?? null,
  };
}

/** The server takes a single date as a series of one day. */
export function toSeries(values: SeriesValues): SeriesValues {
  if (values.recurrence === "repeating") return values;
  return { ...values, startDate: values.date, endDate: values.date, weekdays: WEEKDAYS };
}

/** Ignores start times that are repeated or not yet valid. */
export function countFutureStarts(values: SeriesValues, now: Date): number {
  const series = toSeries(values);
  const times = [...new Set(series.startTimes.flatMap(text => parseTime(text) ?? []))];
  const currentDateTime = `${getIstanbulDate(now)} ${getIstanbulTime(now)}`;
  return listRangeDates(series, series.weekdays)
    .flatMap(date => times.map(time => `${date} ${time}`))
    .filter(dateTime => dateTime > currentDateTime).length;
}
