import { Inject, Injectable } from "@nestjs/common";
import { and, between, eq, isNull, lt, sql } from "drizzle-orm";
import { MAX_CHECK_IN_DAYS_AHEAD } from "../bookings/booking-limits.js";
import { addDaysToDate } from "../common/istanbul-time.js";
import type { Database } from "../database/database.js";
import { BROWSING_DATABASE } from "../database/database.module.js";
import { roomNights, type RoomTypeRow, roomTypes } from "../database/schema/rooms.js";
import { type Meal, tableSchedules } from "../database/schema/tables.js";
import { type VenueRow, venues } from "../database/schema/venues.js";

@Injectable()
export class VenuesRepository {
  constructor(@Inject(BROWSING_DATABASE) private readonly database: Database) {}

  listActiveVenues(): Promise<VenueRow[]> {
    return this.database
      .select()
      .from(venues)
      .where(isNull(venues.archivedAt))
      .orderBy(venues.createdAt, venues.id);
  }

  listActiveRoomTypes(): Promise<RoomTypeRow[]> {
    return this.database
      .select()
      .from(roomTypes)
      .where(isNull(roomTypes.archivedAt))
      .orderBy(roomTypes.nightlyRate, roomTypes.id);
  }

  /** Each hotel's lowest rate among the nights on which a visitor can still check in. */
  listLowestRates(today: string): Promise<{ venueId: string; rate: string }[]> {
    return this.database
      .select({
        venueId: roomTypes.venueId,
        rate: sql<string>`min(coalesce(${roomNights.rate}, ${roomTypes.nightlyRate}))`,
      })
      .from(roomNights)
      .innerJoin(roomTypes, eq(roomTypes.id, roomNights.roomTypeId))
      .innerJoin(venues, eq(venues.id, roomTypes.venueId))
      .where(
        and(
          eq(venues.bookable, true),
          isNull(roomTypes.archivedAt),
          between(roomNights.date, today, addDaysToDate(today, MAX_CHECK_IN_DAYS_AHEAD)),
          lt(roomNights.bookedCount, roomNights.capacity),
        ),
      )
      .groupBy(roomTypes.venueId);
  }

  /** Sorted as the enum is declared: from breakfast to dinner. */
  listScheduledMeals(): Promise<{ venueId: string; meal: Meal }[]> {
    return this.database
      .selectDistinct({ venueId: tableSchedules.venueId, meal: tableSchedules.meal })
      .from(tableSchedules)
      .orderBy(tableSchedules.meal);
  }
}
