import { Module, type OnModuleInit } from "@nestjs/common";
import { JobWorker } from "../jobs/job-worker.js";
import { NotificationsModule } from "../notifications/notifications.module.js";
import { WaitlistController } from "./waitlist.controller.js";
import { WaitlistRepository } from "./waitlist.repository.js";
import { WaitlistService } from "./waitlist.service.js";

@Module({
  imports: [NotificationsModule],
  controllers: [WaitlistController],
  providers: [WaitlistRepository, WaitlistService],
})
export class WaitlistModule implements OnModuleInit {
  constructor(
    private readonly jobWorker: JobWorker,
    private readonly waitlistService: WaitlistService,
  ) {}

  onModuleInit(): void {
    // Polling finds capacity that was freed by any cause, and adds no work to a booking.
    this.jobWorker.registerSchedule("check_waitlist", "* * * * *", () =>
      this.waitlistService.checkEntries(new Date()),
    );
  }
}
