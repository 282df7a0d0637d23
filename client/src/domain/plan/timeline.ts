import type { Booking, Event, Photo, PlanItem, Venue } from "@meltem/api-client";
import type { FindWalk, Walk } from "../routing/walk";
import { getMinutesBetween, type IsoDate } from "../time";
import { isItemActive, isOnAnotherDate } from "./dates";
import { areOverlapping, isFlexible } from "./items";
import { isClosedDuring } from "./visitTimes";

/** What a stop shows of a booking, whether it is made already or only suggested. */
type StopReservation = Pick<Booking, "guests" | "children" | "meal">;

type StopProblem = "cancelled" | "moved" | "overlap" | "unlisted" | "closed";

/** The way from one stop to the next. */
export interface Leg {
  from: Venue;
  to: Venue;
  walk: Walk;
  /** Negative if the two stops overlap. */
  gapMinutes: number;
}

export interface TimelineStop {
  item: PlanItem;
  /** Undefined once the catalogue no longer has it. */
  venue: Venue | undefined;
  event: Event | undefined;
  reservation: StopReservation | undefined;
  problem?: StopProblem;
  /** To the next active stop. */
  leg?: Leg;
}

export interface TimelineSources {
  venues: Venue[];
  events: Event[];
  bookings: Booking[];
  findWalk: FindWalk;
}

type LegSources = Pick<TimelineSources, "venues" | "findWalk">;

export function findLeg(
  item: PlanItem,
  nextItem: PlanItem,
  { venues, findWalk }: LegSources,
): Leg | undefined {
  const from = venues.find(({ id }) => id === item.hostVenueId);
  const to = venues.find(({ id }) => id === nextItem.hostVenueId);
  if (!from || !to || from === to) return undefined;
  const gapMinutes = getMinutesBetween(item.endTime, nextItem.startTime);
  return { from, to, gapMinutes, walk: findWalk(from, to, item.endTime) };
}

export function getLegMinutes(leg: Leg | undefined): number {
  return leg?.walk.status === "found" ? leg.walk.minutes : 0;
}

/** An overlap has its own warning, so it does not count. */
export function isGapTooShort(leg: Leg): boolean {
  return leg.gapMinutes >= 0 && leg.gapMinutes < getLegMinutes(leg);
}

/** A stop on its own, without what depends on the rest of the day. */
export function createStop(item: PlanItem, sources: TimelineSources): TimelineStop {
  return {
    item,
    venue: sources.venues.find(({ id }) => id === item.hostVenueId),
    event: sources.events.find(({ id }) => id === item.eventId),
    reservation: sources.bookings.find(({ id }) => id === item.bookingId),
  };
}

/** `items` must be in order of start. */
export function buildTimeline(
  date: IsoDate,
  items: PlanItem[],
  sources: TimelineSources,
): TimelineStop[] {
  function findProblem({ item, venue }: TimelineStop): StopProblem | undefined {
    if (item.cancelled) return "cancelled";
    if (isOnAnotherDate(item, date)) return "moved";
    if (items.some(otherItem => areOverlapping(item, otherItem))) return "overlap";
    // The list of venues is empty until it has loaded.
    if (!venue && !item.bookingId && sources.venues.length > 0) return "unlisted";
    return venue && isFlexible(item) && isClosedDuring(venue, item) ? "closed" : undefined;
  }

  return items.map((item, index) => {
    const stop = createStop(item, sources);
    const nextItem = items.slice(index + 1).find(laterItem => isItemActive(laterItem, date));
    return {
      ...stop,
      problem: findProblem(stop),
      leg: nextItem && isItemActive(item, date) ? findLeg(item, nextItem, sources) : undefined,
    };
  });
}

export function getStopPhoto({
  event,
  venue,
}: {
  event?: Event;
  venue?: Venue;
}): Photo | undefined {
  return event?.photos[0] ?? venue?.photos[0];
}

export function isStopActive({ problem }: TimelineStop): boolean {
  return problem !== "cancelled" && problem !== "moved";
}

export function sumWalkMinutes(stops: TimelineStop[]): number {
  return stops.reduce((sum, stop) => sum + getLegMinutes(stop.leg), 0);
}

/** The stop in progress, or else the next to start. */
export function findCurrentStop(stops: TimelineStop[], now: Date): TimelineStop | undefined {
  return stops.find(stop => isStopActive(stop) && new Date(stop.item.endTime) > now);
}

/** The stops that get a numbered pin, in order. */
export function listMappedStops(stops: TimelineStop[]): (TimelineStop & { venue: Venue })[] {
  return stops
    .filter(isStopActive)
    .flatMap(({ venue, ...stop }) => (venue ? { ...stop, venue } : []));
}
