import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { Reminder } from "@/domain/bookings/reminders";
import type { NotificationCenter, NotificationPermission } from "../NotificationCenter";
import { getNotificationUrl } from "./getNotificationUrl";

/** Also `defaultChannel` in app.config.ts, which puts push messages in the same channel. */
const NOTIFICATION_CHANNEL_ID = "bookings";

let lastReplacement = Promise.resolve();

// Android reports `denied` before the first prompt too, so only `canAskAgain` tells them apart.
function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === "granted") return "granted";
  return response.canAskAgain ? "requestable" : "blocked";
}

function scheduleReminder({ title, body, url, triggerAt }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { url } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: NOTIFICATION_CHANNEL_ID,
    },
  });
}

/** Calls run in sequence: if two overlapped, reminders of the first could outlive the second. */
function replaceReminders(reminders: Reminder[]): Promise<void> {
  lastReplacement = Promise.allSettled([lastReplacement]).then(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(reminders.map(scheduleReminder));
  });
  return lastReplacement;
}

export const expoNotificationCenter: NotificationCenter = {
  async configureDisplay(channelName) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  getPushToken: async () => (await Notifications.getDevicePushTokenAsync()).data,
  replaceReminders,

  async clearNotifications() {
    await Promise.all([replaceReminders([]), Notifications.dismissAllNotificationsAsync()]);
  },

  consumeLaunchUrl() {
    const response = Notifications.getLastNotificationResponse();
    Notifications.clearLastNotificationResponse();
    return response && getNotificationUrl(response.notification);
  },

  onOpen(handler) {
    const subscription = Notifications.addNotificationResponseReceivedListener(response => {
      // Android can recreate the activity in the same process, which would replay the response.
      Notifications.clearLastNotificationResponse();
      const url = getNotificationUrl(response.notification);
      if (url) handler(url);
    });
    return () => subscription.remove();
  },
};
