import { z } from "zod";
import { dateSchema, idSchema, instantSchema } from "../common/field.schemas.js";
import { NOTIFICATION_TYPES } from "../database/schema/notifications.js";
import { mealSchema } from "../venues/meal.schemas.js";

export const MAX_LISTED_NOTIFICATIONS = 100;

const notificationTargetSchema = z
  .discriminatedUnion("kind", [
    z.object({ kind: z.literal("booking"), bookingId: idSchema }),
    z.object({
      kind: z.literal("session"),
      eventId: idSchema,
      sessionId: idSchema,
      quantity: z.int(),
    }),
    z.object({
      kind: z.literal("table"),
      venueId: idSchema,
      date: dateSchema,
      meal: mealSchema,
      partySize: z.int(),
    }),
    z.object({ kind: z.literal("enquiry"), enquiryId: idSchema }),
  ])
  .meta({ id: "NotificationTarget" });

export const inboxNotificationSchema = z
  .object({
    id: idSchema,
    type: z.enum(NOTIFICATION_TYPES).meta({ id: "NotificationType" }),
    title: z.string(),
    body: z.string(),
    target: notificationTargetSchema,
    url: z.string().describe("The app's deep link to target"),
    readAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: "InboxNotification" });

export const markNotificationsReadRequestSchema = z
  .object({ ids: z.array(idSchema).max(MAX_LISTED_NOTIFICATIONS) })
  .meta({ id: "MarkNotificationsReadRequest" });

export type NotificationTarget = z.infer<typeof notificationTargetSchema>;
export type InboxNotification = z.infer<typeof inboxNotificationSchema>;
export type MarkNotificationsReadRequest = z.infer<typeof markNotificationsReadRequestSchema>;
