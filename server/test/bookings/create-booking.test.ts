import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { bookingHistory, bookings } from "../../src/database/schema/bookings.js";
import {
  bookAsNewVisitor,
  buildProblem,
  buildSessionRequest,
  buildTableRequest,
  getBookedCount,
  listSortedStatuses,
  postAsNewVisitor,
  postBooking,
} from "../support/booking-requests.js";
import { createEventSession, createTableSlot } from "../support/factories.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function listJobPayloads() {
  const { rows } = await server.database.execute(
    sql`select payload from graphile_worker._private_jobs`,
  );
  return rows.map(row => row.payload);
}

async function createVisitorWithBookings(bookingCount: number) {
  const request = buildTableRequest(await createTableSlot(server, { capacity: 100 }));
  const { client } = await createVisitor(server);
  for (let index = 0; index < bookingCount; index++) {
    await postBooking(client, request).expect(201);
  }
  return { client, request };
}

describe("POST /bookings", () => {
  it("refuses a guest who is not signed in", async () => {
    const request = buildTableRequest(await createTableSlot(server));

    expect((await postBooking(server.createClient(), request)).status).toBe(401);
  });

  it("asks for a name before the first booking", async () => {
    const { client } = await createVisitor(server, { name: "" });

    const response = await postBooking(client, buildTableRequest(await createTableSlot(server)));

    expect(response).toMatchObject(buildProblem(422, "name_required"));
  });

  it("answers an unknown refId with 404", async () => {
    const response = await postAsNewVisitor(server, buildTableRequest({ id: randomUUID() }));

    expect(response).toMatchObject(buildProblem(404, "not_found"));
  });

  it.each([
    ["more children than guests", { children: 3 }],
    ["a note of 301 characters", { note: "x".repeat(301) }],
    ["a note with a NUL character", { note: "a\0b" }],
  ])("refuses %s", async (_, overrides) => {
    const request = buildTableRequest(await createTableSlot(server), overrides);

    expect(await postAsNewVisitor(server, request)).toMatchObject(
      buildProblem(400, "invalid_request"),
    );
  });

  it("enqueues one job, which holds only the history entry's id", async () => {
    await bookAsNewVisitor(server, buildTableRequest(await createTableSlot(server)));

    const [entry] = await server.database.select().from(bookingHistory);
    expect(entry).toMatchObject({ action: "created", status: "confirmed", actor: "visitor" });
    expect(await listJobPayloads()).toEqual([{ historyEntryId: entry?.id }]);
  });

  it("leaves no booking and no job when the capacity is gone", async () => {
    const slot = await createTableSlot(server, { capacity: 1 });

    await postAsNewVisitor(server, buildTableRequest(slot));

    expect(await server.database.$count(bookings)).toBe(0);
    expect(await listJobPayloads()).toEqual([]);
  });
});

describe("the limit of 30 upcoming bookings", () => {
  it("admits only one of three concurrent requests for the 30th", async () => {
    const { client, request } = await createVisitorWithBookings(29);

    const responses = await Promise.all([1, 2, 3].map(() => postBooking(client, request)));

    expect(listSortedStatuses(responses)).toEqual([201, 422, 422]);
    expect(responses.map(response => response.body.code)).toContain("booking_limit_reached");
  });

  it("does not count a cancelled booking", async () => {
    const { client, request } = await createVisitorWithBookings(29);
    const { body: booking } = await postBooking(client, request);
    await client.patch(`/bookings/${booking.id}`).send({ status: "cancelled" }).expect(200);

    expect((await postBooking(client, request)).status).toBe(201);
  });
});

describe("Idempotency-Key", () => {
  it("is required", async () => {
    const { client } = await createVisitor(server);

    const response = await client
      .post("/bookings")
      .send(buildTableRequest(await createTableSlot(server)));

    expect(response).toMatchObject(buildProblem(400, "invalid_request"));
  });

  it("returns the first booking to a retry after the capacity is gone", async () => {
    const request = buildSessionRequest(await createEventSession(server, { capacity: 2 }));
    const { client } = await createVisitor(server);
    const first = await postBooking(client, request, "key");

    const retry = await postBooking(client, request, "key");

    expect(retry).toMatchObject({ status: 201, body: first.body });
  });

  it("returns the 30th booking to its retry", async () => {
    const { client, request } = await createVisitorWithBookings(29);
    const first = await postBooking(client, request, "key");

    expect(await postBooking(client, request, "key")).toMatchObject({
      status: 201,
      body: first.body,
    });
  });

  it("books once for concurrent retries", async () => {
    const slot = await createTableSlot(server, { capacity: 2 });
    const { client } = await createVisitor(server);

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => postBooking(client, buildTableRequest(slot), "key")),
    );

    expect(listSortedStatuses(responses)).toEqual([201, 201, 201, 201]);
    expect(await server.database.$count(bookings)).toBe(1);
  });

  it("ignores the order of the body's fields", async () => {
    const request = buildTableRequest(await createTableSlot(server));
    const { client } = await createVisitor(server);
    const first = await postBooking(client, request, "key");

    const retry = await postBooking(
      client,
      Object.fromEntries(Object.entries(request).toReversed()),
      "key",
    );

    expect(retry).toMatchObject({ status: 201, body: first.body });
  });

  it("refuses the same key with another body", async () => {
    const slot = await createTableSlot(server);
    const { client } = await createVisitor(server);
    await postBooking(client, buildTableRequest(slot), "key");

    const response = await postBooking(client, buildTableRequest(slot, { guests: 3 }), "key");

    expect(response).toMatchObject(buildProblem(422, "idempotency_key_reused"));
  });

  it("is not used up by a refused request", async () => {
    const slot = await createTableSlot(server, { capacity: 2 });
    const { client } = await createVisitor(server);
    await postBooking(client, buildTableRequest(slot, { guests: 3 }), "key").expect(409);

    expect((await postBooking(client, buildTableRequest(slot), "key")).status).toBe(201);
  });

  it("is separate for each visitor", async () => {
    const slot = await createTableSlot(server);

    await postBooking((await createVisitor(server)).client, buildTableRequest(slot), "key");
    await postBooking((await createVisitor(server)).client, buildTableRequest(slot), "key");

    expect(await getBookedCount(server, slot)).toBe(4);
  });
});
