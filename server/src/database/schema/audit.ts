import { bigint, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createdAtColumn } from "./columns.js";
import { staffMembers } from "./staff.js";

export const AUDIT_ACTIONS = [
  "create",
  "update",
  "delete",
  "archive",
  "restore",
  "import",
  "confirm",
  "decline",
  "cancel",
  "markNoShow",
  "checkIn",
  "undoCheckIn",
  "reply",
  "export",
  "eraseGuest",
] as const;

export const AUDIT_ENTITY_TYPES = [
  "amenity",
  "article",
  "booking",
  "changeRequest",
  "destination",
  "enquiry",
  "event",
  "eventSession",
  "mapClosure",
  "photo",
  "programme",
  "roomInventory",
  "roomType",
  "siteMap",
  "staffMember",
  "tableSchedule",
  "venue",
] as const;

export const auditEntries = pgTable(
  "audit_entries",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    staffId: uuid()
      .notNull()
      .references(() => staffMembers.id),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    entityType: text({ enum: AUDIT_ENTITY_TYPES }).notNull(),
    entityId: text(),
    /** What staff know the entity by: a title, a date range or a booking code. Never a visitor. */
    entityLabel: text().notNull(),
    /** No foreign key: an entry outlives its venue. */
    venueId: uuid(),
    /** Field names only; the values may be personal data. */
    changedFields: jsonb().$type<string[]>().notNull().default([]),
    createdAt: createdAtColumn,
  },
  table => [
    index().on(table.venueId, table.id),
    index().on(table.staffId, table.id),
    index().on(table.action, table.id),
    index().on(table.entityType, table.id),
    index().on(table.createdAt),
  ],
);
