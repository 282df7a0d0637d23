import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { versionColumn } from "./columns.js";
import { venues } from "./venues.js";

export const mealEnum = pgEnum("meal", ["breakfast", "brunch", "lunch", "dinner"]);

/** One meal of a venue's weekly schedule, from which `tableSlots` are generated. */
export const tableSchedules = pgTable(
  "table_schedules",
  {
    venueId: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: "cascade" }),
    meal: mealEnum().notNull(),
    /** 0 is Sunday. */
    weekday: smallint().notNull(),
    firstTime: text().notNull(),
    /** The last arrival. Only a dinner's may be after midnight. */
    lastTime: text().notNull(),
    intervalMinutes: smallint().notNull(),
    durationMinutes: smallint().notNull(),
    /** The number of guests who may arrive at each time. */
    capacity: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.venueId, table.meal, table.weekday] })],
);

export type MealHours = Omit<typeof tableSchedules.$inferSelect, "venueId" | "meal" | "weekday">;

/** Replaces the weekly schedule of one meal on one date. */
export const tableScheduleExceptions = pgTable(
  "table_schedule_exceptions",
  {
    venueId: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: "cascade" }),
    date: date().notNull(),
    meal: mealEnum().notNull(),
    /** Null closes the meal. */
    hours: jsonb().$type<MealHours>(),
  },
  table => [primaryKey({ columns: [table.venueId, table.date, table.meal] })],
);

/** One version for a venue's weekly schedule and exceptions. It is 0 while there is no row. */
export const tableScheduleVersions = pgTable("table_schedule_versions", {
  venueId: uuid()
    .primaryKey()
    .references(() => venues.id, { onDelete: "cascade" }),
  version: versionColumn,
});

export const tableSlots = pgTable(
  "table_slots",
  {
    id: uuid().primaryKey().defaultRandom(),
    venueId: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: "cascade" }),
    /** The date on which the meal starts: a 00:30 dinner slot has the previous day's date. */
    date: date().notNull(),
    time: text().notNull(),
    meal: mealEnum().notNull(),
    startsAt: timestamp({ withTimezone: true }).notNull(),
    endsAt: timestamp({ withTimezone: true }).notNull(),
    capacity: integer().notNull(),
    bookedCount: integer().notNull().default(0),
    /** A slot that has left the schedule keeps its bookings and takes no new ones. */
    closed: boolean().notNull().default(false),
  },
  table => [
    unique("table_slots_time_unique").on(table.venueId, table.date, table.meal, table.time),
    index().on(table.date),
    check("table_slots_capacity_check", sql`${table.bookedCount} between 0 and ${table.capacity}`),
  ],
);

export type Meal = (typeof mealEnum.enumValues)[number];
export type TableSlotRow = typeof tableSlots.$inferSelect;
