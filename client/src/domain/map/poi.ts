import type { Amenity, Venue } from "@meltem/api-client";

/** A point of interest: a venue or an amenity. */
export type Poi = Venue | (Amenity & { type: "amenity"; name: string });

export const POI_CATEGORIES = [
  "dine",
  "shop",
  "amenities",
  "stay",
  "family",
  "events",
  "discover",
  "living",
] as const;

export type PoiCategory = (typeof POI_CATEGORIES)[number];

const CATEGORY_BY_TYPE: Record<Poi["type"], PoiCategory> = {
  hotel: "stay",
  restaurant: "dine",
  bar: "dine",
  cafe: "dine",
  shop: "shop",
  family: "family",
  attraction: "events",
  boat: "discover",
  residence: "living",
  amenity: "amenities",
};

export function getPoiCategory(poi: Poi): PoiCategory {
  return CATEGORY_BY_TYPE[poi.type];
}

/** Landmarks that visitors orient themselves by rank first, and keep their labels longest. */
function getRank(venue: Venue): number {
  if (venue.type === "hotel") return 0;
  if (venue.featured) return 1;
  return ["attraction", "boat", "family"].includes(venue.type) ? 2 : 3;
}

/** In order of prominence on the map. */
export function listPois(venues: Venue[], amenities: Amenity[]): Poi[] {
  return [
    ...[...venues].sort((a, b) => getRank(a) - getRank(b)),
    ...amenities.map((amenity): Poi => ({ ...amenity, type: "amenity", name: amenity.title })),
  ];
}
