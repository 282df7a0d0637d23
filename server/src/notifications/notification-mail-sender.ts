import { Injectable } from "@nestjs/common";
import { Mailer } from "../mail/mailer.js";
import { NotificationsRepository } from "./notifications.repository.js";

@Injectable()
export class NotificationMailSender {
  constructor(
    private readonly mailer: Mailer,
    private readonly notificationsRepository: NotificationsRepository,
  ) {}

  async sendPendingMail(notificationId: string): Promise<void> {
    const notification = await this.notificationsRepository.findNotification(notificationId);
    if (!notification?.pendingMail) {
      return;
    }
    // Retries reorder jobs, and a confirmation must not arrive after its cancellation.
    const laterNotifications =
      await this.notificationsRepository.listLaterNotifications(notification);
    const isSuperseded = laterNotifications.some(({ pendingMail }) => pendingMail === null);
    if (!isSuperseded) {
      await this.mailer.sendUnlessRefused(
        notification.pendingMail,
        `notification ${notificationId}`,
      );
    }
    await this.notificationsRepository.clearPendingMail(notificationId);
  }
}
