import type { Locale } from "../database/schema/columns.js";
import type { ProgrammeRow } from "../database/schema/events.js";
import { toPhoto } from "../photos/photo.mapper.js";
import type { Programme } from "./programmes.schemas.js";

export function toProgramme(row: ProgrammeRow, locale: Locale): Programme {
  return {
    id: row.id,
    title: row.title[locale],
    description: row.description[locale],
    startDate: row.startDate,
    endDate: row.endDate,
    photos: row.photos.map(toPhoto),
  };
}
