import type { BookingKind, BookingLimits, Event } from "@meltem/api-client";

/** The bound of the room availability query. Each room type has its own, lower limit. */
const MAX_ROOM_GUESTS = 20;

export interface Party {
  /** Children included. */
  guests: number;
  children: number;
  /** Null for an age that has not been chosen yet. */
  childAges: (number | null)[];
}

export interface PartyRules {
  maxGuests: number;
  minAdults: number;
  isChildrenOnly: boolean;
  /** Inclusive, in years. Null where ages are not asked. */
  ageRange: { min: number; max: number } | null;
}

export function getPartyRules(
  kind: BookingKind,
  event: Pick<Event, "category" | "ageMin" | "ageMax"> | undefined,
  limits: Pick<BookingLimits, "maxTablePartySize" | "maxSessionGuests" | "maxChildAgeYears">,
): PartyRules {
  if (kind === "room" || kind === "table") {
    const maxGuests = kind === "room" ? MAX_ROOM_GUESTS : limits.maxTablePartySize;
    return { maxGuests, minAdults: kind === "room" ? 1 : 0, isChildrenOnly: false, ageRange: null };
  }
  const hasAgeRange = event && (event.ageMin !== null || event.ageMax !== null);
  return {
    maxGuests: limits.maxSessionGuests,
    minAdults: 0,
    isChildrenOnly: event?.category === "kids",
    ageRange: hasAgeRange
      ? { min: event.ageMin ?? 0, max: event.ageMax ?? limits.maxChildAgeYears }
      : null,
  };
}

/** The party nearest to `party` that `rules` allow. An age outside the range is cleared. */
export function clampParty(party: Party, rules: PartyRules): Party {
  const { maxGuests, minAdults, isChildrenOnly, ageRange } = rules;
  const guests = Math.min(Math.max(party.guests, 1), maxGuests);
  const children = isChildrenOnly ? guests : Math.min(party.children, guests - minAdults);
  if (!ageRange) return { guests, children, childAges: [] };

  const childAges = Array.from({ length: children }, (_, index) => {
    const age = party.childAges[index] ?? null;
    return age !== null && age >= ageRange.min && age <= ageRange.max ? age : null;
  });
  return { guests, children, childAges };
}
