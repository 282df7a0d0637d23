import { expect, it } from "vitest";
import { areTimesOrdered } from "./mealHours";

it.each([
  ["lunch", "12:00", "15:00"],
  ["lunch", "12:00", "12:00"],
  ["breakfast", "05:30", "09:00"],
  ["dinner", "19:00", "00:30"],
  ["dinner", "00:00", "05:59"],
] as const)("accepts %s from %s to %s", (meal, firstTime, lastTime) => {
  expect(areTimesOrdered(meal, { firstTime, lastTime })).toBe(true);
});

it.each([
  ["lunch", "12:00", "00:30"],
  ["dinner", "19:00", "18:00"],
  ["dinner", "19:00", "06:00"],
  ["dinner", "00:30", "19:00"],
] as const)("rejects %s from %s to %s", (meal, firstTime, lastTime) => {
  expect(areTimesOrdered(meal, { firstTime, lastTime })).toBe(false);
});
