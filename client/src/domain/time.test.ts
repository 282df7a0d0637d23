import { execFileSync } from "node:child_process";
import fc from "fast-check";
import {
  addDays,
  countNights,
  createInstant,
  getIstanbulDate,
  getIstanbulTime,
  getMinuteOfDay,
  getMinutesBetween,
  getWeekday,
  getWeekStart,
  listDates,
} from "./time";

// Jest cannot change the time zone of a running test, so the expression runs in a new process.
function evaluateInTimeZone(timeZone, expression) {
  const script = `const time = require(${JSON.stringify(require.resolve("./time"))});
    JSON.stringify(${expression})`;
  const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--print", script], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output);
}

test("the Istanbul date changes at 21:00 UTC", () => {
  expect(getIstanbulDate("2027-06-12T20:59:59Z")).toBe("2027-06-12");
  expect(getIstanbulDate("2027-06-12T21:00:00Z")).toBe("2027-06-13");
});

test.each(["2027-01-15", "2027-07-15"])("Istanbul is three hours ahead of UTC on %s", date => {
  expect(createInstant(date, "19:30").toISOString()).toBe(`${date}T16:30:00.000Z`);
  expect(getIstanbulTime(`${date}T16:30:00Z`)).toBe("19:30");
});

test("minutes between two instants are negative when the end is earlier", () => {
  expect(getMinutesBetween("2027-06-12T10:00:00Z", "2027-06-12T09:15:00Z")).toBe(-45);
});

test("the minute of the day counts from midnight", () => {
  expect(getMinuteOfDay("02:30")).toBe(150);
});

test("weekday 0 is Sunday", () => {
  expect(getWeekday("2027-06-13")).toBe(0);
});

test("a Sunday belongs to the week that started on the previous Monday", () => {
  expect(getWeekStart("2027-06-13")).toBe("2027-06-07");
});

test("a list of dates includes a leap day", () => {
  expect(listDates("2028-02-28", 3)).toEqual(["2028-02-28", "2028-02-29", "2028-03-01"]);
});

test("the night count equals the days added to the check-in date", () => {
  const property = fc.property(fc.nat(1000), fc.nat(30), (offsetDays, nightCount) => {
    const checkIn = addDays("2027-01-01", offsetDays);
    expect(countNights(checkIn, addDays(checkIn, nightCount))).toBe(nightCount);
  });

  fc.assert(property, { seed: 1 });
});

test("a stay across London's clock change keeps its night count", () => {
  const expression = `time.countNights("2027-10-29", "2027-11-01")`;

  expect(evaluateInTimeZone("Europe/London", expression)).toBe(3);
});

test.each(["America/New_York", "Pacific/Auckland"])("28 August stays 28 August in %s", timeZone => {
  const expression = `[
    time.addDays("2027-08-27", 1),
    time.getIstanbulDate(time.createInstant("2027-08-28", "00:00")),
    time.getIstanbulDate(time.createInstant("2027-08-28", "23:59")),
  ]`;

  expect(evaluateInTimeZone(timeZone, expression)).toEqual(Array(3).fill("2027-08-28"));
});
