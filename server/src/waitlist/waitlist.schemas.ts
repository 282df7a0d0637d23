import { z } from "zod";
import { MAX_SESSION_GUESTS, MAX_TABLE_PARTY_SIZE } from "../bookings/booking-limits.js";
import { dateSchema, idSchema, instantSchema } from "../common/field.schemas.js";
import { mealSchema } from "../venues/meal.schemas.js";

const sessionRequestSchema = z.object({
  kind: z.literal("session"),
  sessionId: idSchema,
  quantity: z.int().min(1).max(MAX_SESSION_GUESTS),
});

const tableRequestSchema = z.object({
  kind: z.literal("table"),
  venueId: idSchema,
  date: dateSchema,
  meal: mealSchema,
  partySize: z.int().min(1).max(MAX_TABLE_PARTY_SIZE),
});

export const createWaitlistEntryRequestSchema = z
  .discriminatedUnion("kind", [sessionRequestSchema, tableRequestSchema])
  .meta({ id: "CreateWaitlistEntryRequest" });

export const waitlistEntrySchema = z
  .discriminatedUnion("kind", [
    sessionRequestSchema.extend({
      id: idSchema,
      title: z.string().describe("The event's title"),
      eventId: idSchema,
      startsAt: instantSchema,
    }),
    tableRequestSchema.extend({ id: idSchema, title: z.string().describe("The venue's name") }),
  ])
  .meta({ id: "WaitlistEntry" });

export type CreateWaitlistEntryRequest = z.infer<typeof createWaitlistEntryRequestSchema>;
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;
