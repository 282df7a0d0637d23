import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import type { LockConfig } from "drizzle-orm/pg-core";
import { type Executor, getOnlyRow } from "../database/database.js";
import {
  bookingChangeRequests,
  type BookingRow,
  bookings,
  type ChangeRequestRow,
} from "../database/schema/bookings.js";
import { IS_ACTIVE } from "./booking-conditions.js";
import type { BookingState } from "./booking-context.js";

export type BookingValues = Omit<typeof bookings.$inferInsert, "code">;

/** The statements that change a booking. `BookingDetailsRepository` reads for responses. */
@Injectable()
export class BookingsRepository {
  async lockBooking(transaction: Executor, id: string): Promise<BookingState | undefined> {
    const [booking] = await transaction
      .select()
      .from(bookings)
      .where(eq(bookings.id, id))
      .for("no key update");
    if (!booking) {
      return undefined;
    }
    // A join would return the change request as it was before the wait for the lock.
    const [changeRequest = null] = await transaction
      .select()
      .from(bookingChangeRequests)
      .where(eq(bookingChangeRequests.bookingId, id));
    return { booking, changeRequest };
  }

  lockActiveSessionBookings(
    transaction: Executor,
    sessionId: string,
    lockConfig: LockConfig = {},
  ): Promise<BookingRow[]> {
    return transaction
      .select()
      .from(bookings)
      .where(and(eq(bookings.eventSessionId, sessionId), IS_ACTIVE))
      .orderBy(bookings.id)
      .for("no key update", lockConfig);
  }

  async updateBooking(
    transaction: Executor,
    id: string,
    values: Partial<BookingValues>,
  ): Promise<BookingRow> {
    return getOnlyRow(
      await transaction.update(bookings).set(values).where(eq(bookings.id, id)).returning(),
    );
  }

  async replaceChangeRequest(
    transaction: Executor,
    bookingId: string,
    changeRequest: ChangeRequestRow | null,
  ): Promise<void> {
    await transaction
      .delete(bookingChangeRequests)
      .where(eq(bookingChangeRequests.bookingId, bookingId));
    if (changeRequest) {
      await transaction.insert(bookingChangeRequests).values(changeRequest);
    }
  }
}
