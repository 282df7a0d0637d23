import { addDaysToDate, toIstanbulDate, toInstant } from "../../../src/common/istanbul-time.js";
import {
  createEvent,
  createEventSession,
  createRoomNights,
  createRoomType,
  createTableSlot,
  createVenue,
} from "../../support/factories.js";
import type { Cluster } from "./cluster.js";
import { BOOKING_DAYS_AHEAD } from "./fixtures.js";

export const FIRST_DATE = addDaysToDate(toIstanbulDate(new Date()), BOOKING_DAYS_AHEAD);
export const LAST_DATE = addDaysToDate(FIRST_DATE, 7);
export const INITIAL_CAPACITY = 12;
const START_TIMES = ["19:00", "19:30"];

/** A room type, a table slot or a session. */
export interface Target {
  kind: string;
  refId: string;
  venueId: string;
}

/** Two targets of each kind at one venue or event, so that bookings can move in both directions. */
export async function createTargets(cluster: Cluster) {
  const capacity = INITIAL_CAPACITY;
  const hotel = await createVenue(cluster, { type: "hotel" });
  const restaurant = await createVenue(cluster);
  const boat = { type: "trip", boardingMinutes: 15, stepFreeBoarding: true } as const;
  const events = [
    await createEvent(cluster),
    await createEvent(cluster, { kind: "package" }),
    await createEvent(cluster, { kind: "boat", boat }),
  ];

  const targets: Target[] = [];
  for (const time of START_TIMES) {
    const roomType = await createRoomType(cluster, { venueId: hotel.id });
    await createRoomNights(cluster, roomType.id, {
      startDate: FIRST_DATE,
      endDate: LAST_DATE,
      capacity,
    });
    targets.push({ kind: "room", refId: roomType.id, venueId: hotel.id });

    const slot = await createTableSlot(cluster, {
      venueId: restaurant.id,
      date: FIRST_DATE,
      time,
      capacity,
    });
    targets.push({ kind: "table", refId: slot.id, venueId: restaurant.id });

    for (const { id: eventId, kind, venueId } of events) {
      const startsAt = toInstant(FIRST_DATE, time);
      const session = await createEventSession(cluster, { eventId, startsAt, capacity });
      targets.push({ kind, refId: session.id, venueId });
    }
  }
  return targets;
}
