import { DEFAULT_PLAN_DATE } from "@dev/mock-server/factories/plan";
import { zBookPlanRequest } from "@meltem/api-client/zod";
import { suggestionInputArbitrary } from "@test/suggestionArbitraries";
import fc from "fast-check";
import { listOverlaps } from "../plan/items";
import { toInstant, toMinute, toMinuteRange } from "../plan/minuteRange";
import { getMinuteOfDay } from "../time";
import { listAlternatives, replaceStop } from "./alternatives";
import { createPlanner } from "./planner";
import { getSubjectId } from "./stopTypes";
import { suggestDays } from "./suggestDays";
import { createBookPlanRequest, listDayItems } from "./suggestedPlan";

const inputs = fc.sample(suggestionInputArbitrary, { seed: 5, numRuns: 150, unbiased: true });

/** Every suggested day, and the day that results from swapping each of its stops. */
const days = inputs.flatMap(input => {
  const planner = createPlanner(input);
  return suggestDays(planner).flatMap(({ stops }) => {
    const swappedDays = stops.map(stop =>
      replaceStop(stops, stop, listAlternatives(planner, stops, stop)[0] ?? stop),
    );
    return [stops, ...swappedDays].map(dayStops => ({ ...input, stops: dayStops }));
  });
});

/** The stops for which `isValid` is false. */
function findViolations(isValid) {
  return days.flatMap(day => day.stops.filter(stop => !isValid(stop, day)));
}

/** Everything in `day` but `stop`. */
function listOtherEntries(stop, { stops, existingItems, venues }) {
  const existingEntries = existingItems.map(item => ({
    ...toMinuteRange(DEFAULT_PLAN_DATE, item),
    venue: venues.find(({ id }) => id === item.hostVenueId),
  }));
  return [...existingEntries, ...stops.filter(otherStop => otherStop !== stop)];
}

function getWalkEndMinute({ findWalk }, from, to, departureMinute) {
  const walk = findWalk(from, to, toInstant(DEFAULT_PLAN_DATE, departureMinute));
  return walk.status === "found" ? departureMinute + walk.minutes : Infinity;
}

test("the sample has every kind of activity, both main meals and walk-ins", () => {
  const types = new Set(days.flatMap(day => day.stops.map(stop => stop.type)));

  expect([...types].sort().join(" ")).toBe(
    "boat culture dinner drink lunch package play shop sight sport treat workshop",
  );
});

function isAgeAdmitted(age, event) {
  return age >= (event?.ageMin ?? 0) && age <= (event?.ageMax ?? 17);
}

/** Every child, except a baby whom a children-only event does not admit. */
function listExpectedAges(event, { childAges }) {
  return childAges.filter(
    age => event?.category !== "kids" || age >= 2 || isAgeAdmitted(age, event),
  );
}

