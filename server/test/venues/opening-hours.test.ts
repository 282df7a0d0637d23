import { describe, expect, it } from "vitest";
import type { z } from "zod";
import {
  editableExceptionsSchema,
  editableHoursSchema,
  editableScheduleSchema,
} from "../../src/venues/opening-hours.schemas.js";
import { TEXT } from "../support/content-requests.js";

function createHour(weekday: number, opens: string, closes: string) {
  return { weekday, opens, closes, closesNextDay: closes <= opens };
}

function createException(date: string, periods: object[] = []) {
  return { date, label: TEXT, periods };
}

function listErrorPaths(schema: z.ZodType, input: unknown) {
  return schema.safeParse(input).error?.issues.map(issue => issue.path.join(".")) ?? [];
}

describe("weekly opening hours", () => {
  it.each([
    ["adjacent periods", [createHour(1, "12:00", "15:00"), createHour(1, "15:00", "23:00")]],
    [
      "a night that ends before the next day opens",
      [createHour(4, "10:00", "02:00"), createHour(5, "09:00", "17:00")],
    ],
    ["24 hours on every day", [0, 1, 2, 3, 4, 5, 6].map(day => createHour(day, "00:00", "00:00"))],
  ])("accepts %s", (_name, hours) => {
    expect(listErrorPaths(editableHoursSchema, hours)).toEqual([]);
  });

  it.each([
    ["on one day", createHour(1, "12:00", "15:00"), createHour(1, "14:59", "23:00")],
    ["past midnight", createHour(4, "18:00", "03:00"), createHour(5, "02:00", "10:00")],
    ["from Saturday into Sunday", createHour(6, "18:00", "03:00"), createHour(0, "02:00", "10:00")],
  ])("reports the later of two periods that overlap %s", (_name, earlier, later) => {
    expect(listErrorPaths(editableHoursSchema, [earlier, later])).toEqual(["1"]);
  });

  it("reports both of two identical periods", () => {
    const hour = createHour(1, "09:00", "17:00");

    expect(listErrorPaths(editableHoursSchema, [hour, hour])).toEqual(["0", "1"]);
  });

  it.each([
    ["ends before it starts", { closes: "02:00", closesNextDay: false }],
    ["is empty", { closes: "10:00", closesNextDay: false }],
    ["lasts over 24 hours", { closes: "10:01", closesNextDay: true }],
  ])("refuses a period that %s", (_name, end) => {
    const hours = [{ weekday: 1, opens: "10:00", ...end }];

    expect(listErrorPaths(editableHoursSchema, hours)).toEqual(["0.closesNextDay"]);
  });
});

describe("opening exceptions", () => {
  it("sorts them by date", () => {
    const exceptions = [createException("2027-10-29"), createException("2027-08-30")];

    const schedule = editableScheduleSchema.parse({
      openingHours: [],
      openingExceptions: exceptions,
    });

    expect(schedule.openingExceptions).toEqual(exceptions.toReversed());
  });

  it("refuses two on one date", () => {
    const exception = createException("2027-10-29");

    expect(editableExceptionsSchema.safeParse([exception, exception]).success).toBe(false);
  });

  it("reports an entry that is not an object", () => {
    expect(listErrorPaths(editableExceptionsSchema, [createException("2027-10-29"), null])).toEqual(
      ["1"],
    );
  });

  it("reports overlapping periods", () => {
    const periods = [createHour(0, "10:00", "01:00"), createHour(0, "18:00", "20:00")];

    expect(
      listErrorPaths(editableExceptionsSchema, [createException("2027-10-29", periods)]),
    ).toEqual(["0.periods.1"]);
  });
});

describe("an exception on Friday 29 October", () => {
  const friday = createException("2027-10-29", [createHour(5, "01:00", "01:00")]);

  it.each([
    ["Thursday's night", createHour(4, "18:00", "01:01")],
    ["Saturday's morning", createHour(6, "00:59", "10:00")],
  ])("may not overlap %s", (_name, hour) => {
    const schedule = { openingHours: [hour], openingExceptions: [friday] };

    expect(listErrorPaths(editableScheduleSchema, schedule)).toEqual([
      "openingExceptions.0.periods.0",
    ]);
  });

  it("may adjoin the hours of both days", () => {
    const openingHours = [createHour(4, "18:00", "01:00"), createHour(6, "01:00", "10:00")];

    expect(
      listErrorPaths(editableScheduleSchema, { openingHours, openingExceptions: [friday] }),
    ).toEqual([]);
  });

  it("ignores weekly hours that another exception replaces", () => {
    const openingHours = [createHour(4, "18:00", "03:00")];
    const openingExceptions = [friday, createException("2027-10-28")];

    expect(listErrorPaths(editableScheduleSchema, { openingHours, openingExceptions })).toEqual([]);
  });

  it("is reported at its index in the request", () => {
    const openingHours = [createHour(4, "18:00", "03:00")];
    const openingExceptions = [friday, createException("2027-08-30")];

    expect(listErrorPaths(editableScheduleSchema, { openingHours, openingExceptions })).toEqual([
      "openingExceptions.0.periods.0",
    ]);
  });

  it("reports only its date when that is invalid", () => {
    const schedule = { openingHours: [], openingExceptions: [{ ...friday, date: "2027-13-45" }] };

    expect(listErrorPaths(editableScheduleSchema, schedule)).toEqual(["openingExceptions.0.date"]);
  });
});
