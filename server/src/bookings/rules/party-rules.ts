import { createFieldProblem, ProblemException } from "../../common/problem.js";
import type { EventRow } from "../../database/schema/events.js";
import { MAX_CHILD_AGE_YEARS } from "../booking-limits.js";
import type { BookingSelection } from "./booking-selection.js";

export type AdmissionRules = Pick<EventRow, "category" | "ageMin" | "ageMax">;

export function assertPartySize(
  { refId, guests, children }: BookingSelection,
  maxGuests: number,
  minAdults = 0,
): void {
  if (guests > maxGuests) {
    throw new ProblemException(
      "too_many_guests",
      `guests must be between 1 and ${maxGuests}, received ${guests}`,
      { refId },
    );
  }
  if (guests - children < minAdults) {
    const message = `must be at most ${guests - minAdults} for ${guests} guests, received ${children}`;
    throw createFieldProblem("invalid_request", "children", message);
  }
}

export function hasAgeRange({ ageMin, ageMax }: AdmissionRules): boolean {
  return ageMin !== null || ageMax !== null;
}

export function assertPartyAdmitted(
  { refId, guests, children, childAges }: BookingSelection,
  rules: AdmissionRules,
): void {
  if (rules.category === "kids" && children !== guests) {
    throw new ProblemException(
      "children_only",
      `children must equal guests (${guests}) in category kids, received ${children}`,
      { refId },
    );
  }
  if (!hasAgeRange(rules)) {
    return;
  }

  if (childAges.length !== children) {
    throw new ProblemException(
      "child_ages_required",
      `childAges must have ${children} items, received ${childAges.length}`,
      { refId },
    );
  }
  const lowestAge = rules.ageMin ?? 0;
  const highestAge = rules.ageMax ?? MAX_CHILD_AGE_YEARS;
  const refusedAge = childAges.find(age => age < lowestAge || age > highestAge);
  if (refusedAge !== undefined) {
    throw new ProblemException(
      "child_age_out_of_range",
      `childAges must be between ${lowestAge} and ${highestAge}, received ${refusedAge}`,
      { refId, ageMin: rules.ageMin, ageMax: rules.ageMax },
    );
  }
}
