import { daysInWeek } from "date-fns/constants";
import { z } from "zod";
import { areUnique } from "../common/are-unique.js";
import { weekdaySchema } from "../common/date-range.js";
import { dateSchema, idSchema, timeSchema, versionSchema } from "../common/field.schemas.js";
import { mealSchema } from "../venues/meal.schemas.js";
import { areMealTimesOrdered, DINNER_CUTOFF_TIME } from "./slot-schedule.js";
import { tableSlotSchema } from "./table-slots.schemas.js";

const MIN_INTERVAL_MINUTES = 15;
const MAX_INTERVAL_MINUTES = 240;
const MIN_DURATION_MINUTES = 15;
const MAX_DURATION_MINUTES = 480;
const MAX_SLOT_CAPACITY = 1000;
const MAX_EXCEPTION_COUNT = 1000;

const TIME_ORDER_ISSUE = {
  path: ["hours", "lastTime"],
  message: `must not be before firstTime; only dinner may pass midnight, until before ${DINNER_CUTOFF_TIME}`,
};

const mealHoursSchema = z.object({
  firstTime: timeSchema,
  lastTime: timeSchema.describe("The last arrival"),
  intervalMinutes: z.int().min(MIN_INTERVAL_MINUTES).max(MAX_INTERVAL_MINUTES),
  durationMinutes: z.int().min(MIN_DURATION_MINUTES).max(MAX_DURATION_MINUTES),
  capacity: z.int().min(1).max(MAX_SLOT_CAPACITY).describe("Guests who may arrive at each time"),
});

const weeklyEntrySchema = z
  .object({ weekday: weekdaySchema, meal: mealSchema, hours: mealHoursSchema })
  .refine(({ meal, hours }) => areMealTimesOrdered(meal, hours), TIME_ORDER_ISSUE);

const exceptionSchema = z
  .object({
    date: dateSchema,
    meal: mealSchema,
    hours: mealHoursSchema.nullable().describe("Null closes the meal on that date"),
  })
  .refine(({ meal, hours }) => !hours || areMealTimesOrdered(meal, hours), TIME_ORDER_ISSUE);

export const saveTableScheduleRequestSchema = z
  .object({
    weekly: z
      .array(weeklyEntrySchema)
      .max(daysInWeek * mealSchema.options.length)
      .refine(
        entries => areUnique(entries.map(({ weekday, meal }) => `${weekday} ${meal}`)),
        "must have at most one entry for each weekday and meal",
      ),
    exceptions: z
      .array(exceptionSchema)
      .max(MAX_EXCEPTION_COUNT)
      .refine(
        entries => areUnique(entries.map(({ date, meal }) => `${date} ${meal}`)),
        "must have at most one entry for each date and meal",
      ),
    version: versionSchema,
  })
  .meta({ id: "SaveTableScheduleRequest" });

export const staffTableScheduleSchema = saveTableScheduleRequestSchema
  .extend({
    outsideBookingCount: z
      .int()
      .describe("Upcoming bookings at times that the schedule no longer has. They remain valid"),
    firstOutsideBookingDate: z.string().nullable().describe("The earliest date of those bookings"),
  })
  .meta({ id: "StaffTableSchedule" });

export const staffTableSlotsQuerySchema = z.object({ venueId: idSchema, date: dateSchema });

export const staffTableSlotSchema = tableSlotSchema
  .pick({ id: true, date: true, time: true, meal: true, startsAt: true, endsAt: true })
  .extend({
    capacity: z.int(),
    bookedCount: z.int(),
    closed: z.boolean().describe("The slot has left the schedule and takes no new bookings"),
  })
  .meta({ id: "StaffTableSlot" });

export type SaveTableScheduleRequest = z.infer<typeof saveTableScheduleRequestSchema>;
export type StaffTableSchedule = z.infer<typeof staffTableScheduleSchema>;
export type StaffTableSlotsQuery = z.infer<typeof staffTableSlotsQuerySchema>;
export type StaffTableSlot = z.infer<typeof staffTableSlotSchema>;
