import { z } from "zod";
import {
  ageOrderCheck,
  ageRangeFields,
  descriptionSchema,
  shortTextSchema,
  textListSchema,
  titleSchema,
} from "../common/content.schemas.js";
import { idSchema, versionSchema } from "../common/field.schemas.js";
import { photoIdsSchema, staffPhotoSchema } from "../photos/photos.schemas.js";
import { boatDetailsSchema, eventCategorySchema, eventKindSchema } from "./events.schemas.js";

const MAX_BOARDING_MINUTES = 180;

const editableFields = {
  kind: eventKindSchema,
  venueId: idSchema,
  category: eventCategorySchema.nullable(),
  programmeId: idSchema.nullable(),
  title: titleSchema,
  description: descriptionSchema,
  boat: boatDetailsSchema
    .extend({ boardingMinutes: z.int().min(0).max(MAX_BOARDING_MINUTES) })
    .nullable(),
  priceNote: shortTextSchema,
  items: textListSchema,
  ...ageRangeFields,
};

export const createEventRequestSchema = z
  .object({ ...editableFields, photoIds: photoIdsSchema })
  .check(ageOrderCheck)
  .refine(({ kind, category }) => (kind === "event") === (category !== null), {
    path: ["category"],
    message: "must be set if and only if kind is event",
  })
  .refine(({ kind, boat }) => (kind === "boat") === (boat !== null), {
    path: ["boat"],
    message: "must be set if and only if kind is boat",
  })
  .meta({ id: "CreateEventRequest" });

export const updateEventRequestSchema = createEventRequestSchema
  .safeExtend({ version: versionSchema })
  .meta({ id: "UpdateEventRequest" });

export const staffEventSchema = z
  .object({
    id: z.string(),
    ...editableFields,
    photos: z.array(staffPhotoSchema),
    hasBookings: z.boolean().describe("Bookings of any status fix its kind and venueId"),
    nextSessionStartsAt: z.string().nullable(),
    archivedAt: z.string().nullable(),
    version: z.int(),
  })
  .meta({ id: "StaffEvent" });

export type CreateEventRequest = z.infer<typeof createEventRequestSchema>;
export type UpdateEventRequest = z.infer<typeof updateEventRequestSchema>;
export type StaffEvent = z.infer<typeof staffEventSchema>;
