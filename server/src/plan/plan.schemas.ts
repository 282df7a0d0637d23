import { z } from "zod";
import { createBookingRequestSchema } from "../bookings/booking-requests.schemas.js";
import {
  bookingKindSchema,
  bookingSchema,
  bookingStatusSchema,
} from "../bookings/bookings.schemas.js";
import { areUnique } from "../common/are-unique.js";
import { dateSchema, idSchema, instantSchema, versionSchema } from "../common/field.schemas.js";

const MAX_ITEMS_PER_DAY = 30;
const MAX_ITEM_ORDER = 1000;

const itemFieldsSchema = z
  .object({
    id: idSchema.describe("Made by the app"),
    startTime: instantSchema.describe("A booked item takes both times from its booking"),
    endTime: instantSchema,
    order: z.int().min(0).max(MAX_ITEM_ORDER),
    venueId: idSchema.nullish(),
    bookingId: idSchema.nullish(),
    eventSessionId: idSchema.nullish(),
  })
  .refine(item => Date.parse(item.startTime) < Date.parse(item.endTime), {
    path: ["endTime"],
    message: "must be after startTime",
  });

const savePlanItemSchema = itemFieldsSchema
  .refine(
    item => hasExactlyOne([item.venueId, item.bookingId, item.eventSessionId]),
    "must have exactly one of venueId, bookingId and eventSessionId",
  )
  .meta({ id: "SavePlanItem" });

const bookPlanItemSchema = itemFieldsSchema
  .safeExtend({ booking: createBookingRequestSchema.optional() })
  .refine(
    item => hasExactlyOne([item.venueId, item.bookingId, item.eventSessionId, item.booking]),
    "must have exactly one of venueId, bookingId, eventSessionId and booking",
  )
  .meta({ id: "BookPlanItem" });

const dayFields = {
  date: dateSchema,
  version: versionSchema.describe("The version that the edit started from; 0 for a new day"),
};

export const savePlanRequestSchema = z
  .object({
    ...dayFields,
    items: z
      .array(savePlanItemSchema)
      .max(MAX_ITEMS_PER_DAY)
      .refine(hasUniqueIds, "must have unique ids"),
  })
  .meta({ id: "SavePlanRequest" });

export const bookPlanRequestSchema = z
  .object({
    ...dayFields,
    items: z
      .array(bookPlanItemSchema)
      .max(MAX_ITEMS_PER_DAY)
      .refine(hasUniqueIds, "must have unique ids"),
  })
  .meta({ id: "BookPlanRequest" });

const planItemSchema = z
  .object({
    id: z.string(),
    startTime: z.string(),
    endTime: z.string(),
    order: z.int(),
    venueId: z.string().nullable(),
    bookingId: z.string().nullable(),
    eventSessionId: z.string().nullable(),
    title: z.string().describe("The event, or else the venue"),
    hostVenueId: z.string().describe("Where the item takes place, whatever it refers to"),
    eventId: z.string().nullable(),
    bookingKind: bookingKindSchema.nullable(),
    bookingStatus: bookingStatusSchema.nullable(),
    cancelled: z
      .boolean()
      .describe("Its booking is cancelled or declined, or its session is cancelled"),
  })
  .meta({ id: "PlanItem" });

export const planDaySchema = z
  .object({ date: z.string(), version: z.int(), items: z.array(planItemSchema) })
  .meta({ id: "PlanDay" });

export const bookedPlanSchema = z
  .object({
    day: planDaySchema,
    bookings: z.array(bookingSchema).describe("The new bookings, soonest first"),
  })
  .meta({ id: "BookedPlan" });

function hasExactlyOne(values: unknown[]): boolean {
  return values.filter(Boolean).length === 1;
}

function hasUniqueIds(items: { id: string }[]): boolean {
  return areUnique(items.map(item => item.id));
}

export type SavePlanRequest = z.infer<typeof savePlanRequestSchema>;
export type BookPlanRequest = z.infer<typeof bookPlanRequestSchema>;
export type PlanItem = z.infer<typeof planItemSchema>;
export type PlanDay = z.infer<typeof planDaySchema>;
export type BookedPlan = z.infer<typeof bookedPlanSchema>;
