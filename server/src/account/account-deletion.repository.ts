import { Injectable } from "@nestjs/common";
import { eq, inArray, sql } from "drizzle-orm";
import type { Executor } from "../database/database.js";
import { bookingHistory, type BookingRow, bookings } from "../database/schema/bookings.js";
import { users } from "../database/schema/users.js";

@Injectable()
export class AccountDeletionRepository {
  lockBookings(
    transaction: Executor,
    userId: string,
  ): Promise<Pick<BookingRow, "status" | "startAt">[]> {
    return transaction
      .select({ status: bookings.status, startAt: bookings.startAt })
      .from(bookings)
      .where(eq(bookings.userId, userId))
      .orderBy(bookings.id)
      .for("no key update");
  }

  /** Also clears the reasons that staff wrote, which may name the visitor. */
  async anonymiseBookings(transaction: Executor, userId: string, now: Date): Promise<void> {
    const bookingIds = transaction
      .select({ id: bookings.id })
      .from(bookings)
      .where(eq(bookings.userId, userId));
    await transaction
      .update(bookingHistory)
      .set({ reason: null })
      .where(inArray(bookingHistory.bookingId, bookingIds));
    await transaction
      .update(bookings)
      .set({
        userId: null,
        note: null,
        childAges: [],
        statusReason: null,
        idempotencyKeyHash: null,
        requestHash: null,
        // Refuses a staff form that was opened earlier and would save the note again.
        version: sql`${bookings.version} + 1`,
        updatedAt: now,
      })
      .where(eq(bookings.userId, userId));
  }

  /** Every other row of the visitor is deleted by its foreign key. */
  async deleteUser(transaction: Executor, userId: string): Promise<void> {
    await transaction.delete(users).where(eq(users.id, userId));
  }
}
