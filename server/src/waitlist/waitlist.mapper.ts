import type { Locale } from "../database/schema/columns.js";
import type { NewWaitlistEntry } from "../database/schema/waitlist.js";
import type { WaitlistRecord } from "./waitlist.repository.js";
import type { CreateWaitlistEntryRequest, WaitlistEntry } from "./waitlist.schemas.js";

export function toNewWaitlistEntry(
  userId: string,
  request: CreateWaitlistEntryRequest,
): NewWaitlistEntry {
  if (request.kind === "session") {
    return { userId, eventSessionId: request.sessionId, guests: request.quantity };
  }
  const { venueId, date, meal, partySize } = request;
  return { userId, venueId, date, meal, guests: partySize };
}

export function toWaitlistEntry(
  { entry, session, event, venue }: WaitlistRecord,
  locale: Locale,
): WaitlistEntry {
  if (session && event) {
    return {
      id: entry.id,
      kind: "session",
      title: event.title[locale],
      eventId: event.id,
      sessionId: session.id,
      startsAt: session.startsAt.toISOString(),
      quantity: entry.guests,
    };
  }
  if (venue && entry.date && entry.meal) {
    return {
      id: entry.id,
      kind: "table",
      title: venue.name[locale],
      venueId: venue.id,
      date: entry.date,
      meal: entry.meal,
      partySize: entry.guests,
    };
  }
  throw new Error(`Waitlist entry ${entry.id} has neither a session nor a meal`);
}
