import { z } from "zod";
import { DEVICE_PLATFORMS } from "../../database/schema/notifications.js";

export const registerDeviceRequestSchema = z
  .object({
    token: z.string().regex(/^[!-~]{1,1024}$/, "must be 1 to 1024 visible ASCII characters"),
    platform: z.enum(DEVICE_PLATFORMS).meta({ id: "DevicePlatform" }),
  })
  .meta({ id: "RegisterDeviceRequest" });

export const notificationSettingsSchema = z
  .object({
    bookingUpdates: z.boolean().describe("Push booking changes and answers to enquiries"),
    availabilityAlerts: z.boolean().describe("Push waitlist alerts"),
  })
  .meta({ id: "NotificationSettings" });

export const updateNotificationSettingsRequestSchema = notificationSettingsSchema
  .partial()
  .meta({ id: "UpdateNotificationSettingsRequest" });

export type RegisterDeviceRequest = z.infer<typeof registerDeviceRequestSchema>;
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
export type UpdateNotificationSettingsRequest = z.infer<
  typeof updateNotificationSettingsRequestSchema
>;
