import type { Event } from "@meltem/api-client";

const MAX_BABY_AGE_YEARS = 1;

/** In years. Both ends are inclusive, and null is an open end. */
export type AgeRange = Pick<Event, "ageMin" | "ageMax">;

/** In years; null until the visitor has chosen it. */
export type ChildAge = number | null;

export function hasAgeRange({ ageMin, ageMax }: AgeRange): boolean {
  return ageMin !== null || ageMax !== null;
}

export function isAgeInRange(age: number, { ageMin, ageMax }: AgeRange): boolean {
  return age >= (ageMin ?? 0) && age <= (ageMax ?? Infinity);
}

/** Accompanying adults take no place in such an event. */
export function isChildrenOnly(event: Pick<Event, "category">): boolean {
  return event.category === "kids";
}

/** A party must include a child for such an event to suit it. */
export function isForFamilies(event: Pick<Event, "category" | "kind">): boolean {
  return isChildrenOnly(event) || event.kind === "package";
}

/**
 * The children who need a place. A baby who is too young for a children-only event stays with the
 * adults, who take no place either.
 */
export function listParticipantAges(event: Event, childAges: number[]): number[] {
  if (!isChildrenOnly(event)) return childAges;
  return childAges.filter(age => age > MAX_BABY_AGE_YEARS || isAgeInRange(age, event));
}

/** True if at least one child takes part, and every child who does fits the age range. */
export function admitsChildren(event: Event, childAges: number[]): boolean {
  const participantAges = listParticipantAges(event, childAges);
  return participantAges.length > 0 && participantAges.every(age => isAgeInRange(age, event));
}
