import { Inject, Injectable } from "@nestjs/common";
import {
  and,
  type Column,
  count,
  eq,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  min,
  notExists,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
import { IS_ACTIVE } from "../bookings/booking-conditions.js";
import { type Database, type Executor, getOnlyRow } from "../database/database.js";
import { BROWSING_DATABASE } from "../database/database.module.js";
import { createOptionalFilter } from "../database/optional-filter.js";
import { bookings } from "../database/schema/bookings.js";
import { type Meal, type TableSlotRow, tableSlots } from "../database/schema/tables.js";
import { venues } from "../database/schema/venues.js";
import { UnmappedStatement } from "../database/unmapped-statement.js";
import type { SlotChange } from "./slot-changes.js";
import { getFirstScheduleDate } from "./slot-schedule.js";
import type { TableSlot } from "./table-slots.schemas.js";

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const UPSERT_BATCH_SIZE = 1000;

const ISO_INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

export type FreeSlotFilter = {
  date: string;
  partySize: number;
  meal: Meal | null;
  venueId: string | null;
  earliestStartsAt: Date;
  heldSlotId: string | null;
  heldGuests: number;
};

const heldGuests = sql`case when ${tableSlots.id} = ${sql.placeholder("heldSlotId")}
  then ${sql.placeholder("heldGuests")} else 0 end`;
const remainingCapacity = sql<number>`${tableSlots.capacity} - ${tableSlots.bookedCount} + ${heldGuests}`;

const freeSlotCondition = and(
  createOptionalFilter(tableSlots.venueId, "venueId"),
  createOptionalFilter(tableSlots.meal, "meal"),
  eq(venues.bookable, true),
  isNull(venues.archivedAt),
  eq(tableSlots.closed, false),
  gte(tableSlots.startsAt, sql.placeholder("earliestStartsAt")),
  gte(remainingCapacity, sql.placeholder("partySize")),
);

@Injectable()
export class TableSlotsRepository {
  private readonly freeSlotsQuery;
  private readonly nextFreeDateQuery;

  constructor(@Inject(BROWSING_DATABASE) database: Database) {
    this.freeSlotsQuery = new UnmappedStatement(
      database,
      "list_free_table_slots",
      database
        .select({
          id: tableSlots.id,
          venueId: sql<string>`${tableSlots.venueId}`.as("venueId"),
          date: sql<string>`${tableSlots.date}::text`.as("date"),
          time: tableSlots.time,
          meal: tableSlots.meal,
          startsAt: formatInstant(tableSlots.startsAt).as("startsAt"),
          endsAt: formatInstant(tableSlots.endsAt).as("endsAt"),
          remainingCapacity: remainingCapacity.as("remainingCapacity"),
        })
        .from(tableSlots)
        .innerJoin(venues, eq(venues.id, tableSlots.venueId))
        .where(and(eq(tableSlots.date, sql.placeholder("date")), freeSlotCondition))
        .orderBy(tableSlots.startsAt, tableSlots.meal, tableSlots.venueId),
    );

    this.nextFreeDateQuery = database
      .select({ date: tableSlots.date })
      .from(tableSlots)
      .innerJoin(venues, eq(venues.id, tableSlots.venueId))
      .where(and(gt(tableSlots.date, sql.placeholder("date")), freeSlotCondition))
      .orderBy(tableSlots.date)
      .limit(1)
      .prepare("find_next_free_table_date");
  }

  listFreeSlots(filter: FreeSlotFilter): Promise<TableSlot[]> {
    return this.freeSlotsQuery.execute(filter);
  }

  async findNextFreeDate(filter: FreeSlotFilter): Promise<string | null> {
    const [slot] = await this.nextFreeDateQuery.execute(filter);
    return slot?.date ?? null;
  }

  listUpcomingSlots(executor: Executor, venueId: string, now: Date): Promise<TableSlotRow[]> {
    return executor.select().from(tableSlots).where(createUpcomingSlotCondition(venueId, now));
  }

  /** A closed slot is listed only while it has guests. */
  listSlotsOnDate(executor: Executor, venueId: string, date: string): Promise<TableSlotRow[]> {
    return executor
      .select()
      .from(tableSlots)
      .where(
        and(
          eq(tableSlots.venueId, venueId),
          eq(tableSlots.date, date),
          or(eq(tableSlots.closed, false), gt(tableSlots.bookedCount, 0)),
        ),
      )
      .orderBy(tableSlots.meal, tableSlots.startsAt);
  }

  async summarizeBookingsInClosedSlots(
    executor: Executor,
    venueId: string,
    now: Date,
  ): Promise<{ bookingCount: number; firstDate: string | null }> {
    const rows = await executor
      .select({ bookingCount: count(), firstDate: min(tableSlots.date) })
      .from(tableSlots)
      .innerJoin(bookings, eq(bookings.tableSlotId, tableSlots.id))
      .where(
        and(createUpcomingSlotCondition(venueId, now), eq(tableSlots.closed, true), IS_ACTIVE),
      );
    return getOnlyRow(rows);
  }

  /** Locks in id order, as booking transactions do, so that the two cannot deadlock. */
  lockSlots(transaction: Executor, slotIds: string[]): Promise<TableSlotRow[]> {
    return transaction
      .select()
      .from(tableSlots)
      .where(inArray(tableSlots.id, slotIds))
      .orderBy(tableSlots.id)
      .for("no key update");
  }

  /** A booking of any status keeps its slot. */
  async deleteUnbookedSlots(executor: Executor, beforeDate: string): Promise<void> {
    const slotBookings = executor
      .select({ id: bookings.id })
      .from(bookings)
      .where(eq(bookings.tableSlotId, tableSlots.id));
    await executor
      .delete(tableSlots)
      .where(and(lt(tableSlots.date, beforeDate), notExists(slotBookings)));
  }

  /** A stored slot keeps its booked count, and enough capacity for it. */
  async upsertSlots(transaction: Executor, venueId: string, changes: SlotChange[]): Promise<void> {
    for (let index = 0; index < changes.length; index += UPSERT_BATCH_SIZE) {
      const batch = changes.slice(index, index + UPSERT_BATCH_SIZE);
      await transaction
        .insert(tableSlots)
        .values(batch.map(change => ({ ...change, venueId })))
        .onConflictDoUpdate({
          target: tableSlots.id,
          set: {
            capacity: sql`greatest(excluded.capacity, ${tableSlots.bookedCount})`,
            endsAt: sql`excluded.ends_at`,
            closed: sql`excluded.closed`,
          },
        });
    }
  }
}

/** The format of `Date.toISOString`. It saves parsing and formatting hundreds of dates in Node. */
function formatInstant(column: Column): SQL<string> {
  return sql`to_char(${column} at time zone 'UTC', ${ISO_INSTANT_FORMAT})`;
}

function createUpcomingSlotCondition(venueId: string, now: Date): SQL | undefined {
  return and(
    eq(tableSlots.venueId, venueId),
    // Implied by the next condition, but `date` is indexed and `startsAt` is not.
    gte(tableSlots.date, getFirstScheduleDate(now)),
    gte(tableSlots.startsAt, now),
  );
}
