import { describe, expect, it } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { bookings } from "../../src/database/schema/bookings.js";
import { eventSessions } from "../../src/database/schema/events.js";
import { createEventSession } from "../support/factories.js";
import { listAuditEntries } from "../support/inventory.js";
import { setUpTestServer } from "../support/test-server.js";
import { setUpSession } from "./session-fixture.js";

const server = setUpTestServer();
const JUNE = { startDate: "2027-06-01", endDate: "2027-06-30" };
const FIELDS = {
  date: "2027-06-12",
  startTime: "21:00",
  durationMinutes: 120,
  capacity: 10,
  version: 1,
};

describe("GET /staff/event-sessions", () => {
  it("lists the event's sessions with their editable fields, cancelled ones included", async () => {
    const { client, eventId } = await setUpSession(server, { cancelledAt: new Date() });
    await createEventSession(server);

    const { body } = await client.get("/staff/event-sessions").query({ eventId, ...JUNE });

    expect(body).toMatchObject([{ ...FIELDS, cancelledAt: new Date().toISOString() }]);
  });
});

describe("PUT /staff/event-sessions/:id", () => {
  it("moves a session without bookings", async () => {
    const { client, path } = await setUpSession(server);

    const { body } = await client.put(path).send({ ...FIELDS, date: "2027-06-13" });

    expect(body).toMatchObject({ startsAt: "2027-06-13T18:00:00.000Z", version: 2 });
  });

  it.each([{ date: "2027-06-13" }, { startTime: "20:00" }, { durationMinutes: 90 }])(
    "refuses %o for a session with bookings",
    async edit => {
      const { client, path } = await setUpSession(server, { bookedCount: 1 });

      const { body } = await client.put(path).send({ ...FIELDS, ...edit });

      expect(body.code).toBe("has_bookings");
    },
  );

  it("lowers the capacity to the booked count, from a copy loaded before the booking", async () => {
    const { client, path, bookSession } = await setUpSession(server);
    await bookSession(4);

    const { body } = await client.put(path).send({ ...FIELDS, capacity: 4 });

    expect(body).toMatchObject({ capacity: 4, remainingCapacity: 0 });
  });

  it("names the date and the count when the capacity is below the bookings", async () => {
    const { client, path } = await setUpSession(server, { bookedCount: 4 });

    const { body } = await client.put(path).send({ ...FIELDS, capacity: 3 });

    expect(body).toMatchObject({
      code: "capacity_below_booked",
      date: "2027-06-12",
      bookedCount: 4,
    });
  });

  it("refuses a move into the past", async () => {
    const { client, path } = await setUpSession(server);

    const { body } = await client.put(path).send({ ...FIELDS, date: "2027-05-31" });

    expect(body.code).toBe("no_future_dates");
  });

  it("refuses a move to the start of another session", async () => {
    const { client, path, eventId } = await setUpSession(server);
    await createEventSession(server, { eventId, startsAt: toInstant("2027-06-13", "21:00") });

    const { body } = await client.put(path).send({ ...FIELDS, date: "2027-06-13" });

    expect(body.code).toBe("already_exists");
  });

  it("refuses a cancelled session", async () => {
    const { client, path } = await setUpSession(server, { cancelledAt: new Date() });

    const { body } = await client.put(path).send(FIELDS);

    expect(body.code).toBe("invalid_status_transition");
  });

  it("refuses a stale version", async () => {
    const { client, path } = await setUpSession(server, { version: 2 });

    await client.put(path).send(FIELDS).expect(412);
  });

  it("logs the changed fields", async () => {
    const { client, path } = await setUpSession(server);

    await client.put(path).send({ ...FIELDS, capacity: 20 });

    expect(await listAuditEntries(server)).toMatchObject([
      { entityLabel: "Evening Concert, 2027-06-12 21:00", changedFields: ["capacity"] },
    ]);
  });
});

describe("DELETE /staff/event-sessions/:id", () => {
  it("deletes a session without bookings", async () => {
    const { client, path } = await setUpSession(server);

    await client.delete(path).expect(204);

    expect(await server.database.$count(eventSessions)).toBe(0);
  });

  it.each(["confirmed", "cancelled"] as const)("refuses with a %s booking", async status => {
    const { client, path, bookSession } = await setUpSession(server);
    await bookSession(2);
    await server.database.update(bookings).set({ status });

    expect((await client.delete(path)).body.code).toBe("has_bookings");
  });
});

it("refuses every route of a session to another venue's manager", async () => {
  const { path, eventId } = await setUpSession(server);
  const { client } = await setUpSession(server);

  await client
    .get("/staff/event-sessions")
    .query({ eventId, ...JUNE })
    .expect(403);
  await client.put(path).send(FIELDS).expect(403);
  await client.get(`${path}/cancellation-preview`).expect(403);
  await client.post(`${path}/cancel`).send({}).expect(403);
  await client.delete(path).expect(403);
});
