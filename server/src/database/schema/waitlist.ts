import { sql } from "drizzle-orm";
import { check, date, pgTable, smallint, unique, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn } from "./columns.js";
import { eventSessions } from "./events.js";
import { mealEnum } from "./tables.js";
import { users } from "./users.js";
import { venues } from "./venues.js";

/** A visitor waiting for capacity in a session, or in a venue's meal on a date. */
export const waitlistEntries = pgTable(
  "waitlist_entries",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    eventSessionId: uuid().references(() => eventSessions.id, { onDelete: "cascade" }),
    /** Set for a table only, as are the next two. */
    venueId: uuid().references(() => venues.id, { onDelete: "cascade" }),
    date: date(),
    meal: mealEnum(),
    guests: smallint().notNull(),
    createdAt: createdAtColumn,
  },
  table => [
    unique("waitlist_entries_subject_unique")
      .on(table.userId, table.eventSessionId, table.venueId, table.date, table.meal)
      .nullsNotDistinct(),
    check(
      "waitlist_entries_subject_check",
      sql`num_nonnulls(${table.venueId}, ${table.date}, ${table.meal}) = 3 * num_nulls(${table.eventSessionId})`,
    ),
  ],
);

export type NewWaitlistEntry = typeof waitlistEntries.$inferInsert;