describe("every stop of a suggested or swapped day", () => {
  test("lies between arrival and departure", () => {
    const violations = findViolations(
      (stop, { criteria }) =>
        stop.startMinute >= criteria.startMinute && stop.endMinute <= criteria.endMinute,
    );

    expect(violations).toEqual([]);
  });

  test("starts late enough to be booked", () => {
    const violations = findViolations(
      (stop, { now }) =>
        stop.startMinute - toMinute(DEFAULT_PLAN_DATE, now) >= (stop.meal ? 30 : 1),
    );

    expect(violations).toEqual([]);
  });

  test("books everyone who takes part, within the capacity and the limit", () => {
    const violations = findViolations(({ request, event }, { criteria, sessions, slots }) => {
      if (!request) return true;
      const { remainingCapacity } = [...sessions, ...slots].find(({ id }) => id === request.refId);
      const guests =
        listExpectedAges(event, criteria).length +
        (event?.category === "kids" ? 0 : criteria.adultCount);
      return (
        request.guests === guests &&
        guests > 0 &&
        guests <= Math.min(remainingCapacity, event ? 10 : 20)
      );
    });

    expect(violations).toEqual([]);
  });

  test("admits the age of every child who takes part", () => {
    const violations = findViolations(({ event }, { criteria }) =>
      listExpectedAges(event, criteria).every(age => isAgeAdmitted(age, event)),
    );

    expect(violations).toEqual([]);
  });

  test("is an event or a child-friendly venue if children come", () => {
    const violations = findViolations(
      ({ event, venue }, { criteria }) =>
        event || criteria.childAges.length === 0 || venue.features.includes("childFriendly"),
    );

    expect(violations).toEqual([]);
  });

  test("is within its venue's opening hours", () => {
    const violations = findViolations(({ venue, startMinute, endMinute }) => {
      const [{ opens, closes }] = venue.openingHours;
      return startMinute >= getMinuteOfDay(opens) && endMinute <= getMinuteOfDay(closes);
    });

    expect(violations).toEqual([]);
  });

  test("has a step-free entrance and boarding if that was chosen", () => {
    const violations = findViolations(({ event, venue }, { criteria }) => {
      const isStepFree =
        venue.features.includes("stepFree") && event?.boat?.stepFreeBoarding !== false;
      return isStepFree || !criteria.stepFree;
    });

    expect(violations).toEqual([]);
  });

  test("overlaps no existing booking and no other stop", () => {
    const violations = findViolations((stop, day) =>
      listOtherEntries(stop, day).every(
        entry => entry.endMinute <= stop.startMinute || entry.startMinute >= stop.endMinute,
      ),
    );

    expect(violations).toEqual([]);
  });

  test("can be reached on foot before it starts or boards", () => {
    const violations = findViolations((stop, day) => {
      const [previous = { venue: day.entrance, endMinute: 0 }] = listOtherEntries(stop, day)
        .filter(entry => entry.endMinute <= stop.startMinute)
        .sort(
          (first, second) =>
            second.endMinute - first.endMinute || first.startMinute - second.startMinute,
        );
      const departureMinute = Math.max(previous.endMinute, day.criteria.startMinute);
      const dueMinute = stop.startMinute - (stop.event?.boat?.boardingMinutes ?? 0);
      return getWalkEndMinute(day, previous.venue, stop.venue, departureMinute) <= dueMinute;
    });

    expect(violations).toEqual([]);
  });

  test("leaves time to walk to whatever follows", () => {
    const violations = findViolations((stop, day) => {
      const exit = { venue: day.entrance, startMinute: day.criteria.endMinute };
      const [next = exit] = listOtherEntries(stop, day)
        .filter(entry => entry.startMinute >= stop.endMinute)
        .sort((first, second) => first.startMinute - second.startMinute);
      return getWalkEndMinute(day, stop.venue, next.venue, stop.endMinute) <= next.startMinute;
    });

    expect(violations).toEqual([]);
  });

  test("appears once in its day", () => {
    const violations = findViolations(
      (stop, { stops }) =>
        stops.filter(other => getSubjectId(other) === getSubjectId(stop)).length === 1,
    );

    expect(violations).toEqual([]);
  });
});

describe("the request for a day", () => {
  const savedDay = { date: DEFAULT_PLAN_DATE, version: 0, items: [] };
  const requests = days.map(({ existingItems, stops }) => ({
    existingItems,
    request: createBookPlanRequest(savedDay, listDayItems(savedDay, existingItems, stops), stops),
  }));

  test("is valid and has no overlap", () => {
    const invalidRequests = requests.filter(
      ({ request }) =>
        !zBookPlanRequest.safeParse(request).success || listOverlaps(request.items).length > 0,
    );

    expect(invalidRequests).toEqual([]);
  });

  test("keeps the existing bookings, unless they overlap each other", () => {
    const lostItems = requests
      .filter(({ existingItems }) => listOverlaps(existingItems).length === 0)
      .flatMap(({ existingItems, request }) =>
        existingItems.filter(
          ({ bookingId }) => !request.items.some(item => item.bookingId === bookingId),
        ),
      );

    expect(lostItems).toEqual([]);
  });
});

test("there are at most three days", () => {
  for (const input of inputs) {
    expect(suggestDays(createPlanner(input)).length).toBeLessThanOrEqual(3);
  }
});

test("no two days book the same things", () => {
  for (const input of inputs) {
    const signatures = suggestDays(createPlanner(input)).map(({ stops }) =>
      stops
        .filter(stop => stop.request)
        .map(getSubjectId)
        .sort()
        .join(),
    );

    expect(signatures).toEqual([...new Set(signatures)]);
  }
});

test("the same input gives the same days", () => {
  for (const input of inputs) {
    expect(suggestDays(createPlanner(input))).toEqual(suggestDays(createPlanner(input)));
  }
});
