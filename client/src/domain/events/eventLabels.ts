import type { Event, Venue } from "@meltem/api-client";
import type { TFunction } from "i18next";
import type { AgeRange } from "./ageRange";
import { getFamilyActivityType } from "./listings";

/** "Workshop", "Sea transfer" or "Music" */
export function formatEventType(event: Event, venue: Venue, t: TFunction): string {
  const familyType = getFamilyActivityType(event, venue);
  if (event.boat) return t(`catalogue.boatTypes.${event.boat.type}`);
  if (familyType) return t(`family.types.${familyType}`);
  if (event.category) return t(`catalogue.eventCategories.${event.category}`);
  return t(`catalogue.eventKinds.${event.kind}`);
}

/** "Ages 4–9", "Ages 12+" or "Up to age 6"; undefined without a range. */
export function formatAgeRange({ ageMin, ageMax }: AgeRange, t: TFunction): string | undefined {
  if (ageMin === null) return ageMax === null ? undefined : t("family.ages.upTo", { ageMax });
  if (ageMax === null) return t("family.ages.from", { ageMin });
  return ageMin === ageMax ? formatAge(ageMin, t) : t("family.ages.range", { ageMin, ageMax });
}

/** "Age 4" or "Under 1" */
export function formatAge(age: number, t: TFunction): string {
  return age === 0 ? t("family.ages.underOne") : t("family.ages.list", { count: 1, ages: age });
}

/** "4" or "<1" */
export function formatAgeNumber(age: number): string {
  return age === 0 ? "<1" : String(age);
}

/** "Ages 4, 9" */
export function formatAges(ages: number[], t: TFunction): string {
  return t("family.ages.list", { count: ages.length, ages: joinAges(ages, t) });
}

/** Turkish needs a conjunction, because "4, 9" looks like a decimal number there. */
export function joinAges(ages: number[], t: TFunction): string {
  return ages
    .map(formatAgeNumber)
    .join(", ")
    .replace(/, (?=[^,]+$)/, t("family.ages.lastSeparator"));
}

/** "4 places left" or "Sold out"; undefined while the capacity is unknown. */
export function formatCapacity(
  remainingCapacity: number | undefined,
  t: TFunction,
): string | undefined {
  if (remainingCapacity === undefined) return undefined;
  if (remainingCapacity === 0) return t("events.soldOut");
  return t("events.remainingCapacity", { count: remainingCapacity });
}
