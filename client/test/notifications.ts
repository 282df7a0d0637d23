import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { createNotificationState, notificationState } from "./expoNotifications";

type PermissionStatus = "undetermined" | "granted" | "denied";

export interface NotificationOptions {
  permission?: PermissionStatus;
  /** The answer to the permission prompt. `undetermined` is Android's first, repeatable refusal. */
  promptResponse?: PermissionStatus;
  /** The deep link of a notification whose tap launches the app. */
  launchUrl?: string;
}

function createSystemNotification(data: unknown) {
  return { request: { content: { title: "Booking confirmed", body: "İskele Balık", data } } };
}

export function resetNotifications({ launchUrl, ...options }: NotificationOptions = {}) {
  Object.assign(notificationState, createNotificationState(), options);
  if (launchUrl) tapNotification({ url: launchUrl });
}

export function deliverNotification(data: unknown) {
  const notification = createSystemNotification(data);
  notificationState.delivered.push(notification);
  act(() => DeviceEventEmitter.emit("notification:received", notification));
}

export function tapNotification(data: unknown) {
  const response = { notification: createSystemNotification(data) };
  notificationState.lastResponse = response;
  act(() => DeviceEventEmitter.emit("notification:response", response));
}

export function listScheduledTitles() {
  return notificationState.scheduled.map(request => request.content.title);
}

export function listScheduledDates() {
  return notificationState.scheduled.map(request => request.trigger.date);
}
