import { hash } from "node:crypto";
import { HttpStatus, Inject, Injectable } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import { addHours } from "date-fns/addHours";
import type { AppConfig } from "../../config/app-config.js";
import type { Database } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import type { NotificationRow } from "../../database/schema/notifications.js";
import { createDeepLink } from "../app-links.js";
import { NotificationsRepository } from "../notifications.repository.js";
import { PushRepository } from "./push.repository.js";

const WEBHOOK_TIMEOUT_MS = 10_000;
const MAX_PUSH_AGE_HOURS = 24;

/** Posts push messages to `PUSH_WEBHOOK_URL`, whose operator forwards them to Apple or Google. */
@Injectable()
export class PushSender {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly config: ConfigService<AppConfig, true>,
    private readonly notificationsRepository: NotificationsRepository,
    private readonly pushRepository: PushRepository,
  ) {}

  async sendPush(notificationId: string, sessionId: string): Promise<void> {
    const webhookUrl = this.config.get("pushWebhookUrl", { infer: true });
    const notification = await this.notificationsRepository.findNotification(notificationId);
    const device = await this.pushRepository.findDevice(sessionId);
    if (!webhookUrl || !notification || !device || !(await this.isPushDue(notification))) {
      return;
    }

    const response = await fetch(webhookUrl, {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        "Idempotency-Key": hash("sha256", `${notificationId} ${device.token}`),
      },
      body: JSON.stringify({
        token: device.token,
        platform: device.platform,
        title: notification.title[device.locale],
        body: notification.body[device.locale],
        data: { notificationId, type: notification.type, url: createDeepLink(notification.target) },
      }),
      // A redirect could take the token to another host, or to plain HTTP.
      redirect: "manual",
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    });
    await response.body?.cancel();

    if (response.status === HttpStatus.GONE) {
      await this.pushRepository.deleteDevice(this.database, sessionId);
    } else if (!response.ok) {
      throw new Error(`PUSH_WEBHOOK_URL responded with status ${response.status}`);
    }
  }

  /** False if the message is read, too old, superseded, or switched off in the settings. */
  private async isPushDue(notification: NotificationRow): Promise<boolean> {
    if (notification.readAt || new Date() > addHours(notification.createdAt, MAX_PUSH_AGE_HOURS)) {
      return false;
    }
    const laterNotifications =
      await this.notificationsRepository.listLaterNotifications(notification);
    if (laterNotifications.length > 0) {
      return false;
    }
    const settings = await this.pushRepository.getSettings(notification.userId);
    return notification.type === "waitlistAvailable"
      ? settings.availabilityAlerts
      : settings.bookingUpdates;
  }
}
