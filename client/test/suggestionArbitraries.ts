import { createEventSession, createTableSlot } from "@dev/mock-server/factories/availability";
import { createBooking } from "@dev/mock-server/factories/bookings";
import { createDailyHours, createEvent, createVenue } from "@dev/mock-server/factories/catalogue";
import { DEFAULT_PLAN_DATE } from "@dev/mock-server/factories/plan";
import fc from "fast-check";
import { createBookingItem } from "@/domain/plan/items";
import { toInstant, toMinute } from "@/domain/plan/minuteRange";
import { createSuggestionInput } from "./familyCatalogue";

const NODE_COUNT = 6;
const CLOSURE_START_MINUTE = 15 * 60;
const CLOSURE_DETOUR_MINUTES = 12;

const mostlyTrue = fc.nat(4).map(value => value > 0);
const capacity = fc.constantFrom(0, 1, 3, 6, 30, 30);

function createMinuteArbitrary(firstHour: number, lastHour: number) {
  return fc.integer({ min: firstHour * 4, max: lastHour * 4 }).map(quarters => quarters * 15);
}

function createTimesArbitrary(firstHour: number, lastHour: number) {
  return fc
    .tuple(createMinuteArbitrary(firstHour, lastHour), fc.constantFrom(45, 60, 90))
    .map(([start, duration]) => ({
      startsAt: toInstant(DEFAULT_PLAN_DATE, start),
      endsAt: toInstant(DEFAULT_PLAN_DATE, start + duration),
    }));
}

function createVenueArbitrary(...kinds: object[]) {
  return fc
    .record({
      kind: fc.constantFrom(...kinds),
      hours: fc.constantFrom(["08:00", "23:00"], ["08:00", "23:00"], ["11:00", "14:00"]),
      features: fc.record({ childFriendly: mostlyTrue, stepFree: mostlyTrue }),
      nodeIndex: fc.nat(NODE_COUNT - 1),
    })
    .map(({ kind, hours, features, nodeIndex }) =>
      createVenue({
        ...kind,
        openingHours: createDailyHours(...hours),
        features: Object.keys(features).filter(feature => features[feature]),
        mapNodeId: String(nodeIndex),
      }),
    );
}

const eventFields = fc.oneof(
  fc.record({
    category: fc.constant("kids"),
    ageMin: fc.nat(5),
    ageMax: fc.integer({ min: 8, max: 14 }),
  }),
  fc.record({ kind: fc.constant("package"), category: fc.constant(null), ageMin: fc.nat(5) }),
  fc.record({ category: fc.constantFrom("art", "sport"), ageMin: fc.constantFrom(null, 18) }),
  fc.record({
    kind: fc.constant("boat"),
    category: fc.constant(null),
    boat: fc.record({
      type: fc.constantFrom("trip", "trip", "transfer"),
      boardingMinutes: fc.constantFrom(10, 30),
      stepFreeBoarding: fc.boolean(),
    }),
  }),
);

const activity = fc
  .tuple(
    createVenueArbitrary({ type: "family", category: ["play"] }, { type: "family" }),
    eventFields,
    fc.array(fc.tuple(createTimesArbitrary(8, 21), capacity), { minLength: 2, maxLength: 5 }),
  )
  .map(([venue, fields, timetable]) => {
    const event = createEvent({ ...fields, venueId: venue.id });
    const sessions = timetable.map(([times, remainingCapacity]) =>
      createEventSession({ ...times, eventId: event.id, remainingCapacity }),
    );
    return { venue, event, sessions };
  });

const mealSlot = fc.oneof(
  fc.tuple(fc.constant("lunch"), createTimesArbitrary(11, 15), capacity),
  fc.tuple(fc.constant("dinner"), createTimesArbitrary(17, 22), capacity),
);

const restaurant = fc
  .tuple(createVenueArbitrary({ type: "restaurant" }), fc.array(mealSlot, { minLength: 4 }))
  .map(([venue, mealSlots]) => ({
    venue,
    slots: mealSlots.map(([meal, times, remainingCapacity]) =>
      createTableSlot({ ...times, venueId: venue.id, meal, remainingCapacity }),
    ),
  }));

const walkInVenue = createVenueArbitrary(
  { type: "cafe", category: ["desserts"] },
  { type: "attraction", category: ["viewpoint"] },
  { type: "shop" },
  { type: "bar" },
);

/** A null entry of `walkMinutes` has no route. A closure lengthens every walk in the afternoon. */
function createFindWalk(walkMinutes: (number | null)[]) {
  return (from, to, departsAt) => {
    const minutes = walkMinutes[Number(from.mapNodeId) * NODE_COUNT + Number(to.mapNodeId)];
    if (minutes === null) return { status: "noRoute" };
    const hasDetour = toMinute(DEFAULT_PLAN_DATE, departsAt) >= CLOSURE_START_MINUTE;
    return { status: "found", minutes: minutes + (hasDetour ? CLOSURE_DETOUR_MINUTES : 0) };
  };
}

/** A random destination, party and set of existing bookings. */
export const suggestionInputArbitrary = fc
  .record({
    activities: fc.array(activity, { minLength: 5, maxLength: 10 }),
    restaurants: fc.array(restaurant, { minLength: 2, maxLength: 4 }),
    walkInVenues: fc.array(walkInVenue, { maxLength: 6 }),
    bookings: fc.array(fc.tuple(createVenueArbitrary({}), createTimesArbitrary(7, 22)), {
      maxLength: 2,
    }),
    walkMinutes: fc.array(fc.option(fc.nat(25), { freq: 10 }), {
      minLength: NODE_COUNT ** 2,
      maxLength: NODE_COUNT ** 2,
    }),
    nowMinute: fc.constantFrom(-600, -600, 11 * 60 + 52),
    criteria: fc.record({
      startMinute: createMinuteArbitrary(8, 13),
      endMinute: createMinuteArbitrary(14, 23),
      adultCount: fc.constantFrom(1, 2, 2, 9),
      childAges: fc.array(fc.nat(13), { maxLength: 3 }),
      stepFree: fc.boolean(),
    }),
  })
  .map(({ activities, restaurants, walkInVenues, bookings, walkMinutes, nowMinute, criteria }) => {
    const catalogue = {
      venues: [
        ...[...activities, ...restaurants].map(({ venue }) => venue),
        ...bookings.map(([venue]) => venue),
        ...walkInVenues,
      ],
      events: activities.map(({ event }) => event),
      eventSessions: activities.flatMap(({ sessions }) => sessions),
      tableSlots: restaurants.flatMap(({ slots }) => slots),
    };
    return {
      ...createSuggestionInput(catalogue, criteria),
      now: new Date(toInstant(DEFAULT_PLAN_DATE, nowMinute)),
      existingItems: bookings.map(([venue, { startsAt, endsAt }]) =>
        createBookingItem(createBooking({ venueId: venue.id, startAt: startsAt, endAt: endsAt })),
      ),
      entrance: createVenue({ mapNodeId: "0" }),
      findWalk: createFindWalk(walkMinutes),
    };
  });
