import { Injectable } from "@nestjs/common";
import { and, eq, inArray, isNull, lte, or, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../database/database.js";
import { eventSessions } from "../database/schema/events.js";
import { roomNights } from "../database/schema/rooms.js";
import { tableSlots } from "../database/schema/tables.js";
import type { CapacityChange, CapacityResource } from "./capacity-holds.js";
import { createCapacityProblem } from "./capacity-problem.js";

/**
 * The only writer of booked counts. Transactions cannot deadlock because all of them lock in one
 * order: the account, bookings, room nights, table slots, sessions; within each, by primary key.
 */
@Injectable()
export class CapacityRepository {
  /**
   * Throws `capacity_unavailable` if a reservation does not fit. Call it last in the transaction:
   * other visitors wait for these rows until it commits.
   */
  async applyChanges(transaction: Executor, changes: CapacityChange[]): Promise<void> {
    await this.updateRoomNights(transaction, selectChanges(changes, "roomNight"));
    for (const change of selectChanges(changes, "tableSlot")) {
      await this.updateSeats(transaction, tableSlots, eq(tableSlots.closed, false), change);
    }
    for (const change of selectChanges(changes, "eventSession")) {
      await this.updateSeats(transaction, eventSessions, createSessionCondition(change), change);
    }
  }

  async lockSession(transaction: Executor, sessionId: string): Promise<void> {
    await transaction
      .select({ id: eventSessions.id })
      .from(eventSessions)
      .where(eq(eventSessions.id, sessionId))
      .for("no key update");
  }

  private async updateRoomNights(transaction: Executor, changes: CapacityChange[]): Promise<void> {
    if (changes.length === 0) {
      return;
    }
    // An UPDATE locks its rows in no defined order, so one sorted statement locks them first.
    await transaction
      .select({ date: roomNights.date })
      .from(roomNights)
      .where(or(...changes.map(createNightsCondition)))
      .orderBy(roomNights.roomTypeId, roomNights.date)
      .for("no key update");

    for (const change of changes) {
      const bookedCount = sql`${roomNights.bookedCount} + ${change.countDelta}`;
      const { rowCount } = await transaction
        .update(roomNights)
        .set({ bookedCount })
        .where(and(createNightsCondition(change), lte(bookedCount, roomNights.capacity)));
      if (rowCount !== change.dates.length) {
        throw createCapacityProblem(change.refId);
      }
    }
  }

  private async updateSeats(
    transaction: Executor,
    table: typeof tableSlots | typeof eventSessions,
    isOpen: SQL | undefined,
    { refId, countDelta }: CapacityChange,
  ): Promise<void> {
    const bookedCount = sql`${table.bookedCount} + ${countDelta}`;
    const guard = countDelta > 0 ? and(isOpen, lte(bookedCount, table.capacity)) : undefined;
    const { rowCount } = await transaction
      .update(table)
      .set({ bookedCount })
      .where(and(eq(table.id, refId), guard));
    if (rowCount !== 1) {
      throw createCapacityProblem(refId);
    }
  }
}

/** In lock order: lower-case UUIDs sort as text exactly as PostgreSQL sorts them. */
function selectChanges(changes: CapacityChange[], resource: CapacityResource): CapacityChange[] {
  return changes
    .filter(change => change.resource === resource)
    .toSorted((first, second) => (first.refId < second.refId ? -1 : 1));
}

/** Staff may have cancelled or moved the session since the booking copied its times. */
function createSessionCondition({ startAt, endAt }: CapacityChange): SQL | undefined {
  // PostgreSQL stores microseconds, which the copies in a Date have lost.
  const startsAt = sql`date_trunc('milliseconds', ${eventSessions.startsAt})`;
  const endsAt = sql`date_trunc('milliseconds', ${eventSessions.endsAt})`;
  return and(isNull(eventSessions.cancelledAt), eq(startsAt, startAt), eq(endsAt, endAt));
}

function createNightsCondition({ refId, dates }: CapacityChange): SQL | undefined {
  return and(eq(roomNights.roomTypeId, refId), inArray(roomNights.date, dates));
}
