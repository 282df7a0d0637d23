import { Inject, Injectable } from "@nestjs/common";
import { and, eq, isNotNull, lt, lte, not, type SQL } from "drizzle-orm";
import { toIstanbulDate } from "../../common/istanbul-time.js";
import type { Database } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import { bookingChangeRequests, bookings } from "../../database/schema/bookings.js";
import { IS_ACTIVE } from "../booking-conditions.js";
import type { BookingState } from "../booking-context.js";

/** Bounds one list. The next call takes the rest. */
const MAX_BATCH_SIZE = 2000;

export interface BookingVersion {
  id: string;
  version: number;
}

@Injectable()
export class BookingLifecycleRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** The pending rooms whose check-in day has ended. */
  listUnanswered(now: Date): Promise<BookingVersion[]> {
    const today = toIstanbulDate(now);
    return this.listVersions(and(eq(bookings.status, "pending"), lt(bookings.serviceDate, today)));
  }

  listEnded(now: Date): Promise<BookingVersion[]> {
    return this.listVersions(
      and(
        eq(bookings.status, "confirmed"),
        // Implied by `endAt`, but lets the index skip future bookings.
        lte(bookings.serviceDate, toIstanbulDate(now)),
        lte(bookings.endAt, now),
      ),
    );
  }

  listPhoneBookingsEndedBy(instant: Date): Promise<BookingVersion[]> {
    return this.listVersions(
      and(isNotNull(bookings.guestName), lte(bookings.endAt, instant), not(IS_ACTIVE)),
    );
  }

  listWithChangeRequest(): Promise<BookingState[]> {
    return this.database
      .select({ booking: bookings, changeRequest: bookingChangeRequests })
      .from(bookingChangeRequests)
      .innerJoin(bookings, eq(bookings.id, bookingChangeRequests.bookingId));
  }

  private listVersions(condition: SQL | undefined): Promise<BookingVersion[]> {
    return this.database
      .select({ id: bookings.id, version: bookings.version })
      .from(bookings)
      .where(condition)
      .orderBy(bookings.serviceDate)
      .limit(MAX_BATCH_SIZE);
  }
}
