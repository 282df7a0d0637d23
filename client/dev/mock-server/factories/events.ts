import type { Event, EventSession } from "@meltem/api-client";
import { type ClockTime, createInstant, type IsoDate } from "@/domain/time";
import { createEventSession } from "./availability";
import { createEvent } from "./catalogue";

/** By default for ages 4 to 9. */
export function createKidsEvent(overrides: Partial<Event> = {}): Event {
  return createEvent({
    category: "kids",
    title: "Paint a Clay Fish",
    ageMin: 4,
    ageMax: 9,
    ...overrides,
  });
}

/** By default for ages 2 to 10. */
export function createPackage(overrides: Partial<Event> = {}): Event {
  return createEvent({
    kind: "package",
    category: null,
    title: "Picnic and Splash",
    ageMin: 2,
    ageMax: 10,
    ...overrides,
  });
}

/** By default a trip with step-free boarding 15 minutes before departure. */
export function createBoat(overrides: Partial<Event> = {}): Event {
  return createEvent({
    kind: "boat",
    category: null,
    title: "Glass-Bottom Boat",
    boat: { type: "trip", boardingMinutes: 15, stepFreeBoarding: true },
    ...overrides,
  });
}

/** `date` and `time` are Istanbul's. */
export function createSessionAt(
  event: Event,
  date: IsoDate,
  time: ClockTime,
  overrides: Partial<EventSession> = {},
): EventSession {
  return createEventSession({
    eventId: event.id,
    startsAt: createInstant(date, time).toISOString(),
    ...overrides,
  });
}
