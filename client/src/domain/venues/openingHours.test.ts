import { createDailyHours } from "@dev/mock-server/factories/catalogue";
import type { OpeningException, OpeningHour } from "@meltem/api-client";
import { createInstant, getWeekday, listDates } from "../time";
import { getOpeningStatus, isOpenThroughout, listOpeningPeriods } from "./openingHours";

const THURSDAY = "2027-06-10";
const FRIDAY = "2027-06-11";
const SATURDAY = "2027-06-12";

function createPeriod(opens: string, closes: string) {
  return { opens, closes, closesNextDay: closes <= opens };
}

function createWeeklyPeriod(date: string, opens: string, closes: string) {
  return { weekday: getWeekday(date), ...createPeriod(opens, closes) };
}

function createSchedule(openingHours: OpeningHour[], openingExceptions: OpeningException[] = []) {
  return { openingHours, openingExceptions };
}

describe("Thursday 10:00–02:00 and Friday 09:00–17:00", () => {
  const schedule = createSchedule([
    createWeeklyPeriod(THURSDAY, "10:00", "02:00"),
    createWeeklyPeriod(FRIDAY, "09:00", "17:00"),
  ]);

  test("is open on Friday at 01:00", () => {
    expect(getOpeningStatus(schedule, createInstant(FRIDAY, "01:00"))).toEqual({
      state: "open",
      closesAt: createInstant(FRIDAY, "02:00"),
    });
  });

  test("is closed on Saturday at 01:00, until next Thursday", () => {
    expect(getOpeningStatus(schedule, createInstant(SATURDAY, "01:00"))).toEqual({
      state: "closed",
      opensAt: createInstant("2027-06-17", "10:00"),
    });
  });
});

describe("12:00–15:00 and 18:00–23:00", () => {
  const schedule = createSchedule([
    ...createDailyHours("18:00", "23:00"),
    ...createDailyHours("12:00", "15:00"),
  ]);

  test("is closed at 16:00, and opens at 18:00", () => {
    expect(getOpeningStatus(schedule, createInstant(THURSDAY, "16:00"))).toEqual({
      state: "closed",
      opensAt: createInstant(THURSDAY, "18:00"),
    });
  });

  test("lists both periods, earliest first", () => {
    expect(listOpeningPeriods(schedule, THURSDAY)).toMatchObject([
      { opens: "12:00" },
      { opens: "18:00" },
    ]);
  });

  test.each([
    ["11:59", "closed"],
    ["12:00", "open"],
    ["14:29", "open"],
    ["14:30", "closesSoon"],
    ["14:59", "closesSoon"],
    ["15:00", "closed"],
  ])("at %s the state is %s", (time, expectedState) => {
    expect(getOpeningStatus(schedule, createInstant(THURSDAY, time)).state).toBe(expectedState);
  });

  test.each([
    ["12:00", "15:00", true],
    ["14:00", "19:00", false],
    ["11:30", "13:00", false],
  ])("open throughout %s–%s is %s", (start, end, expected) => {
    expect(
      isOpenThroughout(schedule, createInstant(THURSDAY, start), createInstant(THURSDAY, end)),
    ).toBe(expected);
  });
});

test("adjoining periods close at the end of the last one", () => {
  const schedule = createSchedule([
    createWeeklyPeriod(THURSDAY, "08:00", "12:00"),
    createWeeklyPeriod(THURSDAY, "12:00", "00:00"),
    createWeeklyPeriod(FRIDAY, "00:00", "03:00"),
  ]);

  expect(getOpeningStatus(schedule, createInstant(THURSDAY, "11:50"))).toEqual({
    state: "open",
    closesAt: createInstant(FRIDAY, "03:00"),
  });
});

test("a 24-hour venue does not close at midnight", () => {
  const schedule = createSchedule(createDailyHours("00:00", "00:00"));

  expect(getOpeningStatus(schedule, createInstant(THURSDAY, "23:50"))).toEqual({
    state: "open",
    closesAt: null,
  });
});

test("a venue without hours has an unknown status", () => {
  expect(getOpeningStatus(createSchedule([]), createInstant(THURSDAY, "12:00"))).toEqual({
    state: "unknown",
  });
});

describe("dated exceptions", () => {
  const dailyHours = createDailyHours("10:00", "02:00");

  test("an exception replaces the weekly hours of its date", () => {
    const schedule = createSchedule(dailyHours, [
      { date: FRIDAY, label: "Holiday", periods: [createPeriod("14:00", "18:00")] },
    ]);

    expect(getOpeningStatus(schedule, createInstant(FRIDAY, "12:00"))).toEqual({
      state: "closed",
      opensAt: createInstant(FRIDAY, "14:00"),
    });
  });

  test("the evening before a closed date still runs past midnight", () => {
    const schedule = createSchedule(dailyHours, [{ date: FRIDAY, label: "Holiday", periods: [] }]);

    expect(getOpeningStatus(schedule, createInstant(FRIDAY, "01:00")).state).toBe("open");
  });

  test("the next opening is found after a three-week closure", () => {
    const closures = listDates(THURSDAY, 21).map(date => ({ date, label: "Refit", periods: [] }));

    expect(
      getOpeningStatus(createSchedule(dailyHours, closures), createInstant(THURSDAY, "12:00")),
    ).toEqual({ state: "closed", opensAt: createInstant("2027-07-01", "10:00") });
  });

  test("a venue whose only date has passed has no next opening", () => {
    const schedule = createSchedule(
      [],
      [{ date: THURSDAY, label: "Pop-up", periods: [createPeriod("10:00", "18:00")] }],
    );

    expect(getOpeningStatus(schedule, createInstant(FRIDAY, "12:00"))).toEqual({
      state: "closed",
      opensAt: null,
    });
  });
});

test("hours keep Istanbul time on a date when other zones change their clocks", () => {
  const schedule = createSchedule([createWeeklyPeriod("2027-03-14", "02:30", "10:00")]);

  expect(getOpeningStatus(schedule, "2027-03-13T20:00:00Z")).toEqual({
    state: "closed",
    opensAt: new Date("2027-03-13T23:30:00Z"),
  });
});
