import { Injectable, type OnModuleInit } from "@nestjs/common";
import { JobWorker } from "../../jobs/job-worker.js";
import { type BookingChange, BookingChangesService } from "./booking-changes.service.js";
import { BookingLifecycleRepository, type BookingVersion } from "./booking-lifecycle.repository.js";
import { hasExpiredChangeRequest } from "../rules/change-request-rules.js";

const EVERY_MINUTE = "* * * * *";

/** The changes that time causes. */
@Injectable()
export class BookingLifecycleService implements OnModuleInit {
  constructor(
    private readonly repository: BookingLifecycleRepository,
    private readonly changesService: BookingChangesService,
    private readonly jobWorker: JobWorker,
  ) {}

  onModuleInit(): void {
    this.jobWorker.registerSchedule("expire_booking_requests", EVERY_MINUTE, async () => {
      await this.expireUnansweredRooms(new Date());
      await this.expireChangeRequests(new Date());
    });
    this.jobWorker.registerSchedule("complete_bookings", EVERY_MINUTE, () =>
      this.completeEndedBookings(new Date()),
    );
  }

  private async expireUnansweredRooms(now: Date): Promise<void> {
    await this.changeEach(await this.repository.listUnanswered(now), { action: "expired" });
  }

  private async expireChangeRequests(now: Date): Promise<void> {
    const states = await this.repository.listWithChangeRequest();
    const bookings = states
      .filter(state => hasExpiredChangeRequest(state, now))
      .map(state => state.booking);
    await this.changeEach(bookings, { action: "changeExpired", changeRequest: null });
  }

  private async completeEndedBookings(now: Date): Promise<void> {
    await this.changeEach(await this.repository.listEnded(now), { action: "completed" });
  }

  /** A booking that has changed since it was listed is left to the next run. */
  private async changeEach(bookings: BookingVersion[], change: BookingChange): Promise<void> {
    for (const { id, version } of bookings) {
      await this.changesService.changeBooking({ type: "system" }, id, state =>
        state.booking.version === version ? change : null,
      );
    }
  }
}
