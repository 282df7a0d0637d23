import { index, pgEnum, pgTable, text, timestamp, unique, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn } from "./columns.js";
import { staffMembers } from "./staff.js";
import { users } from "./users.js";
import { venues } from "./venues.js";

export const enquiryStatusEnum = pgEnum("enquiry_status", ["new", "answered"]);

export const enquiries = pgTable(
  "enquiries",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    name: text().notNull(),
    phone: text().notNull(),
    /** The address for the answer, which may differ from the account's. */
    email: text().notNull(),
    message: text().notNull(),
    status: enquiryStatusEnum().notNull().default("new"),
    answer: text(),
    answeredAt: timestamp({ withTimezone: true }),
    answeredByStaffId: uuid().references(() => staffMembers.id),
    idempotencyKey: text().notNull(),
    createdAt: createdAtColumn,
  },
  table => [
    unique("enquiries_idempotency_key_unique").on(table.userId, table.idempotencyKey),
    index().on(table.createdAt),
    index().on(table.status, table.createdAt),
  ],
);

export type EnquiryRow = typeof enquiries.$inferSelect;
export type NewEnquiry = typeof enquiries.$inferInsert;
