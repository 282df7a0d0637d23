import { z } from "zod";
import { eventCategoryEnum, eventKindEnum } from "../database/schema/events.js";
import { photoSchema } from "../photos/photos.schemas.js";

export const eventKindSchema = z.enum(eventKindEnum.enumValues).meta({ id: "EventKind" });

export const eventCategorySchema = z
  .enum(eventCategoryEnum.enumValues)
  .meta({ id: "EventCategory" });

const boatTypeSchema = z.enum(["transfer", "trip"]).meta({ id: "BoatType" });

export const boatDetailsSchema = z
  .object({
    type: boatTypeSchema,
    boardingMinutes: z.int().describe("Minutes before departure at which boarding starts"),
    stepFreeBoarding: z.boolean(),
  })
  .meta({ id: "BoatDetails" });

export const eventSchema = z
  .object({
    id: z.uuid(),
    venueId: z.uuid().describe("For a boat, its pier"),
    kind: eventKindSchema,
    category: eventCategorySchema.nullable(),
    programmeId: z.uuid().nullable(),
    programme: z.string().nullable().describe("The programme's title"),
    title: z.string(),
    description: z.string(),
    priceNote: z.string(),
    items: z.array(z.string()).describe("What the price includes"),
    ageMin: z.int().nullable().describe("The lowest age of a child, inclusive"),
    ageMax: z.int().nullable().describe("The highest age of a child, inclusive"),
    boat: boatDetailsSchema.nullable(),
    photos: z.array(photoSchema),
  })
  .meta({ id: "Event" });

export type Event = z.infer<typeof eventSchema>;
