import type { PhotoReference } from "../database/schema/columns.js";
import type { Photo, StaffPhoto } from "./photos.schemas.js";

export function toPhoto({ id, thumbhash }: PhotoReference): Photo {
  return { url: `/photos/${id}/full`, listUrl: `/photos/${id}/list`, thumbhash };
}

export function toStaffPhoto(reference: PhotoReference): StaffPhoto {
  return { id: reference.id, ...toPhoto(reference) };
}
