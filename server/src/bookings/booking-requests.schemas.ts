import { z } from "zod";
import { personNameSchema } from "../account/account.schemas.js";
import { typedPhoneSchema } from "../account/typed-phone.schema.js";
import { createTextSchema, dateSchema, idSchema, moneySchema } from "../common/field.schemas.js";
import { roomAvailabilityQuerySchema } from "../rooms/room-availability.schemas.js";
import { tableSlotsQuerySchema } from "../tables/table-slots.schemas.js";
import { MAX_CHILD_AGE_YEARS, MAX_NOTE_LENGTH } from "./booking-limits.js";

/** Bounds the input only. Each kind has a lower limit, which answers `too_many_guests`. */
const MAX_PARTY_INPUT = 100;
const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

const refIdSchema = idSchema.describe("The room type, table slot or session");
const guestsSchema = z.int().min(1).max(MAX_PARTY_INPUT).describe("Children included");
const childrenSchema = z.int().min(0).max(MAX_PARTY_INPUT);
const childAgesSchema = z
  .array(z.int().min(0).max(MAX_CHILD_AGE_YEARS))
  .max(MAX_PARTY_INPUT)
  .describe("One per child where the event has an age range; ignored elsewhere");
const noteSchema = createTextSchema(0, MAX_NOTE_LENGTH).nullable();

const commonRequestFields = {
  refId: refIdSchema,
  guests: guestsSchema,
  children: childrenSchema.default(0),
  childAges: childAgesSchema.default([]),
  note: noteSchema.optional(),
};

const stayBookingRequestSchema = z
  .object({
    kind: z.enum(["room"]),
    ...commonRequestFields,
    checkIn: dateSchema,
    checkOut: dateSchema,
    expectedTotalPrice: moneySchema.describe("The total that the guest agreed to"),
  })
  .meta({ id: "StayBookingRequest" });

const seatBookingRequestSchema = z
  .object({ kind: z.enum(["table", "event", "package", "boat"]), ...commonRequestFields })
  .meta({ id: "SeatBookingRequest" });

export const createBookingRequestSchema = z
  .discriminatedUnion("kind", [stayBookingRequestSchema, seatBookingRequestSchema])
  .meta({ id: "CreateBookingRequest" });

export const phoneGuestSchema = z.object({
  guestName: personNameSchema,
  guestPhone: typedPhoneSchema.nullish().describe("As typed; Turkish without a country code"),
});

export const createPhoneBookingRequestSchema = phoneGuestSchema
  .extend({ booking: createBookingRequestSchema })
  .meta({ id: "CreatePhoneBookingRequest" });

/** A missing field keeps its value. */
export const bookingEditsSchema = z
  .object({
    refId: refIdSchema,
    guests: guestsSchema,
    children: childrenSchema,
    childAges: childAgesSchema,
    note: noteSchema.describe("Empty or null removes the note"),
    checkIn: dateSchema,
    checkOut: dateSchema,
    expectedTotalPrice: moneySchema.describe("The total of the changed stay"),
  })
  .partial();

export const updateBookingRequestSchema = bookingEditsSchema
  .extend({ status: z.enum(["cancelled"]).optional() })
  .refine(body => !body.status || Object.keys(body).length === 1, {
    path: ["status"],
    message: "must be the only field",
  })
  .meta({ id: "UpdateBookingRequest" });

export const pageQuerySchema = z.object({
  cursor: idSchema.optional().describe("The id of the last booking of the previous page"),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const bookingsQuerySchema = pageQuerySchema.extend({
  scope: z
    .enum(["upcoming", "past"])
    .default("upcoming")
    .describe("upcoming is complete, soonest first; past is paged, latest first"),
});

export const bookingRoomsQuerySchema = roomAvailabilityQuerySchema.omit({ venueId: true });

export const bookingSlotsQuerySchema = tableSlotsQuerySchema.omit({ venueId: true });

export type CreateBookingRequest = z.infer<typeof createBookingRequestSchema>;
export type CreatePhoneBookingRequest = z.infer<typeof createPhoneBookingRequestSchema>;
export type BookingEdits = z.infer<typeof bookingEditsSchema>;
export type UpdateBookingRequest = z.infer<typeof updateBookingRequestSchema>;
export type PageQuery = z.infer<typeof pageQuerySchema>;
export type BookingsQuery = z.infer<typeof bookingsQuerySchema>;
