import type { Event } from "@meltem/api-client";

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
