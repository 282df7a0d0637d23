import { createEventSession, createTableSlot } from "@dev/mock-server/factories/availability";
import {
  createDailyHours,
  createDestination,
  createEvent,
  createVenue,
} from "@dev/mock-server/factories/catalogue";
import { DEFAULT_PLAN_DATE } from "@dev/mock-server/factories/plan";
import type { Event, Venue } from "@meltem/api-client";
import { addMinutes } from "date-fns/addMinutes";
import type { SuggestionCriteria, SuggestionInput } from "@/domain/suggestions/types";
import { createInstant, getMinuteOfDay } from "@/domain/time";

const STOP_DURATION_MINUTES = 60;

function createTimes(time: string) {
  const start = createInstant(DEFAULT_PLAN_DATE, time);
  return {
    startsAt: start.toISOString(),
    endsAt: addMinutes(start, STOP_DURATION_MINUTES).toISOString(),
  };
}

export function createFamilyVenue(name: string, overrides: Partial<Venue> = {}) {
  return createVenue({
    name,
    features: ["childFriendly", "stepFree"],
    openingHours: createDailyHours("09:00", "22:00"),
    ...overrides,
  });
}

function createSessionAt(event: Event, time: string) {
  return createEventSession({ eventId: event.id, ...createTimes(time) });
}

export function createLunchSlot(venue: Venue, time: string) {
  return createTableSlot({ venueId: venue.id, meal: "lunch", time, ...createTimes(time) });
}

/** Enough for two different days on `DEFAULT_PLAN_DATE`, shaped as mock server state. */
export function createFamilyCatalogue() {
  const studio = createFamilyVenue("Studio", { type: "family", category: ["workshop"] });
  const cove = createFamilyVenue("Cove", { type: "family", category: ["play"] });
  const pier = createFamilyVenue("Pier", { type: "boat" });
  const restaurants = ["Pizzeria", "Grill", "Bistro"].map(name => createFamilyVenue(name));

  const forChildren = { category: "kids", ageMin: 4, ageMax: 10 };
  const pottery = createEvent({ ...forChildren, title: "Pottery", venueId: studio.id });
  const baking = createEvent({ ...forChildren, title: "Baking", venueId: studio.id });
  const pirates = createEvent({ ...forChildren, title: "Pirates", venueId: cove.id });
  const cruise = createEvent({
    title: "Cruise",
    venueId: pier.id,
    kind: "boat",
    category: null,
    boat: { type: "trip", boardingMinutes: 15, stepFreeBoarding: true },
  });

  return {
    venues: [studio, cove, pier, ...restaurants],
    events: [pottery, baking, pirates, cruise],
    eventSessions: [
      createSessionAt(pottery, "10:30"),
      createSessionAt(baking, "10:30"),
      createSessionAt(pirates, "14:00"),
      createSessionAt(cruise, "16:00"),
    ],
    tableSlots: restaurants.map(restaurant => createLunchSlot(restaurant, "12:30")),
  };
}

/** Two adults with children of 4 and 9, from 10:00 to 18:00. Every walk takes 5 minutes. */
export function createSuggestionInput(
  { venues, events, eventSessions, tableSlots } = createFamilyCatalogue(),
  criteria: Partial<SuggestionCriteria> = {},
): SuggestionInput {
  return {
    criteria: {
      date: DEFAULT_PLAN_DATE,
      startMinute: getMinuteOfDay("10:00"),
      endMinute: getMinuteOfDay("18:00"),
      adultCount: 2,
      childAges: [4, 9],
      stepFree: false,
      ...criteria,
    },
    now: createInstant("2027-06-10", "12:00"),
    limits: createDestination().limits,
    venues,
    events,
    sessions: eventSessions,
    slots: tableSlots,
    existingItems: [],
    entrance: undefined,
    findWalk: () => ({ status: "found", minutes: 5 }),
  };
}
