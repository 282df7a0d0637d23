import { expect, it } from "vitest";
import { clampParty, getPartyRules } from "./party";

const LIMITS = { maxTablePartySize: 20, maxSessionGuests: 10, maxChildAgeYears: 17 };
const WORKSHOP_RULES = getPartyRules("event", { category: "kids", ageMin: 4, ageMax: 9 }, LIMITS);

it("makes every guest of a children's event a child", () => {
  expect(clampParty({ guests: 2, children: 0, childAges: [] }, WORKSHOP_RULES)).toEqual({
    guests: 2,
    children: 2,
    childAges: [null, null],
  });
});

it("clears only the ages outside the event's range", () => {
  const party = { guests: 4, children: 4, childAges: [3, 4, 9, 10] };

  expect(clampParty(party, WORKSHOP_RULES).childAges).toEqual([null, 4, 9, null]);
});

it("completes an age range that has only a lower bound", () => {
  const rules = getPartyRules("boat", { category: null, ageMin: 6, ageMax: null }, LIMITS);

  expect(rules.ageRange).toEqual({ min: 6, max: 17 });
});

it("drops the ages where none are asked", () => {
  const party = { guests: 2, children: 1, childAges: [5] };

  expect(clampParty(party, getPartyRules("table", undefined, LIMITS)).childAges).toEqual([]);
});

it("keeps one adult in a room", () => {
  const party = { guests: 2, children: 2, childAges: [] };

  expect(clampParty(party, getPartyRules("room", undefined, LIMITS)).children).toBe(1);
});

it("reduces a party to the limit of a session", () => {
  const party = { guests: 15, children: 0, childAges: [] };

  expect(clampParty(party, getPartyRules("boat", undefined, LIMITS)).guests).toBe(10);
});
