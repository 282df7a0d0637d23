import { Inject, Injectable } from "@nestjs/common";
import { and, eq, gt, gte, inArray, isNull, sql } from "drizzle-orm";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { createOptionalFilter } from "../database/optional-filter.js";
import { type Meal, type TableSlotRow, tableSlots } from "../database/schema/tables.js";
import { venues } from "../database/schema/venues.js";
import type { SlotChange } from "./slot-changes.js";

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const UPSERT_BATCH_SIZE = 1000;

export type FreeSlotFilter = {
  date: string;
  partySize: number;
  meal: Meal | null;
  venueId: string | null;
  earliestStartsAt: Date;
  heldSlotId: string | null;
  heldGuests: number;
};

type FreeSlotRow = Omit<TableSlotRow, "capacity" | "bookedCount" | "closed"> & {
  remainingCapacity: number;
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

  constructor(@Inject(DATABASE) database: Database) {
    this.freeSlotsQuery = database
      .select({
        id: tableSlots.id,
        venueId: tableSlots.venueId,
        date: tableSlots.date,
        time: tableSlots.time,
        meal: tableSlots.meal,
        startsAt: tableSlots.startsAt,
        endsAt: tableSlots.endsAt,
        remainingCapacity,
      })
      .from(tableSlots)
      .innerJoin(venues, eq(venues.id, tableSlots.venueId))
      .where(and(eq(tableSlots.date, sql.placeholder("date")), freeSlotCondition))
      .orderBy(tableSlots.startsAt, tableSlots.meal, tableSlots.venueId)
      .prepare("list_free_table_slots");

    this.nextFreeDateQuery = database
      .select({ date: tableSlots.date })
      .from(tableSlots)
      .innerJoin(venues, eq(venues.id, tableSlots.venueId))
      .where(and(gt(tableSlots.date, sql.placeholder("date")), freeSlotCondition))
      .orderBy(tableSlots.date)
      .limit(1)
      .prepare("find_next_free_table_date");
  }

  listFreeSlots(filter: FreeSlotFilter): Promise<FreeSlotRow[]> {
    return this.freeSlotsQuery.execute(filter);
  }

  async findNextFreeDate(filter: FreeSlotFilter): Promise<string | null> {
    const [slot] = await this.nextFreeDateQuery.execute(filter);
    return slot?.date ?? null;
  }

  listUpcomingSlots(executor: Executor, venueId: string, now: Date): Promise<TableSlotRow[]> {
    return executor
      .select()
      .from(tableSlots)
      .where(and(eq(tableSlots.venueId, venueId), gte(tableSlots.startsAt, now)));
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
