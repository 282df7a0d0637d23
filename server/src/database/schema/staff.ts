import { index, pgEnum, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn, versionColumn } from "./columns.js";
import { localeEnum } from "./users.js";
import { venues } from "./venues.js";

/** In ascending order of permissions. */
export const staffRoleEnum = pgEnum("staff_role", ["door", "manager", "administrator"]);

export const staffMembers = pgTable("staff_members", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  role: staffRoleEnum().notNull(),
  locale: localeEnum().notNull(),
  /** A removed member keeps the row, so that the audit log can still name them. */
  removedAt: timestamp({ withTimezone: true }),
  version: versionColumn,
  createdAt: createdAtColumn,
});

export const staffVenues = pgTable(
  "staff_venues",
  {
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id, { onDelete: "cascade" }),
    venueId: uuid()
      .notNull()
      .references(() => venues.id, { onDelete: "cascade" }),
  },
  table => [primaryKey({ columns: [table.staffId, table.venueId] })],
);

export const staffSessions = pgTable(
  "staff_sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id, { onDelete: "cascade" }),
    tokenHash: text().notNull().unique("staff_sessions_token_hash_unique"),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    createdAt: createdAtColumn,
  },
  table => [index().on(table.staffId)],
);

export type StaffRole = (typeof staffRoleEnum.enumValues)[number];
export type StaffMemberRow = typeof staffMembers.$inferSelect;
