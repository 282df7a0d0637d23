import type { AccessibleVenue, StaffEvent } from "@meltem/api-client";

export const CONTENT_STATUSES = ["published", "archived"] as const;

export type ContentStatus = (typeof CONTENT_STATUSES)[number];

export function getContentStatus(row: { archivedAt: string | null }): ContentStatus {
  return row.archivedAt ? "archived" : "published";
}

/** Archiving a venue also hides its events. */
export function getEventStatus(event: StaffEvent, venues: AccessibleVenue[]): ContentStatus {
  const venue = venues.find(({ id }) => id === event.venueId);
  return venue?.isArchived ? "archived" : getContentStatus(event);
}
