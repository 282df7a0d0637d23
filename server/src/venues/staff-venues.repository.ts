import { Injectable } from "@nestjs/common";
import { and, eq, gte, isNotNull } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import type { Staff } from "../access/principals.js";
import { createVenueScopeCondition } from "../access/venue-scope.js";
import { toIstanbulDate } from "../common/istanbul-time.js";
import { type Executor, getOnlyRow } from "../database/database.js";
import { bookings } from "../database/schema/bookings.js";
import { enquiries } from "../database/schema/enquiries.js";
import { roomTypes } from "../database/schema/rooms.js";
import { tableScheduleExceptions, tableSchedules } from "../database/schema/tables.js";
import { type VenueRow, venues } from "../database/schema/venues.js";

@Injectable()
export class StaffVenuesRepository {
  listVenues(executor: Executor, staff: Staff): Promise<VenueRow[]> {
    return executor
      .select()
      .from(venues)
      .where(createVenueScopeCondition(staff, venues.id))
      .orderBy(venues.createdAt, venues.id);
  }

  /** The venues with a room type, a weekly table schedule, or tables on a single future date. */
  async listIdsWithInventory(executor: Executor, now: Date): Promise<Set<string>> {
    const { venueId, date, hours } = tableScheduleExceptions;
    const rows = await union(
      executor.select({ venueId: roomTypes.venueId }).from(roomTypes),
      executor.select({ venueId: tableSchedules.venueId }).from(tableSchedules),
      executor
        .select({ venueId })
        .from(tableScheduleExceptions)
        .where(and(gte(date, toIstanbulDate(now)), isNotNull(hours))),
    );
    return new Set(rows.map(row => row.venueId));
  }

  /** Also waits for, and then blocks, the transactions that add a row that references the venue. */
  async lockVenue(transaction: Executor, id: string): Promise<VenueRow | undefined> {
    const [venue] = await transaction.select().from(venues).where(eq(venues.id, id)).for("update");
    return venue;
  }

  async insertVenue(transaction: Executor, values: typeof venues.$inferInsert): Promise<VenueRow> {
    return getOnlyRow(await transaction.insert(venues).values(values).returning());
  }

  async updateVenue(
    transaction: Executor,
    id: string,
    values: Partial<VenueRow>,
  ): Promise<VenueRow> {
    return getOnlyRow(
      await transaction.update(venues).set(values).where(eq(venues.id, id)).returning(),
    );
  }

  async deleteVenue(transaction: Executor, id: string): Promise<void> {
    await transaction.delete(venues).where(eq(venues.id, id));
  }

  async hasBookings(executor: Executor, id: string): Promise<boolean> {
    const rows = await executor
      .select({ id: bookings.id })
      .from(bookings)
      .where(eq(bookings.venueId, id))
      .limit(1);
    return rows.length > 0;
  }

  async hasEnquiries(executor: Executor, id: string): Promise<boolean> {
    return (await executor.$count(enquiries, eq(enquiries.venueId, id))) > 0;
  }
}
