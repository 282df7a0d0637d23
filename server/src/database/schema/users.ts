import { index, pgEnum, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn, LOCALES } from "./columns.js";
import { createNameSearchVector } from "./name-search.js";

export const localeEnum = pgEnum("locale", LOCALES);

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The server's own sign-in subject; no vendor identity is stored. */
    authSubject: uuid().notNull().defaultRandom(),
    email: text().notNull().unique(),
    /** Empty until the visitor gives a name. */
    name: text().notNull().default(""),
    phone: text(),
    locale: localeEnum().notNull(),
    createdAt: createdAtColumn,
  },
  table => [index("users_name_search_index").using("gin", createNameSearchVector(table.name))],
);

export const userSessions = pgTable(
  "user_sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    tokenHash: text().notNull().unique("user_sessions_token_hash_unique"),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    createdAt: createdAtColumn,
  },
  table => [index().on(table.userId)],
);

export type UserRow = typeof users.$inferSelect;
