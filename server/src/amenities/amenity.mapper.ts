import type { AmenityRow } from "../database/schema/amenities.js";
import type { Locale } from "../database/schema/columns.js";
import type { Amenity } from "./amenities.schemas.js";

export function toAmenity(row: AmenityRow, locale: Locale): Amenity {
  return {
    id: row.id,
    kind: row.kind,
    title: row.title[locale],
    hours: row.hours[locale],
    note: row.note[locale],
    lat: row.lat,
    lon: row.lon,
    level: row.level,
    locationName: row.locationName[locale],
    mapNodeId: row.mapNodeId,
  };
}
