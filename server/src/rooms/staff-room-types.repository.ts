import { Injectable } from "@nestjs/common";
import { and, eq, gt, gte, isNull, lt, max, or } from "drizzle-orm";
import type { Staff } from "../access/principals.js";
import { createVenueScopeCondition } from "../access/venue-scope.js";
import type { DateRange } from "../common/date-range.js";
import { type Executor, getOnlyRow } from "../database/database.js";
import { bookingChangeRequests, bookings } from "../database/schema/bookings.js";
import { roomNights, type RoomTypeRow, roomTypes } from "../database/schema/rooms.js";
import { venues } from "../database/schema/venues.js";
import type { ExpiringAllotment } from "./staff-room-inventory.schemas.js";

@Injectable()
export class StaffRoomTypesRepository {
  listRoomTypes(executor: Executor, venueId: string): Promise<RoomTypeRow[]> {
    return executor
      .select()
      .from(roomTypes)
      .where(eq(roomTypes.venueId, venueId))
      .orderBy(roomTypes.nightlyRate, roomTypes.id);
  }

  /** The published room types that have no allotment on or after `endDate`. */
  listAllotmentsEndingIn(
    executor: Executor,
    staff: Staff,
    { startDate, endDate }: DateRange,
  ): Promise<ExpiringAllotment[]> {
    // An allotment of 0 is a decision to close. A night that was given only a rate also stores 0.
    const hasAllotment = or(gt(roomNights.capacity, 0), isNull(roomNights.rate));
    const lastDate = max(roomNights.date);
    return executor
      .select({
        roomTypeId: roomTypes.id,
        venueId: roomTypes.venueId,
        name: roomTypes.name,
        lastDate,
      })
      .from(roomTypes)
      .innerJoin(venues, eq(venues.id, roomTypes.venueId))
      .leftJoin(
        roomNights,
        and(eq(roomNights.roomTypeId, roomTypes.id), gte(roomNights.date, startDate), hasAllotment),
      )
      .where(
        and(
          isNull(roomTypes.archivedAt),
          isNull(venues.archivedAt),
          createVenueScopeCondition(staff, venues.id),
        ),
      )
      .groupBy(roomTypes.id)
      .having(or(isNull(lastDate), lt(lastDate, endDate)))
      .orderBy(roomTypes.nightlyRate, roomTypes.id);
  }

  /** Serialises the staff edits of a room type and its nights. It does not block bookings. */
  async lockRoomType(transaction: Executor, id: string): Promise<RoomTypeRow | undefined> {
    const [roomType] = await transaction
      .select()
      .from(roomTypes)
      .where(eq(roomTypes.id, id))
      .for("no key update");
    return roomType;
  }

  /** Waits for the bookings in progress and blocks new ones, through their foreign key's lock. */
  async lockAgainstBookings(transaction: Executor, id: string): Promise<void> {
    await transaction.select().from(roomTypes).where(eq(roomTypes.id, id)).for("update");
  }

  async insertRoomType(
    transaction: Executor,
    values: typeof roomTypes.$inferInsert,
  ): Promise<RoomTypeRow> {
    return getOnlyRow(await transaction.insert(roomTypes).values(values).returning());
  }

  async updateRoomType(
    transaction: Executor,
    id: string,
    values: Partial<RoomTypeRow>,
  ): Promise<RoomTypeRow> {
    return getOnlyRow(
      await transaction.update(roomTypes).set(values).where(eq(roomTypes.id, id)).returning(),
    );
  }

  async deleteRoomType(transaction: Executor, id: string): Promise<void> {
    await transaction.delete(roomTypes).where(eq(roomTypes.id, id));
  }

  /** Bookings of every status count, and so do open requests to change to the room type. */
  async hasBookings(executor: Executor, id: string): Promise<boolean> {
    const changeRequests = executor
      .select({ id: bookingChangeRequests.bookingId })
      .from(bookingChangeRequests)
      .where(eq(bookingChangeRequests.roomTypeId, id));
    const rows = await executor
      .select({ id: bookings.id })
      .from(bookings)
      .where(eq(bookings.roomTypeId, id))
      .unionAll(changeRequests)
      .limit(1);
    return rows.length > 0;
  }
}
