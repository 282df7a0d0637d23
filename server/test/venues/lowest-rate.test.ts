import { describe, expect, it } from "vitest";
import { roomNights } from "../../src/database/schema/rooms.js";
import { fetchCatalogue } from "../support/catalogue.js";
import { createRoomNights, createRoomType, createVenue } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

/** Opens one night at the default 6000, and one at 4000 with `overrides`. */
async function createDiscountedNight(overrides: Partial<typeof roomNights.$inferInsert>) {
  const { id: roomTypeId } = await createRoomType(server, { nightlyRate: "6000" });
  await server.database.insert(roomNights).values([
    { roomTypeId, date: "2027-07-01", capacity: 1 },
    { roomTypeId, date: "2027-07-02", capacity: 1, rate: "4000", ...overrides },
  ]);
}

async function fetchLowestRate() {
  const [venue] = await fetchCatalogue(server, "/venues");
  return venue.hotel.lowestRate;
}

describe("a hotel's lowestRate", () => {
  it.each([
    ["tonight", "2027-06-01"],
    ["the last bookable check-in date", "2028-05-31"],
  ])("counts the dated rate of %s", async (_name, date) => {
    await createDiscountedNight({ date });

    expect(await fetchLowestRate()).toBe("4000.00");
  });

  it.each([
    ["past", { date: "2027-05-31" }],
    ["over 365 days ahead", { date: "2028-06-01" }],
    ["closed", { capacity: 0 }],
    ["sold out", { bookedCount: 1 }],
  ])("ignores a night that is %s", async (_name, overrides) => {
    await createDiscountedNight(overrides);

    expect(await fetchLowestRate()).toBe("6000.00");
  });

  it("ignores a default rate that no open night has", async () => {
    const roomType = await createRoomType(server, { nightlyRate: "6000" });
    await createRoomNights(server, roomType.id, { rate: "7500" });

    expect(await fetchLowestRate()).toBe("7500.00");
  });

  it("is null when only an archived room type has open nights", async () => {
    const roomType = await createRoomType(server, { archivedAt: new Date() });
    await createRoomNights(server, roomType.id);

    expect(await fetchLowestRate()).toBeNull();
  });

  it("is null when the hotel takes no bookings", async () => {
    const hotel = await createVenue(server, { type: "hotel", bookable: false });
    const roomType = await createRoomType(server, { venueId: hotel.id });
    await createRoomNights(server, roomType.id);

    expect(await fetchLowestRate()).toBeNull();
  });
});
