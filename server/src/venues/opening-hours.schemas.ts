import { z } from "zod";
import { areUnique } from "../common/are-unique.js";
import { weekdaySchema } from "../common/date-range.js";
import { createLocalizedTextSchema, dateSchema, timeSchema } from "../common/field.schemas.js";
import type { OpeningHour } from "../database/schema/venues.js";
import { findOverlappingIndexes, hasValidDuration } from "./opening-hours.js";

const MAX_DATED_PERIOD_COUNT = 6;
const MAX_WEEKLY_PERIOD_COUNT = 42;
const MAX_EXCEPTION_COUNT = 366;
const MAX_LABEL_LENGTH = 80;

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
  .refine(exceptions => areUnique(exceptions.map(({ date }) => date)), "each date must be unique")
  .overwrite(exceptions =>
    exceptions.toSorted((first, second) => first.date.localeCompare(second.date)),
  );

function validatePeriods(hours: OpeningHour[], context: z.RefinementCtx): void {
  for (const [index, hour] of hours.entries()) {
    if (!hasValidDuration(hour)) {
      const message = "must be true if and only if closes is not after opens";
      context.addIssue({ code: "custom", path: [index, "closesNextDay"], message });
    }
  }
  for (const index of findOverlappingIndexes(hours)) {
    context.addIssue({ code: "custom", path: [index], message: "must not overlap another period" });
  }
}
