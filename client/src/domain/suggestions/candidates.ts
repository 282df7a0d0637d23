import type { Event, SeatBookingRequest, Venue } from "@meltem/api-client";
import {
  admitsChildren,
  hasAgeRange,
  isAgeInRange,
  isChildrenOnly,
  isForFamilies,
  listParticipantAges,
} from "../events/ageRange";
import { isItemActive } from "../plan/dates";
import type { MinuteRange } from "../plan/minuteRange";
import { createInstant, MINUTE_MS } from "../time";
import { getActivityType, getSubjectId, getWalkInType } from "./stopTypes";
import { containsMinute, getMealTimes, WALK_IN_TIMES } from "./timetable";
import type { SuggestedStop, SuggestionCriteria, SuggestionInput } from "./types";

type ToRange = (times: { startsAt: string; endsAt: string }) => MinuteRange;

function isVenueSuitable(venue: Venue, criteria: SuggestionCriteria): boolean {
  if (criteria.childAges.length === 0) return true;
  const isChildFriendly = venue.type !== "bar" && venue.features.includes("childFriendly");
  return isChildFriendly && criteria.childAges.every(age => isAgeInRange(age, venue));
}

function isEventSuitable(event: Event, venue: Venue, criteria: SuggestionCriteria): boolean {
  if (criteria.stepFree && event.boat?.stepFreeBoarding === false) return false;
  if (criteria.childAges.length === 0) return !isForFamilies(event);
  if (hasAgeRange(event)) return admitsChildren(event, criteria.childAges);
  return isForFamilies(event) || event.kind === "boat" || isVenueSuitable(venue, criteria);
}

function createSessionRequest(
  event: Event,
  refId: string,
  { adultCount, childAges }: SuggestionCriteria,
): SeatBookingRequest {
  const participantAges = listParticipantAges(event, childAges);
  const children = participantAges.length;
  const guests = isChildrenOnly(event) ? children : adultCount + children;
  // Ages leave the phone only where the server checks them.
  return {
    kind: event.kind,
    refId,
    guests,
    children,
    childAges: hasAgeRange(event) ? participantAges : [],
  };
}

function listActivities(
  { criteria, now, limits, events, sessions }: SuggestionInput,
  venuesById: Map<string, Venue>,
  toRange: ToRange,
): SuggestedStop[] {
  const eventsById = new Map(events.map(event => [event.id, event]));

  return sessions.flatMap(session => {
    const event = eventsById.get(session.eventId);
    const venue = event && venuesById.get(event.venueId);
    if (!event || !venue || !isEventSuitable(event, venue, criteria)) return [];

    const type = getActivityType(event, venue);
    const request = createSessionRequest(event, session.id, criteria);
    const hasCapacity =
      request.guests <= Math.min(session.remainingCapacity, limits.maxSessionGuests);
    if (!type || !hasCapacity || Date.parse(session.startsAt) <= now.getTime()) return [];
    return { id: session.id, type, venue, event, request, ...toRange(session) };
  });
}

function listMeals(
  { criteria, now, limits, slots }: SuggestionInput,
  venuesById: Map<string, Venue>,
  toRange: ToRange,
): SuggestedStop[] {
  const children = criteria.childAges.length;
  const guests = criteria.adultCount + children;
  const earliestStartMs = now.getTime() + limits.minTableLeadMinutes * MINUTE_MS;

  return slots.flatMap(slot => {
    const { id, meal } = slot;
    const venue = venuesById.get(slot.venueId);
    const hasCapacity = guests <= Math.min(slot.remainingCapacity, limits.maxTablePartySize);
    if (!venue || !hasCapacity || !isVenueSuitable(venue, criteria)) return [];

    const type = meal === "brunch" ? "lunch" : meal;
    const range = toRange(slot);
    const isMealtime = containsMinute(getMealTimes(type, children > 0).starts, range.startMinute);
    if (!isMealtime || Date.parse(slot.startsAt) < earliestStartMs) return [];
    const request: SeatBookingRequest = { kind: "table", refId: id, guests, children };
    return { id, type, venue, meal, request, ...range };
  });
}

function listWalkIns(criteria: SuggestionCriteria, venues: Venue[]): SuggestedStop[] {
  return venues.flatMap(venue => {
    const type = getWalkInType(venue);
    if (!type || !isVenueSuitable(venue, criteria)) return [];
    return { id: venue.id, type, venue, ...WALK_IN_TIMES[type] };
  });
}

/**
 * Everything that is free for the party, suits it, and is not in the day already.
 * A walk-in's range is when it may take place; `fitStop` gives it its times.
 */
export function listCandidates(input: SuggestionInput): SuggestedStop[] {
  const { criteria, existingItems } = input;
  const venues = input.venues.filter(
    venue => !criteria.stepFree || venue.features.includes("stepFree"),
  );
  const venuesById = new Map(venues.map(venue => [venue.id, venue]));
  const existingSubjectIds = new Set(
    existingItems
      .filter(item => isItemActive(item, criteria.date))
      .map(item => item.eventId ?? item.hostVenueId),
  );

  // Midnight is computed once, since a day can have thousands of table slots.
  const midnightMs = createInstant(criteria.date, "00:00").getTime();
  const toRange: ToRange = ({ startsAt, endsAt }) => ({
    startMinute: (Date.parse(startsAt) - midnightMs) / MINUTE_MS,
    endMinute: (Date.parse(endsAt) - midnightMs) / MINUTE_MS,
  });

  return [
    ...listActivities(input, venuesById, toRange),
    ...listMeals(input, venuesById, toRange),
    ...listWalkIns(criteria, venues),
  ].filter(candidate => !existingSubjectIds.has(getSubjectId(candidate)));
}
