import { z } from "zod";
import { amenityKindEnum } from "../database/schema/amenities.js";
import { locationFields } from "../venues/location.schemas.js";

export const amenityKindSchema = z.enum(amenityKindEnum.enumValues).meta({ id: "AmenityKind" });

export const amenitySchema = z
  .object({
    id: z.uuid(),
    kind: amenityKindSchema,
    title: z.string(),
    hours: z.string(),
    note: z.string(),
    ...locationFields,
  })
  .meta({ id: "Amenity" });

export type Amenity = z.infer<typeof amenitySchema>;
