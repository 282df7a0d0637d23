import type { Event, Venue } from "@meltem/api-client";
import type { ScheduledSession } from "./sessions";

export interface EventListing {
  /** The event's id. */
  id: string;
  event: Event;
  venue: Venue;
  /** In order of start. Empty if nothing is scheduled. */
  sessions: ScheduledSession[];
}

export const FAMILY_ACTIVITY_TYPES = ["workshop", "play", "package"] as const;
export type FamilyActivityType = (typeof FAMILY_ACTIVITY_TYPES)[number];

/** Keeps the order of `events`. An event whose venue is not in `venues` is left out. */
export function createEventListings(
  events: Event[],
  venues: Venue[],
  sessions: ScheduledSession[],
): EventListing[] {
  const venuesById = new Map(venues.map(venue => [venue.id, venue]));
  const listingsById = new Map<string, EventListing>();

  for (const event of events) {
    const venue = venuesById.get(event.venueId);
    if (venue) listingsById.set(event.id, { id: event.id, event, venue, sessions: [] });
  }
  for (const session of sessions) listingsById.get(session.eventId)?.sessions.push(session);

  return [...listingsById.values()];
}

function getNextStartMs({ sessions: [nextSession] }: EventListing): number {
  return nextSession ? Date.parse(nextSession.startsAt) : Number.MAX_SAFE_INTEGER;
}

/** Listings without a session come last. */
export function sortByNextSession(listings: EventListing[]): EventListing[] {
  return [...listings].sort((first, second) => getNextStartMs(first) - getNextStartMs(second));
}

/** Undefined for an event that is not a family activity. */
export function getFamilyActivityType(event: Event, venue: Venue): FamilyActivityType | undefined {
  if (event.kind === "package") return "package";
  if (event.category !== "kids") return undefined;
  return venue.category.includes("play") ? "play" : "workshop";
}
