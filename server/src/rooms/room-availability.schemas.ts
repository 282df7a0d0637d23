import { z } from "zod";
import { dateSchema, idSchema } from "../common/field.schemas.js";
import { roomTypeSchema } from "./room-type.schemas.js";

/** The highest `maxGuests` that a room type may have. */
export const MAX_ROOM_GUESTS = 20;

export const roomAvailabilityQuerySchema = z.object({
  venueId: idSchema.optional().describe("Without it, every hotel is searched"),
  checkIn: dateSchema,
  checkOut: dateSchema,
  adults: z.coerce.number().int().min(1).max(MAX_ROOM_GUESTS),
  children: z.coerce.number().int().min(0).max(MAX_ROOM_GUESTS).default(0),
});

export const roomAvailabilitySchema = z
  .object({
    roomType: roomTypeSchema,
    nights: z.array(z.object({ date: z.string(), rate: z.string() })),
    totalPrice: z.string(),
    availableCount: z.int().describe("The number of rooms that are free on every night"),
  })
  .meta({ id: "RoomAvailability" });

export type RoomAvailabilityQuery = z.infer<typeof roomAvailabilityQuerySchema>;
export type RoomAvailability = z.infer<typeof roomAvailabilitySchema>;
