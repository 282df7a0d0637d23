import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { enquiries } from "../../src/database/schema/enquiries.js";
import {
  bookAsNewVisitor,
  buildSessionRequest,
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
} from "../support/booking-requests.js";
import { createEventSession, createTableSlot, createVenue } from "../support/factories.js";
import { createStaff, createVisitor } from "../support/principals.js";
import { bookWithManager, bookConfirmedStay } from "../support/staff-booking-requests.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function getDashboard(query: object = {}) {
  const { client } = await createStaff(server, "administrator");
  return (await client.get("/staff/dashboard").query(query).expect(200)).body;
}

async function bookTable(date: string, time: string) {
  return bookWithManager(server, buildTableRequest(await createTableSlot(server, { date, time })));
}

async function createEnquiry(status: "new" | "answered") {
  const { id: userId, name, email } = await createVisitor(server);
  const { id: venueId, phone } = await createVenue(server, { type: "residence" });
  const message = "Is it still available?";
  await server.database
    .insert(enquiries)
    .values({ userId, venueId, name, email, phone, message, status, idempotencyKey: "key" });
}

describe("GET /staff/dashboard", () => {
  it("lists today's arrivals by time, with those checked in last", async () => {
    const late = await bookTable("2027-06-01", "21:00");
    const early = await bookTable("2027-06-01", "19:00");
    const arrived = await bookTable("2027-06-01", "12:30");
    await arrived.manager.post("/staff/check-ins").send({ code: arrived.booking.code });

    expect(await getDashboard()).toMatchObject({
      arrivalCount: 3,
      arrivingGuestCount: 6,
      checkedInCount: 1,
      arrivals: [early, late, arrived].map(({ booking }) => ({ id: booking.id })),
    });
  });

  it.each([
    ["00:10", 1],
    ["02:30", 0],
  ])("at %s, lists last evening's 00:30 table %i times", async (time, expectedCount) => {
    const startsAt = toInstant("2027-06-02", "00:30");
    const slot = await createTableSlot(server, { date: "2027-06-01", time: "00:30", startsAt });
    await bookAsNewVisitor(server, buildTableRequest(slot));
    vi.setSystemTime(toInstant("2027-06-02", time));

    expect((await getDashboard()).arrivals).toHaveLength(expectedCount);
  });

  it("does not list a stay that began yesterday", async () => {
    await bookConfirmedStay(server);
    vi.setSystemTime(toInstant("2027-06-11", "09:00"));

    expect((await getDashboard()).arrivals).toEqual([]);
  });

  it("counts no cancelled booking and no other day as an arrival", async () => {
    await bookTable("2027-06-02", "19:00");
    const { client, path } = await bookTable("2027-06-01", "19:00");
    await client.patch(path).send({ status: "cancelled" });

    expect(await getDashboard()).toMatchObject({
      arrivalCount: 0,
      arrivingGuestCount: 0,
      arrivals: [],
    });
  });

  it("lists pending rooms and change requests with the times that give their age", async () => {
    const createdAt = new Date().toISOString();
    const pending = await bookAsNewVisitor(
      server,
      buildStayRequest(await createOpenRoomType(server)),
    );
    const stay = await bookConfirmedStay(server);
    await stay.client.patch(stay.path).send({ checkOut: "2027-06-13" });
    vi.setSystemTime(toInstant("2027-06-01", "15:00"));

    expect(await getDashboard()).toMatchObject({
      generatedAt: "2027-06-01T12:00:00.000Z",
      pendingBookingCount: 1,
      pendingBookings: [{ id: pending.booking.id, createdAt }],
      changeRequestCount: 1,
      changeRequests: [{ id: stay.booking.id, changeRequest: { createdAt } }],
    });
  });

  it("counts only new enquiries", async () => {
    await createEnquiry("new");
    await createEnquiry("answered");

    expect((await getDashboard()).newEnquiryCount).toBe(1);
  });

  it("gives each kind's occupancy for 14 Istanbul days", async () => {
    const session = await createEventSession(server, {
      startsAt: toInstant("2027-06-10", "00:30"),
    });
    await bookAsNewVisitor(server, buildSessionRequest(session, { guests: 3 }));
    await bookConfirmedStay(server);
    await bookTable("2027-06-10", "19:00");

    const { occupancy } = await getDashboard();

    const date = "2027-06-10";
    expect(occupancy).toMatchObject([{ kind: "room" }, { kind: "table" }, { kind: "event" }]);
    expect(occupancy[0].days).toContainEqual({ date, capacity: 1, bookedCount: 1 });
    expect(occupancy[1].days).toContainEqual({ date, capacity: 10, bookedCount: 2 });
    expect(occupancy[2].days).toContainEqual({ date, capacity: 10, bookedCount: 3 });
    expect(occupancy[2].days).toHaveLength(14);
  });

  it("counts a closed slot's bookings but not its free places", async () => {
    await createTableSlot(server, { date: "2027-06-01", bookedCount: 4, closed: true });

    expect((await getDashboard()).occupancy[0].days[0]).toMatchObject({
      capacity: 4,
      bookedCount: 4,
    });
  });

  it("narrows to one venue", async () => {
    const { booking } = await bookTable("2027-06-01", "19:00");
    await bookTable("2027-06-01", "20:00");

    expect((await getDashboard({ venueId: booking.venueId })).arrivalCount).toBe(1);
  });

  it("shows a manager nothing of other venues", async () => {
    const { booking } = await bookTable("2027-06-01", "19:00");
    await bookAsNewVisitor(server, buildStayRequest(await createOpenRoomType(server)));
    await createEventSession(server);
    await createEnquiry("new");
    const { client } = await createStaff(server, "manager", [(await createVenue(server)).id]);

    expect((await client.get("/staff/dashboard")).body).toMatchObject({
      arrivals: [],
      pendingBookings: [],
      newEnquiryCount: 0,
      occupancy: [],
    });
    expect((await client.get("/staff/dashboard").query({ venueId: booking.venueId })).status).toBe(
      403,
    );
  });
});
