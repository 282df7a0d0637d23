import { addHours } from "date-fns/addHours";
import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { auditEntries } from "../../src/database/schema/audit.js";
import {
  buildProblem,
  buildSessionRequest,
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
  getBookedCount,
  listBookedDates,
  listSortedStatuses,
} from "../support/booking-requests.js";
import { createEventSession, createTableSlot, createVenue } from "../support/factories.js";
import { createStaff } from "../support/principals.js";
import { bookWithManager, bookConfirmedStay } from "../support/staff-booking-requests.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function bookPendingStay() {
  const roomType = await createOpenRoomType(server);
  return { roomType, ...(await bookWithManager(server, buildStayRequest(roomType))) };
}

describe("answering a pending room", () => {
  it("shows the visitor the confirmation", async () => {
    const { client, path } = await bookConfirmedStay(server);

    expect((await client.get(path)).body.status).toBe("confirmed");
  });

  it("names who caused each change in the history", async () => {
    const { manager, staffPath } = await bookConfirmedStay(server);

    expect((await manager.get(staffPath)).body.history).toMatchObject([
      { action: "created", status: "pending", actor: "visitor", staffName: null },
      { action: "confirmed", status: "confirmed", actor: "staff", staffName: "Ece Demir" },
    ]);
  });

  it("audits the change under the booking's code", async () => {
    const { booking } = await bookConfirmedStay(server);

    expect(await server.database.select().from(auditEntries)).toMatchObject([
      { action: "confirm", entityType: "booking", entityLabel: booking.code },
    ]);
  });

  it("refuses to confirm dates that the visitor has since changed", async () => {
    const { client, path, manager, staffPath } = await bookPendingStay();
    await client.patch(path).send({ checkOut: "2027-06-20" });

    expect(await manager.post(`${staffPath}/confirm`).send({ version: 1 })).toMatchObject(
      buildProblem(412, "stale_version"),
    );
  });

  it("refuses to confirm a cancelled booking", async () => {
    const { client, path, manager, staffPath } = await bookPendingStay();
    await client.patch(path).send({ status: "cancelled" });

    expect(await manager.post(`${staffPath}/confirm`).send({ version: 2 })).toMatchObject(
      buildProblem(422, "invalid_status_transition"),
    );
  });

  it("declines with a reason for the visitor, and releases the nights", async () => {
    const { roomType, client, path, manager, staffPath } = await bookPendingStay();

    await manager.post(`${staffPath}/decline`).send({ version: 1, reason: "Renovation" });

    expect((await client.get(path)).body).toMatchObject({
      status: "declined",
      statusReason: "Renovation",
    });
    expect(await listBookedDates(server, roomType)).toEqual([]);
  });

  it("refuses to decline without a reason", async () => {
    const { manager, staffPath } = await bookPendingStay();

    expect(
      (await manager.post(`${staffPath}/decline`).send({ version: 1, reason: " " })).status,
    ).toBe(400);
  });

  it("refuses the manager of another venue", async () => {
    const { staffPath } = await bookPendingStay();
    const { client } = await createStaff(server, "manager", [(await createVenue(server)).id]);

    expect((await client.get(staffPath)).status).toBe(403);
    expect((await client.post(`${staffPath}/confirm`).send({ version: 1 })).status).toBe(403);
  });
});

