import { pgTable, primaryKey, smallint, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { localeEnum, users } from "./users.js";

/** The latest mailed code of each address. */
export const signInCodes = pgTable(
  "sign_in_codes",
  {
    /** The kind of session that the code can open. */
    audience: text({ enum: ["visitor", "staff"] }).notNull(),
    emailHash: text().notNull(),
    codeHash: text().notNull(),
    /** The language in which the code was requested. */
    locale: localeEnum().notNull(),
    attemptCount: smallint().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.audience, table.emailHash] })],
);

/** OAuth authorization codes, which the app exchanges for a session token. */
export const authorizationCodes = pgTable("authorization_codes", {
  codeHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
  redirectUri: text().notNull(),
  codeChallenge: text().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export type SignInCodeRow = typeof signInCodes.$inferSelect;
export type SignInAudience = SignInCodeRow["audience"];
export type AuthorizationCodeRow = typeof authorizationCodes.$inferSelect;
