import { describe, expect, it } from "vitest";
import { type Meal, tableSchedules } from "../../src/database/schema/tables.js";
import { createRoomType, createVenue } from "../support/factories.js";
import { fetchCatalogue } from "../support/catalogue.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function scheduleMeal(venueId: string, meal: Meal, weekday: number) {
  const hours = { firstTime: "10:00", lastTime: "11:00", intervalMinutes: 30, durationMinutes: 60 };
  await server.database
    .insert(tableSchedules)
    .values({ venueId, meal, weekday, capacity: 8, ...hours });
}

describe("GET /venues", () => {
  it("returns every text in Turkish when Accept-Language prefers it", async () => {
    await createVenue(server, {
      news: { en: "New menu", tr: "Yeni menü" },
      openingExceptions: [
        { date: "2027-10-29", label: { en: "Holiday", tr: "Bayram" }, periods: [] },
      ],
    });

    expect(await fetchCatalogue(server, "/venues", "tr-TR,en;q=0.8")).toMatchObject([
      {
        name: "Liman Evi",
        description: "Deniz kenarında.",
        locationName: "Batı Rıhtımı",
        news: "Yeni menü",
        openingExceptions: [{ date: "2027-10-29", label: "Bayram", periods: [] }],
      },
    ]);
  });

  it("returns English for an unsupported language", async () => {
    await createVenue(server);

    expect(await fetchCatalogue(server, "/venues", "de")).toMatchObject([
      { name: "Harbour House" },
    ]);
  });

  it("returns null for the details that a venue does not have", async () => {
    await createVenue(server);

    expect(await fetchCatalogue(server, "/venues")).toMatchObject([
      { news: null, priceLevel: null, mapNodeId: null, hotel: null, residence: null },
    ]);
  });

  it("leaves out an archived venue", async () => {
    await createVenue(server, { archivedAt: new Date() });

    expect(await fetchCatalogue(server, "/venues")).toEqual([]);
  });

  it("lists venues in order of creation", async () => {
    const newer = await createVenue(server, { createdAt: new Date("2027-02-01") });
    const older = await createVenue(server, { createdAt: new Date("2027-01-01") });

    expect(await fetchCatalogue(server, "/venues")).toMatchObject([
      { id: older.id },
      { id: newer.id },
    ]);
  });

  it("returns photo addresses relative to the API", async () => {
    await createVenue(server, { photos: [{ id: "photo-id", thumbhash: "hash" }] });

    const [venue] = await fetchCatalogue(server, "/venues");

    expect(venue.photos).toEqual([
      { url: "/photos/photo-id/full", listUrl: "/photos/photo-id/list", thumbhash: "hash" },
    ]);
  });

  it("lists each of a venue's own meals once, from breakfast to dinner", async () => {
    const venue = await createVenue(server);
    const otherVenue = await createVenue(server);
    await scheduleMeal(venue.id, "dinner", 1);
    await scheduleMeal(venue.id, "dinner", 2);
    await scheduleMeal(venue.id, "lunch", 2);
    await scheduleMeal(otherVenue.id, "brunch", 0);

    expect(await fetchCatalogue(server, "/venues")).toMatchObject([
      { meals: ["lunch", "dinner"] },
      { meals: ["brunch"] },
    ]);
  });

  it("gives a hotel its room types from the lowest rate up", async () => {
    const hotel = await createVenue(server, { type: "hotel", checkInTime: "14:00" });
    await createRoomType(server, { venueId: hotel.id, nightlyRate: "12000" });
    await createRoomType(server, { venueId: hotel.id, nightlyRate: "8500.50" });

    const [venue] = await fetchCatalogue(server, "/venues");

    expect(venue.hotel).toMatchObject({
      checkInTime: "14:00",
      checkOutTime: "12:00",
      roomTypes: [{ name: "Quay Room", nightlyRate: "8500.50" }, { nightlyRate: "12000.00" }],
    });
  });

  it("gives a hotel no rate when its only room type is archived", async () => {
    await createRoomType(server, { archivedAt: new Date() });

    const [venue] = await fetchCatalogue(server, "/venues");

    expect(venue.hotel).toMatchObject({ lowestRate: null, roomTypes: [] });
  });

  it("localises a residence's features", async () => {
    const features = [{ en: "Pool", tr: "Havuz" }];
    await createVenue(server, {
      type: "residence",
      residence: { sizeM2: 120, bedrooms: 2, bathrooms: 1, features },
    });

    const [venue] = await fetchCatalogue(server, "/venues", "tr");

    expect(venue.residence).toEqual({
      sizeM2: 120,
      bedrooms: 2,
      bathrooms: 1,
      features: ["Havuz"],
    });
  });

  it("answers 304 to the ETag of an unchanged list", async () => {
    await createVenue(server);
    const first = await server.createClient().get("/venues");

    const second = await server
      .createClient()
      .get("/venues")
      .set("If-None-Match", String(first.headers.etag));

    expect(second.status).toBe(304);
  });
});
