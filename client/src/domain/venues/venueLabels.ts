import type { Venue } from "@meltem/api-client";
import type { TFunction } from "i18next";

/** Cuisines, then categories; the venue's type if it has neither. */
export function listVenueTags(venue: Venue, t: TFunction): string[] {
  const tags = [
    ...venue.cuisine.map(cuisine => t(`catalogue.cuisines.${cuisine}`)),
    ...venue.category.map(category => t(`catalogue.venueCategories.${category}`)),
  ];
  return tags.length > 0 ? tags : [t(`catalogue.venueTypes.${venue.type}`)];
}

export function formatPriceLevel(priceLevel: number | null): string | undefined {
  return priceLevel === null ? undefined : "₺".repeat(priceLevel);
}

/** A hotel is always open and a residence's hours are its sales office's, so lists omit both. */
export function hasListedOpeningStatus(venue: Venue): boolean {
  return venue.type !== "hotel" && venue.type !== "residence";
}
