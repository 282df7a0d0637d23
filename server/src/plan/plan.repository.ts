import { Injectable } from "@nestjs/common";
import { and, eq, gte, inArray, type SQL, sql } from "drizzle-orm";
import { getViolatedConstraint } from "../database/database-errors.js";
import { ProblemException } from "../common/problem.js";
import type { Executor } from "../database/database.js";
import { type BookingRow, bookings } from "../database/schema/bookings.js";
import { type EventRow, eventSessions, events } from "../database/schema/events.js";
import { planDays, type PlanItemRow, planItems } from "../database/schema/plans.js";
import { type VenueRow, venues } from "../database/schema/venues.js";

const CATALOGUE_REFERENCE_PATTERN = /^plan_items_(venue|event_session)_id_.+_fk$/;

export interface PlanItemDetails {
  item: PlanItemRow;
  venue: Pick<VenueRow, "id" | "name">;
  booking: Pick<BookingRow, "kind" | "status" | "startAt" | "endAt"> | null;
  event: Pick<EventRow, "id" | "title"> | null;
  sessionCancelledAt: Date | null;
}

export interface PlanDayDetails {
  date: string;
  version: number;
  items: PlanItemDetails[];
}

@Injectable()
export class PlanRepository {
  listDays(executor: Executor, userId: string, firstDate: string): Promise<PlanDayDetails[]> {
    return this.selectDays(executor, userId, gte(planDays.date, firstDate));
  }

  /** A day that was never saved is empty and has version 0. */
  async getDay(executor: Executor, userId: string, date: string): Promise<PlanDayDetails> {
    const [day] = await this.selectDays(executor, userId, eq(planDays.date, date));
    return day ?? { date, version: 0, items: [] };
  }

  async listOwnBookingIds(executor: Executor, userId: string, ids: string[]): Promise<string[]> {
    const rows = await executor
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(eq(bookings.userId, userId), inArray(bookings.id, ids)));
    return rows.map(row => row.id);
  }

  async replaceDay(
    transaction: Executor,
    day: typeof planDays.$inferSelect,
    rows: PlanItemRow[],
  ): Promise<void> {
    await transaction
      .delete(planDays)
      .where(and(eq(planDays.userId, day.userId), eq(planDays.date, day.date)));
    await transaction.insert(planDays).values(day);
    if (rows.length === 0) {
      return;
    }
    try {
      await transaction.insert(planItems).values(rows);
    } catch (error) {
      if (CATALOGUE_REFERENCE_PATTERN.test(getViolatedConstraint(error) ?? "")) {
        throw new ProblemException("not_found", "An item has an unknown venueId or eventSessionId");
      }
      throw error;
    }
  }

  /** One statement, so that a version is always read together with its own items. */
  private async selectDays(
    executor: Executor,
    userId: string,
    dateCondition: SQL,
  ): Promise<PlanDayDetails[]> {
    const sessionId = sql`coalesce(${planItems.eventSessionId}, ${bookings.eventSessionId})`;
    const venueId = sql`coalesce(${planItems.venueId}, ${bookings.venueId}, ${events.venueId})`;
    const rows = await executor
      .select({
        day: { date: planDays.date, version: planDays.version },
        item: planItems,
        venue: { id: venues.id, name: venues.name },
        booking: {
          kind: bookings.kind,
          status: bookings.status,
          startAt: bookings.startAt,
          endAt: bookings.endAt,
        },
        event: { id: events.id, title: events.title },
        sessionCancelledAt: eventSessions.cancelledAt,
      })
      .from(planDays)
      .leftJoin(planItems, and(eq(planItems.userId, userId), eq(planItems.date, planDays.date)))
      .leftJoin(bookings, eq(bookings.id, planItems.bookingId))
      .leftJoin(eventSessions, eq(eventSessions.id, sessionId))
      .leftJoin(events, eq(events.id, eventSessions.eventId))
      .leftJoin(venues, eq(venues.id, venueId))
      .where(and(eq(planDays.userId, userId), dateCondition))
      .orderBy(planDays.date, planItems.order, planItems.id);

    const daysByDate = new Map<string, PlanDayDetails>();
    for (const { day, item, venue, ...references } of rows) {
      const dayDetails: PlanDayDetails = daysByDate.get(day.date) ?? { ...day, items: [] };
      daysByDate.set(day.date, dayDetails);
      if (item && venue) {
        dayDetails.items.push({ item, venue, ...references });
      }
    }
    return [...daysByDate.values()];
  }
}
