import { Injectable } from "@nestjs/common";
import type { Staff } from "../../access/principals.js";
import type { Executor } from "../../database/database.js";
import { BookingChangesService } from "./booking-changes.service.js";
import type { BookingContext } from "../booking-context.js";
import { BookingsRepository } from "../bookings.repository.js";
import { CapacityRepository } from "../capacity/capacity.repository.js";

@Injectable()
export class SessionBookingsService {
  constructor(
    private readonly bookingsRepository: BookingsRepository,
    private readonly capacityRepository: CapacityRepository,
    private readonly changesService: BookingChangesService,
  ) {}

  /**
   * Cancels the active bookings of a session and returns their count. Call it before locking the
   * session. It leaves the session locked, so the caller can mark it cancelled with no new booking
   * in between.
   */
  async cancelSessionBookings(
    transaction: Executor,
    staff: Staff,
    sessionId: string,
    reason: string | null,
  ): Promise<number> {
    await this.bookingsRepository.lockActiveSessionBookings(transaction, sessionId);
    await this.capacityRepository.lockSession(transaction, sessionId);
    // Adds the bookings made between the two locks. Waiting for one would reverse the lock order,
    // so if it is being changed at this moment, the request answers 503 and can be retried.
    const bookings = await this.bookingsRepository.lockActiveSessionBookings(
      transaction,
      sessionId,
      { noWait: true },
    );

    const context: BookingContext = {
      transaction,
      actor: { type: "staff", staff },
      now: new Date(),
    };
    for (const booking of bookings) {
      const state = { booking, changeRequest: null };
      await this.changesService.applyChange(context, state, { action: "sessionCancelled", reason });
    }
    return bookings.length;
  }
}
