import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createEvent, createEventSession } from "../support/factories.js";
import { createManagerClient, listAuditEntries } from "../support/inventory.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();
const SINGLE_SESSION = {
  startDate: "2027-06-12",
  endDate: "2027-06-12",
  startTimes: ["21:00"],
  durationMinutes: 120,
  capacity: 40,
};

async function setUpEvent() {
  const { id: eventId, venueId } = await createEvent(server);
  const client = await createManagerClient(server, venueId);
  return {
    eventId,
    createSessions: (series: object = {}) =>
      client.post("/staff/event-sessions").send({ eventId, ...SINGLE_SESSION, ...series }),
  };
}

describe("POST /staff/event-sessions", () => {
  it("creates a single session at its Istanbul time", async () => {
    const { createSessions } = await setUpEvent();

    const { body } = await createSessions({ startTimes: ["23:30"] }).expect(201);

    expect(body.sessions).toMatchObject([
      { startsAt: "2027-06-12T20:30:00.000Z", endsAt: "2027-06-12T22:30:00.000Z", capacity: 40 },
    ]);
  });

  it("repeats each distinct start time on the selected weekdays", async () => {
    const { createSessions } = await setUpEvent();
    const startTimes = ["14:00", "10:00", "14:00"];

    const { body } = await createSessions({ endDate: "2027-06-20", weekdays: [0], startTimes });

    expect(body.sessions).toMatchObject([
      { date: "2027-06-13", startTime: "10:00" },
      { date: "2027-06-13", startTime: "14:00" },
      { date: "2027-06-20", startTime: "10:00" },
      { date: "2027-06-20", startTime: "14:00" },
    ]);
  });

  it("skips a start that already has a session", async () => {
    const { createSessions } = await setUpEvent();
    await createSessions();

    const { body } = await createSessions({ endDate: "2027-06-13" });

    expect(body).toMatchObject({ sessions: [{ date: "2027-06-13" }], skippedCount: 1 });
  });

  it("skips a start that has passed", async () => {
    const { createSessions } = await setUpEvent();

    const { body } = await createSessions({ startDate: "2027-05-31", endDate: "2027-06-01" });

    expect(body).toMatchObject({ sessions: [{ date: "2027-06-01" }], skippedCount: 1 });
  });

  it("creates a session once when it is submitted twice at the same time", async () => {
    const { createSessions } = await setUpEvent();

    const responses = await Promise.all([createSessions(), createSessions()]);

    expect(responses.map(response => response.body.code).toSorted()).toEqual([
      "already_exists",
      undefined,
    ]);
  });

  it("reuses the start of a cancelled session", async () => {
    const { eventId, createSessions } = await setUpEvent();
    await createEventSession(server, { eventId, cancelledAt: new Date() });

    await createSessions().expect(201);
  });

  it.each([
    ["no_future_dates", { startDate: "2027-05-30", endDate: "2027-05-31" }],
    ["too_many_sessions", { endDate: "2028-06-01", startTimes: ["10:00", "12:00", "14:00"] }],
    ["invalid_request", { durationMinutes: 0 }],
    ["not_found", { eventId: randomUUID() }],
  ])("answers %s to a series that cannot be created", async (expectedCode, series) => {
    const { createSessions } = await setUpEvent();

    expect((await createSessions(series)).body.code).toBe(expectedCode);
  });

  it("logs one entry for a series", async () => {
    const { createSessions } = await setUpEvent();

    await createSessions({ endDate: "2027-06-20" });

    expect(await listAuditEntries(server)).toMatchObject([
      { action: "create", entityLabel: "Evening Concert, 2027-06-12 – 2027-06-20" },
    ]);
  });

  it("refuses another venue's event", async () => {
    const { createSessions } = await setUpEvent();
    const otherEvent = await createEvent(server);

    await createSessions({ eventId: otherEvent.id }).expect(403);
  });
});
