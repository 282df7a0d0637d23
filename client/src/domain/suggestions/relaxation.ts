import type { MinuteRange } from "../plan/minuteRange";
import type { FindWalk } from "../routing/walk";
import { getMinuteOfDay } from "../time";
import { createPlanner } from "./planner";
import { suggestDays } from "./suggestDays";
import type { SuggestionCriteria, SuggestionInput } from "./types";

/** How much earlier to arrive and later to leave, smallest change first. */
const EXTENSION_MINUTES = [60, 120, 240, 720];
const EARLIEST_ARRIVAL_MINUTE = getMinuteOfDay("09:00");
const LATEST_DEPARTURE_MINUTE = getMinuteOfDay("23:00");

type Relaxation =
  | { choice: "times"; range: MinuteRange }
  | { choice: "existingItems" | "partySize" | "childAges" | "stepFree" | "date" };

function extendVisit({ startMinute, endMinute }: MinuteRange, minutes: number): MinuteRange {
  return {
    startMinute: Math.min(startMinute, Math.max(startMinute - minutes, EARLIEST_ARRIVAL_MINUTE)),
    endMinute: Math.max(endMinute, Math.min(endMinute + minutes, LATEST_DEPARTURE_MINUTE)),
  };
}

/**
 * For an `input` that gives no day: the first single change that does give one, or else the date.
 * Step-free comes last, since the visitor can rarely do without it.
 */
export function findRelaxation(input: SuggestionInput, findWalkWithSteps: FindWalk): Relaxation {
  const { criteria } = input;

  function hasSuggestedDay(
    criteriaChanges: Partial<SuggestionCriteria>,
    inputChanges: Partial<SuggestionInput> = {},
  ): boolean {
    const changedInput = {
      ...input,
      ...inputChanges,
      criteria: { ...criteria, ...criteriaChanges },
    };
    return suggestDays(createPlanner(changedInput)).length > 0;
  }

  const range = EXTENSION_MINUTES.map(minutes => extendVisit(criteria, minutes)).find(
    extendedRange => hasSuggestedDay(extendedRange),
  );
  if (range) return { choice: "times", range };
  if (hasSuggestedDay({}, { existingItems: [] })) return { choice: "existingItems" };
  if (hasSuggestedDay({}, removeCapacityLimits(input))) return { choice: "partySize" };
  if (criteria.childAges.some(age => hasSuggestedDay({ childAges: [age] })))
    return { choice: "childAges" };
  if (hasSuggestedDay({ stepFree: false }, { findWalk: findWalkWithSteps }))
    return { choice: "stepFree" };
  return { choice: "date" };
}

/** Treats whatever has at least one free place as large enough for any party. */
function removeCapacityLimits(input: SuggestionInput): Partial<SuggestionInput> {
  function setUnlimitedCapacity<Item extends { remainingCapacity: number }>(items: Item[]): Item[] {
    return items
      .filter(item => item.remainingCapacity > 0)
      .map(item => ({ ...item, remainingCapacity: Infinity }));
  }

  return {
    sessions: setUnlimitedCapacity(input.sessions),
    slots: setUnlimitedCapacity(input.slots),
    limits: { ...input.limits, maxSessionGuests: Infinity, maxTablePartySize: Infinity },
  };
}
