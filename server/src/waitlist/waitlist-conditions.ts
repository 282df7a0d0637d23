import { and, eq, exists, gt, gte, isNull, not, or, type SQL, sql } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/pg-core";
import { IS_ACTIVE } from "../bookings/booking-conditions.js";
import { bookings } from "../database/schema/bookings.js";
import { eventSessions, events } from "../database/schema/events.js";
import { tableSlots } from "../database/schema/tables.js";
import { venues } from "../database/schema/venues.js";
import { waitlistEntries } from "../database/schema/waitlist.js";
import { getEarliestSlotStart } from "../tables/slot-schedule.js";

// `WHERE` conditions on a row of `waitlistEntries`.

const IS_SLOT_OF_MEAL = and(
  eq(tableSlots.venueId, waitlistEntries.venueId),
  eq(tableSlots.date, waitlistEntries.date),
  eq(tableSlots.meal, waitlistEntries.meal),
);

/** Its session, or a slot of its meal, takes bookings, whether or not it is full. */
export function createBookableCondition(now: Date): SQL {
  return sql`(${createSessionCondition(now)} or ${createSlotCondition(now)})`;
}

/** Its session, or a slot of its meal, takes bookings and has capacity for the whole party. */
export function createAvailableCondition(now: Date): SQL {
  const sessionCondition = createSessionCondition(now, createCapacityCondition(eventSessions));
  const slotCondition = createSlotCondition(now, createCapacityCondition(tableSlots));
  return sql`(${sessionCondition} or ${slotCondition})`;
}

/** Its session has started or is cancelled, or its meal has no slot left to book. */
export function createExpiredCondition(now: Date): SQL {
  const sessions = new QueryBuilder()
    .select({ id: eventSessions.id })
    .from(eventSessions)
    .where(createFutureSessionCondition(now));
  const slots = new QueryBuilder()
    .select({ id: tableSlots.id })
    .from(tableSlots)
    .where(createFutureSlotCondition(now));
  return sql`not (${exists(sessions)} or ${exists(slots)})`;
}

/** Its visitor has booked its session or meal since joining. */
export function createBookedCondition(): SQL {
  const isSameSession = eq(bookings.eventSessionId, waitlistEntries.eventSessionId);
  return exists(
    new QueryBuilder()
      .select({ id: bookings.id })
      .from(bookings)
      .leftJoin(tableSlots, eq(tableSlots.id, bookings.tableSlotId))
      .where(
        and(
          eq(bookings.userId, waitlistEntries.userId),
          gt(bookings.createdAt, waitlistEntries.createdAt),
          IS_ACTIVE,
          or(isSameSession, IS_SLOT_OF_MEAL),
        ),
      ),
  );
}

function createSessionCondition(now: Date, extraCondition?: SQL): SQL {
  return exists(
    new QueryBuilder()
      .select({ id: eventSessions.id })
      .from(eventSessions)
      .innerJoin(events, eq(events.id, eventSessions.eventId))
      .innerJoin(venues, eq(venues.id, events.venueId))
      .where(
        and(
          createFutureSessionCondition(now),
          isNull(events.archivedAt),
          isNull(venues.archivedAt),
          extraCondition,
        ),
      ),
  );
}

function createSlotCondition(now: Date, extraCondition?: SQL): SQL {
  return exists(
    new QueryBuilder()
      .select({ id: tableSlots.id })
      .from(tableSlots)
      .innerJoin(venues, eq(venues.id, tableSlots.venueId))
      .where(
        and(
          createFutureSlotCondition(now),
          not(tableSlots.closed),
          eq(venues.bookable, true),
          isNull(venues.archivedAt),
          extraCondition,
        ),
      ),
  );
}

function createFutureSessionCondition(now: Date): SQL | undefined {
  return and(
    eq(eventSessions.id, waitlistEntries.eventSessionId),
    gt(eventSessions.startsAt, now),
    isNull(eventSessions.cancelledAt),
  );
}

function createFutureSlotCondition(now: Date): SQL | undefined {
  return and(IS_SLOT_OF_MEAL, gte(tableSlots.startsAt, getEarliestSlotStart(now)));
}

function createCapacityCondition(table: typeof eventSessions | typeof tableSlots): SQL {
  return sql`${table.bookedCount} + ${waitlistEntries.guests} <= ${table.capacity}`;
}
