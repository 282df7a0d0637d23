import { sql } from "drizzle-orm";
import {
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { createdAtColumn, type LocalizedText, photosColumn, versionColumn } from "./columns.js";
import { venues } from "./venues.js";

export const roomKindEnum = pgEnum("room_kind", ["room", "suite", "loft"]);

export const ROOM_AMENITIES = [
  "breakfast",
  "airConditioning",
  "balcony",
  "privateTerrace",
  "plungePool",
  "bathtub",
  "livingArea",
  "kitchenette",
  "espressoMachine",
  "workspace",
  "cot",
  "rollInShower",
] as const;

export const roomTypes = pgTable(
  "room_types",
  {
    id: uuid().primaryKey().defaultRandom(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: "cascade" }),
    kind: roomKindEnum().notNull(),
    name: jsonb().$type<LocalizedText>().notNull(),
    description: jsonb().$type<LocalizedText>().notNull(),
    view: jsonb().$type<LocalizedText>().notNull(),
    maxGuests: smallint().notNull(),
    sizeM2: smallint().notNull(),
    nightlyRate: numeric({ precision: 12, scale: 2 }).notNull(),
    amenities: text({ enum: ROOM_AMENITIES }).array().notNull().default([]),
    photos: photosColumn,
    archivedAt: timestamp({ withTimezone: true }),
    version: versionColumn,
    /** The version of the allotments and rates in `roomNights`. Bookings leave it unchanged. */
    inventoryVersion: integer().notNull().default(1),
    createdAt: createdAtColumn,
  },
  table => [index().on(table.venueId)],
);

/** The inventory of a room type for the night that starts on `date`. A missing row is closed. */
export const roomNights = pgTable(
  "room_nights",
  {
    roomTypeId: uuid()
      .notNull()
      .references(() => roomTypes.id, { onDelete: "cascade" }),
    date: date().notNull(),
    capacity: integer().notNull(),
    bookedCount: integer().notNull().default(0),
    /** Null means the room type's `nightlyRate`. */
    rate: numeric({ precision: 12, scale: 2 }),
  },
  table => [
    primaryKey({ columns: [table.roomTypeId, table.date] }),
    check("room_nights_capacity_check", sql`${table.bookedCount} between 0 and ${table.capacity}`),
  ],
);

export type RoomTypeRow = typeof roomTypes.$inferSelect;
export type RoomNightRow = typeof roomNights.$inferSelect;
