import { createInstant } from "../time";
import { parseVisitChoices } from "./visitChoices";

const MORNING = createInstant("2027-06-10", "09:00");

test("reads a link's text params", () => {
  const params = { date: "2027-06-12", startMinute: "540", endMinute: "900", adultCount: "3" };

  expect(parseVisitChoices(params, MORNING)).toEqual({
    date: "2027-06-12",
    startMinute: 540,
    endMinute: 900,
    adultCount: 3,
  });
});

test("replaces invalid and past params with the defaults", () => {
  const params = { date: "2020-01-01", startMinute: "x", endMinute: "1e9", adultCount: "-1" };

  expect(parseVisitChoices(params, MORNING)).toEqual({
    date: "2027-06-10",
    startMinute: 600,
    endMinute: 1080,
    adultCount: 2,
  });
});

test("defaults to tomorrow in the afternoon", () => {
  expect(parseVisitChoices(undefined, createInstant("2027-06-10", "15:00")).date).toBe(
    "2027-06-11",
  );
});
