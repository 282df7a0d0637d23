import { describe, expect, it } from "vitest";
import { EMPTY_CLOSURE, hasValidEnd, toClosureRequest } from "./closureValues";

describe("toClosureRequest", () => {
  it("leaves the period open when no date is chosen", () => {
    expect(toClosureRequest(["e1"], EMPTY_CLOSURE)).toEqual({
      edgeIds: ["e1"],
      startsAt: null,
      endsAt: null,
      reason: null,
    });
  });

  it("reads a date and time in Istanbul's zone", () => {
    const values = { ...EMPTY_CLOSURE, endsAt: { date: "2027-06-02", time: "01:00" } };

    expect(toClosureRequest(["e1"], values).endsAt).toBe("2027-06-01T22:00:00.000Z");
  });
});

describe("hasValidEnd", () => {
  const now = new Date("2027-06-01T09:00:00Z");
  const tomorrow = "2027-06-02T09:00:00.000Z";

  it.each([
    [true, null, tomorrow],
    [false, null, now.toISOString()],
    [false, tomorrow, tomorrow],
  ])("is %s from %s until %s", (expected, startsAt, endsAt) => {
    expect(hasValidEnd({ edgeIds: [], startsAt, endsAt }, now)).toBe(expected);
  });
});
