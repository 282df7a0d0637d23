import { Inject, Injectable } from "@nestjs/common";
import { and, between, type Column, eq, gte, isNull, lt, type SQL, sql, sum } from "drizzle-orm";
import { type DateRange, toInstantRange } from "../common/date-range.js";
import { TIME_ZONE } from "../common/istanbul-time.js";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { BookingKind } from "../database/schema/bookings.js";
import { eventSessions, events } from "../database/schema/events.js";
import { roomNights, roomTypes } from "../database/schema/rooms.js";
import { tableSlots } from "../database/schema/tables.js";
import { venues } from "../database/schema/venues.js";
import { createVenueCondition, type VenueFilter } from "./venue-filter.js";

interface OccupancyRow {
  kind: BookingKind;
  date: string;
  capacity: number;
  bookedCount: number;
}

/** Sums the stored booked counts, so the cost does not grow with the number of bookings. */
@Injectable()
export class OccupancyRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** A kind has no row for a date without inventory. */
  async listOccupancy(filter: VenueFilter, range: DateRange): Promise<OccupancyRow[]> {
    return [
      ...(await this.listRoomOccupancy(filter, range)),
      ...(await this.listTableOccupancy(filter, range)),
      ...(await this.listSessionOccupancy(filter, range)),
    ];
  }

  private listRoomOccupancy(filter: VenueFilter, range: DateRange): Promise<OccupancyRow[]> {
    const { date } = roomNights;
    const isOffered = sql`${venues.bookable} and ${isNull(roomTypes.archivedAt)}`;
    return this.database
      .select({ kind: sql<BookingKind>`'room'`, date, ...sumCounts(roomNights, isOffered) })
      .from(roomNights)
      .innerJoin(roomTypes, eq(roomTypes.id, roomNights.roomTypeId))
      .innerJoin(venues, eq(venues.id, roomTypes.venueId))
      .where(
        and(createVenueCondition(filter, venues.id), between(date, range.startDate, range.endDate)),
      )
      .groupBy(date);
  }

  private listTableOccupancy(filter: VenueFilter, range: DateRange): Promise<OccupancyRow[]> {
    const { date } = tableSlots;
    const isOffered = sql`${venues.bookable} and not ${tableSlots.closed}`;
    return this.database
      .select({ kind: sql<BookingKind>`'table'`, date, ...sumCounts(tableSlots, isOffered) })
      .from(tableSlots)
      .innerJoin(venues, eq(venues.id, tableSlots.venueId))
      .where(
        and(createVenueCondition(filter, venues.id), between(date, range.startDate, range.endDate)),
      )
      .groupBy(date);
  }

  private listSessionOccupancy(filter: VenueFilter, range: DateRange): Promise<OccupancyRow[]> {
    const { startsAt, cancelledAt } = eventSessions;
    const { start, end } = toInstantRange(range);
    const date = sql<string>`(${startsAt} at time zone ${TIME_ZONE})::date`.as("local_date");
    const isOffered = sql`${isNull(events.archivedAt)} and ${isNull(cancelledAt)}`;
    return this.database
      .select({ kind: events.kind, date, ...sumCounts(eventSessions, isOffered) })
      .from(eventSessions)
      .innerJoin(events, eq(events.id, eventSessions.eventId))
      .innerJoin(venues, eq(venues.id, events.venueId))
      .where(and(createVenueCondition(filter, venues.id), gte(startsAt, start), lt(startsAt, end)))
      .groupBy(events.kind, date);
  }
}

/** What is no longer offered has no free capacity, but its bookings still count. */
function sumCounts(
  { capacity, bookedCount }: { capacity: Column; bookedCount: Column },
  isOffered: SQL,
): { capacity: SQL<number>; bookedCount: SQL<number> } {
  const offeredCapacity = sql`case when ${isNull(venues.archivedAt)} and ${isOffered}
    then ${capacity} else ${bookedCount} end`;
  return {
    capacity: sum(offeredCapacity).mapWith(Number),
    bookedCount: sum(bookedCount).mapWith(Number),
  };
}
