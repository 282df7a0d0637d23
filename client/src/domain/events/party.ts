import type { Booking, Event, SeatBookingRequest } from "@meltem/api-client";
import {
  type ChildAge,
  hasAgeRange,
  isAgeInRange,
  isChildrenOnly,
  isForFamilies,
} from "./ageRange";
import { isSoldOut, lacksCapacity, type ScheduledSession } from "./sessions";

export interface Party {
  adultCount: number;
  /** One item per child. The ages are asked for only where the event has an age range. */
  childAges: ChildAge[];
}

type SelectionProblem =
  "noSession" | "soldOut" | "insufficientCapacity" | "ageOutOfRange" | "missingAge";

const DEFAULT_ADULT_COUNT = 2;

export function countGuests({ adultCount, childAges }: Party): number {
  return adultCount + childAges.length;
}

export function listKnownAges({ childAges }: Party): number[] {
  return childAges.filter(age => age !== null);
}

function listInitialAges(event: Event, savedAges: number[]): ChildAge[] {
  if (savedAges.length === 0) return [null];
  const admittedAges = savedAges.filter(age => isAgeInRange(age, event));
  return admittedAges.length > 0 ? admittedAges : savedAges;
}

/** A family activity starts with the saved children who fit it, or with all of them if none does. */
export function createInitialParty(
  event: Event,
  savedAges: number[],
  maxGuestCount: number,
): Party {
  const adultCount = isChildrenOnly(event) ? 0 : DEFAULT_ADULT_COUNT;
  const childAges = isForFamilies(event) ? listInitialAges(event, savedAges) : [];
  return { adultCount, childAges: childAges.slice(0, maxGuestCount - adultCount) };
}

export function getBookedParty({ guests, children, childAges }: Booking): Party {
  return {
    adultCount: guests - children,
    childAges: resizeChildAges(childAges, children),
  };
}

/** Removes children from the end, or appends children of unknown age. */
export function resizeChildAges(childAges: ChildAge[], childCount: number): ChildAge[] {
  return Array.from({ length: childCount }, (_, index) => childAges[index] ?? null);
}

/** Why `party` cannot book `session`; undefined if it can. */
export function findSelectionProblem(
  event: Event,
  session: ScheduledSession | undefined,
  party: Party,
): SelectionProblem | undefined {
  if (!session) return "noSession";
  if (isSoldOut(session)) return "soldOut";
  if (lacksCapacity(session, countGuests(party))) return "insufficientCapacity";
  if (!hasAgeRange(event)) return undefined;
  if (listKnownAges(party).some(age => !isAgeInRange(age, event))) return "ageOutOfRange";
  return party.childAges.includes(null) ? "missingAge" : undefined;
}

export function createSessionRequest(
  event: Event,
  session: ScheduledSession,
  party: Party,
  note: string,
): SeatBookingRequest {
  return {
    kind: event.kind,
    refId: session.id,
    guests: countGuests(party),
    children: party.childAges.length,
    childAges: hasAgeRange(event) ? listKnownAges(party) : [],
    note: note.trim() || null,
  };
}
