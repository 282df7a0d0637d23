import { Injectable } from "@nestjs/common";
import { and, type Column, eq, inArray, isNull, lte, or, type SQL, sql } from "drizzle-orm";
import type { Executor } from "../../database/database.js";
import { PreparedStatement } from "../../database/prepared-statement.js";
import { eventSessions } from "../../database/schema/events.js";
import { roomNights } from "../../database/schema/rooms.js";
import { tableSlots } from "../../database/schema/tables.js";
import type { CapacityChange, CapacityResource } from "./capacity-holds.js";
import { createCapacityProblem } from "./capacity-problem.js";

type CapacityTable = { capacity: Column; bookedCount: Column };

// The placeholders of these three statements are the fields of a `CapacityChange`.
const updateNightsStatement = new PreparedStatement("update_room_night_counts", executor =>
  executor
    .update(roomNights)
    .set({ bookedCount: addCountDelta(roomNights) })
    .where(
      and(
        eq(roomNights.roomTypeId, sql.placeholder("refId")),
        sql`${roomNights.date} = any(${sql.placeholder("dates")})`,
        createCapacityGuard(roomNights),
      ),
    ),
);

const updateSlotStatement = new PreparedStatement("update_table_slot_count", executor =>
  executor
    .update(tableSlots)
    .set({ bookedCount: addCountDelta(tableSlots) })
    .where(
      and(
        eq(tableSlots.id, sql.placeholder("refId")),
        createCapacityGuard(tableSlots, eq(tableSlots.closed, false)),
      ),
    ),
);

const updateSessionStatement = new PreparedStatement("update_event_session_count", executor =>
  executor
    .update(eventSessions)
    .set({ bookedCount: addCountDelta(eventSessions) })
    .where(
      and(
        eq(eventSessions.id, sql.placeholder("refId")),
        createCapacityGuard(eventSessions, createSessionCondition()),
      ),
    ),
);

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
      await applyChange(transaction, updateSlotStatement, change, 1);
    }
    for (const change of selectChanges(changes, "eventSession")) {
      await applyChange(transaction, updateSessionStatement, change, 1);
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
      await applyChange(transaction, updateNightsStatement, change, change.dates.length);
    }
  }
}

async function applyChange(
  transaction: Executor,
  statement: PreparedStatement<{ rowCount: number | null }>,
  change: CapacityChange,
  expectedRowCount: number,
): Promise<void> {
  const { rowCount } = await statement.execute(transaction, { ...change });
  if (rowCount !== expectedRowCount) {
    throw createCapacityProblem(change.refId);
  }
}

function addCountDelta(table: CapacityTable): SQL {
  return sql`${table.bookedCount} + ${sql.placeholder("countDelta")}`;
}

/** A release always passes. A reservation needs an open row with enough free capacity. */
function createCapacityGuard(table: CapacityTable, isOpen?: SQL): SQL | undefined {
  const isRelease = sql`${sql.placeholder("countDelta")} < 0`;
  return or(isRelease, and(isOpen, lte(addCountDelta(table), table.capacity)));
}

/** In lock order: lower-case UUIDs sort as text exactly as PostgreSQL sorts them. */
function selectChanges(changes: CapacityChange[], resource: CapacityResource): CapacityChange[] {
  return changes
    .filter(change => change.resource === resource)
    .toSorted((first, second) => (first.refId < second.refId ? -1 : 1));
}

/** Staff may have cancelled or moved the session since the booking copied its times. */
function createSessionCondition(): SQL | undefined {
  // PostgreSQL stores microseconds, which the copies in a Date have lost.
  const startsAt = sql`date_trunc('milliseconds', ${eventSessions.startsAt})`;
  const endsAt = sql`date_trunc('milliseconds', ${eventSessions.endsAt})`;
  return and(
    isNull(eventSessions.cancelledAt),
    eq(startsAt, sql.placeholder("startAt")),
    eq(endsAt, sql.placeholder("endAt")),
  );
}

function createNightsCondition({ refId, dates }: CapacityChange): SQL | undefined {
  return and(eq(roomNights.roomTypeId, refId), inArray(roomNights.date, dates));
}
