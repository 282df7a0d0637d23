import { z } from "zod";
import { MAX_TABLE_PARTY_SIZE } from "../bookings/booking-limits.js";
import { dateSchema, idSchema } from "../common/field.schemas.js";
import { mealSchema } from "../venues/meal.schemas.js";

export const tableSlotsQuerySchema = z.object({
  date: dateSchema,
  partySize: z.coerce.number().int().min(1).max(MAX_TABLE_PARTY_SIZE),
  meal: mealSchema.optional(),
  venueId: idSchema.optional().describe("Without it, every restaurant is searched"),
});

export const openMealsQuerySchema = z.object({ venueId: idSchema, date: dateSchema });

export const tableSlotSchema = z
  .object({
    id: z.string(),
    venueId: z.string(),
    date: z.string().describe("The date of the meal: a 00:30 dinner slot starts on the next day"),
    time: z.string(),
    meal: mealSchema,
    startsAt: z.string(),
    endsAt: z.string(),
    remainingCapacity: z.int(),
  })
  .meta({ id: "TableSlot" });

export const nextAvailableDateSchema = z
  .object({
    date: z.string().nullable().describe("The first later date with a free slot, if there is one"),
  })
  .meta({ id: "NextAvailableDate" });

export const openMealsSchema = z
  .object({
    meals: z.array(mealSchema).describe("The meals that can still be booked, or are only full"),
  })
  .meta({ id: "OpenMeals" });

export type OpenMealsQuery = z.infer<typeof openMealsQuerySchema>;
export type OpenMeals = z.infer<typeof openMealsSchema>;
export type TableSlotsQuery = z.infer<typeof tableSlotsQuerySchema>;
export type TableSlot = z.infer<typeof tableSlotSchema>;
export type NextAvailableDate = z.infer<typeof nextAvailableDateSchema>;
