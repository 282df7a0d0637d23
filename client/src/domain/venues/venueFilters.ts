import type {
  Cuisine,
  Meal,
  Venue,
  VenueCategory,
  VenueFeature,
  VenueType,
} from "@meltem/api-client";
import { createOpenPredicate } from "./openingHours";

export const DINING_TYPES: readonly VenueType[] = ["restaurant", "bar", "cafe"];

/** An empty list sets no condition. A venue needs one value of each list, but all `features`. */
export interface VenueFilters {
  types: VenueType[];
  categories: VenueCategory[];
  cuisines: Cuisine[];
  meals: Meal[];
  features: VenueFeature[];
  openNow: boolean;
}

export const EMPTY_VENUE_FILTERS: VenueFilters = {
  types: [],
  categories: [],
  cuisines: [],
  meals: [],
  features: [],
  openNow: false,
};

export function hasActiveFilter({ openNow, ...selections }: VenueFilters): boolean {
  return openNow || Object.values(selections).some(values => values.length > 0);
}

export function matchesAny<Value>(selectedValues: Value[], values: Value[]): boolean {
  return selectedValues.length === 0 || values.some(value => selectedValues.includes(value));
}

export function filterVenues(venues: Venue[], filters: VenueFilters, now: Date): Venue[] {
  const isOpen = createOpenPredicate(now);
  return venues.filter(
    venue =>
      matchesAny(filters.types, [venue.type]) &&
      matchesAny(filters.categories, venue.category) &&
      matchesAny(filters.cuisines, venue.cuisine) &&
      matchesAny(filters.meals, venue.meals) &&
      filters.features.every(feature => venue.features.includes(feature)) &&
      (!filters.openNow || isOpen(venue)),
  );
}

export function takesTableBookings(venue: Venue): boolean {
  return venue.type === "restaurant" && venue.bookable;
}

export function isWalkInOnly(venue: Venue): boolean {
  return DINING_TYPES.includes(venue.type) && !takesTableBookings(venue);
}
