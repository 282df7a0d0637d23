import type { Event, Meal, TableSlot, Venue } from "@meltem/api-client";
import {
  type ClockTime,
  createInstant,
  getIstanbulDate,
  type IsoDate,
  listDates,
} from "@/domain/time";
import { createEventSession, createRoomNights, createTableSlot } from "../factories/availability";
import { listRoomTypes } from "../routes/availability";
import type { MockState } from "../state";

const SEEDED_DAY_COUNT = 90;
const ROOMS_PER_TYPE = 3;
/** Every event is sold out this many days from today. */
const SOLD_OUT_DAY_INDEX = 2;

const MEAL_TIMES: Record<Meal, ClockTime[]> = {
  breakfast: ["08:00", "08:30", "09:00", "09:30"],
  brunch: ["10:30", "11:00", "11:30"],
  lunch: ["12:00", "12:30", "13:00", "13:30", "14:00"],
  dinner: ["18:00", "18:30", "19:00", "19:30", "20:00", "20:30", "21:00"],
};

function createDailySlots(venue: Venue, date: IsoDate): TableSlot[] {
  return venue.meals.flatMap(meal =>
    MEAL_TIMES[meal].map(time => createTableSlot({ venueId: venue.id, date, time, meal })),
  );
}

function getSessionTime({ kind, category }: Event): ClockTime {
  if (category === "kids") return "15:00";
  return kind === "event" ? "21:00" : "16:30";
}

/** Opens every room type, restaurant and event of the seeded catalogue for booking. */
export function seedInventory(state: MockState, now: Date): void {
  const today = getIstanbulDate(now);
  const dates = listDates(today, SEEDED_DAY_COUNT);

  state.roomNights = listRoomTypes(state).flatMap(roomType =>
    createRoomNights(roomType, today, SEEDED_DAY_COUNT, { remainingCapacity: ROOMS_PER_TYPE }),
  );
  state.tableSlots = state.venues.flatMap(venue =>
    dates.flatMap(date => createDailySlots(venue, date)),
  );
  state.eventSessions = state.events.flatMap(event =>
    dates.map((date, dayIndex) => {
      const startsAt = createInstant(date, getSessionTime(event)).toISOString();
      const session = createEventSession({ eventId: event.id, startsAt });
      return dayIndex === SOLD_OUT_DAY_INDEX ? { ...session, remainingCapacity: 0 } : session;
    }),
  );
}
