import { expect, it } from "vitest";
import { addDays, getIstanbulDate, getIstanbulTime, toInstant } from "./time";

it("starts a date at midnight in Istanbul", () => {
  expect(getIstanbulDate("2027-08-27T20:59:59Z")).toBe("2027-08-27");
  expect(getIstanbulDate("2027-08-27T21:00:00Z")).toBe("2027-08-28");
});

it("converts an Istanbul date and time to an instant", () => {
  expect(toInstant("2027-06-12", "00:30")).toBe("2027-06-11T21:30:00.000Z");
});

it("keeps a time that the browser's zone skips for daylight saving", () => {
  expect(getIstanbulTime(toInstant("2027-03-14", "02:30"))).toBe("02:30");
});

it("adds days across a daylight saving change of the browser's zone", () => {
  expect(addDays("2027-11-06", 2)).toBe("2027-11-08");
});
