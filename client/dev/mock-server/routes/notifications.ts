import type { InboxNotification, NotificationSettings } from "@meltem/api-client";
import {
  zMarkNotificationsReadRequest,
  zRegisterDeviceRequest,
  zUpdateNotificationSettingsRequest,
} from "@meltem/api-client/zod";
import { type Request, type Response, Router } from "express";
import type { StoredNotification } from "../factories/notifications";
import type { MockState } from "../state";
import { requireAccount } from "./auth";

const DEFAULT_SETTINGS: NotificationSettings = { bookingUpdates: true, availabilityAlerts: true };

export interface NotificationsState {
  /** Newest first. */
  notifications: StoredNotification[];
  notificationSettingsByAccountId: Map<string, NotificationSettings>;
}

export function createNotificationsState(): NotificationsState {
  return { notifications: [], notificationSettingsByAccountId: new Map() };
}

export function createNotificationsRouter(state: MockState): Router {
  const router = Router();

  function listOwnNotifications(request: Request): StoredNotification[] {
    const { id } = requireAccount(state, request);
    return state.notifications.filter(({ userId }) => userId === id);
  }

  function getSettings(accountId: string): NotificationSettings {
    return state.notificationSettingsByAccountId.get(accountId) ?? DEFAULT_SETTINGS;
  }

  router.get("/notifications", (request, response: Response<InboxNotification[]>) => {
    response.json(listOwnNotifications(request));
  });

  router.post("/notifications/read", (request, response) => {
    const { ids } = zMarkNotificationsReadRequest.parse(request.body);
    for (const notification of listOwnNotifications(request)) {
      if (ids.includes(notification.id)) notification.readAt ??= new Date().toISOString();
    }
    response.sendStatus(204);
  });

  // This server sends no push messages, so it validates the token and discards it.
  router.put("/notifications/device", (request, response) => {
    requireAccount(state, request);
    zRegisterDeviceRequest.parse(request.body);
    response.sendStatus(204);
  });

  router.get("/notifications/settings", (request, response: Response<NotificationSettings>) => {
    response.json(getSettings(requireAccount(state, request).id));
  });

  router.patch("/notifications/settings", (request, response: Response<NotificationSettings>) => {
    const { id } = requireAccount(state, request);
    const changes = zUpdateNotificationSettingsRequest.parse(request.body);
    state.notificationSettingsByAccountId.set(id, { ...getSettings(id), ...changes });
    response.json(getSettings(id));
  });

  return router;
}
