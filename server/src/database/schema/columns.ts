import { doublePrecision, integer, jsonb, smallint, text, timestamp } from "drizzle-orm/pg-core";

export const LOCALES = ["en", "tr"] as const;

export type Locale = (typeof LOCALES)[number];

export type LocalizedText = Record<Locale, string>;

/** A row of `photos`. Photos never change, so their owners hold the hash and need no join. */
export interface PhotoReference {
  id: string;
  thumbhash: string;
}

export const createdAtColumn = timestamp({ withTimezone: true }).notNull().defaultNow();

/** Incremented by each edit, so that a save from an older copy can be refused. */
export const versionColumn = integer().notNull().default(1);

/** In display order; the first is the cover. */
export const photosColumn = jsonb().$type<PhotoReference[]>().notNull().default([]);

export const locationColumns = {
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  level: smallint().notNull().default(0),
  locationName: jsonb().$type<LocalizedText>().notNull(),
  /** The nearest map node on `level`; null while the site map has none. */
  mapNodeId: text(),
};
