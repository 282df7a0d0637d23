import { describe, expect, it } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { listScheduledSlots, type TableSchedule } from "../../src/tables/slot-schedule.js";
import { createSaturdayDinner, DINNER_HOURS } from "./schedule-factories.js";

const TUESDAY_NOON = toInstant("2027-06-01", "12:00");

function listSlotsOn(date: string, schedule: Partial<TableSchedule>, now = TUESDAY_NOON) {
  const slots = listScheduledSlots({ weekly: [], exceptions: [], ...schedule }, now);
  return slots.filter(slot => slot.date === date);
}

describe("listScheduledSlots", () => {
  it("steps from the first time to the last, inclusive", () => {
    const slots = listSlotsOn("2027-06-12", { weekly: [createSaturdayDinner()] });

    expect(slots.map(slot => slot.time)).toEqual(["19:00", "19:30", "20:00"]);
  });

  it("never passes the last time when the interval does not divide the period", () => {
    const weekly = [createSaturdayDinner({ intervalMinutes: 45 })];

    expect(listSlotsOn("2027-06-12", { weekly }).map(slot => slot.time)).toEqual([
      "19:00",
      "19:45",
    ]);
  });

  it("ends a slot after the meal's duration", () => {
    const [slot] = listSlotsOn("2027-06-12", {
      weekly: [createSaturdayDinner({ durationMinutes: 90 })],
    });

    expect(slot?.endsAt).toEqual(toInstant("2027-06-12", "20:30"));
  });

  it("has no slots on a weekday without a schedule", () => {
    expect(listSlotsOn("2027-06-13", { weekly: [createSaturdayDinner()] })).toEqual([]);
  });

  it("starts a dinner slot after midnight on the next day", () => {
    const slots = listSlotsOn("2027-06-12", {
      weekly: [createSaturdayDinner({ lastTime: "00:30" })],
    });

    expect(slots.at(-1)).toMatchObject({
      time: "00:30",
      startsAt: toInstant("2027-06-13", "00:30"),
    });
  });

  it("keeps only the upcoming slots of yesterday's dinner after midnight", () => {
    const weekly = [createSaturdayDinner({ lastTime: "01:00" })];

    const slots = listSlotsOn("2027-06-12", { weekly }, toInstant("2027-06-13", "00:10"));

    expect(slots.map(slot => slot.time)).toEqual(["00:30", "01:00"]);
  });

  it.each([
    ["90 days ahead", "2027-06-06", 3],
    ["91 days ahead", "2027-06-05", 0],
  ])("limits the dates: %s of %s has %i slots", (_, today, expectedCount) => {
    const weekly = [createSaturdayDinner()];

    const slots = listSlotsOn("2027-09-04", { weekly }, toInstant(today, "12:00"));

    expect(slots).toHaveLength(expectedCount);
  });

  it("replaces the weekly hours with an exception's", () => {
    const hours = { ...DINNER_HOURS, firstTime: "21:00", lastTime: "21:00", capacity: 40 };

    const slots = listSlotsOn("2027-06-12", {
      weekly: [createSaturdayDinner()],
      exceptions: [{ date: "2027-06-12", meal: "dinner", hours }],
    });

    expect(slots).toMatchObject([{ time: "21:00", capacity: 40 }]);
  });

  it("closes only the meal that a closure names", () => {
    const hours = { ...DINNER_HOURS, firstTime: "13:00", lastTime: "13:00" };

    const slots = listSlotsOn("2027-06-12", {
      weekly: [createSaturdayDinner(), { weekday: 6, meal: "lunch", hours }],
      exceptions: [{ date: "2027-06-12", meal: "dinner", hours: null }],
    });

    expect(slots).toMatchObject([{ meal: "lunch" }]);
  });
});
