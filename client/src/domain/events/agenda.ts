import type { EventCategory, Programme } from "@meltem/api-client";
import { addDays, getWeekStart, type IsoDate } from "../time";
import { isChildrenOnly } from "./ageRange";
import { type EventListing, sortByNextSession } from "./listings";
import { type DateSpan, isDateInSpan } from "./sessions";

/** The shortcuts are resolved on each use, so they stay right after midnight. */
export type DateFilter = "today" | "weekend" | Partial<DateSpan>;

export interface AgendaFilters {
  dates: DateFilter;
  categories: EventCategory[];
}

export type AgendaItem =
  | { type: "day"; id: string; date: IsoDate; programmes: Programme[] }
  | { type: "kidsHeading"; id: string }
  /** `listing` has only that day's sessions. */
  | { type: "event"; id: string; listing: EventListing };

export const EMPTY_AGENDA_FILTERS: AgendaFilters = { dates: {}, categories: [] };

const SATURDAY_OFFSET_DAYS = 5;

/** Undefined if `filter` selects no dates. A range without an end is its first day. */
export function resolveDateFilter(filter: DateFilter, today: IsoDate): DateSpan | undefined {
  if (filter === "today") return { startDate: today, endDate: today };
  if (filter === "weekend") {
    const saturday = addDays(getWeekStart(today), SATURDAY_OFFSET_DAYS);
    return { startDate: today > saturday ? today : saturday, endDate: addDays(saturday, 1) };
  }
  if (!filter.startDate) return undefined;
  return { startDate: filter.startDate, endDate: filter.endDate ?? filter.startDate };
}

/** Packages and boats are not part of the calendar. No `categories` means all of them. */
export function filterByCategory(
  listings: EventListing[],
  categories: EventCategory[],
): EventListing[] {
  return listings
    .filter(({ event }) => event.kind === "event")
    .filter(
      ({ event }) => categories.length === 0 || categories.some(value => value === event.category),
    );
}

function groupByDate(
  listings: EventListing[],
  span: DateSpan | undefined,
): Map<IsoDate, EventListing[]> {
  const listingsByDate = new Map<IsoDate, EventListing[]>();

  for (const listing of listings) {
    for (const session of listing.sessions) {
      if (span && !isDateInSpan(session.date, span)) continue;
      const dayListings = listingsByDate.get(session.date) ?? [];
      const lastListing = dayListings.at(-1);
      if (lastListing?.id === listing.id) lastListing.sessions.push(session);
      else dayListings.push({ ...listing, sessions: [session] });
      listingsByDate.set(session.date, dayListings);
    }
  }
  return listingsByDate;
}

function createEventItems(date: IsoDate, listings: EventListing[]): AgendaItem[] {
  return sortByNextSession(listings).map(listing => ({
    type: "event",
    id: `${date}/${listing.id}`,
    listing,
  }));
}

// Children's sessions repeat daily, so they come after the day's other events.
function createDayItems(
  date: IsoDate,
  listings: EventListing[],
  programmes: Programme[],
): AgendaItem[] {
  const kidsListings = listings.filter(({ event }) => isChildrenOnly(event));
  const otherListings = listings.filter(({ event }) => !isChildrenOnly(event));
  const items: AgendaItem[] = [
    {
      type: "day",
      id: date,
      date,
      programmes: programmes.filter(programme => isDateInSpan(date, programme)),
    },
    ...createEventItems(date, otherListings),
  ];
  if (kidsListings.length > 0 && otherListings.length > 0)
    items.push({ type: "kidsHeading", id: `${date}/kids` });
  return [...items, ...createEventItems(date, kidsListings)];
}

/** A flat list: each day that has sessions, followed by its events. */
export function createAgenda(
  listings: EventListing[],
  programmes: Programme[],
  span: DateSpan | undefined,
): AgendaItem[] {
  return [...groupByDate(listings, span)]
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? -1 : 1))
    .flatMap(([date, dayListings]) => createDayItems(date, dayListings, programmes));
}
