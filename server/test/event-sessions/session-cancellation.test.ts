import { eq, sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { BOOKING_CHANGED_JOB } from "../../src/bookings/booking-jobs.js";
import { toInstant } from "../../src/common/istanbul-time.js";
import { bookings } from "../../src/database/schema/bookings.js";
import { eventSessions } from "../../src/database/schema/events.js";
import { setUpTestServer } from "../support/test-server.js";
import { setUpSession } from "./session-fixture.js";

const server = setUpTestServer();

describe("GET /staff/event-sessions/:id/cancellation-preview", () => {
  it("lists the active bookings and sums their guests", async () => {
    const { client, path, bookSession } = await setUpSession(server);
    await bookSession(1);
    await server.database.update(bookings).set({ status: "cancelled" });
    await bookSession(3);
    await bookSession(3);
    const expectedBooking = { guestName: "Deniz Kaya", guests: 3, hasAccount: true };

    const { body } = await client.get(`${path}/cancellation-preview`);

    expect(body).toMatchObject({ guestCount: 6, bookings: [expectedBooking, expectedBooking] });
  });

  it("gives the phone number of a guest without an account", async () => {
    const { client, path, bookSession } = await setUpSession(server);
    const guest = { guestName: "Mert Aksoy", guestPhone: "+905320000000" };
    await bookSession(2);
    await server.database.update(bookings).set({ userId: null, ...guest });

    const { body } = await client.get(`${path}/cancellation-preview`);

    expect(body.bookings).toMatchObject([{ ...guest, hasAccount: false }]);
  });
});

describe("POST /staff/event-sessions/:id/cancel", () => {
  function countBookingChangedJobs() {
    return server.database.$count(
      sql`graphile_worker.jobs`,
      sql`task_identifier = ${BOOKING_CHANGED_JOB.name}`,
    );
  }

  it("cancels the session and reports how many bookings went with it", async () => {
    const { client, path, bookSession } = await setUpSession(server);
    await bookSession(2);
    await bookSession(3);

    const { body } = await client.post(`${path}/cancel`).send({});

    expect(body).toMatchObject({
      session: { cancelledAt: new Date().toISOString(), bookedCount: 0 },
      cancelledBookingCount: 2,
    });
  });

  it("gives each booking the reason", async () => {
    const { client, path, bookSession } = await setUpSession(server);
    await bookSession(2);

    await client.post(`${path}/cancel`).send({ reason: "Strong winds" });

    expect(await server.database.select().from(bookings)).toMatchObject([
      { status: "cancelled", statusReason: "Strong winds" },
    ]);
  });

  it("enqueues a notification for each booking", async () => {
    const { client, path, bookSession } = await setUpSession(server);
    await bookSession(2);
    await bookSession(3);
    const previousJobCount = await countBookingChangedJobs();

    await client.post(`${path}/cancel`).send({});

    expect(await countBookingChangedJobs()).toBe(previousJobCount + 2);
  });

  it("leaves no active booking when visitors book at the same time", async () => {
    const { client, path, bookSession } = await setUpSession(server);
    const bookingRequests = Array.from({ length: 10 }, () => bookSession(1));
    await Promise.race(bookingRequests);

    await client.post(`${path}/cancel`).send({}).expect(200);
    await Promise.all(bookingRequests);

    expect(await server.database.$count(bookings, eq(bookings.status, "confirmed"))).toBe(0);
    expect(await server.database.select().from(eventSessions)).toMatchObject([{ bookedCount: 0 }]);
  });

  it("refuses a session that is already cancelled", async () => {
    const { client, path } = await setUpSession(server, { cancelledAt: new Date() });

    const { body } = await client.post(`${path}/cancel`).send({});

    expect(body.code).toBe("invalid_status_transition");
  });

  it("refuses a session that has ended", async () => {
    const { client, path } = await setUpSession(server);
    vi.setSystemTime(toInstant("2027-06-12", "23:00"));

    const { body } = await client.post(`${path}/cancel`).send({});

    expect(body.code).toBe("invalid_status_transition");
  });
});
