import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { bookings } from "../../src/database/schema/bookings.js";
import { createAdministratorClient } from "../site-map/map-requests.js";
import {
  bookAsNewVisitor,
  buildProblem,
  buildSessionRequest,
  postBooking,
} from "../support/booking-requests.js";
import { createProgramme, fetchCatalogue } from "../support/catalogue.js";
import { buildEventRequest, OTHER_TEXT, TEXT } from "../support/content-requests.js";
import { createEventSession, createVenue } from "../support/factories.js";
import { createManagerClient, listAuditEntries } from "../support/inventory.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

const BOAT = { type: "trip", boardingMinutes: 15, stepFreeBoarding: true };
const PACKAGE = { kind: "package", category: null };

async function setUpEvent(overrides: object = {}) {
  const { id: venueId } = await createVenue(server);
  const manager = await createManagerClient(server, venueId);
  const response = await manager.post("/staff/events").send(buildEventRequest(venueId, overrides));
  const eventId: string = response.body.id;
  const path = `/staff/events/${eventId}`;
  const updateEvent = (changes: object, client = manager) =>
    client.put(path).send(buildEventRequest(venueId, { version: 1, ...changes }));
  return { response, venueId, eventId, path, manager, updateEvent };
}

async function setUpBookedEvent() {
  const fixture = await setUpEvent();
  const session = await createEventSession(server, { eventId: fixture.eventId });
  await bookAsNewVisitor(server, buildSessionRequest(session));
  return fixture;
}

describe("GET /staff/events", () => {
  it("lists only the events of a manager's own venues", async () => {
    const { manager, eventId } = await setUpEvent();
    await setUpBookedEvent();

    const { body } = await manager.get("/staff/events");

    expect(body).toMatchObject([{ id: eventId, hasBookings: false, nextSessionStartsAt: null }]);
  });

  it("skips past and cancelled sessions for nextSessionStartsAt", async () => {
    const { manager, eventId } = await setUpEvent();
    await createEventSession(server, { eventId, startsAt: toInstant("2027-05-31", "21:00") });
    await createEventSession(server, { eventId, cancelledAt: new Date() });
    await createEventSession(server, { eventId, startsAt: toInstant("2027-07-01", "21:00") });

    const { body } = await manager.get("/staff/events");

    expect(body).toMatchObject([{ nextSessionStartsAt: "2027-07-01T18:00:00.000Z" }]);
  });
});

describe("POST /staff/events", () => {
  it("publishes a boat trip in a programme", async () => {
    const { id: programmeId } = await createProgramme(server);

    await setUpEvent({ kind: "boat", category: null, boat: BOAT, programmeId, items: [TEXT] });

    expect(await fetchCatalogue(server, "/events", "tr")).toMatchObject([
      { boat: BOAT, programme: "Sanat Fuarı", items: [TEXT.tr] },
    ]);
  });

  it("refuses a venue that the manager does not run", async () => {
    const { response } = await setUpEvent({ venueId: (await createVenue(server)).id });

    expect(response).toMatchObject(buildProblem(403, "forbidden"));
  });

  it.each([
    ["an event without a category", "category", { category: null }],
    ["a package with a category", "category", { kind: "package" }],
    ["a boat without boat details", "boat", { kind: "boat", category: null }],
    ["a reversed age range", "ageMax", { ageMin: 8, ageMax: 7 }],
    ["an unknown programme", "programmeId", { programmeId: randomUUID() }],
  ])("refuses %s", async (_name, path, overrides) => {
    const { response } = await setUpEvent(overrides);

    expect(response).toMatchObject(buildProblem(400, "invalid_request", { errors: [{ path }] }));
  });
});

describe("PUT /staff/events/:id", () => {
  it("records the changed fields of a booked event in the audit log", async () => {
    const { updateEvent, venueId } = await setUpBookedEvent();

    await updateEvent({ title: OTHER_TEXT }).expect(200);

    expect(await listAuditEntries(server)).toMatchObject([
      { action: "create", entityType: "event", venueId },
      { action: "update", changedFields: ["title"] },
    ]);
  });

  it("refuses a stale version", async () => {
    const { updateEvent } = await setUpEvent();
    await updateEvent({ title: OTHER_TEXT });

    expect(await updateEvent({})).toMatchObject(buildProblem(412, "stale_version"));
  });

  it("changes the kind and the venue of an unbooked event", async () => {
    const { updateEvent } = await setUpEvent();
    const changes = { ...PACKAGE, venueId: (await createVenue(server)).id };

    const { body } = await updateEvent(changes, await createAdministratorClient(server));

    expect(body).toMatchObject(changes);
  });

  it("refuses to change the kind and the venue of a booked event", async () => {
    const { updateEvent } = await setUpBookedEvent();
    const changes = { ...PACKAGE, venueId: (await createVenue(server)).id };

    const response = await updateEvent(changes, await createAdministratorClient(server));

    const errors = [{ path: "kind" }, { path: "venueId" }];
    expect(response).toMatchObject(buildProblem(422, "has_bookings", { errors }));
  });

  it("accepts only one of a kind change and a concurrent booking", async () => {
    const { updateEvent, eventId } = await setUpEvent();
    const request = buildSessionRequest(await createEventSession(server, { eventId }));
    const visitor = await createVisitor(server);

    const [update] = await Promise.all([
      updateEvent(PACKAGE),
      postBooking(visitor.client, request),
    ]);

    expect(await server.database.$count(bookings)).toBe(update.ok ? 0 : 1);
  });

  it("refuses to move an event to another manager's venue", async () => {
    const { updateEvent } = await setUpEvent();
    const other = await setUpEvent();

    expect((await updateEvent({ venueId: other.venueId })).status).toBe(403);
  });

  it("refuses to move another manager's event to one's own venue", async () => {
    const { updateEvent } = await setUpEvent();
    const other = await setUpEvent();

    expect((await updateEvent({ venueId: other.venueId }, other.manager)).status).toBe(403);
  });
});

describe("archiving and deleting an event", () => {
  it("hides an archived event from visitors", async () => {
    const { manager, path } = await setUpBookedEvent();

    await manager.post(`${path}/archive`).expect(200);

    expect(await fetchCatalogue(server, "/events")).toEqual([]);
  });

  it("shows a restored event again", async () => {
    const { manager, path, eventId } = await setUpEvent();
    await manager.post(`${path}/archive`);

    await manager.post(`${path}/restore`).expect(200);

    expect(await fetchCatalogue(server, "/events")).toMatchObject([{ id: eventId }]);
  });

  it("deletes an event whose sessions are unbooked", async () => {
    const { manager, path, eventId } = await setUpEvent();
    await createEventSession(server, { eventId });

    await manager.delete(path).expect(204);

    expect((await manager.get("/staff/events")).body).toEqual([]);
  });

  it("refuses to delete a booked event", async () => {
    const { manager, path } = await setUpBookedEvent();

    expect(await manager.delete(path)).toMatchObject(buildProblem(422, "has_bookings"));
  });

  it.each([
    ["post", "/archive"],
    ["post", "/restore"],
    ["delete", ""],
  ] as const)("refuses %s :id%s from another venue's manager", async (method, suffix) => {
    const { path } = await setUpEvent();
    const other = await setUpEvent();

    expect((await other.manager[method](path + suffix)).status).toBe(403);
  });
});
