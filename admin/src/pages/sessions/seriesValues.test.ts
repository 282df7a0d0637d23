import { expect, it } from "vitest";
import { countFutureStarts, createSeriesValues, type SeriesValues } from "./seriesValues";

// Tuesday, 12:00 in Istanbul.
const NOW = new Date("2027-06-01T09:00:00Z");

function createValues(overrides: Partial<SeriesValues>) {
  return { ...createSeriesValues("2027-06-07"), startTimes: ["19:00"], ...overrides };
}

it("copies the duration and capacity of an existing session", () => {
  const template = { durationMinutes: 75, capacity: 12 };

  expect(createSeriesValues("2027-06-07", template)).toMatchObject(template);
});

it("counts each start time on each selected weekday of four weeks", () => {
  const values = createValues({
    recurrence: "repeating",
    weekdays: [6, 0],
    startTimes: ["10:30", "15:00"],
  });

  expect(countFutureStarts(values, NOW)).toBe(16);
});

it("ignores the range and weekdays of a single date", () => {
  expect(countFutureStarts(createValues({ weekdays: [] }), NOW)).toBe(1);
});

it("skips the starts that have passed in Istanbul", () => {
  const values = createValues({ date: "2027-06-01", startTimes: ["10:00", "12:00", "12:01"] });

  expect(countFutureStarts(values, NOW)).toBe(1);
});

it("ignores repeated and invalid start times", () => {
  const values = createValues({ startTimes: ["19:00", "19:00", "", "25:00"] });

  expect(countFutureStarts(values, NOW)).toBe(1);
});
