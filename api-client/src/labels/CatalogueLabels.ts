import type {
  AmenityKind,
  BoatType,
  Cuisine,
  EventCategory,
  EventKind,
  Meal,
  RoomAmenity,
  RoomKind,
  VenueCategory,
  VenueFeature,
  VenueType,
} from "../generated";

/**
 * The names of the API's enum values, shared so that staff choose the words that visitors read.
 * An alias, because i18next derives no keys from an interface.
 */
export type CatalogueLabels = {
  venueTypes: Record<VenueType, string>;
  venueCategories: Record<VenueCategory, string>;
  cuisines: Record<Cuisine, string>;
  features: Record<VenueFeature, string>;
  meals: Record<Meal, string>;
  eventKinds: Record<EventKind, string>;
  eventCategories: Record<EventCategory, string>;
  boatTypes: Record<BoatType, string>;
  roomKinds: Record<RoomKind, string>;
  roomAmenities: Record<RoomAmenity, string>;
  amenityKinds: Record<AmenityKind, string>;
};
