import { z } from "zod";
import { descriptionSchema, titleSchema } from "../common/content.schemas.js";
import { idSchema, moneySchema, versionSchema } from "../common/field.schemas.js";
import { ROOM_AMENITIES } from "../database/schema/rooms.js";
import { photoIdsSchema, staffPhotoSchema } from "../photos/photos.schemas.js";
import { MAX_ROOM_GUESTS } from "./room-availability.schemas.js";
import { roomAmenitySchema, roomKindSchema } from "./room-type.schemas.js";

const MAX_SIZE_M2 = 2000;

export const rateSchema = moneySchema
  .refine(rate => Number(rate) !== 0, "must be greater than 0")
  .describe("In TRY, greater than 0");

const editableFields = {
  kind: roomKindSchema,
  name: titleSchema,
  description: descriptionSchema,
  view: titleSchema,
  maxGuests: z.int().min(1).max(MAX_ROOM_GUESTS),
  sizeM2: z.int().min(1).max(MAX_SIZE_M2),
  nightlyRate: rateSchema,
  amenities: z.array(roomAmenitySchema).max(ROOM_AMENITIES.length),
};

export const staffRoomTypesQuerySchema = z.object({ venueId: idSchema });

export const createRoomTypeRequestSchema = z
  .object({ ...editableFields, photoIds: photoIdsSchema, venueId: idSchema })
  .meta({ id: "CreateRoomTypeRequest" });

export const updateRoomTypeRequestSchema = z
  .object({ ...editableFields, photoIds: photoIdsSchema, version: versionSchema })
  .meta({ id: "UpdateRoomTypeRequest" });

export const staffRoomTypeSchema = z
  .object({
    id: z.string(),
    venueId: z.string(),
    ...editableFields,
    nightlyRate: moneySchema,
    photos: z.array(staffPhotoSchema),
    archivedAt: z.string().nullable(),
    version: z.int(),
  })
  .meta({ id: "StaffRoomType" });

export type StaffRoomTypesQuery = z.infer<typeof staffRoomTypesQuerySchema>;
export type CreateRoomTypeRequest = z.infer<typeof createRoomTypeRequestSchema>;
export type UpdateRoomTypeRequest = z.infer<typeof updateRoomTypeRequestSchema>;
export type StaffRoomType = z.infer<typeof staffRoomTypeSchema>;
