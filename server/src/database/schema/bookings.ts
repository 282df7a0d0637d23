import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  date,
  index,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { createdAtColumn, versionColumn } from "./columns.js";
import { eventSessions } from "./events.js";
import { createNameSearchVector } from "./name-search.js";
import { roomTypes } from "./rooms.js";
import { staffMembers } from "./staff.js";
import { tableSlots } from "./tables.js";
import { users } from "./users.js";
import { venues } from "./venues.js";

export const bookingKindEnum = pgEnum("booking_kind", [
  "room",
  "table",
  "event",
  "package",
  "boat",
]);

export const bookingStatusEnum = pgEnum("booking_status", [
  "pending",
  "confirmed",
  "declined",
  "cancelled",
  "completed",
  "no_show",
]);

export const bookingActorEnum = pgEnum("booking_actor", ["visitor", "staff", "system"]);

export const BOOKING_ACTIONS = [
  "created",
  "confirmed",
  "declined",
  "expired",
  "modified",
  "noteEdited",
  "guestEdited",
  "guestErased",
  "cancelled",
  "sessionCancelled",
  "completed",
  "markedNoShow",
  "checkedIn",
  "checkInUndone",
  "changeRequested",
  "changeWithdrawn",
  "changeAccepted",
  "changeDeclined",
  "changeExpired",
] as const;

export interface PricedNight {
  date: string;
  rate: string;
}

export const bookings = pgTable(
  "bookings",
  {
    id: uuid().primaryKey().defaultRandom(),
    code: text().notNull().unique(),
    kind: bookingKindEnum().notNull(),
    status: bookingStatusEnum().notNull(),
    /** Why staff declined or cancelled the booking, in their words. */
    statusReason: text(),
    /** Null for a phone booking, and after the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Set for a phone booking only, as is `guestPhone`, until `guestErasedAt`. */
    guestName: text(),
    guestPhone: text(),
    guestErasedAt: timestamp({ withTimezone: true }),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    roomTypeId: uuid().references(() => roomTypes.id),
    // A migration defers the next two constraints, so that an insert takes no lock on a
    // contended row.
    tableSlotId: uuid().references(() => tableSlots.id),
    eventSessionId: uuid().references(() => eventSessions.id),
    refId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(room_type_id, table_slot_id, event_session_id)`),
    /** The venue's working day: a 00:30 dinner has the previous day's date. */
    serviceDate: date().notNull(),
    startAt: timestamp({ withTimezone: true }).notNull(),
    endAt: timestamp({ withTimezone: true }).notNull(),
    /** The whole party, `children` included. */
    guests: smallint().notNull(),
    children: smallint().notNull().default(0),
    childAges: smallint().array().notNull().default([]),
    note: text(),
    /** Set for a room only, as are the next three. */
    checkIn: date(),
    checkOut: date(),
    nights: jsonb().$type<PricedNight[]>(),
    totalPrice: numeric({ precision: 14, scale: 2 }),
    checkedInAt: timestamp({ withTimezone: true }),
    /** The hash of the sender's id and `Idempotency-Key`. The bookings of one plan share it. */
    idempotencyKeyHash: text(),
    requestHash: text(),
    version: versionColumn,
    createdAt: createdAtColumn,
    updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [
    index().on(table.userId, table.startAt, table.id),
    index().on(table.serviceDate, table.startAt, table.id),
    index().on(table.venueId, table.serviceDate, table.startAt, table.id),
    index().on(table.status, table.serviceDate, table.startAt, table.id),
    index().on(table.kind, table.serviceDate, table.startAt, table.id),
    index().on(table.idempotencyKeyHash),
    index()
      .on(table.roomTypeId)
      .where(sql`${table.roomTypeId} is not null`),
    index()
      .on(table.tableSlotId)
      .where(sql`${table.tableSlotId} is not null`),
    index()
      .on(table.eventSessionId)
      .where(sql`${table.eventSessionId} is not null`),
    index("bookings_guest_name_search_index")
      .using("gin", createNameSearchVector(table.guestName))
      .where(sql`${table.guestName} is not null`),
    index("bookings_guest_retention_index")
      .on(table.endAt)
      .where(sql`${table.guestName} is not null`),
    check(
      "bookings_reference_check",
      sql`num_nonnulls(${table.roomTypeId}, ${table.tableSlotId}, ${table.eventSessionId}) = 1`,
    ),
    check("bookings_party_check", sql`${table.children} between 0 and ${table.guests}`),
  ],
);

export const bookingHistory = pgTable(
  "booking_history",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id, { onDelete: "cascade" }),
    action: text({ enum: BOOKING_ACTIONS }).notNull(),
    /** The booking's status after `action`. */
    status: bookingStatusEnum().notNull(),
    actor: bookingActorEnum().notNull(),
    staffId: uuid().references(() => staffMembers.id),
    /** Written by staff for the visitor. */
    reason: text(),
    createdAt: createdAtColumn,
  },
  table => [index().on(table.bookingId)],
);

/** The open request to change a confirmed stay. An answer deletes the row. */
export const bookingChangeRequests = pgTable("booking_change_requests", {
  bookingId: uuid()
    .primaryKey()
    .references(() => bookings.id, { onDelete: "cascade" }),
  roomTypeId: uuid()
    .notNull()
    .references(() => roomTypes.id),
  checkIn: date().notNull(),
  checkOut: date().notNull(),
  startAt: timestamp({ withTimezone: true }).notNull(),
  endAt: timestamp({ withTimezone: true }).notNull(),
  nights: jsonb().$type<PricedNight[]>().notNull(),
  totalPrice: numeric({ precision: 14, scale: 2 }).notNull(),
  guests: smallint().notNull(),
  children: smallint().notNull(),
  createdAt: createdAtColumn,
});

export type BookingKind = (typeof bookingKindEnum.enumValues)[number];
export type BookingStatus = (typeof bookingStatusEnum.enumValues)[number];
export type BookingAction = (typeof BOOKING_ACTIONS)[number];
export type BookingRow = typeof bookings.$inferSelect;
export type BookingHistoryRow = typeof bookingHistory.$inferSelect;
export type ChangeRequestRow = typeof bookingChangeRequests.$inferSelect;
