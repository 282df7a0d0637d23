import { z } from "zod";
import { dateSchema, moneySchema, timeSchema } from "../common/field.schemas.js";
import {
  CUISINES,
  VENUE_CATEGORIES,
  VENUE_FEATURES,
  venueTypeEnum,
} from "../database/schema/venues.js";
import { photoSchema } from "../photos/photos.schemas.js";
import { roomTypeSchema } from "../rooms/room-type.schemas.js";
import { locationFields } from "./location.schemas.js";
import { mealSchema } from "./meal.schemas.js";
import { openingHourSchema, openingPeriodSchema } from "./opening-hours.schemas.js";

export const venueTypeSchema = z.enum(venueTypeEnum.enumValues).meta({ id: "VenueType" });

export const venueCategorySchema = z.enum(VENUE_CATEGORIES).meta({ id: "VenueCategory" });

export const cuisineSchema = z.enum(CUISINES).meta({ id: "Cuisine" });

export const venueFeatureSchema = z.enum(VENUE_FEATURES).meta({ id: "VenueFeature" });

const openingExceptionSchema = z
  .object({
    date: dateSchema,
    label: z.string(),
    periods: z
      .array(openingPeriodSchema)
      .describe("Replaces the weekly periods that start on this date; empty means closed"),
  })
  .meta({ id: "OpeningException" });

const hotelDetailsSchema = z
  .object({
    checkInTime: timeSchema,
    checkOutTime: timeSchema,
    lowestRate: moneySchema
      .nullable()
      .describe("The lowest rate of a night that can be booked now; null if there is none"),
    roomTypes: z.array(roomTypeSchema).describe("In ascending order of nightlyRate"),
  })
  .meta({ id: "HotelDetails" });

const residenceDetailsSchema = z
  .object({
    sizeM2: z.int(),
    bedrooms: z.int(),
    bathrooms: z.int(),
    features: z.array(z.string()),
  })
  .meta({ id: "ResidenceDetails" });

export const venueSchema = z
  .object({
    id: z.uuid(),
    type: venueTypeSchema,
    name: z.string(),
    description: z.string(),
    news: z.string().nullable(),
    category: z.array(venueCategorySchema),
    cuisine: z.array(cuisineSchema),
    features: z.array(venueFeatureSchema),
    priceLevel: z.int().nullable().describe("1 to 4"),
    photos: z.array(photoSchema).describe("The first is the cover"),
    ...locationFields,
    phone: z.string(),
    email: z.string(),
    openingHours: z.array(openingHourSchema),
    openingExceptions: z.array(openingExceptionSchema),
    bookable: z.boolean(),
    featured: z.boolean(),
    ageMin: z.int().nullable(),
    ageMax: z.int().nullable(),
    meals: z.array(mealSchema).describe("The meals in the venue's table schedule"),
    hotel: hotelDetailsSchema.nullable(),
    residence: residenceDetailsSchema.nullable(),
  })
  .meta({ id: "Venue" });

export type HotelDetails = z.infer<typeof hotelDetailsSchema>;
export type Venue = z.infer<typeof venueSchema>;
