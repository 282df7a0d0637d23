import { Inject, Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import { PreparedStatement } from "../../database/prepared-statement.js";
import {
  bookingChangeRequests,
  bookingHistory,
  type BookingHistoryRow,
  type BookingRow,
  bookings,
  type ChangeRequestRow,
} from "../../database/schema/bookings.js";
import { type EventRow, eventSessions, events } from "../../database/schema/events.js";
import { type RoomTypeRow, roomTypes } from "../../database/schema/rooms.js";
import { type UserRow, users } from "../../database/schema/users.js";
import { type VenueRow, venues } from "../../database/schema/venues.js";

/** A history entry, with the current state of its booking. */
export interface BookingChange {
  entry: BookingHistoryRow;
  /** The zero-based index of `entry` in the booking's history. */
  entryIndex: number;
  booking: BookingRow;
  user: UserRow;
  venue: VenueRow;
  roomType: RoomTypeRow | null;
  event: EventRow | null;
  changeRequest: ChangeRequestRow | null;
  requestedRoomType: RoomTypeRow | null;
}

const requestedRoomTypes = alias(roomTypes, "requested_room_types");

const entryIndex = sql`(
  select count(*) from ${bookingHistory} as earlier
  where earlier.booking_id = ${bookings.id} and earlier.id < ${bookingHistory.id}
)`.mapWith(Number);

const findChangeStatement = new PreparedStatement("find_booking_change", executor =>
  executor
    .select({
      entry: bookingHistory,
      entryIndex,
      booking: bookings,
      user: users,
      venue: venues,
      roomType: roomTypes,
      event: events,
      changeRequest: bookingChangeRequests,
      requestedRoomType: requestedRoomTypes,
    })
    .from(bookingHistory)
    .innerJoin(bookings, eq(bookings.id, bookingHistory.bookingId))
    .innerJoin(users, eq(users.id, bookings.userId))
    .innerJoin(venues, eq(venues.id, bookings.venueId))
    .leftJoin(roomTypes, eq(roomTypes.id, bookings.roomTypeId))
    .leftJoin(eventSessions, eq(eventSessions.id, bookings.eventSessionId))
    .leftJoin(events, eq(events.id, eventSessions.eventId))
    .leftJoin(bookingChangeRequests, eq(bookingChangeRequests.bookingId, bookings.id))
    .leftJoin(requestedRoomTypes, eq(requestedRoomTypes.id, bookingChangeRequests.roomTypeId))
    .where(eq(bookingHistory.id, sql.placeholder("historyEntryId"))),
);

@Injectable()
export class BookingChangeRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Undefined if the booking has no account: a phone booking, or an anonymised one. */
  async findChange(historyEntryId: number): Promise<BookingChange | undefined> {
    const [change] = await findChangeStatement.execute(this.database, { historyEntryId });
    return change;
  }
}
