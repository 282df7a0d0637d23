import { z } from "zod";
import { bookingKindEnum, bookingStatusEnum } from "../database/schema/bookings.js";
import { boatDetailsSchema, eventCategorySchema } from "../events/events.schemas.js";
import { photoSchema } from "../photos/photos.schemas.js";
import { mealSchema } from "../venues/meal.schemas.js";

export const bookingKindSchema = z.enum(bookingKindEnum.enumValues).meta({ id: "BookingKind" });

export const bookingStatusSchema = z
  .enum(bookingStatusEnum.enumValues)
  .meta({ id: "BookingStatus" });

const pricedNightSchema = z
  .object({ date: z.string(), rate: z.string() })
  .meta({ id: "PricedNight" });

const changeRequestSchema = z
  .object({
    refId: z.string(),
    title: z.string().describe("The name of the requested room type"),
    checkIn: z.string(),
    checkOut: z.string(),
    nights: z.array(pricedNightSchema),
    totalPrice: z.string(),
    guests: z.int(),
    children: z.int(),
    createdAt: z.string(),
  })
  .meta({ id: "BookingChangeRequest" });

export const bookingSchema = z
  .object({
    id: z.string(),
    userId: z.string().nullable(),
    code: z.string(),
    kind: bookingKindSchema,
    refId: z.string().describe("The room type, table slot or session"),
    status: bookingStatusSchema,
    statusReason: z
      .string()
      .nullable()
      .describe(
        "Why staff declined or cancelled; on a confirmed stay, why they declined its last change request. A room declined without one went unanswered",
      ),
    cancelledByStaff: z.boolean(),
    startAt: z.string(),
    endAt: z.string(),
    serviceDate: z.string().describe("The venue's day: a 00:30 dinner has the previous day's date"),
    modifiableUntil: z.string().describe("The last instant at which the visitor may change it"),
    guests: z.int(),
    children: z.int(),
    childAges: z.array(z.int()),
    note: z.string().nullable(),
    title: z.string().describe("The room type, the restaurant or the event"),
    photo: photoSchema.nullable(),
    venueId: z.string(),
    venueName: z.string(),
    venueLocationName: z.string(),
    venuePhone: z.string(),
    meal: mealSchema.nullable(),
    checkIn: z.string().nullable(),
    checkOut: z.string().nullable(),
    nights: z.array(pricedNightSchema).describe("Empty unless kind is room"),
    totalPrice: z.string().nullable(),
    changeRequest: changeRequestSchema.nullable(),
    eventId: z.string().nullable(),
    eventCategory: eventCategorySchema.nullable(),
    priceNote: z.string().nullable(),
    boat: boatDetailsSchema.nullable(),
    boardingAt: z.string().nullable(),
    checkedInAt: z.string().nullable(),
    createdAt: z.string(),
    updatedAt: z.string(),
  })
  .meta({ id: "Booking" });

export type Booking = z.infer<typeof bookingSchema>;
export type BookingChangeRequest = z.infer<typeof changeRequestSchema>;
