import { z } from "zod";
import { dateSchema } from "../common/field.schemas.js";
import { photoSchema } from "../photos/photos.schemas.js";

export const programmeSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    description: z.string(),
    startDate: dateSchema,
    endDate: dateSchema.describe("Inclusive"),
    photos: z.array(photoSchema),
  })
  .meta({ id: "Programme" });

export type Programme = z.infer<typeof programmeSchema>;
