import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { addDaysToDate } from "../../src/common/istanbul-time.js";
import { bookingHistory } from "../../src/database/schema/bookings.js";
import {
  createOpenRoomType,
  listSortedStatuses,
  postBooking,
} from "../support/booking-requests.js";
import { listCapacityMismatches } from "../support/capacity-invariant.js";
import { createEvent, createEventSession, createTableSlot } from "../support/factories.js";
import { createVisitor } from "../support/principals.js";
import { bookConfirmedStay } from "../support/staff-booking-requests.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();
const PROPERTY_OPTIONS = { seed: 20270601, numRuns: 6, endOnFailure: true };
const STAFF_ACTIONS = [
  "confirm",
  "decline",
  "cancel",
  "change-request/accept",
  "change-request/decline",
];

const operationArbitrary = fc.record({
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom("create", "modify") },
    { weight: 2, arbitrary: fc.constantFrom(...STAFF_ACTIONS) },
    { weight: 1, arbitrary: fc.constantFrom("visitorCancel", "withdraw") },
  ),
  kind: fc.constantFrom("room", "room", "table", "event"),
  refIndex: fc.nat(1),
  bookingIndex: fc.nat(20),
  guests: fc.integer({ min: 1, max: 4 }),
  dayOffset: fc.nat(5),
});
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 4, maxLength: 6 }), {
  minLength: 6,
  maxLength: 6,
});

type Operation = ReturnType<typeof operationArbitrary.generate>["value"];
type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Two scarce room types, slots and sessions, and one confirmed stay. */
async function createFixture() {
  const { roomType, manager, client, booking } = await bookConfirmedStay(server);
  const { venueId } = roomType;
  const { id: eventId } = await createEvent(server, { venueId });
  const targets = {
    room: [roomType, await createOpenRoomType(server, { venueId })],
    table: await Promise.all(
      ["19:00", "21:00"].map(time => createTableSlot(server, { venueId, time, capacity: 5 })),
    ),
    event: await Promise.all(
      [4, 6].map(capacity => createEventSession(server, { eventId, capacity })),
    ),
  };
  return { targets, manager, created: [{ client, booking }] };
}

function buildFields({ targets }: Fixture, { kind, refIndex, guests, dayOffset }: Operation) {
  const refId = targets[kind][refIndex]?.id;
  if (kind !== "room") {
    return { refId, guests };
  }
  const checkIn = addDaysToDate("2027-06-08", dayOffset);
  return {
    refId,
    guests: 2,
    checkIn,
    checkOut: addDaysToDate(checkIn, 2),
    expectedTotalPrice: "12000",
  };
}

async function sendOperation(fixture: Fixture, operation: Operation) {
  const { action, kind, bookingIndex } = operation;
  const candidates = fixture.created.filter(({ booking }) => booking.kind === kind);
  const chosen = candidates[bookingIndex % candidates.length];
  if (action === "create" || !chosen) {
    const { client } = await createVisitor(server);
    const response = await postBooking(client, { kind, ...buildFields(fixture, operation) });
    if (response.ok) {
      fixture.created.push({ client, booking: response.body });
    }
    return response;
  }

  const path = `/bookings/${chosen.booking.id}`;
  switch (action) {
    case "modify":
      return chosen.client.patch(path).send(buildFields(fixture, operation));
    case "visitorCancel":
      return chosen.client.patch(path).send({ status: "cancelled" });
    case "withdraw":
      return chosen.client.delete(`${path}/change-request`);
    default: {
      const { version } = (await fixture.manager.get(`/staff${path}`)).body;
      return fixture.manager.post(`/staff${path}/${action}`).send({ version, reason: "Full" });
    }
  }
}

describe("booked counts", () => {
  it("equal what bookings hold after any concurrent operations", async () => {
    const property = fc.asyncProperty(batchesArbitrary, async batches => {
      const fixture = await createFixture();
      for (const batch of batches) {
        const responses = await Promise.all(
          batch.map(operation => sendOperation(fixture, operation)),
        );

        expect([200, 201, 409, 412, 422]).toEqual(
          expect.arrayContaining(listSortedStatuses(responses)),
        );
        expect(await listCapacityMismatches(server.database)).toEqual([]);
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);

    // Shows that the operations were not all refused.
    const entries = await server.database.select().from(bookingHistory);
    expect(entries.map(entry => entry.action)).toEqual(
      expect.arrayContaining(["modified", "cancelled", "changeRequested"]),
    );
  });
});
