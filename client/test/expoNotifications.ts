import { DeviceEventEmitter, Platform } from "react-native";

// An in-memory expo-notifications. Tests drive it through ./notifications.

export const { SchedulableTriggerInputTypes } = jest.requireActual(
  "expo-notifications/build/Notifications.types",
);
export const { AndroidImportance } = jest.requireActual(
  "expo-notifications/build/NotificationChannelManager.types",
);

export const PUSH_TOKEN = "device-push-token";

export function createNotificationState() {
  return {
    permission: "undetermined",
    /** The visitor's answer to the permission prompt. */
    promptResponse: "granted",
    scheduled: [],
    delivered: [],
    lastResponse: null,
  };
}

export const notificationState = createNotificationState();

export async function getPermissionsAsync() {
  const { permission } = notificationState;
  // Android reports "denied" for as long as notifications are disabled, also before any prompt.
  const status = Platform.OS === "android" && permission !== "granted" ? "denied" : permission;
  return { status, canAskAgain: permission !== "denied" };
}

export const requestPermissionsAsync = jest.fn(() => {
  if (notificationState.permission === "undetermined") {
    notificationState.permission = notificationState.promptResponse;
  }
  return getPermissionsAsync();
});

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const unregisterForNotificationsAsync = jest.fn(async () => undefined);
export const getDevicePushTokenAsync = jest.fn(async () => ({
  type: Platform.OS,
  data: PUSH_TOKEN,
}));

export const scheduleNotificationAsync = jest.fn(async request =>
  String(notificationState.scheduled.push(request)),
);

export async function cancelAllScheduledNotificationsAsync() {
  notificationState.scheduled = [];
}

export async function dismissAllNotificationsAsync() {
  notificationState.delivered = [];
}

export function getLastNotificationResponse() {
  return notificationState.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationState.lastResponse = null;
}

export function addNotificationReceivedListener(listener) {
  return DeviceEventEmitter.addListener("notification:received", listener);
}

export function addNotificationResponseReceivedListener(listener) {
  return DeviceEventEmitter.addListener("notification:response", listener);
}
