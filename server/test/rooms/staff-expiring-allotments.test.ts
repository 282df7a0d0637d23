import { describe, expect, it } from "vitest";
import { createRoomNights, createRoomType, createVenue } from "../support/factories.js";
import { createStaff } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

/** Of a 30-night stay that starts 365 days after 1 June 2027. */
const LATEST_CHECK_OUT = "2028-06-30";

const server = setUpTestServer();

async function listExpiringAllotments() {
  const { client } = await createStaff(server, "administrator");
  return (await client.get("/staff/room-inventory/expiring").expect(200)).body;
}

describe("GET /staff/room-inventory/expiring", () => {
  it("lists an allotment that ends before the last bookable night", async () => {
    const { id: roomTypeId, venueId } = await createRoomType(server);
    await createRoomNights(server, roomTypeId, { endDate: "2028-06-29" });

    expect(await listExpiringAllotments()).toMatchObject([
      { roomTypeId, venueId, lastDate: "2028-06-28" },
    ]);
  });

  it.each([1, 0])(
    "omits an allotment of %i that covers the last bookable night",
    async capacity => {
      const { id } = await createRoomType(server);
      await createRoomNights(server, id, { endDate: LATEST_CHECK_OUT, capacity });

      expect(await listExpiringAllotments()).toEqual([]);
    },
  );

  it.each([
    ["only past nights", { startDate: "2027-05-01", endDate: "2027-06-01" }],
    ["only rates", { endDate: LATEST_CHECK_OUT, capacity: 0, rate: "7000" }],
  ])("gives no last date to a room type with %s", async (_variant, nights) => {
    const { id } = await createRoomType(server);
    await createRoomNights(server, id, nights);

    expect(await listExpiringAllotments()).toMatchObject([{ lastDate: null }]);
  });

  it("omits an archived room type", async () => {
    await createRoomType(server, { archivedAt: new Date() });

    expect(await listExpiringAllotments()).toEqual([]);
  });

  it("omits the room types of an archived hotel", async () => {
    const hotel = await createVenue(server, { type: "hotel", archivedAt: new Date() });
    await createRoomType(server, { venueId: hotel.id });

    expect(await listExpiringAllotments()).toEqual([]);
  });
});
