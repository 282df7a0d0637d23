import { addHours } from "date-fns/addHours";
import { listDates, toInstant } from "../../src/common/istanbul-time.js";
import { type Database, getOnlyRow } from "../../src/database/database.js";
import { amenities } from "../../src/database/schema/amenities.js";
import { eventSessions, events } from "../../src/database/schema/events.js";
import { roomNights, roomTypes } from "../../src/database/schema/rooms.js";
import { tableSlots } from "../../src/database/schema/tables.js";
import { venues } from "../../src/database/schema/venues.js";

// Each factory inserts one valid row, and its parent unless `overrides` names one.

interface Context {
  database: Database;
}

const LOCATION = {
  lat: 37.104,
  lon: 27.284,
  locationName: { en: "West Quay", tr: "Batı Rıhtımı" },
};

export async function createVenue(
  { database }: Context,
  overrides: Partial<typeof venues.$inferInsert> = {},
) {
  const rows = await database
    .insert(venues)
    .values({
      type: "restaurant",
      name: { en: "Harbour House", tr: "Liman Evi" },
      description: { en: "By the water.", tr: "Deniz kenarında." },
      phone: "+902520000001",
      email: "venue@meltem.example",
      bookable: true,
      ...LOCATION,
      ...overrides,
    })
    .returning();
  return getOnlyRow(rows);
}

export async function createAmenity(
  { database }: Context,
  overrides: Partial<typeof amenities.$inferInsert> = {},
) {
  const rows = await database
    .insert(amenities)
    .values({
      kind: "info",
      title: { en: "Information desk", tr: "Danışma" },
      hours: { en: "Always open", tr: "Her zaman açık" },
      note: { en: "By the gate.", tr: "Kapının yanında." },
      ...LOCATION,
      ...overrides,
    })
    .returning();
  return getOnlyRow(rows);
}

export async function createRoomType(
  context: Context,
  overrides: Partial<typeof roomTypes.$inferInsert> = {},
) {
  const venueId = overrides.venueId ?? (await createVenue(context, { type: "hotel" })).id;
  const rows = await context.database
    .insert(roomTypes)
    .values({
      venueId,
      kind: "room",
      name: { en: "Quay Room", tr: "Rıhtım Odası" },
      description: { en: "A double room.", tr: "Çift kişilik oda." },
      view: { en: "Sea", tr: "Deniz" },
      maxGuests: 2,
      sizeM2: 30,
      nightlyRate: "6000.00",
      ...overrides,
    })
    .returning();
  return getOnlyRow(rows);
}

/** Opens the nights from `startDate` up to, but not including, `endDate`. */
export async function createRoomNights(
  { database }: Context,
  roomTypeId: string,
  options: { startDate?: string; endDate?: string; capacity?: number; rate?: string } = {},
) {
  const { startDate = "2027-06-01", endDate = "2027-08-01", capacity = 1, rate } = options;
  await database
    .insert(roomNights)
    .values(listDates(startDate, endDate).map(date => ({ roomTypeId, date, capacity, rate })));
}

export async function createTableSlot(
  context: Context,
  overrides: Partial<typeof tableSlots.$inferInsert> = {},
) {
  const { date = "2027-06-12", time = "19:30", startsAt = toInstant(date, time) } = overrides;
  const venueId = overrides.venueId ?? (await createVenue(context)).id;
  const rows = await context.database
    .insert(tableSlots)
    .values({
      venueId,
      date,
      time,
      meal: "dinner",
      startsAt,
      endsAt: addHours(startsAt, 2),
      capacity: 10,
      ...overrides,
    })
    .returning();
  return getOnlyRow(rows);
}

export async function createEvent(
  context: Context,
  overrides: Partial<typeof events.$inferInsert> = {},
) {
  const { kind = "event" } = overrides;
  const venueId =
    overrides.venueId ?? (await createVenue(context, { type: "attraction", bookable: false })).id;
  const rows = await context.database
    .insert(events)
    .values({
      venueId,
      kind,
      category: kind === "event" ? "concert" : null,
      title: { en: "Evening Concert", tr: "Akşam Konseri" },
      description: { en: "Live music.", tr: "Canlı müzik." },
      priceNote: { en: "₺500, paid at the venue", tr: "₺500, mekânda ödenir" },
      ...overrides,
    })
    .returning();
  return getOnlyRow(rows);
}

export async function createEventSession(
  context: Context,
  overrides: Partial<typeof eventSessions.$inferInsert> = {},
) {
  const { startsAt = toInstant("2027-06-12", "21:00") } = overrides;
  const eventId = overrides.eventId ?? (await createEvent(context)).id;
  const rows = await context.database
    .insert(eventSessions)
    .values({ eventId, startsAt, endsAt: addHours(startsAt, 2), capacity: 10, ...overrides })
    .returning();
  return getOnlyRow(rows);
}
