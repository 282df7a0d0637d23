import { z } from "zod";
import { dateSchema } from "./field.schemas.js";
import {
  addDaysToDate,
  countDaysBetween,
  getWeekday,
  listDates,
  toInstant,
} from "./istanbul-time.js";

export const weekdaySchema = z.int().min(0).max(6).describe("0 is Sunday");

export const weekdayFilterSchema = z
  .array(weekdaySchema)
  .min(1)
  .max(7)
  .optional()
  .describe("Limits the date range to these weekdays");

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Add further fields with `safeExtend`, which keeps the check of the range. */
export function createDateRangeSchema(
  maxDays: number,
): z.ZodObject<{ startDate: typeof dateSchema; endDate: typeof dateSchema }> {
  const limit = `0 to ${maxDays} days after startDate`;
  return z
    .object({ startDate: dateSchema, endDate: dateSchema.describe(`Inclusive; ${limit}`) })
    .refine(
      ({ startDate, endDate }) =>
        startDate <= endDate && countDaysBetween(startDate, endDate) <= maxDays,
      { path: ["endDate"], message: `must be ${limit}` },
    );
}

/** The half-open interval of instants that the Istanbul dates cover. */
export function toInstantRange({ startDate, endDate }: DateRange): { start: Date; end: Date } {
  return {
    start: toInstant(startDate, "00:00"),
    end: toInstant(addDaysToDate(endDate, 1), "00:00"),
  };
}

/** Every date of the range, or only those that fall on `weekdays` (0 is Sunday). */
export function listRangeDates({ startDate, endDate }: DateRange, weekdays?: number[]): string[] {
  const dates = listDates(startDate, addDaysToDate(endDate, 1));
  return weekdays ? dates.filter(date => weekdays.includes(getWeekday(date))) : dates;
}
