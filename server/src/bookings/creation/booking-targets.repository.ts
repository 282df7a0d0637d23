import { Injectable } from "@nestjs/common";
import { and, eq, gte, lt, sql } from "drizzle-orm";
import type { Executor } from "../../database/database.js";
import { PreparedStatement } from "../../database/prepared-statement.js";
import type { BookingKind } from "../../database/schema/bookings.js";
import { eventSessions, events } from "../../database/schema/events.js";
import { roomNights, roomTypes } from "../../database/schema/rooms.js";
import { tableSlots } from "../../database/schema/tables.js";
import { venues } from "../../database/schema/venues.js";
import type { StayDates } from "../../rooms/stay-dates.js";
import type { AdmissionRules } from "../rules/party-rules.js";

/** What a `refId` names. */
export interface BookingTarget {
  venueId: string;
  isBookable: boolean;
}

interface RoomTypeTarget extends BookingTarget {
  maxGuests: number;
  nightlyRate: string;
  checkInTime: string;
  checkOutTime: string;
}

export interface SeatTarget extends BookingTarget {
  startAt: Date;
  endAt: Date;
}

interface SlotTarget extends SeatTarget {
  date: string;
}

interface SessionTarget extends SeatTarget, AdmissionRules {
  kind: BookingKind;
  remainingCapacity: number;
}

const isVenueBookable = sql<boolean>`${venues.bookable} and ${venues.archivedAt} is null`;

const findRoomTypeStatement = new PreparedStatement("find_room_type_target", executor =>
  executor
    .select({
      venueId: venues.id,
      isBookable: sql<boolean>`${isVenueBookable} and ${roomTypes.archivedAt} is null`,
      maxGuests: roomTypes.maxGuests,
      nightlyRate: roomTypes.nightlyRate,
      checkInTime: venues.checkInTime,
      checkOutTime: venues.checkOutTime,
    })
    .from(roomTypes)
    .innerJoin(venues, eq(venues.id, roomTypes.venueId))
    .where(eq(roomTypes.id, sql.placeholder("id")))
    .for("key share", { of: [venues, roomTypes] }),
);

const listDatedRatesStatement = new PreparedStatement("list_dated_rates", executor =>
  executor
    .select({ date: roomNights.date, rate: roomNights.rate })
    .from(roomNights)
    .where(
      and(
        eq(roomNights.roomTypeId, sql.placeholder("roomTypeId")),
        gte(roomNights.date, sql.placeholder("checkIn")),
        lt(roomNights.date, sql.placeholder("checkOut")),
      ),
    )
    .orderBy(roomNights.date),
);

const findSlotStatement = new PreparedStatement("find_slot_target", executor =>
  executor
    .select({
      venueId: venues.id,
      isBookable: isVenueBookable,
      date: tableSlots.date,
      startAt: tableSlots.startsAt,
      endAt: tableSlots.endsAt,
    })
    .from(tableSlots)
    .innerJoin(venues, eq(venues.id, tableSlots.venueId))
    .where(eq(tableSlots.id, sql.placeholder("id")))
    .for("key share", { of: venues }),
);

const findSessionStatement = new PreparedStatement("find_session_target", executor =>
  executor
    .select({
      venueId: venues.id,
      // Any venue may host an event, also one that takes no bookings of its own.
      isBookable: sql<boolean>`${venues.archivedAt} is null and ${events.archivedAt} is null`,
      kind: events.kind,
      category: events.category,
      ageMin: events.ageMin,
      ageMax: events.ageMax,
      startAt: eventSessions.startsAt,
      endAt: eventSessions.endsAt,
      remainingCapacity: sql<number>`${eventSessions.capacity} - ${eventSessions.bookedCount}`,
    })
    .from(eventSessions)
    .innerJoin(events, eq(events.id, eventSessions.eventId))
    .innerJoin(venues, eq(venues.id, events.venueId))
    .where(eq(eventSessions.id, sql.placeholder("id")))
    .for("key share", { of: [venues, events] }),
);

/**
 * These reads lock no capacity. Their key share lock only keeps the venue, room type or event from
 * being deleted, and an event from changing its kind or venue, before the booking is stored.
 */
@Injectable()
export class BookingTargetsRepository {
  async findRoomType(executor: Executor, id: string): Promise<RoomTypeTarget | undefined> {
    const [roomType] = await findRoomTypeStatement.execute(executor, { id });
    return roomType;
  }

  /** In date order. A closed night is missing. */
  listDatedRates(
    executor: Executor,
    roomTypeId: string,
    { checkIn, checkOut }: StayDates,
  ): Promise<{ date: string; rate: string | null }[]> {
    return listDatedRatesStatement.execute(executor, { roomTypeId, checkIn, checkOut });
  }

  async findSlot(executor: Executor, id: string): Promise<SlotTarget | undefined> {
    const [slot] = await findSlotStatement.execute(executor, { id });
    return slot;
  }

  async findSession(executor: Executor, id: string): Promise<SessionTarget | undefined> {
    const [session] = await findSessionStatement.execute(executor, { id });
    return session;
  }
}
