import { z } from "zod";
import { moneySchema } from "../common/field.schemas.js";
import { ROOM_AMENITIES, roomKindEnum } from "../database/schema/rooms.js";
import { photoSchema } from "../photos/photos.schemas.js";

export const roomKindSchema = z.enum(roomKindEnum.enumValues).meta({ id: "RoomKind" });

export const roomAmenitySchema = z.enum(ROOM_AMENITIES).meta({ id: "RoomAmenity" });

export const roomTypeSchema = z
  .object({
    id: z.uuid(),
    venueId: z.uuid(),
    kind: roomKindSchema,
    name: z.string(),
    description: z.string(),
    view: z.string(),
    maxGuests: z.int(),
    sizeM2: z.int(),
    nightlyRate: moneySchema.describe("The rate of a night that has no dated rate"),
    amenities: z.array(roomAmenitySchema),
    photos: z.array(photoSchema),
  })
  .meta({ id: "RoomType" });

export type RoomType = z.infer<typeof roomTypeSchema>;
