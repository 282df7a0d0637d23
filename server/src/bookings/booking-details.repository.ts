import { Inject, Injectable } from "@nestjs/common";
import { and, asc, desc, eq, inArray, not, type Placeholder, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { bookingChangeRequests, bookingHistory, bookings } from "../database/schema/bookings.js";
import type { LocalizedText } from "../database/schema/columns.js";
import { type EventRow, eventSessions, events } from "../database/schema/events.js";
import { type RoomTypeRow, roomTypes } from "../database/schema/rooms.js";
import { type Meal, tableSlots } from "../database/schema/tables.js";
import { type UserRow, users } from "../database/schema/users.js";
import { type VenueRow, venues } from "../database/schema/venues.js";
import { createUpcomingCondition } from "./booking-conditions.js";
import type { BookingState } from "./booking-context.js";
import type { PageQuery } from "./booking-requests.schemas.js";

/** A booking with everything that a response shows about it. */
export interface BookingDetails extends BookingState {
  venue: Pick<VenueRow, "name" | "locationName" | "phone" | "photos">;
  roomType: Pick<RoomTypeRow, "name" | "photos"> | null;
  meal: Meal | null;
  event: Pick<EventRow, "id" | "title" | "category" | "priceNote" | "boat" | "photos"> | null;
  requestedRoomTypeName: LocalizedText | null;
  account: Pick<UserRow, "name" | "email" | "phone"> | null;
  cancelledByStaff: boolean;
}

interface DetailsQuery {
  where: SQL | undefined;
  orderBy?: SQL[];
  limit?: number | Placeholder;
}

interface PreparedDetailsStatement {
  execute(placeholderValues?: Record<string, unknown>): Promise<BookingDetails[]>;
}

interface DetailsStatement extends PreparedDetailsStatement {
  prepare(name: string): PreparedDetailsStatement;
}

const requestedRoomTypes = alias(roomTypes, "requested_room_types");
const START_ORDER = [asc(bookings.startAt), asc(bookings.id)];

const staffCancellationCondition = sql<boolean>`${bookings.status} = 'cancelled' and (
  select count(*) > 0 from ${bookingHistory}
  where ${bookingHistory.bookingId} = ${bookings.id}
    and ${bookingHistory.status} = 'cancelled' and ${bookingHistory.actor} = 'staff')`;

const afterCursorCondition = sql`(${sql.placeholder("cursor")}::uuid is null
  or (${bookings.startAt}, ${bookings.id}) < (
    select start_at, id from bookings
    where id = ${sql.placeholder("cursor")} and user_id = ${sql.placeholder("userId")}))`;

@Injectable()
export class BookingDetailsRepository {
  private readonly byIdStatement: PreparedDetailsStatement;
  private readonly upcomingStatement: PreparedDetailsStatement;
  private readonly pastStatement: PreparedDetailsStatement;

  // Planning the joins takes longer than running them, so the frequent reads are prepared.
  constructor(@Inject(DATABASE) private readonly database: Database) {
    this.byIdStatement = selectDetails(database, {
      where: eq(bookings.id, sql.placeholder("id")),
    }).prepare("find_booking_details");

    this.upcomingStatement = selectDetails(database, {
      where: and(
        eq(bookings.userId, sql.placeholder("userId")),
        createUpcomingCondition(sql.placeholder("now")),
      ),
      orderBy: START_ORDER,
    }).prepare("list_upcoming_booking_details");

    this.pastStatement = selectDetails(database, {
      where: and(
        eq(bookings.userId, sql.placeholder("userId")),
        not(createUpcomingCondition(sql.placeholder("now"))),
        afterCursorCondition,
      ),
      orderBy: [desc(bookings.startAt), desc(bookings.id)],
      limit: sql.placeholder("limit"),
    }).prepare("list_past_booking_details");
  }

  async findById(id: string): Promise<BookingDetails | undefined> {
    const [details] = await this.byIdStatement.execute({ id });
    return details;
  }

  async findByCode(code: string): Promise<BookingDetails | undefined> {
    const [details] = await this.listDetails({ where: eq(bookings.code, code) });
    return details;
  }

  listByIds(ids: string[]): Promise<BookingDetails[]> {
    return this.listDetails({ where: inArray(bookings.id, ids), orderBy: START_ORDER });
  }

  listUpcoming(userId: string, now: Date): Promise<BookingDetails[]> {
    return this.upcomingStatement.execute({ userId, now });
  }

  listPast(userId: string, now: Date, { cursor, limit }: PageQuery): Promise<BookingDetails[]> {
    return this.pastStatement.execute({ userId, now, cursor, limit });
  }

  listDetails(query: DetailsQuery): Promise<BookingDetails[]> {
    return selectDetails(this.database, query).execute();
  }
}

function selectDetails(
  executor: Executor,
  { where, orderBy = [], limit }: DetailsQuery,
): DetailsStatement {
  const { name, locationName, phone, photos } = venues;
  const { id, title, category, priceNote, boat } = events;
  const statement = executor
    .select({
      booking: bookings,
      changeRequest: bookingChangeRequests,
      venue: { name, locationName, phone, photos },
      roomType: { name: roomTypes.name, photos: roomTypes.photos },
      meal: tableSlots.meal,
      event: { id, title, category, priceNote, boat, photos: events.photos },
      requestedRoomTypeName: requestedRoomTypes.name,
      account: { name: users.name, email: users.email, phone: users.phone },
      cancelledByStaff: staffCancellationCondition,
    })
    .from(bookings)
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .leftJoin(bookingChangeRequests, eq(bookingChangeRequests.bookingId, bookings.id))
    .leftJoin(requestedRoomTypes, eq(requestedRoomTypes.id, bookingChangeRequests.roomTypeId))
    .leftJoin(roomTypes, eq(roomTypes.id, bookings.roomTypeId))
    .leftJoin(tableSlots, eq(tableSlots.id, bookings.tableSlotId))
    .leftJoin(eventSessions, eq(eventSessions.id, bookings.eventSessionId))
    .leftJoin(events, eq(events.id, eventSessions.eventId))
    .leftJoin(users, eq(users.id, bookings.userId))
    .where(where)
    .orderBy(...orderBy);
  return limit === undefined ? statement : statement.limit(limit);
}
