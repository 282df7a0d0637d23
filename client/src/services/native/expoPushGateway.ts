import { registerDevice } from "@meltem/api-client";
import { zDevicePlatform } from "@meltem/api-client/zod-app";
import {
  addNotificationReceivedListener,
  unregisterForNotificationsAsync,
} from "expo-notifications";
import { Platform } from "react-native";
import type { PushGateway } from "../PushGateway";
import { getNotificationUrl } from "./getNotificationUrl";

export const expoPushGateway: PushGateway = {
  async register(token) {
    await registerDevice({ body: { token, platform: zDevicePlatform.parse(Platform.OS) } });
  },

  // The server deletes the token with the session, but an offline sign-out never reaches it.
  unregister: () => unregisterForNotificationsAsync(),

  onMessage(handler) {
    const subscription = addNotificationReceivedListener(notification => {
      const { title, body } = notification.request.content;
      handler({ title, body, url: getNotificationUrl(notification) });
    });
    return () => subscription.remove();
  },
};
