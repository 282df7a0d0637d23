import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { type Executor, getOnlyRow } from "../database/database.js";
import { bookingChangeRequests, bookings } from "../database/schema/bookings.js";
import { type RoomTypeRow, roomTypes } from "../database/schema/rooms.js";

@Injectable()
export class StaffRoomTypesRepository {
  listRoomTypes(executor: Executor, venueId: string): Promise<RoomTypeRow[]> {
    return executor
      .select()
      .from(roomTypes)
      .where(eq(roomTypes.venueId, venueId))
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
