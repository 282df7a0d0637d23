import { z } from "zod";
import { descriptionSchema, titleSchema } from "../common/content.schemas.js";
import { versionSchema } from "../common/field.schemas.js";
import { editableLocationFields } from "../venues/location.schemas.js";
import { amenityKindSchema } from "./amenities.schemas.js";

const editableFields = {
  kind: amenityKindSchema,
  title: titleSchema,
  hours: titleSchema,
  note: descriptionSchema,
  ...editableLocationFields,
};

export const createAmenityRequestSchema = z
  .object(editableFields)
  .meta({ id: "CreateAmenityRequest" });

export const updateAmenityRequestSchema = createAmenityRequestSchema
  .safeExtend({ version: versionSchema })
  .meta({ id: "UpdateAmenityRequest" });

export const staffAmenitySchema = z
  .object({ id: z.string(), ...editableFields, version: z.int() })
  .meta({ id: "StaffAmenity" });

export type CreateAmenityRequest = z.infer<typeof createAmenityRequestSchema>;
export type UpdateAmenityRequest = z.infer<typeof updateAmenityRequestSchema>;
export type StaffAmenity = z.infer<typeof staffAmenitySchema>;
