import { addHours } from "date-fns/addHours";
import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { eventSessions } from "../../src/database/schema/events.js";
import {
  bookAsNewVisitor,
  buildSessionRequest,
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
  getBookedCount,
  listSortedStatuses,
  postAsNewVisitor,
  postBooking,
} from "../support/booking-requests.js";
import { listCapacityMismatches } from "../support/capacity-invariant.js";
import {
  createEventSession,
  createRoomNights,
  createRoomType,
  createTableSlot,
} from "../support/factories.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();
const SWAP_ROUND_COUNT = 10;

async function postConcurrently(visitorCount: number, body: object) {
  const visitors = await Promise.all(
    Array.from({ length: visitorCount }, () => createVisitor(server)),
  );
  return Promise.all(visitors.map(({ client }) => postBooking(client, body)));
}

async function hasBlockedStatement() {
  const { rows } = await server.database.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length > 0;
}

/** Two visitors repeatedly move onto each other's `refId` at the same time. */
async function swapRepeatedly(firstRequest: { refId: string }, secondRequest: { refId: string }) {
  const first = await bookAsNewVisitor(server, firstRequest);
  const second = await bookAsNewVisitor(server, secondRequest);
  const refIds = [firstRequest.refId, secondRequest.refId];
  const statuses = new Set<number>();
  for (let round = 0; round < SWAP_ROUND_COUNT; round++) {
    refIds.reverse();
    const responses = await Promise.all([
      first.client.patch(first.path).send({ refId: refIds[0] }),
      second.client.patch(second.path).send({ refId: refIds[1] }),
    ]);
    responses.forEach(response => statuses.add(response.status));
  }
  return [...statuses];
}

describe("concurrent bookings", () => {
  it("confirms one of two parties of 2 when 8 of 10 are booked", async () => {
    const slot = await createTableSlot(server, { capacity: 10, bookedCount: 8 });

    const responses = await postConcurrently(2, buildTableRequest(slot));

    expect(listSortedStatuses(responses)).toEqual([201, 409]);
    expect(await getBookedCount(server, slot)).toBe(10);
  });

  it("gives the last room to one of four visitors", async () => {
    const responses = await postConcurrently(4, buildStayRequest(await createOpenRoomType(server)));

    expect(listSortedStatuses(responses)).toEqual([201, 409, 409, 409]);
    expect(await listCapacityMismatches(server.database)).toEqual([]);
  });

  it("sells exactly the capacity when requests outnumber the pool's connections", async () => {
    const session = await createEventSession(server, { capacity: 15 });

    const responses = await postConcurrently(40, buildSessionRequest(session, { guests: 1 }));

    expect(listSortedStatuses(responses)).toEqual([...Array(15).fill(201), ...Array(25).fill(409)]);
    expect(await listCapacityMismatches(server.database)).toEqual([]);
  });
});

describe("a session that staff move during a booking", () => {
  it("is not booked at its old time", async () => {
    const session = await createEventSession(server);

    const { pendingResponse } = await server.database.transaction(async transaction => {
      await transaction.update(eventSessions).set({ startsAt: addHours(session.startsAt, 1) });
      const response = postAsNewVisitor(server, buildSessionRequest(session));
      await vi.waitUntil(hasBlockedStatement, { timeout: 20_000 });
      return { pendingResponse: response };
    });

    expect((await pendingResponse).status).toBe(409);
  });
});

describe("concurrent swaps", () => {
  it("do not deadlock between two room types", async () => {
    const room = await createRoomType(server);
    const suite = await createRoomType(server, { venueId: room.venueId });
    await createRoomNights(server, room.id, { capacity: 2 });
    await createRoomNights(server, suite.id, { capacity: 2 });

    expect(await swapRepeatedly(buildStayRequest(room), buildStayRequest(suite))).toEqual([200]);
    expect(await listCapacityMismatches(server.database)).toEqual([]);
  });

  it("do not deadlock between two table slots", async () => {
    const slot = await createTableSlot(server);
    const laterSlot = await createTableSlot(server, { venueId: slot.venueId, time: "21:00" });

    expect(await swapRepeatedly(buildTableRequest(slot), buildTableRequest(laterSlot))).toEqual([
      200,
    ]);
    expect(await listCapacityMismatches(server.database)).toEqual([]);
  });
});
