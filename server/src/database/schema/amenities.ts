import { jsonb, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn, type LocalizedText, locationColumns, versionColumn } from "./columns.js";

export const amenityKindEnum = pgEnum("amenity_kind", [
  "wifi",
  "parking",
  "valet",
  "info",
  "lostfound",
  "atm",
  "ev",
  "prayer",
  "babychange",
  "stepfree",
  "pier",
  "toilets",
  "firstaid",
]);

export const amenities = pgTable("amenities", {
  id: uuid().primaryKey().defaultRandom(),
  kind: amenityKindEnum().notNull(),
  title: jsonb().$type<LocalizedText>().notNull(),
  hours: jsonb().$type<LocalizedText>().notNull(),
  note: jsonb().$type<LocalizedText>().notNull(),
  ...locationColumns,
  version: versionColumn,
  createdAt: createdAtColumn,
});

export type AmenityRow = typeof amenities.$inferSelect;
