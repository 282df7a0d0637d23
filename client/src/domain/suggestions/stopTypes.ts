import type { Event, EventCategory, Venue, VenueCategory } from "@meltem/api-client";
import { getFamilyActivityType } from "../events/listings";
import type { ActivityType, SuggestedStop, WalkInType } from "./types";

const ACTIVITY_TYPES: Partial<Record<EventCategory, ActivityType>> = {
  art: "culture",
  cinema: "culture",
  concert: "culture",
  theatre: "culture",
  sport: "sport",
  wellness: "sport",
};

/** Undefined for what does not belong in a day out, such as a one-way sea transfer. */
export function getActivityType(event: Event, venue: Venue): ActivityType | undefined {
  if (event.boat) return event.boat.type === "trip" ? "boat" : undefined;
  const familyType = getFamilyActivityType(event, venue);
  return familyType ?? (event.category ? ACTIVITY_TYPES[event.category] : undefined);
}

/** Undefined for a venue that is not worth a visit without a booking. */
export function getWalkInType(venue: Venue): WalkInType | undefined {
  const hasCategory = (...categories: VenueCategory[]): boolean =>
    categories.some(category => venue.category.includes(category));

  if (venue.type === "cafe" && hasCategory("desserts")) return "treat";
  if (venue.type === "cafe" && !hasCategory("streetFood")) return "cafe";
  if (venue.type === "attraction" && hasCategory("viewpoint", "gallery")) return "sight";
  if (venue.type === "bar") return "drink";
  return venue.type === "shop" ? "shop" : undefined;
}

/** What the visitor does at a stop, whatever the time: the event, or else the venue. */
export function getSubjectId({ event, venue }: SuggestedStop): string {
  return event?.id ?? venue.id;
}

/** When the party must be there, which for a boat is the start of boarding. */
export function getArrivalMinute(stop: Pick<SuggestedStop, "startMinute" | "event">): number {
  return stop.startMinute - (stop.event?.boat?.boardingMinutes ?? 0);
}

export function getStopName({ event, venue }: SuggestedStop): string {
  return event?.title ?? venue.name;
}
