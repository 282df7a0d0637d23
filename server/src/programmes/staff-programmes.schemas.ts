import { z } from "zod";
import { descriptionSchema, titleSchema } from "../common/content.schemas.js";
import { dateSchema, versionSchema } from "../common/field.schemas.js";
import { photoIdsSchema, staffPhotoSchema } from "../photos/photos.schemas.js";

const editableFields = {
  title: titleSchema,
  description: descriptionSchema,
  startDate: dateSchema,
  endDate: dateSchema.describe("Inclusive"),
};

export const createProgrammeRequestSchema = z
  .object({ ...editableFields, photoIds: photoIdsSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    message: "must not be before startDate",
  })
  .meta({ id: "CreateProgrammeRequest" });

export const updateProgrammeRequestSchema = createProgrammeRequestSchema
  .safeExtend({ version: versionSchema })
  .meta({ id: "UpdateProgrammeRequest" });

export const staffProgrammeSchema = z
  .object({
    id: z.string(),
    ...editableFields,
    photos: z.array(staffPhotoSchema),
    version: z.int(),
  })
  .meta({ id: "StaffProgramme" });

export type CreateProgrammeRequest = z.infer<typeof createProgrammeRequestSchema>;
export type UpdateProgrammeRequest = z.infer<typeof updateProgrammeRequestSchema>;
export type StaffProgramme = z.infer<typeof staffProgrammeSchema>;
