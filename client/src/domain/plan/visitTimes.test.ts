import { createDailyHours, createVenue } from "@dev/mock-server/factories/catalogue";
import { createVisit, DEFAULT_PLAN_DATE } from "@dev/mock-server/factories/plan";
import { createInstant, getMinuteOfDay } from "../time";
import { findVisitRange, isClosedDuring } from "./visitTimes";

const venue = createVenue({ openingHours: createDailyHours("12:00", "18:00") });
const DAY_BEFORE = createInstant("2027-06-11", "12:00");

describe("findVisitRange", () => {
  test("waits for the venue to open", () => {
    const range = findVisitRange(venue, DEFAULT_PLAN_DATE, [], DAY_BEFORE);

    expect(range.startMinute).toBe(getMinuteOfDay("12:00"));
  });

  test("leaves a break after an existing item", () => {
    const items = [createVisit(venue, "12:30", "14:00")];

    const range = findVisitRange(venue, DEFAULT_PLAN_DATE, items, DAY_BEFORE);

    expect(range.startMinute).toBe(getMinuteOfDay("14:15"));
  });

  test("proposes no time in the past", () => {
    const now = createInstant(DEFAULT_PLAN_DATE, "15:20");

    expect(findVisitRange(venue, DEFAULT_PLAN_DATE, [], now).startMinute).toBe(
      getMinuteOfDay("15:30"),
    );
  });
});

describe("isClosedDuring", () => {
  test("is true for a visit that outlasts the opening hours", () => {
    expect(isClosedDuring(venue, createVisit(venue, "17:30", "18:05"))).toBe(true);
  });

  test("is false for a venue that publishes no hours", () => {
    const park = createVenue({ openingHours: [] });

    expect(isClosedDuring(park, createVisit(park, "03:00", "04:00"))).toBe(false);
  });
});
