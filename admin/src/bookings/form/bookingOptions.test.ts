import type { StaffEventSession, StaffTableSlot } from "@meltem/api-client";
import { describe, expect, it } from "vitest";
import { toSessionOptions, toTableOptions } from "./bookingOptions";

const SEARCH = { date: "2027-06-12", guests: 3, now: new Date("2027-06-12T12:00+03:00") };
const COMMON_FIELDS = {
  id: "target",
  date: "2027-06-12",
  startsAt: "2027-06-12T16:30:00.000Z",
  endsAt: "2027-06-12T18:30:00.000Z",
  capacity: 10,
  bookedCount: 8,
};

function buildSlot(overrides: Partial<StaffTableSlot> = {}): StaffTableSlot {
  return { ...COMMON_FIELDS, time: "19:30", meal: "dinner", closed: false, ...overrides };
}

function buildSession(overrides: Partial<StaffEventSession> = {}): StaffEventSession {
  return {
    ...COMMON_FIELDS,
    eventId: "event",
    startTime: "19:30",
    durationMinutes: 120,
    remainingCapacity: 2,
    cancelledAt: null,
    version: 1,
    ...overrides,
  };
}

describe("toTableOptions", () => {
  it("disables a slot that is too small for the party", () => {
    expect(toTableOptions([buildSlot()], SEARCH)).toMatchObject([
      { remainingCount: 2, isAvailable: false },
    ]);
  });

  it("counts the booking's own seats as free", () => {
    const search = { ...SEARCH, booking: { refId: "target", guests: 1 } };

    expect(toTableOptions([buildSlot()], search)).toMatchObject([
      { remainingCount: 3, isAvailable: true },
    ]);
  });

  it.each([
    ["21:29", 1],
    ["21:30", 0],
  ])("lists a slot until it ends: at %s, %i", (time, expectedCount) => {
    const search = { ...SEARCH, now: new Date(`2027-06-12T${time}+03:00`) };

    expect(toTableOptions([buildSlot()], search)).toHaveLength(expectedCount);
  });

  it("omits a closed slot", () => {
    expect(toTableOptions([buildSlot({ closed: true })], SEARCH)).toEqual([]);
  });

  it("limits the booking's own closed slot to the seats that it holds", () => {
    const search = { ...SEARCH, booking: { refId: "target", guests: 4 } };

    expect(toTableOptions([buildSlot({ closed: true })], search)).toMatchObject([
      { remainingCount: 4 },
    ]);
  });
});

describe("toSessionOptions", () => {
  it("titles a session with its times in Istanbul", () => {
    expect(toSessionOptions([buildSession()], SEARCH)).toMatchObject([{ title: "19:30–21:30" }]);
  });

  it("omits a cancelled session", () => {
    expect(
      toSessionOptions([buildSession({ cancelledAt: "2027-06-01T09:00:00.000Z" })], SEARCH),
    ).toEqual([]);
  });

  it.each([
    ["every session on the chosen date", "2027-06-12", 9],
    ["only the first sessions of later dates", "2027-06-13", 6],
  ])("lists %s", (_, date, expectedCount) => {
    const sessions = Array.from({ length: 9 }, () => buildSession({ date }));

    expect(toSessionOptions(sessions, SEARCH)).toHaveLength(expectedCount);
  });
});
