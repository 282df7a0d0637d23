import { describe, expect, it } from "vitest";
import { roomNights } from "../../src/database/schema/rooms.js";
import {
  bookAsNewVisitor,
  buildProblem,
  buildStayRequest,
  createOpenRoomType,
  listBookedDates,
} from "../support/booking-requests.js";
import { listCapacityMismatches } from "../support/capacity-invariant.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function bookStay(overrides: object = {}) {
  const roomType = await createOpenRoomType(server);
  return { roomType, ...(await bookAsNewVisitor(server, buildStayRequest(roomType, overrides))) };
}

describe("PATCH /bookings/:id for a pending stay", () => {
  it("moves onto its own night when the inventory is 1, and keeps its code", async () => {
    const { roomType, client, path, booking } = await bookStay();

    const response = await client
      .patch(path)
      .send({ checkIn: "2027-06-11", checkOut: "2027-06-13" });

    expect(response.body).toMatchObject({
      status: "pending",
      code: booking.code,
      startAt: "2027-06-11T12:00:00.000Z",
      changeRequest: null,
    });
    expect(await listBookedDates(server, roomType)).toEqual(["2027-06-11", "2027-06-12"]);
  });

  it("totals 12,000 when one night at 6,000 is extended to two", async () => {
    const { client, path } = await bookStay({ checkOut: "2027-06-11", expectedTotalPrice: "6000" });

    const response = await client.patch(path).send({ checkOut: "2027-06-12" });

    expect(response.body.totalPrice).toBe("12000.00");
  });

  it("keeps the price of retained nights after the rate has risen", async () => {
    const { client, path } = await bookStay();
    await server.database.update(roomNights).set({ rate: "9000.00" });

    const response = await client.patch(path).send({ checkOut: "2027-06-13" });

    expect(response.body.totalPrice).toBe("21000.00");
  });

  it("refuses a total that the visitor did not agree to", async () => {
    const { client, path } = await bookStay();

    const response = await client
      .patch(path)
      .send({ checkOut: "2027-06-13", expectedTotalPrice: "17000" });

    expect(response).toMatchObject(buildProblem(422, "price_changed", { totalPrice: "18000.00" }));
  });

  it("moves every night to another room type, at that type's rate", async () => {
    const { roomType, client, path } = await bookStay();
    const suite = await createOpenRoomType(server, {
      venueId: roomType.venueId,
      nightlyRate: "10000",
    });

    const response = await client.patch(path).send({ refId: suite.id });

    expect(response.body).toMatchObject({ refId: suite.id, totalPrice: "20000.00" });
    expect(await listBookedDates(server, roomType)).toEqual([]);
    expect(await listBookedDates(server, suite)).toEqual(["2027-06-10", "2027-06-11"]);
  });

  it("leaves the booking untouched when a new night is taken", async () => {
    const { roomType, client, path, booking } = await bookStay();
    await bookAsNewVisitor(
      server,
      buildStayRequest(roomType, { checkIn: "2027-06-12", checkOut: "2027-06-14" }),
    );

    const response = await client
      .patch(path)
      .send({ checkIn: "2027-06-11", checkOut: "2027-06-13", note: "Late arrival" });

    expect(response.status).toBe(409);
    expect((await client.get(path)).body).toEqual(booking);
    expect(await listCapacityMismatches(server.database)).toEqual([]);
  });
});

describe("GET /bookings/:id/room-availability", () => {
  const QUERY = { checkIn: "2027-06-11", checkOut: "2027-06-13", adults: 2 };

  it("counts the booking's own nights as free, at their stored price", async () => {
    const { roomType, client, path } = await bookStay();
    await server.database.update(roomNights).set({ rate: "9000.00" });

    const response = await client.get(`${path}/room-availability`).query(QUERY);

    expect(response.body).toMatchObject([
      { roomType: { id: roomType.id }, totalPrice: "15000.00", availableCount: 1 },
    ]);
  });

  it("lists no room of another hotel", async () => {
    const { client, path } = await bookStay();
    await createOpenRoomType(server);

    expect((await client.get(`${path}/room-availability`).query(QUERY)).body).toHaveLength(1);
  });

  it("answers another visitor's booking with 404", async () => {
    const { path } = await bookStay();
    const { client } = await createVisitor(server);

    expect((await client.get(`${path}/room-availability`).query(QUERY)).status).toBe(404);
  });
});
