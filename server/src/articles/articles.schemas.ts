import { z } from "zod";
import { photoSchema } from "../photos/photos.schemas.js";

export const articleSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    summary: z.string(),
    body: z.string().describe("Markdown"),
    photos: z.array(photoSchema),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
  })
  .meta({ id: "Article" });

export type Article = z.infer<typeof articleSchema>;
