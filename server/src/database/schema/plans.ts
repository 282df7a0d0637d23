import { sql } from "drizzle-orm";
import {
  check,
  date,
  foreignKey,
  index,
  pgTable,
  primaryKey,
  smallint,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { bookings } from "./bookings.js";
import { versionColumn } from "./columns.js";
import { eventSessions } from "./events.js";
import { users } from "./users.js";
import { venues } from "./venues.js";

export const planDays = pgTable(
  "plan_days",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    date: date().notNull(),
    version: versionColumn,
  },
  table => [primaryKey({ columns: [table.userId, table.date] })],
);

export const planItems = pgTable(
  "plan_items",
  {
    userId: uuid().notNull(),
    date: date().notNull(),
    /** Made by the app, so it is unique only within the day. */
    id: uuid().notNull(),
    order: smallint().notNull(),
    /** A booked item is read with its booking's times in place of these two. */
    startTime: timestamp({ withTimezone: true }).notNull(),
    endTime: timestamp({ withTimezone: true }).notNull(),
    venueId: uuid().references(() => venues.id, { onDelete: "cascade" }),
    bookingId: uuid().references(() => bookings.id, { onDelete: "cascade" }),
    eventSessionId: uuid().references(() => eventSessions.id, { onDelete: "cascade" }),
  },
  table => [
    primaryKey({ columns: [table.userId, table.date, table.id] }),
    foreignKey({
      columns: [table.userId, table.date],
      foreignColumns: [planDays.userId, planDays.date],
    }).onDelete("cascade"),
    index().on(table.venueId),
    index().on(table.bookingId),
    index().on(table.eventSessionId),
    check(
      "plan_items_reference_check",
      sql`num_nonnulls(${table.venueId}, ${table.bookingId}, ${table.eventSessionId}) = 1`,
    ),
  ],
);

export type PlanItemRow = typeof planItems.$inferSelect;
