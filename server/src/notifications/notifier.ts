import { Injectable } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import type { AppConfig } from "../config/app-config.js";
import type { Executor } from "../database/database.js";
import type { LocalizedText } from "../database/schema/columns.js";
import type { NotificationType } from "../database/schema/notifications.js";
import { enqueueJob } from "../jobs/job.js";
import type { Mail } from "../mail/mailer.js";
import { createMailLink } from "./app-links.js";
import { SEND_MAIL_JOB, SEND_PUSH_JOB } from "./delivery-jobs.js";
import { NotificationsRepository } from "./notifications.repository.js";
import type { NotificationTarget } from "./notifications.schemas.js";
import { PushRepository } from "./push/push.repository.js";

export interface VisitorMessage {
  userId: string;
  historyEntryId?: number;
  type: NotificationType;
  /** Shown in the inbox and in a push message, as is `body`. */
  title: LocalizedText;
  body: LocalizedText;
  target: NotificationTarget;
  mail: Omit<Mail, "button">;
  /** The mail's button opens `target`. */
  buttonLabel: string;
  inInbox: boolean;
  isPushed: boolean;
  createdAt: Date;
}

@Injectable()
export class Notifier {
  constructor(
    private readonly config: ConfigService<AppConfig, true>,
    private readonly notificationsRepository: NotificationsRepository,
    private readonly pushRepository: PushRepository,
  ) {}

  /** Stores `message` and enqueues a job per delivery, so that each is retried on its own. */
  async notifyVisitor(transaction: Executor, message: VisitorMessage): Promise<void> {
    const { mail, buttonLabel, isPushed, ...notification } = message;
    const url = createMailLink(this.config.get("publicUrl", { infer: true }), message.target);
    const notificationId = await this.notificationsRepository.insertNotification(transaction, {
      ...notification,
      pendingMail: { ...mail, button: { label: buttonLabel, url } },
    });
    if (notificationId === undefined) {
      return;
    }

    await enqueueJob(transaction, SEND_MAIL_JOB, { notificationId });
    if (isPushed && this.config.get("pushWebhookUrl", { infer: true })) {
      const devices = await this.pushRepository.listDevices(
        transaction,
        message.userId,
        new Date(),
      );
      for (const { sessionId } of devices) {
        await enqueueJob(transaction, SEND_PUSH_JOB, { notificationId, sessionId });
      }
    }
  }
}
