import { minutesInDay } from "date-fns/constants";
import { z } from "zod";
import { MAX_REASON_LENGTH } from "../bookings/booking-limits.js";
import { weekdayFilterSchema } from "../common/date-range.js";
import {
  createTextSchema,
  dateSchema,
  idSchema,
  timeSchema,
  versionSchema,
} from "../common/field.schemas.js";
import { eventSessionSchema, sessionDateRangeSchema } from "./event-sessions.schemas.js";

const MIN_DURATION_MINUTES = 5;
const MAX_SESSION_CAPACITY = 10_000;
const MAX_DAILY_START_COUNT = 48;

const durationMinutesSchema = z.int().min(MIN_DURATION_MINUTES).max(minutesInDay);
const capacitySchema = z.int().min(1).max(MAX_SESSION_CAPACITY);

export const staffEventSessionsQuerySchema = sessionDateRangeSchema.safeExtend({
  eventId: idSchema,
});

export const createEventSessionsRequestSchema = sessionDateRangeSchema
  .safeExtend({
    eventId: idSchema,
    weekdays: weekdayFilterSchema,
    startTimes: z.array(timeSchema).min(1).max(MAX_DAILY_START_COUNT),
    durationMinutes: durationMinutesSchema,
    capacity: capacitySchema,
  })
  .meta({
    id: "CreateEventSessionsRequest",
    description: "A session at each start time of each date. A single session has one of each",
  });

export const updateEventSessionRequestSchema = z
  .object({
    date: dateSchema,
    startTime: timeSchema,
    durationMinutes: durationMinutesSchema,
    capacity: capacitySchema,
    version: versionSchema,
  })
  .meta({ id: "UpdateEventSessionRequest" });

export const cancelEventSessionRequestSchema = z
  .object({
    reason: createTextSchema(0, MAX_REASON_LENGTH).nullish().describe("Sent to the visitors"),
  })
  .meta({ id: "CancelEventSessionRequest" });

export const staffEventSessionSchema = eventSessionSchema
  .extend({
    date: z.string(),
    startTime: z.string(),
    durationMinutes: z.int(),
    bookedCount: z.int(),
    cancelledAt: z.string().nullable(),
    version: z.int(),
  })
  .meta({ id: "StaffEventSession" });

export const createdEventSessionsSchema = z
  .object({
    sessions: z.array(staffEventSessionSchema),
    skippedCount: z.int().describe("Starts that have passed, or that already have a session"),
  })
  .meta({ id: "CreatedEventSessions" });

const affectedBookingSchema = z
  .object({
    id: z.string(),
    code: z.string(),
    guestName: z.string().nullable(),
    guestPhone: z.string().nullable(),
    guests: z.int(),
    hasAccount: z.boolean().describe("Without an account, the guest gets no notification"),
  })
  .meta({ id: "AffectedBooking" });

export const sessionCancellationPreviewSchema = z
  .object({ guestCount: z.int(), bookings: z.array(affectedBookingSchema) })
  .meta({ id: "SessionCancellationPreview" });

export const sessionCancellationSchema = z
  .object({ session: staffEventSessionSchema, cancelledBookingCount: z.int() })
  .meta({ id: "SessionCancellation" });

export type StaffEventSessionsQuery = z.infer<typeof staffEventSessionsQuerySchema>;
export type CreateEventSessionsRequest = z.infer<typeof createEventSessionsRequestSchema>;
export type UpdateEventSessionRequest = z.infer<typeof updateEventSessionRequestSchema>;
export type CancelEventSessionRequest = z.infer<typeof cancelEventSessionRequestSchema>;
export type StaffEventSession = z.infer<typeof staffEventSessionSchema>;
export type CreatedEventSessions = z.infer<typeof createdEventSessionsSchema>;
export type AffectedBooking = z.infer<typeof affectedBookingSchema>;
export type SessionCancellationPreview = z.infer<typeof sessionCancellationPreviewSchema>;
export type SessionCancellation = z.infer<typeof sessionCancellationSchema>;
