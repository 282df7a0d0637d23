import type { Reminder } from "@/domain/bookings/reminders";

/** `blocked` can be changed only in the system settings. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

/** The operating system's side of notifications, for reminders and push messages alike. */
export interface NotificationCenter {
  /** Enables display in the foreground, and creates or renames the Android channel. */
  configureDisplay(channelName: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getPushToken(): Promise<string>;
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  clearNotifications(): Promise<void>;
  /** The deep link of the notification that launched the app. Later calls return null. */
  consumeLaunchUrl(): string | null;
  /** Calls `handler` with the deep link of each tapped notification, until unsubscribed. */
  onOpen(handler: (url: string) => void): () => void;
}

/** The app works without notifications, so a failure is logged and not shown. */
export function logNotificationError(error: unknown): void {
  console.warn("Notification operation failed", error);
}
