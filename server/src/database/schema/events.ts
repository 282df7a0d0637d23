import { sql } from "drizzle-orm";
import {
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { createdAtColumn, type LocalizedText, photosColumn, versionColumn } from "./columns.js";
import { venues } from "./venues.js";

export const eventKindEnum = pgEnum("event_kind", ["event", "package", "boat"]);

export const eventCategoryEnum = pgEnum("event_category", [
  "concert",
  "cinema",
  "art",
  "theatre",
  "kids",
  "sport",
  "wellness",
]);

/** The pier is the event's venue. */
export interface BoatDetails {
  type: "transfer" | "trip";
  /** Minutes before departure at which boarding starts. */
  boardingMinutes: number;
  stepFreeBoarding: boolean;
}

export const programmes = pgTable("programmes", {
  id: uuid().primaryKey().defaultRandom(),
  title: jsonb().$type<LocalizedText>().notNull(),
  description: jsonb().$type<LocalizedText>().notNull(),
  startDate: date().notNull(),
  /** Inclusive. */
  endDate: date().notNull(),
  photos: photosColumn,
  version: versionColumn,
  createdAt: createdAtColumn,
});

/** Events, family packages and boat trips, which share one booking path. */
export const events = pgTable(
  "events",
  {
    id: uuid().primaryKey().defaultRandom(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: "cascade" }),
    programmeId: uuid().references(() => programmes.id, { onDelete: "set null" }),
    kind: eventKindEnum().notNull(),
    /** Set for the kind `event` only. */
    category: eventCategoryEnum(),
    title: jsonb().$type<LocalizedText>().notNull(),
    description: jsonb().$type<LocalizedText>().notNull(),
    priceNote: jsonb().$type<LocalizedText>().notNull(),
    /** What the price includes. */
    items: jsonb().$type<LocalizedText[]>().notNull().default([]),
    /** The inclusive age range for children. */
    ageMin: smallint(),
    ageMax: smallint(),
    boat: jsonb().$type<BoatDetails>(),
    photos: photosColumn,
    archivedAt: timestamp({ withTimezone: true }),
    version: versionColumn,
    createdAt: createdAtColumn,
  },
  table => [index().on(table.venueId)],
);

export const eventSessions = pgTable(
  "event_sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    startsAt: timestamp({ withTimezone: true }).notNull(),
    endsAt: timestamp({ withTimezone: true }).notNull(),
    capacity: integer().notNull(),
    bookedCount: integer().notNull().default(0),
    cancelledAt: timestamp({ withTimezone: true }),
    version: versionColumn,
  },
  table => [
    index().on(table.eventId, table.startsAt),
    index().on(table.startsAt),
    check("event_sessions_period_check", sql`${table.startsAt} < ${table.endsAt}`),
    check(
      "event_sessions_capacity_check",
      sql`${table.bookedCount} between 0 and ${table.capacity}`,
    ),
  ],
);

export type ProgrammeRow = typeof programmes.$inferSelect;
export type EventRow = typeof events.$inferSelect;
export type EventSessionRow = typeof eventSessions.$inferSelect;
