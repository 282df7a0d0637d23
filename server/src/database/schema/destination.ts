import { sql } from "drizzle-orm";
import { check, doublePrecision, jsonb, pgTable, smallint, text } from "drizzle-orm/pg-core";
import { type LocalizedText, versionColumn } from "./columns.js";

export const ARRIVAL_KINDS = ["road", "sea", "parking", "valet", "ev"] as const;

export interface ArrivalOption {
  kind: (typeof ARRIVAL_KINDS)[number];
  title: LocalizedText;
  text: LocalizedText;
}

/** A town or airport with a known drive to the destination. */
export interface Origin {
  name: LocalizedText;
  lat: number;
  lon: number;
  roadDistanceKm: number;
  drivingMinutes: number;
}

/** Empty until staff enter the details; never more than one row. */
export const destination = pgTable(
  "destination",
  {
    id: smallint().primaryKey().default(1),
    name: jsonb().$type<LocalizedText>().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    address: text().notNull(),
    /** The information desk's, as is `email`. */
    phone: text().notNull(),
    email: text().notNull(),
    arrivalOptions: jsonb().$type<ArrivalOption[]>().notNull().default([]),
    origins: jsonb().$type<Origin[]>().notNull().default([]),
    version: versionColumn,
  },
  table => [check("destination_single_row_check", sql`${table.id} = 1`)],
);

export type DestinationRow = typeof destination.$inferSelect;
