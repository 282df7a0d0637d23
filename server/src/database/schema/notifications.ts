import { bigint, boolean, index, jsonb, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { Mail } from "../../mail/mailer.js";
import type { NotificationTarget } from "../../notifications/notifications.schemas.js";
import { bookingHistory } from "./bookings.js";
import { createdAtColumn, type LocalizedText } from "./columns.js";
import { userSessions, users } from "./users.js";

export const NOTIFICATION_TYPES = [
  "bookingReceived",
  "bookingConfirmed",
  "bookingDeclined",
  "bookingChanged",
  "bookingCancelled",
  "bookingNoShow",
  "changeRequested",
  "changeWithdrawn",
  "changeAccepted",
  "changeDeclined",
  "waitlistAvailable",
  "enquiryAnswered",
] as const;

export const DEVICE_PLATFORMS = ["ios", "android"] as const;

/** One message to a visitor: the inbox entry, and the outbox of its mail and push jobs. */
export const notifications = pgTable(
  "notifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Set for a booking change. Unique, so that a repeated job notifies once. */
    historyEntryId: bigint({ mode: "number" })
      .unique("notifications_history_entry_id_unique")
      .references(() => bookingHistory.id, { onDelete: "cascade" }),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    target: jsonb().$type<NotificationTarget>().notNull(),
    /** False for a mail that only acknowledges the visitor's own action. */
    inInbox: boolean().notNull(),
    /** Null once the mail has been sent or discarded. */
    pendingMail: jsonb().$type<Mail>(),
    readAt: timestamp({ withTimezone: true }),
    createdAt: createdAtColumn,
  },
  table => [index().on(table.userId, table.createdAt)],
);

/** A device belongs to a session, so that signing out removes it. */
export const pushDevices = pgTable("push_devices", {
  sessionId: uuid()
    .primaryKey()
    .references(() => userSessions.id, { onDelete: "cascade" }),
  token: text().notNull().unique(),
  platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
});

/** Which messages are pushed. A visitor without a row gets all of them. */
export const notificationSettings = pgTable("notification_settings", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  bookingUpdates: boolean().notNull(),
  availabilityAlerts: boolean().notNull(),
});

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];
export type NotificationRow = typeof notifications.$inferSelect;
export type NewNotification = typeof notifications.$inferInsert;
export type PushDeviceRow = typeof pushDevices.$inferSelect;
