import type { Locale } from "../database/schema/columns.js";
import type { RoomTypeRow } from "../database/schema/rooms.js";
import { toPhoto } from "../photos/photo.mapper.js";
import type { RoomType } from "./room-type.schemas.js";

export function toRoomType(row: RoomTypeRow, locale: Locale): RoomType {
  return {
    id: row.id,
    venueId: row.venueId,
    kind: row.kind,
    name: row.name[locale],
    description: row.description[locale],
    view: row.view[locale],
    maxGuests: row.maxGuests,
    sizeM2: row.sizeM2,
    nightlyRate: row.nightlyRate,
    amenities: row.amenities,
    photos: row.photos.map(toPhoto),
  };
}
