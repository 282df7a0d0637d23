import { Module, type OnModuleInit } from "@nestjs/common";
import { BOOKING_CHANGED_JOB } from "../bookings/booking-jobs.js";
import { JobWorker } from "../jobs/job-worker.js";
import { MailModule } from "../mail/mail.module.js";
import { BookingChangeRepository } from "./booking/booking-change.repository.js";
import { BookingNotifier } from "./booking/booking-notifier.js";
import { SEND_MAIL_JOB, SEND_PUSH_JOB } from "./delivery-jobs.js";
import { NotificationMailSender } from "./notification-mail-sender.js";
import { NotificationsController } from "./notifications.controller.js";
import { NotificationsRepository } from "./notifications.repository.js";
import { NotificationsService } from "./notifications.service.js";
import { Notifier } from "./notifier.js";
import { OpenAppController } from "./open-app.controller.js";
import { PushSender } from "./push/push-sender.js";
import { PushController } from "./push/push.controller.js";
import { PushRepository } from "./push/push.repository.js";
import { PushService } from "./push/push.service.js";

@Module({
  imports: [MailModule],
  controllers: [NotificationsController, OpenAppController, PushController],
  providers: [
    BookingChangeRepository,
    BookingNotifier,
    NotificationMailSender,
    NotificationsRepository,
    NotificationsService,
    Notifier,
    PushRepository,
    PushSender,
    PushService,
  ],
  exports: [Notifier],
})
export class NotificationsModule implements OnModuleInit {
  constructor(
    private readonly jobWorker: JobWorker,
    private readonly bookingNotifier: BookingNotifier,
    private readonly mailSender: NotificationMailSender,
    private readonly pushSender: PushSender,
  ) {}

  onModuleInit(): void {
    this.jobWorker.registerHandler(BOOKING_CHANGED_JOB, ({ historyEntryId }) =>
      this.bookingNotifier.notifyOfChange(historyEntryId),
    );
    this.jobWorker.registerHandler(SEND_MAIL_JOB, ({ notificationId }) =>
      this.mailSender.sendPendingMail(notificationId),
    );
    this.jobWorker.registerHandler(SEND_PUSH_JOB, ({ notificationId, sessionId }) =>
      this.pushSender.sendPush(notificationId, sessionId),
    );
  }
}
