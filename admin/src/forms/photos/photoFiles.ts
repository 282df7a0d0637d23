import type { StaffPhoto } from "@meltem/api-client";

// The server enforces both limits. Checking them first saves an upload that would be refused.
export const MAX_PHOTO_COUNT = 20;
export const MAX_PHOTO_MEGABYTES = 15;
const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;

export const PHOTO_UPLOAD_MUTATION_KEY = ["photoUpload"];

type RejectionReason = "tooLarge" | "tooMany" | "heic";

/** `photoCount` includes the uploads in progress. */
export function findRejectionReason(
  file: Pick<File, "name" | "size">,
  photoCount: number,
): RejectionReason | null {
  if (photoCount >= MAX_PHOTO_COUNT) return "tooMany";
  if (/\.hei[cf]$/i.test(file.name)) return "heic";
  return file.size > MAX_PHOTO_BYTES ? "tooLarge" : null;
}

/** The `toRequest` of a form that holds `photos`, for a request that takes `photoIds`. */
export function addPhotoIds<Values extends { photos: StaffPhoto[] }>(
  values: Values,
): Values & { photoIds: string[] } {
  return { ...values, photoIds: values.photos.map(photo => photo.id) };
}
