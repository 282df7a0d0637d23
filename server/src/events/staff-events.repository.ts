import { Injectable } from "@nestjs/common";
import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  gt,
  isNull,
  min,
  type SQL,
  sql,
} from "drizzle-orm";
import type { Staff } from "../access/principals.js";
import { createVenueScopeCondition } from "../access/venue-scope.js";
import { type Executor, getOnlyRow } from "../database/database.js";
import { bookings } from "../database/schema/bookings.js";
import { type EventRow, eventSessions, events, programmes } from "../database/schema/events.js";
import { venues } from "../database/schema/venues.js";

const PARENT_TABLES = { venueId: venues, programmeId: programmes };

export interface EventWithUsage extends EventRow {
  hasBookings: boolean;
  nextSessionStartsAt: Date | null;
}

@Injectable()
export class StaffEventsRepository {
  listEvents(executor: Executor, staff: Staff, now: Date): Promise<EventWithUsage[]> {
    return selectEvents(executor, createVenueScopeCondition(staff, events.venueId), now);
  }

  async getEvent(executor: Executor, id: string, now: Date): Promise<EventWithUsage> {
    return getOnlyRow(await selectEvents(executor, eq(events.id, id), now));
  }

  /** Also waits for the event's bookings in progress, and blocks new ones. */
  async lockEvent(transaction: Executor, id: string): Promise<EventRow | undefined> {
    const [event] = await transaction.select().from(events).where(eq(events.id, id)).for("update");
    return event;
  }

  /** Keeps the row that `field` references from being deleted. Returns whether it exists. */
  async lockParent(
    transaction: Executor,
    field: keyof typeof PARENT_TABLES,
    id: string,
  ): Promise<boolean> {
    const table = PARENT_TABLES[field];
    const rows = await transaction
      .select({ id: table.id })
      .from(table)
      .where(eq(table.id, id))
      .for("key share");
    return rows.length > 0;
  }

  async insertEvent(transaction: Executor, values: typeof events.$inferInsert): Promise<EventRow> {
    return getOnlyRow(await transaction.insert(events).values(values).returning());
  }

  async updateEvent(
    transaction: Executor,
    id: string,
    values: Partial<EventRow>,
  ): Promise<EventRow> {
    return getOnlyRow(
      await transaction.update(events).set(values).where(eq(events.id, id)).returning(),
    );
  }

  async deleteEvent(transaction: Executor, id: string): Promise<void> {
    await transaction.delete(events).where(eq(events.id, id));
  }
}

function selectEvents(
  executor: Executor,
  condition: SQL | undefined,
  now: Date,
): Promise<EventWithUsage[]> {
  const isOwnSession = eq(eventSessions.eventId, events.id);
  // With `=` in place of `between`, PostgreSQL ignores the event in the order and scans the
  // sessions of every event.
  const latestBooking = executor
    .select({ id: bookings.id })
    .from(eventSessions)
    .innerJoin(bookings, eq(bookings.eventSessionId, eventSessions.id))
    .where(between(eventSessions.eventId, events.id, events.id))
    .orderBy(desc(eventSessions.eventId), desc(eventSessions.startsAt))
    .limit(1);
  const nextStart = executor
    .select({ startsAt: min(eventSessions.startsAt) })
    .from(eventSessions)
    .where(and(isOwnSession, gt(eventSessions.startsAt, now), isNull(eventSessions.cancelledAt)));
  return executor
    .select({
      ...getTableColumns(events),
      hasBookings: sql<boolean>`${latestBooking} is not null`,
      nextSessionStartsAt: sql`${nextStart}`.mapWith(eventSessions.startsAt),
    })
    .from(events)
    .where(condition)
    .orderBy(events.createdAt, events.id);
}
