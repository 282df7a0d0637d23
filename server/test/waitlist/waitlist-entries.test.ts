import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  createEvent,
  createEventSession,
  createTableSlot,
  createVenue,
} from "../support/factories.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer, TEST_START_TIME } from "../support/test-server.js";
import { joinSessionWaitlist, joinTableWaitlist } from "../support/waitlist.js";

const server = setUpTestServer();

describe("POST /waitlist", () => {
  it("requires a session", async () => {
    await joinSessionWaitlist(server.createClient(), randomUUID()).expect(401);
  });

  it("creates an entry for a session", async () => {
    const { client } = await createVisitor(server);
    const session = await createEventSession(server, { bookedCount: 10 });

    const { body } = await joinSessionWaitlist(client, session.id).expect(201);

    expect(body).toEqual({
      id: expect.any(String),
      kind: "session",
      title: "Evening Concert",
      eventId: session.eventId,
      sessionId: session.id,
      startsAt: "2027-06-12T18:00:00.000Z",
      quantity: 2,
    });
  });

  it("creates an entry for a meal", async () => {
    const { client } = await createVisitor(server);
    const { venueId } = await createTableSlot(server, { bookedCount: 10 });

    const { body } = await joinTableWaitlist(client, venueId).expect(201);

    expect(body).toEqual({
      id: expect.any(String),
      kind: "table",
      title: "Harbour House",
      venueId,
      date: "2027-06-12",
      meal: "dinner",
      partySize: 4,
    });
  });

  it("keeps one entry for concurrent repeats", async () => {
    const { client } = await createVisitor(server);
    const { venueId } = await createTableSlot(server);

    await Promise.all([1, 2, 3].map(() => joinTableWaitlist(client, venueId).expect(201)));

    expect((await client.get("/waitlist")).body).toHaveLength(1);
  });

  it("updates the quantity of an existing entry", async () => {
    const { client } = await createVisitor(server);
    const session = await createEventSession(server);
    const { body: entry } = await joinSessionWaitlist(client, session.id, 2);

    await joinSessionWaitlist(client, session.id, 5);

    await client.get("/waitlist").expect(200, [{ ...entry, quantity: 5 }]);
  });

  it.each([0, 11, 1.5])("refuses the quantity %s", async quantity => {
    const { client } = await createVisitor(server);

    await joinSessionWaitlist(client, randomUUID(), quantity).expect(400);
  });

  it.each([
    ["session", joinSessionWaitlist],
    ["venue", joinTableWaitlist],
  ])("answers 404 for an unknown %s", async (_name, joinWaitlist) => {
    const { client } = await createVisitor(server);

    await joinWaitlist(client, randomUUID()).expect(404);
  });

  it.each([
    ["started", { startsAt: TEST_START_TIME }],
    ["cancelled", { cancelledAt: TEST_START_TIME }],
  ])("refuses a %s session", async (_state, overrides) => {
    const { client } = await createVisitor(server);
    const session = await createEventSession(server, overrides);

    expect((await joinSessionWaitlist(client, session.id)).body.code).toBe("not_bookable");
  });

  it("refuses a venue that takes no bookings, and stores nothing", async () => {
    const { client } = await createVisitor(server);
    const venue = await createVenue(server, { bookable: false });
    await createTableSlot(server, { venueId: venue.id });

    expect((await joinTableWaitlist(client, venue.id)).body.code).toBe("not_bookable");
    await client.get("/waitlist").expect(200, []);
  });

  it("accepts 20 of 21 concurrent entries", async () => {
    const { client } = await createVisitor(server);
    const event = await createEvent(server);
    const sessions = await Promise.all(
      Array.from({ length: 21 }, () => createEventSession(server, { eventId: event.id })),
    );

    const responses = await Promise.all(sessions.map(({ id }) => joinSessionWaitlist(client, id)));

    const refusals = responses.filter(({ status }) => status !== 201);
    expect(refusals.map(({ body }) => body.code)).toEqual(["waitlist_limit_reached"]);
  });
});

describe("DELETE /waitlist/:id", () => {
  async function createEntry() {
    const { client } = await createVisitor(server);
    const session = await createEventSession(server);
    const { body: entry } = await joinSessionWaitlist(client, session.id);
    return { client, entry };
  }

  it("removes the entry", async () => {
    const { client, entry } = await createEntry();

    await client.delete(`/waitlist/${entry.id}`).expect(204);

    await client.get("/waitlist").expect(200, []);
  });

  it("leaves another visitor's entry", async () => {
    const { client, entry } = await createEntry();
    const { client: otherClient } = await createEntry();

    await otherClient.delete(`/waitlist/${entry.id}`).expect(204);

    await client.get("/waitlist").expect(200, [entry]);
  });
});
