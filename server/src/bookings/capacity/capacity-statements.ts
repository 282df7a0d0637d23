import { and, type Column, eq, isNull, lte, or, type SQL, sql } from "drizzle-orm";
import { PreparedStatement } from "../../database/prepared-statement.js";
import { eventSessions } from "../../database/schema/events.js";
import { roomNights } from "../../database/schema/rooms.js";
import { tableSlots } from "../../database/schema/tables.js";
import type { CapacityResource } from "./capacity-holds.js";

interface CountUpdate {
  table: typeof roomNights | typeof tableSlots | typeof eventSessions;
  isTarget: SQL | undefined;
  isOpen?: SQL;
}

/** Their placeholders are the fields of a `CapacityChange`, and `expectedRowCount`. */
export const UPDATE_STATEMENTS: Record<CapacityResource, PreparedStatement<unknown>> = {
  roomNight: createUpdateStatement("update_room_night_counts", {
    table: roomNights,
    isTarget: and(
      eq(roomNights.roomTypeId, sql.placeholder("refId")),
      sql`${roomNights.date} = any(${sql.placeholder("dates")})`,
    ),
  }),
  tableSlot: createUpdateStatement("update_table_slot_count", {
    table: tableSlots,
    isTarget: eq(tableSlots.id, sql.placeholder("refId")),
    isOpen: eq(tableSlots.closed, false),
  }),
  eventSession: createUpdateStatement("update_event_session_count", {
    table: eventSessions,
    isTarget: eq(eventSessions.id, sql.placeholder("refId")),
    // Staff may have cancelled or moved the session since the booking copied its times.
    isOpen: and(
      isNull(eventSessions.cancelledAt),
      eq(truncateToMilliseconds(eventSessions.startsAt), sql.placeholder("startAt")),
      eq(truncateToMilliseconds(eventSessions.endsAt), sql.placeholder("endAt")),
    ),
  }),
};

/** `roomTypeIds` and `dates` are arrays of equal length, with one item per night. */
export const lockNightsStatement = new PreparedStatement("lock_room_nights", executor =>
  executor
    .select({ date: roomNights.date })
    .from(roomNights)
    .where(
      sql`(${roomNights.roomTypeId}, ${roomNights.date}) in (select * from
        unnest(${sql.placeholder("roomTypeIds")}::uuid[], ${sql.placeholder("dates")}::date[]))`,
    )
    .orderBy(roomNights.roomTypeId, roomNights.date)
    .for("no key update"),
);

/**
 * A release always passes. A reservation needs open rows with enough free capacity; otherwise
 * `assert_row_count`, which a migration defines, raises an error that aborts the transaction.
 */
function createUpdateStatement(
  name: string,
  { table, isTarget, isOpen }: CountUpdate,
): PreparedStatement<unknown> {
  const nextCount = sql`${table.bookedCount} + ${sql.placeholder("countDelta")}`;
  const isRelease = sql`${sql.placeholder("countDelta")} < 0`;
  return new PreparedStatement(name, executor => {
    const updatedRows = executor.$with("updated_rows").as(
      executor
        .update(table)
        .set({ bookedCount: nextCount })
        .where(and(isTarget, or(isRelease, and(isOpen, lte(nextCount, table.capacity)))))
        .returning({ bookedCount: table.bookedCount }),
    );
    return executor
      .with(updatedRows)
      .select({ check: sql`assert_row_count(count(*), ${sql.placeholder("expectedRowCount")})` })
      .from(updatedRows);
  });
}

/** PostgreSQL stores microseconds, which a copy in a `Date` has lost. */
function truncateToMilliseconds(column: Column): SQL {
  return sql`date_trunc('milliseconds', ${column})`;
}
