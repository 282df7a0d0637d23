import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { anonymiseBookings } from "../bookings/anonymise-bookings.js";
import type { Executor } from "../database/database.js";
import { type BookingRow, bookings } from "../database/schema/bookings.js";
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

  detachBookings(transaction: Executor, userId: string, now: Date): Promise<void> {
    return anonymiseBookings(transaction, eq(bookings.userId, userId), { userId: null }, now);
  }

  /** Every other row of the visitor is deleted by its foreign key. */
  async deleteUser(transaction: Executor, userId: string): Promise<void> {
    await transaction.delete(users).where(eq(users.id, userId));
  }
}
