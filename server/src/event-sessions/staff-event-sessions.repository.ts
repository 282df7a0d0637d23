import { Injectable } from "@nestjs/common";
import { and, eq, gt, gte, isNotNull, isNull, lt, sql } from "drizzle-orm";
import { IS_ACTIVE } from "../bookings/booking-conditions.js";
import { toInstantRange } from "../common/date-range.js";
import { type Executor, getOnlyRow } from "../database/database.js";
import { bookings } from "../database/schema/bookings.js";
import {
  type EventRow,
  events,
  type EventSessionRow,
  eventSessions,
} from "../database/schema/events.js";
import { users } from "../database/schema/users.js";
import type { AffectedBooking, StaffEventSessionsQuery } from "./staff-event-sessions.schemas.js";

@Injectable()
export class StaffEventSessionsRepository {
  async findEvent(executor: Executor, eventId: string): Promise<EventRow | undefined> {
    const [event] = await executor.select().from(events).where(eq(events.id, eventId));
    return event;
  }

  /** Serialises the staff edits of an event's sessions. It does not block bookings. */
  async lockEvent(transaction: Executor, eventId: string): Promise<void> {
    await transaction
      .select({ id: events.id })
      .from(events)
      .where(eq(events.id, eventId))
      .for("no key update");
  }

  listSessions(executor: Executor, query: StaffEventSessionsQuery): Promise<EventSessionRow[]> {
    const { start, end } = toInstantRange(query);
    return executor
      .select()
      .from(eventSessions)
      .where(
        and(
          eq(eventSessions.eventId, query.eventId),
          gte(eventSessions.startsAt, start),
          lt(eventSessions.startsAt, end),
        ),
      )
      .orderBy(eventSessions.startsAt, eventSessions.id);
  }

  async listUpcomingStarts(executor: Executor, eventId: string, now: Date): Promise<Date[]> {
    const sessions = await executor
      .select({ startsAt: eventSessions.startsAt })
      .from(eventSessions)
      .where(
        and(
          eq(eventSessions.eventId, eventId),
          gt(eventSessions.startsAt, now),
          isNull(eventSessions.cancelledAt),
        ),
      );
    return sessions.map(session => session.startsAt);
  }

  async findSession(executor: Executor, id: string): Promise<EventSessionRow | undefined> {
    const [session] = await executor.select().from(eventSessions).where(eq(eventSessions.id, id));
    return session;
  }

  /** Waits for the bookings in progress, and blocks new ones. */
  async lockSession(transaction: Executor, id: string): Promise<EventSessionRow | undefined> {
    const [session] = await transaction
      .select()
      .from(eventSessions)
      .where(eq(eventSessions.id, id))
      .for("no key update");
    return session;
  }

  insertSessions(
    transaction: Executor,
    values: (typeof eventSessions.$inferInsert)[],
  ): Promise<EventSessionRow[]> {
    return transaction.insert(eventSessions).values(values).returning();
  }

  async updateSession(
    transaction: Executor,
    id: string,
    values: Partial<EventSessionRow>,
  ): Promise<EventSessionRow> {
    const rows = await transaction
      .update(eventSessions)
      .set({ ...values, version: sql`${eventSessions.version} + 1` })
      .where(eq(eventSessions.id, id))
      .returning();
    return getOnlyRow(rows);
  }

  async deleteSession(transaction: Executor, id: string): Promise<void> {
    await transaction.delete(eventSessions).where(eq(eventSessions.id, id));
  }

  /** Bookings of every status count. */
  async hasBookings(executor: Executor, sessionId: string): Promise<boolean> {
    return (await executor.$count(bookings, eq(bookings.eventSessionId, sessionId))) > 0;
  }

  listActiveBookings(executor: Executor, sessionId: string): Promise<AffectedBooking[]> {
    return executor
      .select({
        id: bookings.id,
        code: bookings.code,
        guestName: sql<string | null>`coalesce(${users.name}, ${bookings.guestName})`,
        guestPhone: sql<string | null>`coalesce(${users.phone}, ${bookings.guestPhone})`,
        guests: bookings.guests,
        hasAccount: isNotNull(bookings.userId).mapWith(Boolean),
      })
      .from(bookings)
      .leftJoin(users, eq(users.id, bookings.userId))
      .where(and(eq(bookings.eventSessionId, sessionId), IS_ACTIVE))
      .orderBy(bookings.createdAt, bookings.id);
  }
}
