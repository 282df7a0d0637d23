import { z } from "zod";
import { areUnique } from "../common/are-unique.js";
import {
  ageOrderCheck,
  ageRangeFields,
  contactFields,
  descriptionSchema,
  shortTextSchema,
  textListSchema,
  titleSchema,
} from "../common/content.schemas.js";
import { timeSchema, versionSchema } from "../common/field.schemas.js";
import type { VenueRow } from "../database/schema/venues.js";
import { photoIdsSchema, staffPhotoSchema } from "../photos/photos.schemas.js";
import { editableLocationFields } from "./location.schemas.js";
import { editableScheduleSchema } from "./opening-hours.schemas.js";
import {
  cuisineSchema,
  venueCategorySchema,
  venueFeatureSchema,
  venueTypeSchema,
} from "./venues.schemas.js";

const BOOKABLE_TYPES: VenueRow["type"][] = ["hotel", "restaurant", "family"];
const MAX_PRICE_LEVEL = 4;
const MAX_RESIDENCE_SIZE_M2 = 10_000;
const MAX_RESIDENCE_ROOM_COUNT = 50;
const DUPLICATE_MESSAGE = "must not contain duplicates";

const editableFields = {
  type: venueTypeSchema,
  name: titleSchema,
  description: descriptionSchema,
  news: shortTextSchema.nullable(),
  category: z.array(venueCategorySchema).refine(areUnique, DUPLICATE_MESSAGE),
  cuisine: z.array(cuisineSchema).refine(areUnique, DUPLICATE_MESSAGE),
  features: z.array(venueFeatureSchema).refine(areUnique, DUPLICATE_MESSAGE),
  priceLevel: z.int().min(1).max(MAX_PRICE_LEVEL).nullable(),
  featured: z.boolean().describe("Only an administrator may change it"),
  bookable: z.boolean(),
  checkInTime: timeSchema,
  checkOutTime: timeSchema,
  ...ageRangeFields,
  residence: z
    .object({
      sizeM2: z.int().min(1).max(MAX_RESIDENCE_SIZE_M2),
      bedrooms: z.int().min(0).max(MAX_RESIDENCE_ROOM_COUNT),
      bathrooms: z.int().min(0).max(MAX_RESIDENCE_ROOM_COUNT),
      features: textListSchema,
    })
    .nullable(),
  ...contactFields,
  ...editableLocationFields,
};

export const createVenueRequestSchema = editableScheduleSchema
  .safeExtend({ ...editableFields, photoIds: photoIdsSchema })
  .check(ageOrderCheck)
  .refine(({ type, bookable }) => !bookable || BOOKABLE_TYPES.includes(type), {
    path: ["bookable"],
    message: `must be false unless type is one of ${BOOKABLE_TYPES.join(", ")}`,
  })
  .refine(({ type, residence }) => (type === "residence") === (residence !== null), {
    path: ["residence"],
    message: "must be set if and only if type is residence",
  })
  .meta({ id: "CreateVenueRequest" });

export const updateVenueRequestSchema = createVenueRequestSchema
  .safeExtend({ version: versionSchema })
  .meta({ id: "UpdateVenueRequest" });

export const staffVenueSchema = z
  .object({
    id: z.string(),
    ...editableFields,
    ...editableScheduleSchema.shape,
    phone: z.string(),
    photos: z.array(staffPhotoSchema),
    hasInventory: z.boolean().describe("Whether it has room types or a table schedule"),
    archivedAt: z.string().nullable(),
    version: z.int(),
  })
  .meta({ id: "StaffVenue" });

export type CreateVenueRequest = z.infer<typeof createVenueRequestSchema>;
export type UpdateVenueRequest = z.infer<typeof updateVenueRequestSchema>;
export type StaffVenue = z.infer<typeof staffVenueSchema>;
