import { describe, expect, it, vi } from "vitest";
import {
  bookAsNewVisitor,
  buildProblem,
  buildSessionRequest,
  buildTableRequest,
  createSessionOfEvent,
  getBookedCount,
  listHistoryActions,
} from "../support/booking-requests.js";
import { listCapacityMismatches } from "../support/capacity-invariant.js";
import { createEventSession, createTableSlot } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function bookTable(slotOverrides: Parameters<typeof createTableSlot>[1] = {}) {
  const slot = await createTableSlot(server, slotOverrides);
  return { slot, ...(await bookAsNewVisitor(server, buildTableRequest(slot, { note: "Window" }))) };
}

describe("PATCH /bookings/:id for a table", () => {
  it.each([
    [3, 200],
    [4, 409],
  ])(
    "answers a party of 2 that grows to %i in a slot for 3 with %i",
    async (guests, expectedStatus) => {
      const { client, path } = await bookTable({ capacity: 3 });

      expect((await client.patch(path).send({ guests })).status).toBe(expectedStatus);
      expect(await listCapacityMismatches(server.database)).toEqual([]);
    },
  );

  it("moves the party and its note to another slot", async () => {
    const { slot, client, path } = await bookTable();
    const laterSlot = await createTableSlot(server, { venueId: slot.venueId, time: "21:00" });

    const response = await client.patch(path).send({ refId: laterSlot.id });

    expect(response.body).toMatchObject({
      startAt: laterSlot.startsAt.toISOString(),
      note: "Window",
    });
    expect(await getBookedCount(server, slot)).toBe(0);
    expect(await getBookedCount(server, laterSlot)).toBe(2);
  });

  it("refuses a slot of another venue", async () => {
    const { client, path } = await bookTable();

    const response = await client.patch(path).send({ refId: (await createTableSlot(server)).id });

    expect(response).toMatchObject(buildProblem(422, "not_bookable"));
  });

  it("refuses a change after the deadline", async () => {
    const { client, path } = await bookTable({ date: "2027-06-01", time: "13:59" });

    expect(await client.patch(path).send({ guests: 1 })).toMatchObject(
      buildProblem(422, "change_deadline_passed"),
    );
  });

  it("refuses a change to a cancelled booking", async () => {
    const { client, path } = await bookTable();
    await client.patch(path).send({ status: "cancelled" });

    expect(await client.patch(path).send({ guests: 1 })).toMatchObject(
      buildProblem(422, "invalid_status_transition"),
    );
  });

  it("records a retried change once", async () => {
    const { client, path, booking } = await bookTable();

    await client.patch(path).send({ guests: 3 }).expect(200);
    await client.patch(path).send({ guests: 3 }).expect(200);

    expect(await listHistoryActions(server, booking)).toEqual(["created", "modified"]);
  });
});

describe("PATCH /bookings/:id for the note", () => {
  it("accepts it after the deadline, also beside unchanged fields", async () => {
    const { slot, client, path } = await bookTable();
    vi.setSystemTime(slot.startsAt.getTime() - 1);

    const response = await client
      .patch(path)
      .send({ refId: slot.id, guests: 2, note: "High chair" });

    expect(response.body.note).toBe("High chair");
  });

  it("refuses it from the start", async () => {
    const { slot, client, path } = await bookTable();
    vi.setSystemTime(slot.startsAt);

    expect(await client.patch(path).send({ note: "Late" })).toMatchObject(
      buildProblem(422, "change_deadline_passed"),
    );
  });

  it.each([null, "  "])("removes it for %j", async note => {
    const { client, path } = await bookTable();

    expect((await client.patch(path).send({ note })).body.note).toBeNull();
  });
});

describe("PATCH /bookings/:id for a session", () => {
  it("reduces the party of a sold-out session", async () => {
    const session = await createEventSession(server, { capacity: 2 });
    const { client, path } = await bookAsNewVisitor(server, buildSessionRequest(session));

    await client.patch(path).send({ guests: 1 }).expect(200);

    expect(await getBookedCount(server, session)).toBe(1);
  });

  it("checks the age of an added child", async () => {
    const session = await createSessionOfEvent(server, { ageMin: 4, ageMax: 9 });
    const { client, path } = await bookAsNewVisitor(
      server,
      buildSessionRequest(session, { children: 1, childAges: [5] }),
    );

    const response = await client.patch(path).send({ guests: 3, children: 2, childAges: [5, 12] });

    expect(response).toMatchObject(buildProblem(422, "child_age_out_of_range"));
  });
});

describe("GET /bookings/:id/table-slots", () => {
  const QUERY = { date: "2027-06-12", partySize: 3 };

  it("lists the venue's slots with the booking's own guests counted as free", async () => {
    const { slot, client, path } = await bookTable({ capacity: 3 });
    await createTableSlot(server);

    const response = await client.get(`${path}/table-slots`).query(QUERY);

    expect(response.body).toMatchObject([{ id: slot.id, remainingCapacity: 3 }]);
  });

  it("refuses a cancelled booking, which holds nothing", async () => {
    const { client, path } = await bookTable();
    await client.patch(path).send({ status: "cancelled" });

    expect((await client.get(`${path}/table-slots`).query(QUERY)).status).toBe(422);
  });
});
