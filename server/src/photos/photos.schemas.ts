import { z } from "zod";
import { idSchema } from "../common/field.schemas.js";

const MAX_PHOTO_COUNT = 20;

export const photoSizeSchema = z.enum(["list", "full"]).meta({ id: "PhotoSize" });

export const photoSchema = z
  .object({
    url: z.string().describe("The full size, relative to the API's address"),
    listUrl: z.string().describe("The size for cards and rows, relative to the API's address"),
    thumbhash: z.string().describe("A base64 ThumbHash to show while the image loads"),
  })
  .meta({ id: "Photo" });

/** Staff attach a photo to content by its `id`. */
export const staffPhotoSchema = photoSchema.extend({ id: z.uuid() }).meta({ id: "StaffPhoto" });

/** In display order; the first is the cover. */
export const photoIdsSchema = z.array(idSchema).max(MAX_PHOTO_COUNT);

export type PhotoSize = z.infer<typeof photoSizeSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type StaffPhoto = z.infer<typeof staffPhotoSchema>;
