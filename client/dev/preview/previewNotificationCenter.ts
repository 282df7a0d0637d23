import type { NotificationCenter, NotificationPermission } from "@/services/NotificationCenter";

let permission: NotificationPermission = "requestable";

/** A browser cannot schedule notifications, so only the permission has state. */
export const previewNotificationCenter: NotificationCenter = {
  configureDisplay: () => Promise.resolve(),
  getPermission: async () => permission,
  async requestPermission() {
    permission = "granted";
    return permission;
  },
  getPushToken: async () => "preview-push-token",
  replaceReminders: () => Promise.resolve(),
  clearNotifications: () => Promise.resolve(),
  consumeLaunchUrl: () => null,
  onOpen: () => () => undefined,
};
