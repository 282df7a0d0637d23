import { randomUUID } from "node:crypto";
import type { EventSession, RoomType, TableSlot } from "@meltem/api-client";
import { addMinutes } from "date-fns/addMinutes";
import { addDays, createInstant, type IsoDate, listDates } from "@/domain/time";
import type { RoomNight } from "../capacity";

const SESSION_DURATION_MINUTES = 90;
const MEAL_DURATION_MINUTES = 120;
/** A slot that is earlier than this belongs to the previous evening. */
const SERVICE_DAY_START_TIME = "05:00";

/** By default on Saturday 12 June 2027 at 21:00, with every place free. */
export function createEventSession({
  startsAt = "2027-06-12T18:00:00.000Z",
  capacity = 40,
  ...overrides
}: Partial<EventSession> = {}): EventSession {
  return {
    id: randomUUID(),
    eventId: randomUUID(),
    startsAt,
    endsAt: addMinutes(startsAt, SESSION_DURATION_MINUTES).toISOString(),
    capacity,
    remainingCapacity: capacity,
    ...overrides,
  };
}

/** By default dinner on Saturday 12 June 2027 at 19:30. A time such as 00:30 falls a day later. */
export function createTableSlot({
  date = "2027-06-12",
  time = "19:30",
  ...overrides
}: Partial<TableSlot> = {}): TableSlot {
  const startsAt = createInstant(time < SERVICE_DAY_START_TIME ? addDays(date, 1) : date, time);
  return {
    id: randomUUID(),
    venueId: randomUUID(),
    date,
    time,
    meal: "dinner",
    startsAt: startsAt.toISOString(),
    endsAt: addMinutes(startsAt, MEAL_DURATION_MINUTES).toISOString(),
    remainingCapacity: 10,
    ...overrides,
  };
}

/** By default each night has one free room, at the room type's own rate. */
export function createRoomNights(
  roomType: RoomType,
  startDate: IsoDate,
  nightCount: number,
  overrides: Partial<RoomNight> = {},
): RoomNight[] {
  return listDates(startDate, nightCount).map(date => ({
    roomTypeId: roomType.id,
    date,
    rate: roomType.nightlyRate,
    remainingCapacity: 1,
    ...overrides,
  }));
}
