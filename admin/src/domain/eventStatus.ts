import type { AccessibleVenue, StaffEvent } from "@meltem/api-client";

/** Archiving a venue also hides its events. */
export function getEventStatus(
  event: StaffEvent,
  venues: AccessibleVenue[],
): "archived" | "published" {
  const venue = venues.find(({ id }) => id === event.venueId);
  return event.archivedAt || venue?.isArchived ? "archived" : "published";
}
