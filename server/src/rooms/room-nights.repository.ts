import { Injectable } from "@nestjs/common";
import { and, between, eq, inArray } from "drizzle-orm";
import type { DateRange } from "../common/date-range.js";
import type { Executor } from "../database/database.js";
import { type RoomNightRow, roomNights } from "../database/schema/rooms.js";

@Injectable()
export class RoomNightsRepository {
  listNights(
    executor: Executor,
    roomTypeIds: string[],
    { startDate, endDate }: DateRange,
  ): Promise<RoomNightRow[]> {
    return executor
      .select()
      .from(roomNights)
      .where(
        and(
          inArray(roomNights.roomTypeId, roomTypeIds),
          between(roomNights.date, startDate, endDate),
        ),
      );
  }

  /** Locks in date order, as booking transactions do, so that the two cannot deadlock. */
  lockNights(transaction: Executor, roomTypeId: string, dates: string[]): Promise<RoomNightRow[]> {
    return transaction
      .select()
      .from(roomNights)
      .where(and(eq(roomNights.roomTypeId, roomTypeId), inArray(roomNights.date, dates)))
      .orderBy(roomNights.date)
      .for("no key update");
  }

  /** An undefined value leaves its column unchanged. A new night without a capacity is closed. */
  async upsertNights(
    transaction: Executor,
    roomTypeId: string,
    dates: string[],
    { capacity, rate }: Partial<Pick<RoomNightRow, "capacity" | "rate">>,
  ): Promise<void> {
    await transaction
      .insert(roomNights)
      .values(dates.map(date => ({ roomTypeId, date, capacity: capacity ?? 0, rate })))
      .onConflictDoUpdate({
        target: [roomNights.roomTypeId, roomNights.date],
        set: { capacity, rate },
      });
  }
}
