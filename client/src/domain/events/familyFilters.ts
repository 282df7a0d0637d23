import type { Event } from "@meltem/api-client";
import type { IsoDate } from "../time";
import { admitsChildren, isAgeInRange, isChildrenOnly } from "./ageRange";
import {
  type EventListing,
  type FamilyActivityType,
  getFamilyActivityType,
  sortByNextSession,
} from "./listings";

export interface FamilyFilters {
  date: IsoDate | undefined;
  /** Empty means every type. */
  types: FamilyActivityType[];
  /** How many of the children an activity must admit. `ignored` keeps the ages saved but unused. */
  ageMatch: "every" | "some" | "ignored";
}

export const DEFAULT_FAMILY_FILTERS: FamilyFilters = {
  date: undefined,
  types: [],
  ageMatch: "every",
};

function matchesAges(event: Event, ageMatch: FamilyFilters["ageMatch"], ages: number[]): boolean {
  if (ageMatch === "ignored" || ages.length === 0) return true;
  if (ageMatch === "every") return admitsChildren(event, ages);
  return ages.some(age => isAgeInRange(age, event));
}

/** With `date`, each listing keeps only that day's sessions. The soonest comes first. */
export function filterFamilyListings(
  listings: EventListing[],
  { date, types, ageMatch }: FamilyFilters,
  childAges: number[],
): EventListing[] {
  const matches = listings.filter(({ event, venue }) => {
    const type = getFamilyActivityType(event, venue);
    if (!type || (types.length > 0 && !types.includes(type))) return false;
    return matchesAges(event, ageMatch, childAges);
  });
  if (!date) return sortByNextSession(matches);

  const dayListings = matches
    .map(listing => ({
      ...listing,
      sessions: listing.sessions.filter(session => session.date === date),
    }))
    .filter(listing => listing.sessions.length > 0);
  return sortByNextSession(dayListings);
}

/** The fewest places that the family needs: its admitted children, and an adult where adults book too. */
export function getMinimumGuestCount(event: Event, childAges: number[]): number {
  const childCount = Math.max(1, childAges.filter(age => isAgeInRange(age, event)).length);
  return isChildrenOnly(event) ? childCount : childCount + 1;
}
