import { Injectable, type OnModuleInit } from "@nestjs/common";
import { subDays } from "date-fns/subDays";
import { eq } from "drizzle-orm";
import { ProblemException } from "../../common/problem.js";
import { bookings } from "../../database/schema/bookings.js";
import { JobWorker } from "../../jobs/job-worker.js";
import { anonymiseBookings } from "../anonymise-bookings.js";
import type { Actor } from "../booking-context.js";
import { PHONE_GUEST_RETENTION_DAYS } from "../booking-limits.js";
import { BookingChangesService } from "./booking-changes.service.js";
import { BookingLifecycleRepository } from "./booking-lifecycle.repository.js";

/** Daily at 04:27 in Istanbul. */
const RETENTION_CRON_EXPRESSION = "27 1 * * *";

/** Erases the guests of phone bookings, who have no account to delete. */
@Injectable()
export class GuestErasureService implements OnModuleInit {
  constructor(
    private readonly lifecycleRepository: BookingLifecycleRepository,
    private readonly changesService: BookingChangesService,
    private readonly jobWorker: JobWorker,
  ) {}

  onModuleInit(): void {
    this.jobWorker.registerSchedule("erase_phone_guests", RETENTION_CRON_EXPRESSION, () =>
      this.eraseExpiredGuests(new Date()),
    );
  }

  /** Does nothing if the guest is already erased. */
  eraseGuest(actor: Actor, bookingId: string): Promise<void> {
    return this.changesService.changeBooking(actor, bookingId, async ({ booking }, context) => {
      if (booking.guestErasedAt) {
        return null;
      }
      if (booking.guestName === null) {
        throw new ProblemException("invalid_request", "An erasure needs source phone, found app");
      }
      const { transaction, now } = context;
      const guestValues = { guestName: null, guestPhone: null, guestErasedAt: now };
      await anonymiseBookings(transaction, eq(bookings.id, bookingId), guestValues, now);
      return { action: "guestErased" };
    });
  }

  private async eraseExpiredGuests(now: Date): Promise<void> {
    const cutoff = subDays(now, PHONE_GUEST_RETENTION_DAYS);
    let batch = await this.lifecycleRepository.listPhoneBookingsEndedBy(cutoff);
    while (batch.length > 0) {
      for (const { id } of batch) {
        await this.eraseGuest({ type: "system" }, id);
      }
      batch = await this.lifecycleRepository.listPhoneBookingsEndedBy(cutoff);
    }
  }
}
