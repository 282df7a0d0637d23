import { z } from "zod";
import { areUnique } from "../common/are-unique.js";
import { weekdaySchema } from "../common/date-range.js";
import { createLocalizedTextSchema, dateSchema, timeSchema } from "../common/field.schemas.js";
import type { OpeningHour } from "../database/schema/venues.js";
import {
  findOverlappingIndexes,
  hasValidDuration,
  type OpeningSchedule,
  overlapsAdjacentDate,
} from "./opening-hours.js";

const MAX_DATED_PERIOD_COUNT = 6;
const MAX_WEEKLY_PERIOD_COUNT = 42;
const MAX_EXCEPTION_COUNT = 366;
const MAX_LABEL_LENGTH = 80;
const OVERLAP_MESSAGE = "must not overlap another period";

export const openingPeriodSchema = z
  .object({ opens: timeSchema, closes: timeSchema, closesNextDay: z.boolean() })
  .meta({ id: "OpeningPeriod" });

export const openingHourSchema = openingPeriodSchema
  .extend({ weekday: weekdaySchema })
  .meta({ id: "OpeningHour" });

export const editableHoursSchema = z
  .array(openingHourSchema)
  .max(MAX_WEEKLY_PERIOD_COUNT, { abort: true })
  .superRefine(validatePeriods);

const editableExceptionSchema = z.object({
  date: dateSchema,
  label: createLocalizedTextSchema(MAX_LABEL_LENGTH),
  periods: z
    .array(openingPeriodSchema)
    .max(MAX_DATED_PERIOD_COUNT, { abort: true })
    .superRefine((periods, context) => {
      const sameDayHours = periods.map(period => ({ ...period, weekday: 0 }));
      validatePeriods(sameDayHours, context);
    }),
});

export const editableExceptionsSchema = z
  .array(editableExceptionSchema)
  .max(MAX_EXCEPTION_COUNT)
  .refine(exceptions => areUnique(exceptions.map(({ date }) => date)), "each date must be unique");

/** Add further fields with `safeExtend`, which keeps the checks. */
export const editableScheduleSchema = z
  .object({ openingHours: editableHoursSchema, openingExceptions: editableExceptionsSchema })
  .superRefine(validateAdjacentDates, { when: ({ issues }) => issues.length === 0 })
  // Sorted last, so that the path of an issue has the index that the request had.
  .overwrite(schedule => ({
    ...schedule,
    openingExceptions: schedule.openingExceptions.toSorted((first, second) =>
      first.date.localeCompare(second.date),
    ),
  }));

function validateAdjacentDates(schedule: OpeningSchedule, context: z.RefinementCtx): void {
  for (const [exceptionIndex, { date, periods }] of schedule.openingExceptions.entries()) {
    for (const [periodIndex, period] of periods.entries()) {
      if (overlapsAdjacentDate(schedule, date, period)) {
        const path = ["openingExceptions", exceptionIndex, "periods", periodIndex];
        context.addIssue({ code: "custom", path, message: OVERLAP_MESSAGE });
      }
    }
  }
}

function validatePeriods(hours: OpeningHour[], context: z.RefinementCtx): void {
  for (const [index, hour] of hours.entries()) {
    if (!hasValidDuration(hour)) {
      const message = "must be true if and only if closes is not after opens";
      context.addIssue({ code: "custom", path: [index, "closesNextDay"], message });
    }
  }
  for (const index of findOverlappingIndexes(hours)) {
    context.addIssue({ code: "custom", path: [index], message: OVERLAP_MESSAGE });
  }
}
