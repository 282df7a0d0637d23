import { expect, it } from "vitest";
import {
  countDaysBetween,
  getWeekday,
  listDates,
  toInstant,
  toIstanbulDate,
  toIstanbulTime,
} from "../../src/common/istanbul-time.js";

it("starts the Istanbul date at 21:00 UTC", () => {
  const instant = new Date("2027-06-11T21:00:00Z");

  expect([toIstanbulDate(instant), toIstanbulTime(instant)]).toEqual(["2027-06-12", "00:00"]);
});

it("uses the same offset in winter", () => {
  expect(toInstant("2027-01-15", "19:30")).toEqual(new Date("2027-01-15T16:30:00Z"));
});

it("counts whole days across the end of European summer time", () => {
  expect(countDaysBetween("2027-10-29", "2027-11-01")).toBe(3);
});

it("lists dates without the end date", () => {
  expect(listDates("2028-02-28", "2028-03-01")).toEqual(["2028-02-28", "2028-02-29"]);
});

it("numbers Sunday as weekday 0", () => {
  expect(getWeekday("2027-06-13")).toBe(0);
});
