import { and, eq } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { roomNights } from "../../src/database/schema/rooms.js";
import { RoomAvailabilityService } from "../../src/rooms/room-availability.service.js";
import { createOpenRoomType } from "../support/booking-requests.js";
import { createRoomNights, createRoomType, createVenue } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();
const STAY = { checkIn: "2027-06-10", checkOut: "2027-06-12", adults: 2, children: 0 };

function requestAvailability(query: object = {}) {
  return server
    .createClient()
    .get("/rooms/availability")
    .query({ ...STAY, ...query });
}

function updateNight(
  roomTypeId: string,
  date: string,
  values: Partial<typeof roomNights.$inferInsert>,
) {
  return server.database
    .update(roomNights)
    .set(values)
    .where(and(eq(roomNights.roomTypeId, roomTypeId), eq(roomNights.date, date)));
}

describe("GET /rooms/availability", () => {
  it("sums dated and default rates exactly", async () => {
    const roomType = await createOpenRoomType(server, { nightlyRate: "6000.10" });
    await updateNight(roomType.id, "2027-06-11", { rate: "8500.20" });

    const { body } = await requestAvailability().expect(200);

    expect(body).toMatchObject([
      {
        roomType: { id: roomType.id },
        nights: [
          { date: "2027-06-10", rate: "6000.10" },
          { date: "2027-06-11", rate: "8500.20" },
        ],
        totalPrice: "14500.30",
      },
    ]);
  });

  it("reports the lowest free count of the nights", async () => {
    const roomType = await createRoomType(server);
    await createRoomNights(server, roomType.id, { capacity: 5 });
    await updateNight(roomType.id, "2027-06-11", { bookedCount: 3 });

    const { body } = await requestAvailability();

    expect(body).toMatchObject([{ availableCount: 2 }]);
  });

  it("lists every hotel, cheapest first, without venueId", async () => {
    const suite = await createOpenRoomType(server, { nightlyRate: "12000.00" });
    const room = await createOpenRoomType(server, { nightlyRate: "4000.00" });

    const { body } = await requestAvailability();

    expect(body).toMatchObject([{ roomType: { id: room.id } }, { roomType: { id: suite.id } }]);
  });

  it("lists only the hotel of venueId", async () => {
    const roomType = await createOpenRoomType(server);
    await createOpenRoomType(server);

    const { body } = await requestAvailability({ venueId: roomType.venueId });

    expect(body).toMatchObject([{ roomType: { id: roomType.id } }]);
  });

  it("translates the room type", async () => {
    await createOpenRoomType(server);

    const { body } = await requestAvailability().set("Accept-Language", "tr");

    expect(body).toMatchObject([{ roomType: { name: "Rıhtım Odası" } }]);
  });

  it("counts children against maxGuests", async () => {
    await createOpenRoomType(server, { maxGuests: 2 });

    await requestAvailability({ adults: 2, children: 1 }).expect(200, []);
  });

  it("omits a room type with one full night", async () => {
    const roomType = await createOpenRoomType(server);
    await updateNight(roomType.id, "2027-06-11", { bookedCount: 1 });

    await requestAvailability().expect(200, []);
  });

  it("omits a room type with one night without inventory", async () => {
    const roomType = await createRoomType(server);
    await createRoomNights(server, roomType.id, { endDate: "2027-06-11" });

    await requestAvailability().expect(200, []);
  });

  it("needs no inventory on the check-out date", async () => {
    const roomType = await createRoomType(server);
    await createRoomNights(server, roomType.id, { endDate: "2027-06-12" });

    const { body } = await requestAvailability();

    expect(body).toHaveLength(1);
  });

  it("omits an archived room type", async () => {
    await createOpenRoomType(server, { archivedAt: new Date() });

    await requestAvailability().expect(200, []);
  });

  it.each([
    ["archived", { archivedAt: new Date() }],
    ["not bookable", { bookable: false }],
  ])("omits a hotel that is %s", async (_, overrides) => {
    const hotel = await createVenue(server, { type: "hotel", ...overrides });
    await createOpenRoomType(server, { venueId: hotel.id });

    await requestAvailability().expect(200, []);
  });

  it.each([
    ["check-out equal to check-in", "2027-06-10", "2027-06-10"],
    ["check-out before check-in", "2027-06-10", "2027-06-09"],
    ["31 nights", "2027-06-10", "2027-07-11"],
    ["check-in yesterday", "2027-05-31", "2027-06-02"],
    ["check-in 366 days ahead", "2028-06-01", "2028-06-02"],
  ])("refuses %s", async (_, checkIn, checkOut) => {
    const { body } = await requestAvailability({ checkIn, checkOut });

    expect(body).toMatchObject({ status: 422, code: "invalid_stay_dates" });
  });

  it.each([
    ["30 nights", "2027-06-10", "2027-07-10"],
    ["check-in today", "2027-06-01", "2027-06-02"],
    ["check-in 365 days ahead", "2028-05-31", "2028-06-01"],
  ])("accepts %s", async (_, checkIn, checkOut) => {
    await requestAvailability({ checkIn, checkOut }).expect(200);
  });

  it("takes today's date from Istanbul, not from UTC", async () => {
    vi.setSystemTime("2027-06-10T21:00:00Z");

    await requestAvailability({ checkIn: "2027-06-10" }).expect(422);
  });

  it.each([{ checkIn: "2028-02-30" }, { adults: 0 }, { adults: "two" }, { children: 1e12 }])(
    "answers 400 to %o",
    async query => {
      await requestAvailability(query).expect(400);
    },
  );
});

describe("availability for a booking that is being changed", () => {
  function listWithHeldNight(roomTypeId: string) {
    const heldNights = [{ roomTypeId, date: "2027-06-10", rate: "5000.00" }];
    return server.app.get(RoomAvailabilityService).listAvailability(STAY, "en", heldNights);
  }

  it("counts a held night as free", async () => {
    const roomType = await createOpenRoomType(server);
    await updateNight(roomType.id, "2027-06-10", { bookedCount: 1 });

    expect(await listWithHeldNight(roomType.id)).toMatchObject([{ availableCount: 1 }]);
  });

  it("keeps a held night's rate for its own room type only", async () => {
    const heldRoomType = await createOpenRoomType(server);
    await createOpenRoomType(server, { venueId: heldRoomType.venueId });

    expect(await listWithHeldNight(heldRoomType.id)).toMatchObject([
      { roomType: { id: heldRoomType.id }, totalPrice: "11000.00" },
      { totalPrice: "12000.00" },
    ]);
  });
});
