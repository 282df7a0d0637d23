import { inArray, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/database.js";
import { bookingHistory, type BookingRow, bookings } from "../database/schema/bookings.js";

type GuestValues = Partial<
  Pick<BookingRow, "userId" | "guestName" | "guestPhone" | "guestErasedAt">
>;

/**
 * Writes `guestValues` to the locked bookings that match `condition`, and clears their other
 * personal data. That includes the reasons that staff wrote, which may name the guest.
 */
export async function anonymiseBookings(
  transaction: Executor,
  condition: SQL,
  guestValues: GuestValues,
  now: Date,
): Promise<void> {
  const bookingIds = transaction.select({ id: bookings.id }).from(bookings).where(condition);
  await transaction
    .update(bookingHistory)
    .set({ reason: null })
    .where(inArray(bookingHistory.bookingId, bookingIds));
  await transaction
    .update(bookings)
    .set({
      ...guestValues,
      note: null,
      childAges: [],
      statusReason: null,
      idempotencyKeyHash: null,
      requestHash: null,
      // Refuses a staff form that was opened earlier and would save the note again.
      version: sql`${bookings.version} + 1`,
      updatedAt: now,
    })
    .where(condition);
}
