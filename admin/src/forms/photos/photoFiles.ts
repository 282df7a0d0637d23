import type { StaffPhoto } from "@meltem/api-client";
import { getProblem } from "@/core/problems";

// The server enforces both limits. Checking them first saves an upload that would be refused.
export const MAX_PHOTO_COUNT = 20;
export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;

export const PHOTO_UPLOAD_MUTATION_KEY = ["photoUpload"];

export type RejectionReason = "tooLarge" | "tooMany" | "tooManyPixels" | "heic" | "unreadable";

/** `photoCount` includes the uploads in progress. */
export function findRejectionReason(
  file: Pick<File, "name" | "size" | "type">,
  photoCount: number,
): RejectionReason | null {
  if (photoCount >= MAX_PHOTO_COUNT) return "tooMany";
  if (/\.hei[cf]$/i.test(file.name)) return "heic";
  // `downscalePhoto` brings a JPEG within the limit.
  return file.size > MAX_PHOTO_BYTES && file.type !== "image/jpeg" ? "tooLarge" : null;
}

/** Null if the upload failed for another cause than its file, and so can be retried. */
export function classifyUploadError(error: unknown): RejectionReason | null {
  // `createImageBitmap` throws this for a file that it cannot decode.
  if (error instanceof DOMException) return "unreadable";
  const problem = getProblem(error);
  if (problem?.code !== "invalid_image") return null;
  if (problem.reason === "heic") return "heic";
  return problem.reason === "too_many_pixels" ? "tooManyPixels" : "unreadable";
}

/** The `toRequest` of a form that holds `photos`, for a request that takes `photoIds`. */
export function addPhotoIds<Values extends { photos: StaffPhoto[] }>(
  values: Values,
): Values & { photoIds: string[] } {
  return { ...values, photoIds: values.photos.map(photo => photo.id) };
}
