import type { Locale } from "../database/schema/columns.js";
import { toPhoto } from "../photos/photo.mapper.js";
import type { EventWithProgramme } from "./events.repository.js";
import type { Event } from "./events.schemas.js";

export function toEvent(row: EventWithProgramme, locale: Locale): Event {
  return {
    id: row.id,
    venueId: row.venueId,
    kind: row.kind,
    category: row.category,
    programmeId: row.programmeId,
    programme: row.programmeTitle?.[locale] ?? null,
    title: row.title[locale],
    description: row.description[locale],
    priceNote: row.priceNote[locale],
    items: row.items.map(item => item[locale]),
    ageMin: row.ageMin,
    ageMax: row.ageMax,
    boat: row.boat,
    photos: row.photos.map(toPhoto),
  };
}