describe("PATCH /staff/bookings/:id", () => {
  it("extends a stay in progress directly, at the total that it offers", async () => {
    const { manager, staffPath } = await bookConfirmedStay(server);
    vi.setSystemTime(toInstant("2027-06-11", "18:00"));
    const stayDates = { checkIn: "2027-06-10", checkOut: "2027-06-13" };

    const offers = await manager
      .get(`${staffPath}/room-availability`)
      .query({ ...stayDates, adults: 2 });
    const response = await manager.patch(staffPath).send({ ...stayDates, version: 2 });

    expect(offers.body).toMatchObject([{ totalPrice: "18000.00" }]);
    expect(response.body).toMatchObject({
      ...stayDates,
      totalPrice: "18000.00",
      changeRequest: null,
    });
  });

  it("adds a guest to a table that has started, and still offers its slot", async () => {
    const slot = await createTableSlot(server, { capacity: 3 });
    const { manager, staffPath } = await bookWithManager(server, buildTableRequest(slot));
    vi.setSystemTime(addHours(slot.startsAt, 1));

    const offers = await manager
      .get("/staff/table-slots")
      .query({ venueId: slot.venueId, date: slot.date });
    const response = await manager.patch(staffPath).send({ guests: 3, version: 1 });

    expect(offers.body).toMatchObject([{ id: slot.id, endsAt: slot.endsAt.toISOString() }]);
    expect(response.body).toMatchObject({ guests: 3, version: 2 });
  });

  it("refuses a save over a newer edit", async () => {
    const { manager, staffPath } = await bookConfirmedStay(server);

    expect((await manager.patch(staffPath).send({ guests: 1, version: 1 })).status).toBe(412);
  });
});

describe("POST /staff/bookings/:id/cancel", () => {
  it("works after the visitor's deadline", async () => {
    const slot = await createTableSlot(server, { date: "2027-06-01", time: "13:00" });
    const { manager, staffPath } = await bookWithManager(server, buildTableRequest(slot));

    const response = await manager
      .post(`${staffPath}/cancel`)
      .send({ version: 1, reason: "Storm" });

    expect(response.body).toMatchObject({ status: "cancelled", statusReason: "Storm" });
  });

  it("reports a cancellation without a reason as made by staff", async () => {
    const { client, path, manager, staffPath } = await bookPendingStay();

    await manager.post(`${staffPath}/cancel`).send({ version: 1 });

    expect((await client.get(path)).body).toMatchObject({
      statusReason: null,
      cancelledByStaff: true,
    });
  });

  it("does not report the visitor's own cancellation as made by staff", async () => {
    const { client, path } = await bookPendingStay();

    const response = await client.patch(path).send({ status: "cancelled" });

    expect(response.body).toMatchObject({ status: "cancelled", cancelledByStaff: false });
  });

  it("leaves 3 of 5 reserved when visitor and staff cancel the same booking of 2 at once", async () => {
    const session = await createEventSession(server, { bookedCount: 3 });
    const { client, path, manager, staffPath } = await bookWithManager(
      server,
      buildSessionRequest(session),
    );

    const responses = await Promise.all([
      client.patch(path).send({ status: "cancelled" }),
      manager.post(`${staffPath}/cancel`).send({ version: 1 }),
    ]);

    expect(listSortedStatuses(responses)).toEqual([200, 200]);
    expect(await getBookedCount(server, session)).toBe(3);
  });
});

describe("POST /staff/bookings/:id/no-show", () => {
  it("releases the nights of a stay", async () => {
    const { roomType, manager, staffPath } = await bookConfirmedStay(server);
    vi.setSystemTime(toInstant("2027-06-10", "23:00"));

    const response = await manager.post(`${staffPath}/no-show`).send({ version: 2 });

    expect(response.body.status).toBe("no_show");
    expect(await listBookedDates(server, roomType)).toEqual([]);
  });

  it("corrects a booking that was completed automatically", async () => {
    const { manager, staffPath } = await bookConfirmedStay(server);
    vi.setSystemTime(toInstant("2027-06-13", "09:00"));
    await server.runScheduledJob("complete_bookings");

    expect((await manager.post(`${staffPath}/no-show`).send({ version: 3 })).body.status).toBe(
      "no_show",
    );
  });

  it("is refused before the start", async () => {
    const { manager, staffPath } = await bookConfirmedStay(server);

    expect((await manager.post(`${staffPath}/no-show`).send({ version: 2 })).status).toBe(422);
  });

  it("is refused for a guest who has checked in", async () => {
    const { booking, manager, staffPath } = await bookConfirmedStay(server);
    vi.setSystemTime(toInstant("2027-06-10", "16:00"));
    await manager.post("/staff/check-ins").send({ code: booking.code });

    expect((await manager.post(`${staffPath}/no-show`).send({ version: 3 })).status).toBe(422);
  });
});
