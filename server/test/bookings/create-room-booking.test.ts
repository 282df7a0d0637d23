import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { roomNights } from "../../src/database/schema/rooms.js";
import {
  bookAsNewVisitor,
  buildProblem,
  buildStayRequest,
  createOpenRoomType,
  listBookedDates,
  postAsNewVisitor,
} from "../support/booking-requests.js";
import { createRoomNights, createRoomType, createVenue } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

describe("POST /bookings for a room", () => {
  it("acceptance check 3: is pending, totals the nightly rates and is upcoming", async () => {
    const roomType = await createOpenRoomType(server);
    await server.database
      .update(roomNights)
      .set({ rate: "7250.50" })
      .where(eq(roomNights.date, "2027-06-11"));
    const request = buildStayRequest(roomType, { expectedTotalPrice: "13250.5" });

    const { client, booking } = await bookAsNewVisitor(server, request);

    expect(booking).toMatchObject({
      status: "pending",
      totalPrice: "13250.50",
      nights: [
        { date: "2027-06-10", rate: "6000.00" },
        { date: "2027-06-11", rate: "7250.50" },
      ],
    });
    expect((await client.get("/bookings?scope=upcoming")).body).toEqual([booking]);
  });

  it("runs from the hotel's check-in time to its check-out time", async () => {
    const hotel = await createVenue(server, {
      type: "hotel",
      checkInTime: "14:00",
      checkOutTime: "11:00",
    });
    const roomType = await createOpenRoomType(server, { venueId: hotel.id });

    const { booking } = await bookAsNewVisitor(server, buildStayRequest(roomType));

    expect(booking).toMatchObject({
      startAt: "2027-06-10T11:00:00.000Z",
      endAt: "2027-06-12T08:00:00.000Z",
      modifiableUntil: "2027-06-09T11:00:00.000Z",
    });
  });

  it("holds no night when one night of the stay is taken", async () => {
    const roomType = await createOpenRoomType(server);
    await bookAsNewVisitor(server, buildStayRequest(roomType));

    const response = await postAsNewVisitor(
      server,
      buildStayRequest(roomType, { checkIn: "2027-06-11", checkOut: "2027-06-13" }),
    );

    expect(response).toMatchObject(
      buildProblem(409, "capacity_unavailable", { refId: roomType.id }),
    );
    expect(await listBookedDates(server, roomType)).toEqual(["2027-06-10", "2027-06-11"]);
  });

  it("accepts a check-in on the day of another stay's check-out", async () => {
    const roomType = await createOpenRoomType(server);
    await bookAsNewVisitor(server, buildStayRequest(roomType));

    const response = await postAsNewVisitor(
      server,
      buildStayRequest(roomType, { checkIn: "2027-06-12", checkOut: "2027-06-14" }),
    );

    expect(response.status).toBe(201);
  });

  it("treats a night without inventory as closed", async () => {
    const roomType = await createRoomType(server);
    await createRoomNights(server, roomType.id, { endDate: "2027-06-11" });

    const response = await postAsNewVisitor(server, buildStayRequest(roomType));

    expect(response).toMatchObject(buildProblem(409, "capacity_unavailable"));
  });

  it("answers a different expected total with the current one", async () => {
    const roomType = await createOpenRoomType(server, { nightlyRate: "6500.00" });

    const response = await postAsNewVisitor(server, buildStayRequest(roomType));

    expect(response).toMatchObject(buildProblem(422, "price_changed", { totalPrice: "13000.00" }));
  });

  it.each([
    ["a check-in today", "2027-06-01", "2027-06-02", "6000"],
    ["30 nights", "2027-06-10", "2027-07-10", "180000"],
    ["a check-in 365 days ahead", "2028-05-31", "2028-06-01", "6000"],
  ])("accepts %s", async (_, checkIn, checkOut, expectedTotalPrice) => {
    const roomType = await createRoomType(server);
    await createRoomNights(server, roomType.id, { startDate: checkIn, endDate: checkOut });

    const response = await postAsNewVisitor(
      server,
      buildStayRequest(roomType, { checkIn, checkOut, expectedTotalPrice }),
    );

    expect(response.status).toBe(201);
  });

  it.each([
    ["no nights", "2027-06-10", "2027-06-10"],
    ["31 nights", "2027-06-10", "2027-07-11"],
    ["a check-in yesterday", "2027-05-31", "2027-06-02"],
    ["a check-in 366 days ahead", "2028-06-01", "2028-06-02"],
  ])("refuses %s", async (_, checkIn, checkOut) => {
    const roomType = await createOpenRoomType(server);

    const response = await postAsNewVisitor(
      server,
      buildStayRequest(roomType, { checkIn, checkOut }),
    );

    expect(response).toMatchObject(buildProblem(422, "invalid_stay_dates"));
  });

  it("counts children against maxGuests", async () => {
    const roomType = await createOpenRoomType(server, { maxGuests: 2 });

    const response = await postAsNewVisitor(
      server,
      buildStayRequest(roomType, { guests: 3, children: 1 }),
    );

    expect(response).toMatchObject(buildProblem(422, "too_many_guests"));
  });

  it("refuses a party without an adult", async () => {
    const roomType = await createOpenRoomType(server);

    const response = await postAsNewVisitor(server, buildStayRequest(roomType, { children: 2 }));

    expect(response).toMatchObject(buildProblem(400, "invalid_request"));
  });

  it("refuses an archived room type", async () => {
    const roomType = await createOpenRoomType(server, { archivedAt: new Date() });

    const response = await postAsNewVisitor(server, buildStayRequest(roomType));

    expect(response).toMatchObject(buildProblem(422, "not_bookable"));
  });
});
