import { eq, ne } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { seedDatabase } from "../../dev/seed/seed-database.js";
import { toIstanbulDate } from "../../src/common/istanbul-time.js";
import { amenityKindEnum } from "../../src/database/schema/amenities.js";
import { events, eventSessions } from "../../src/database/schema/events.js";
import { siteMaps } from "../../src/database/schema/site-map.js";
import { roomNights } from "../../src/database/schema/rooms.js";
import { staffMembers } from "../../src/database/schema/staff.js";
import { tableSlots } from "../../src/database/schema/tables.js";
import { venues } from "../../src/database/schema/venues.js";
import { MapImportService } from "../../src/site-map/import/map-import.service.js";
import { listCapacityMismatches } from "../support/capacity-invariant.js";
import { fetchCatalogue } from "../support/catalogue.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

/** The number of a catalogue route's items with each value of `field`. */
async function countByField(path: string, field: string) {
  const counts: Record<string, number> = {};
  for (const item of await fetchCatalogue(server, path)) {
    counts[item[field]] = (counts[item[field]] ?? 0) + 1;
  }
  return counts;
}

async function countDaysWithAdultEvents() {
  const sessions = await server.database
    .select({ startsAt: eventSessions.startsAt })
    .from(eventSessions)
    .innerJoin(events, eq(events.id, eventSessions.eventId))
    .where(ne(events.category, "kids"));
  return new Set(sessions.map(session => toIstanbulDate(session.startsAt))).size;
}

function countSoldOutSessions() {
  return server.database.$count(
    eventSessions,
    eq(eventSessions.bookedCount, eventSessions.capacity),
  );
}

describe("seedDatabase", () => {
  it("stores the whole demo catalogue", async () => {
    await seedDatabase(server.app);

    expect(await countByField("/venues", "type")).toEqual({
      hotel: 3,
      restaurant: 18,
      bar: 3,
      cafe: 6,
      shop: 12,
      family: 4,
      boat: 2,
      attraction: 6,
      residence: 3,
    });
    expect(await countByField("/events", "kind")).toEqual({ event: 23, package: 3, boat: 5 });
    expect(await countByField("/events", "category")).toMatchObject({
      concert: 4,
      cinema: 1,
      art: 4,
      theatre: 1,
      kids: 6,
      sport: 4,
      wellness: 3,
    });
    expect(Object.keys(await countByField("/amenities", "kind"))).toHaveLength(
      amenityKindEnum.enumValues.length,
    );
    expect(await fetchCatalogue(server, "/programmes")).toHaveLength(4);
    expect(await fetchCatalogue(server, "/articles")).toHaveLength(5);
    expect(await server.database.$count(staffMembers)).toBe(4);
  });

  it("stores availability whose booked counts match the demo bookings", async () => {
    await seedDatabase(server.app);

    expect(await server.database.$count(roomNights)).toBe(8 * 548);
    expect(await countDaysWithAdultEvents()).toBe(90);
    expect(await countSoldOutSessions()).toBe(1);
    expect(await listCapacityMismatches(server.database)).toEqual([]);
  });

  it("completes an interrupted seed without repeating the catalogue", async () => {
    vi.spyOn(server.app.get(MapImportService), "applyImport").mockRejectedValueOnce(
      new Error("Interrupted"),
    );
    await expect(seedDatabase(server.app)).rejects.toThrow("Interrupted");
    const venueCount = await server.database.$count(venues);

    await seedDatabase(server.app);

    expect(await server.database.$count(venues)).toBe(venueCount);
    expect(await server.database.$count(siteMaps)).toBe(1);
    expect(await server.database.$count(tableSlots)).toBeGreaterThan(0);
  });
});
