import dayjs from "dayjs";
import { z } from "zod";
import { addDays, WEEKDAYS } from "./time";

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return dayjs(date).day();
}

export function listRangeDates({ startDate, endDate }: DateRange, weekdays = WEEKDAYS): string[] {
  const dateCount = dayjs(endDate).diff(startDate, "day") + 1;
  return Array.from({ length: dateCount }, (_, index) => addDays(startDate, index)).filter(date =>
    weekdays.includes(getWeekday(date)),
  );
}

/** Undefined unless `text` is an existing date in the form `YYYY-MM-DD`. */
export function parseDate(text: string | undefined): string | undefined {
  return z.iso.date().safeParse(text).data;
}
