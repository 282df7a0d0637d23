import { doublePrecision, jsonb, pgTable, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn, type LocalizedText, photosColumn, versionColumn } from "./columns.js";

/** The neighbourhood guide. */
export const articles = pgTable("articles", {
  id: uuid().primaryKey().defaultRandom(),
  title: jsonb().$type<LocalizedText>().notNull(),
  summary: jsonb().$type<LocalizedText>().notNull(),
  /** Markdown. */
  body: jsonb().$type<LocalizedText>().notNull(),
  photos: photosColumn,
  lat: doublePrecision(),
  lon: doublePrecision(),
  version: versionColumn,
  createdAt: createdAtColumn,
});

export type ArticleRow = typeof articles.$inferSelect;
