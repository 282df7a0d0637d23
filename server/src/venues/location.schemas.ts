import { z } from "zod";
import { titleSchema } from "../common/content.schemas.js";
import { latitudeSchema, longitudeSchema } from "../common/field.schemas.js";

/** The highest level that a site map may have. The lowest is its negative. */
const MAX_LEVEL = 99;

/** The position fields that venues and amenities share. */
export const locationFields = {
  lat: z.number(),
  lon: z.number(),
  level: z.int().describe("0 is the ground level"),
  locationName: z.string(),
  mapNodeId: z.string().nullable().describe("The nearest map node; null while there is no map"),
};

export const editableLocationFields = {
  lat: latitudeSchema,
  lon: longitudeSchema,
  level: z.int().min(-MAX_LEVEL).max(MAX_LEVEL),
  locationName: titleSchema,
};
