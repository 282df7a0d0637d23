import { describe, expect, it } from "vitest";
import { addClosesNextDay, replaceDayPeriods } from "./periods";

const LUNCH = { opens: "12:00", closes: "15:00" };
const DINNER = { opens: "18:00", closes: "23:00" };

describe("addClosesNextDay", () => {
  it.each([
    ["10:00", "22:00", false],
    ["10:00", "02:00", true],
    ["10:00", "00:00", true],
    ["00:00", "00:00", true],
  ])("gives %s–%s closesNextDay %s", (opens, closes, expected) => {
    expect(addClosesNextDay({ opens, closes }).closesNextDay).toBe(expected);
  });
});

describe("replaceDayPeriods", () => {
  const monday = [
    { ...LUNCH, weekday: 1 },
    { ...DINNER, weekday: 1 },
  ];
  const hours = [...monday, { ...DINNER, weekday: 2 }];

  it("replaces the periods of the target day with copies", () => {
    expect(replaceDayPeriods(hours, [2], monday)).toEqual([
      ...monday,
      { ...LUNCH, weekday: 2 },
      { ...DINNER, weekday: 2 },
    ]);
  });

  it("closes a day that is given no periods", () => {
    expect(replaceDayPeriods(hours, [2], [])).toEqual(monday);
  });
});
