import { tableSchedules } from "../../src/database/schema/tables.js";
import { type OpeningException, venues } from "../../src/database/schema/venues.js";
import { DEMO_VENUES } from "../demo/catalogue.js";
import type { DemoVenue } from "../demo/demo-types.js";
import { venueLocations } from "../site-map/locations.js";
import {
  createPhoneNumber,
  getCreatedAt,
  getPhotos,
  getVenueId,
  type SeedContext,
} from "./seed-context.js";

const FIRST_VENUE_LINE_NUMBER = 101;

export async function seedVenues(context: SeedContext): Promise<void> {
  const venueRows = DEMO_VENUES.map((venue, index) => ({
    ...venue,
    ...venueLocations[venue.key],
    id: getVenueId(context, venue.key),
    phone: createPhoneNumber(FIRST_VENUE_LINE_NUMBER + index),
    email: `${venue.key.toLowerCase()}@meltem.example`,
    photos: getPhotos(context, venue.photoNames),
    openingExceptions: listOpeningExceptions(venue, context.today),
    createdAt: getCreatedAt(context, index),
  }));
  await context.transaction.insert(venues).values(venueRows);

  const scheduleRows = venueRows.flatMap(
    venue => venue.tableSchedules?.map(schedule => ({ ...schedule, venueId: venue.id })) ?? [],
  );
  await context.transaction.insert(tableSchedules).values(scheduleRows);
}

/** In date order, and one per date: on some seed dates, two holidays coincide. */
function listOpeningExceptions(venue: DemoVenue, today: string): OpeningException[] {
  const exceptionsByDate = new Map<string, OpeningException>();
  for (const { holiday, periods } of venue.holidayHours ?? []) {
    const date = holiday.getDate(today);
    exceptionsByDate.set(date, { date, label: holiday.label, periods });
  }
  return [...exceptionsByDate.values()].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
}
