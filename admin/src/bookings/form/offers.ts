import type { AccessibleVenue, BookingKind, Event, VenueType } from "@meltem/api-client";
import { zBookingKind } from "@meltem/api-client/zod";
import type { Selection } from "./selection";

export type OfferChoice = Pick<Selection, "kind" | "offerId">;

/** A hotel, restaurant or event that can be booked. */
export interface Offer {
  id: string;
  kind: BookingKind;
  name: string;
}

const KINDS_BY_VENUE_TYPE: Partial<Record<VenueType, BookingKind>> = {
  hotel: "room",
  restaurant: "table",
};

export function listOffers(
  venues: AccessibleVenue[],
  events: Pick<Event, "id" | "kind" | "title" | "venueId">[],
): Offer[] {
  const offers: Offer[] = [];
  for (const venue of venues.filter(({ isArchived }) => !isArchived)) {
    const kind = KINDS_BY_VENUE_TYPE[venue.type];
    if (kind) offers.push({ id: venue.id, kind, name: venue.name });
    for (const event of events.filter(({ venueId }) => venueId === venue.id)) {
      offers.push({ id: event.id, kind: event.kind, name: `${event.title} · ${venue.name}` });
    }
  }
  return offers;
}

export function listOfferKinds(offers: Offer[]): BookingKind[] {
  return zBookingKind.options.filter(kind => offers.some(offer => offer.kind === kind));
}

/** Chooses an offer only if it is the single one of `kind`. */
export function getDefaultChoice(kind: BookingKind, offers: Offer[]): OfferChoice {
  const [firstOffer, secondOffer] = offers.filter(offer => offer.kind === kind);
  return { kind, offerId: firstOffer && !secondOffer ? firstOffer.id : null };
}
