import { Inject, Injectable } from "@nestjs/common";
import { and, eq, not, or, type SQL } from "drizzle-orm";
import { type Database, type Executor, getOnlyRow } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import {
  type EventRow,
  type EventSessionRow,
  eventSessions,
  events,
} from "../database/schema/events.js";
import { type UserRow, users } from "../database/schema/users.js";
import { type VenueRow, venues } from "../database/schema/venues.js";
import { type NewWaitlistEntry, waitlistEntries } from "../database/schema/waitlist.js";
import {
  createAvailableCondition,
  createBookableCondition,
  createBookedCondition,
  createExpiredCondition,
} from "./waitlist-conditions.js";
import type { CreateWaitlistEntryRequest } from "./waitlist.schemas.js";

/** Has either `session` and `event`, or `venue`. */
export interface WaitlistRecord {
  entry: typeof waitlistEntries.$inferSelect;
  user: UserRow;
  session: EventSessionRow | null;
  event: EventRow | null;
  venue: VenueRow | null;
}

@Injectable()
export class WaitlistRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Whether the session or the venue that `request` names exists. */
  async hasReferencedRow(request: CreateWaitlistEntryRequest): Promise<boolean> {
    const rowCount =
      request.kind === "session"
        ? await this.database.$count(eventSessions, eq(eventSessions.id, request.sessionId))
        : await this.database.$count(venues, eq(venues.id, request.venueId));
    return rowCount > 0;
  }

  /** Returns the id. An entry for the same session or meal is updated and keeps its id. */
  async upsertEntry(executor: Executor, entry: NewWaitlistEntry): Promise<string> {
    const { userId, eventSessionId, venueId, date, meal } = waitlistEntries;
    const rows = await executor
      .insert(waitlistEntries)
      .values(entry)
      .onConflictDoUpdate({
        target: [userId, eventSessionId, venueId, date, meal],
        set: { guests: entry.guests, createdAt: entry.createdAt },
      })
      .returning({ id: waitlistEntries.id });
    return getOnlyRow(rows).id;
  }

  async isEntryBookable(executor: Executor, id: string, now: Date): Promise<boolean> {
    const condition = and(eq(waitlistEntries.id, id), createBookableCondition(now));
    return (await executor.$count(waitlistEntries, condition)) > 0;
  }

  listUnexpiredRecords(executor: Executor, userId: string, now: Date): Promise<WaitlistRecord[]> {
    return this.listRecords(
      executor,
      and(eq(waitlistEntries.userId, userId), not(createExpiredCondition(now))),
    );
  }

  listAvailableRecords(now: Date): Promise<WaitlistRecord[]> {
    return this.listRecords(this.database, createAvailableCondition(now));
  }

  /** Returns whether the entry existed. */
  async deleteEntry(executor: Executor, userId: string, id: string): Promise<boolean> {
    const { rowCount } = await executor
      .delete(waitlistEntries)
      .where(and(eq(waitlistEntries.userId, userId), eq(waitlistEntries.id, id)));
    return rowCount === 1;
  }

  async deleteObsoleteEntries(now: Date): Promise<void> {
    await this.database
      .delete(waitlistEntries)
      .where(or(createExpiredCondition(now), createBookedCondition()));
  }

  private listRecords(executor: Executor, condition: SQL | undefined): Promise<WaitlistRecord[]> {
    return executor
      .select({
        entry: waitlistEntries,
        user: users,
        session: eventSessions,
        event: events,
        venue: venues,
      })
      .from(waitlistEntries)
      .innerJoin(users, eq(users.id, waitlistEntries.userId))
      .leftJoin(eventSessions, eq(eventSessions.id, waitlistEntries.eventSessionId))
      .leftJoin(events, eq(events.id, eventSessions.eventId))
      .leftJoin(venues, eq(venues.id, waitlistEntries.venueId))
      .where(condition)
      .orderBy(waitlistEntries.createdAt);
  }
}
