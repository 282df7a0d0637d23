import { z } from "zod";
import { shortTextSchema, titleSchema } from "../common/content.schemas.js";
import {
  createLocalizedTextSchema,
  latitudeSchema,
  longitudeSchema,
  versionSchema,
} from "../common/field.schemas.js";
import { photoIdsSchema, staffPhotoSchema } from "../photos/photos.schemas.js";

const MAX_BODY_LENGTH = 20_000;

const editableFields = {
  title: titleSchema,
  summary: shortTextSchema,
  body: createLocalizedTextSchema(MAX_BODY_LENGTH).describe("Markdown"),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
};

export const createArticleRequestSchema = z
  .object({ ...editableFields, photoIds: photoIdsSchema })
  .refine(({ lat, lon }) => lat !== null || lon === null, {
    path: ["lat"],
    message: "is required when lon is set",
  })
  .refine(({ lat, lon }) => lon !== null || lat === null, {
    path: ["lon"],
    message: "is required when lat is set",
  })
  .meta({ id: "CreateArticleRequest" });

export const updateArticleRequestSchema = createArticleRequestSchema
  .safeExtend({ version: versionSchema })
  .meta({ id: "UpdateArticleRequest" });

export const staffArticleSchema = z
  .object({
    id: z.string(),
    ...editableFields,
    photos: z.array(staffPhotoSchema),
    version: z.int(),
  })
  .meta({ id: "StaffArticle" });

export type CreateArticleRequest = z.infer<typeof createArticleRequestSchema>;
export type UpdateArticleRequest = z.infer<typeof updateArticleRequestSchema>;
export type StaffArticle = z.infer<typeof staffArticleSchema>;
