import { Injectable, Logger } from "@nestjs/common";
import { MailDeliveryError } from "../mail/mail-delivery-error.js";
import { type Mail, Mailer } from "../mail/mailer.js";
import { NotificationsRepository } from "./notifications.repository.js";

@Injectable()
export class NotificationMailSender {
  private readonly logger = new Logger(NotificationMailSender.name);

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
      await this.sendUnlessRefused(notificationId, notification.pendingMail);
    }
    await this.notificationsRepository.clearPendingMail(notificationId);
  }

  private async sendUnlessRefused(notificationId: string, mail: Mail): Promise<void> {
    try {
      await this.mailer.sendMail(mail);
    } catch (error) {
      if (!(error instanceof MailDeliveryError && error.isRecipientRefused)) {
        throw error;
      }
      this.logger.warn(`Discarded the mail of notification ${notificationId}. ${error.message}`);
    }
  }
}
