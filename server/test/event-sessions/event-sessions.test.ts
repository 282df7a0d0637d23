import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { createEvent, createEventSession, createVenue } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

function requestSessions(query: object = {}) {
  const dates = { startDate: "2027-06-12", endDate: "2027-06-13" };
  return server
    .createClient()
    .get("/event-sessions")
    .query({ ...dates, ...query });
}

describe("GET /event-sessions", () => {
  it("describes a session with its remaining capacity", async () => {
    const session = await createEventSession(server, { capacity: 10, bookedCount: 3 });

    await requestSessions().expect(200, [
      {
        id: session.id,
        eventId: session.eventId,
        startsAt: "2027-06-12T18:00:00.000Z",
        endsAt: "2027-06-12T20:00:00.000Z",
        capacity: 10,
        remainingCapacity: 7,
      },
    ]);
  });

  it("keeps a sold-out session", async () => {
    await createEventSession(server, { capacity: 10, bookedCount: 10 });

    const { body } = await requestSessions();

    expect(body).toMatchObject([{ remainingCapacity: 0 }]);
  });

  it("covers both dates in Istanbul time, in order of start", async () => {
    await createEventSession(server, { startsAt: toInstant("2027-06-14", "00:00") });
    const last = await createEventSession(server, { startsAt: toInstant("2027-06-13", "23:59") });
    const first = await createEventSession(server, { startsAt: toInstant("2027-06-12", "00:00") });
    await createEventSession(server, { startsAt: toInstant("2027-06-11", "23:59") });

    const { body } = await requestSessions();

    expect(body).toMatchObject([{ id: first.id }, { id: last.id }]);
  });

  it("filters by event", async () => {
    const session = await createEventSession(server);
    await createEventSession(server);

    const { body } = await requestSessions({ eventId: session.eventId });

    expect(body).toMatchObject([{ id: session.id }]);
  });

  it("filters by kind", async () => {
    const boatTrip = await createEvent(server, { kind: "boat" });
    await createEventSession(server, { eventId: boatTrip.id });
    await createEventSession(server);

    const { body } = await requestSessions({ kind: "boat" });

    expect(body).toMatchObject([{ eventId: boatTrip.id }]);
  });

  it("keeps a session that is in progress", async () => {
    const session = await createEventSession(server);
    vi.setSystemTime(session.endsAt.getTime() - 1);

    const { body } = await requestSessions();

    expect(body).toHaveLength(1);
  });

  it("omits a session that has ended", async () => {
    const session = await createEventSession(server);
    vi.setSystemTime(session.endsAt);

    await requestSessions().expect(200, []);
  });

  it("omits a cancelled session", async () => {
    await createEventSession(server, { cancelledAt: new Date() });

    await requestSessions().expect(200, []);
  });

  it("omits the sessions of an archived event", async () => {
    const event = await createEvent(server, { archivedAt: new Date() });
    await createEventSession(server, { eventId: event.id });

    await requestSessions().expect(200, []);
  });

  it("omits the sessions at an archived venue", async () => {
    const venue = await createVenue(server, { archivedAt: new Date() });
    const event = await createEvent(server, { venueId: venue.id });
    await createEventSession(server, { eventId: event.id });

    await requestSessions().expect(200, []);
  });

  it("accepts an endDate 366 days after startDate", async () => {
    await requestSessions({ endDate: "2028-06-12" }).expect(200);
  });

  it.each(["2027-06-11", "2028-06-13"])("states the range limit for endDate %s", async endDate => {
    const { body } = await requestSessions({ endDate }).expect(400);

    expect(body.detail).toBe("endDate: must be 0 to 366 days after startDate");
  });
});
