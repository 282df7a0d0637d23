import type { SaveTableScheduleRequest } from "@meltem/api-client";
import { expect, it } from "vitest";
import { DEFAULT_HOURS } from "../mealHours";
import {
  applyMealOverrides,
  getMealOverrides,
  isDateClosed,
  listExceptionDates,
  mapMeals,
} from "./exceptions";

const SATURDAY = "2027-06-12";
const lateHours = { ...DEFAULT_HOURS.dinner, lastTime: "00:30" };
const noOverrides = mapMeals(() => ({ mode: "weekly" as const }));

function createSchedule(
  exceptions: SaveTableScheduleRequest["exceptions"],
): SaveTableScheduleRequest {
  return { weekly: [{ weekday: 6, meal: "dinner", hours: lateHours }], exceptions, version: 1 };
}

it("starts a date without exceptions from its weekday's hours", () => {
  expect(getMealOverrides(createSchedule([]), SATURDAY).dinner).toEqual({
    mode: "weekly",
    hours: lateHours,
  });
});

it("reads an exception without hours as a closure", () => {
  const schedule = createSchedule([{ date: SATURDAY, meal: "dinner", hours: null }]);

  expect(getMealOverrides(schedule, SATURDAY).dinner.mode).toBe("closed");
});

it("writes an exception for each closed or changed meal", () => {
  const { exceptions } = applyMealOverrides(createSchedule([]), SATURDAY, {
    ...noOverrides,
    lunch: { mode: "custom", hours: DEFAULT_HOURS.lunch },
    dinner: { mode: "closed" },
  });

  expect(exceptions).toEqual([
    { date: SATURDAY, meal: "lunch", hours: DEFAULT_HOURS.lunch },
    { date: SATURDAY, meal: "dinner", hours: null },
  ]);
});

it("replaces only the exceptions of the edited date", () => {
  const schedule = createSchedule([
    { date: SATURDAY, meal: "dinner", hours: null },
    { date: "2027-06-19", meal: "dinner", hours: null },
  ]);

  const { exceptions } = applyMealOverrides(schedule, SATURDAY, noOverrides);

  expect(exceptions).toEqual([{ date: "2027-06-19", meal: "dinner", hours: null }]);
});

it("lists each exception date from today once, in order", () => {
  const schedule = createSchedule([
    { date: "2027-06-19", meal: "dinner", hours: null },
    { date: SATURDAY, meal: "lunch", hours: null },
    { date: SATURDAY, meal: "dinner", hours: null },
    { date: "2027-06-11", meal: "dinner", hours: null },
  ]);

  expect(listExceptionDates(schedule, SATURDAY)).toEqual([SATURDAY, "2027-06-19"]);
});

it("counts a date as closed when its only meal is closed", () => {
  const schedule = createSchedule([{ date: SATURDAY, meal: "dinner", hours: null }]);

  expect(isDateClosed(schedule, SATURDAY)).toBe(true);
});

it("counts a date as open while a weekly meal remains", () => {
  const schedule = createSchedule([{ date: SATURDAY, meal: "lunch", hours: null }]);

  expect(isDateClosed(schedule, SATURDAY)).toBe(false);
});
