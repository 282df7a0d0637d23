import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { eventSessions } from "../../src/database/schema/events.js";
import {
  bookAsNewVisitor,
  buildProblem,
  buildSessionRequest,
  createSessionOfEvent,
  getBookedCount,
  postAsNewVisitor,
} from "../support/booking-requests.js";
import { createEventSession } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

describe("POST /bookings for a session", () => {
  it.each(["event", "package", "boat"] as const)("confirms the kind %s at once", async kind => {
    const session = await createSessionOfEvent(server, { kind });

    const { booking } = await bookAsNewVisitor(server, buildSessionRequest(session, { kind }));

    expect(booking).toMatchObject({ kind, status: "confirmed", eventId: session.eventId });
    expect(await getBookedCount(server, session)).toBe(2);
  });

  it("gives a boat its boarding time", async () => {
    const session = await createSessionOfEvent(server, {
      kind: "boat",
      boat: { type: "trip", boardingMinutes: 20, stepFreeBoarding: true },
    });

    const { booking } = await bookAsNewVisitor(
      server,
      buildSessionRequest(session, { kind: "boat" }),
    );

    expect(booking).toMatchObject({
      boardingAt: "2027-06-12T17:40:00.000Z",
      startAt: "2027-06-12T18:00:00.000Z",
    });
  });

  it("refuses a kind that differs from the session's", async () => {
    const session = await createSessionOfEvent(server, { kind: "package" });

    const response = await postAsNewVisitor(server, buildSessionRequest(session, { kind: "boat" }));

    expect(response).toMatchObject(buildProblem(422, "not_bookable"));
  });

  it.each([
    [10, 201],
    [11, 422],
  ])("answers a quantity of %i with %i", async (guests, expectedStatus) => {
    const session = await createEventSession(server, { capacity: 50 });

    const response = await postAsNewVisitor(server, buildSessionRequest(session, { guests }));

    expect(response.status).toBe(expectedStatus);
  });

  it("refuses a sold-out session while another transaction holds its lock", async () => {
    const session = await createEventSession(server, { capacity: 10, bookedCount: 10 });

    const response = await server.database.transaction(async transaction => {
      await transaction.select().from(eventSessions).for("update");
      return postAsNewVisitor(server, buildSessionRequest(session));
    });

    expect(response).toMatchObject(buildProblem(409, "capacity_unavailable"));
  });

  it("books a session whose stored times have microseconds", async () => {
    const session = await createEventSession(server);
    await server.database
      .update(eventSessions)
      .set({ startsAt: sql`starts_at + interval '1999 microseconds'` });

    expect((await postAsNewVisitor(server, buildSessionRequest(session))).status).toBe(201);
  });

  it("answers a cancelled session as taken", async () => {
    const session = await createEventSession(server, { cancelledAt: new Date() });

    const response = await postAsNewVisitor(server, buildSessionRequest(session));

    expect(response).toMatchObject(buildProblem(409, "capacity_unavailable"));
  });

  it("refuses a session that has started", async () => {
    const session = await createEventSession(server, { startsAt: new Date() });

    const response = await postAsNewVisitor(server, buildSessionRequest(session));

    expect(response).toMatchObject(buildProblem(422, "booking_window_closed"));
  });

  it("refuses an archived event", async () => {
    const session = await createSessionOfEvent(server, { archivedAt: new Date() });

    const response = await postAsNewVisitor(server, buildSessionRequest(session));

    expect(response).toMatchObject(buildProblem(422, "not_bookable"));
  });
});

describe("children's ages", () => {
  async function postWorkshopBooking(party: object) {
    const session = await createSessionOfEvent(server, { category: "kids", ageMin: 4, ageMax: 9 });
    return postAsNewVisitor(server, buildSessionRequest(session, party));
  }

  it("admits both ends of the range", async () => {
    const response = await postWorkshopBooking({ guests: 2, children: 2, childAges: [4, 9] });

    expect(response).toMatchObject({ status: 201, body: { childAges: [4, 9] } });
  });

  it.each([3, 10])("refuses age %i and names the range", async age => {
    const response = await postWorkshopBooking({ guests: 2, children: 2, childAges: [5, age] });

    expect(response).toMatchObject(
      buildProblem(422, "child_age_out_of_range", { ageMin: 4, ageMax: 9 }),
    );
  });

  it("needs an age for each child", async () => {
    const response = await postWorkshopBooking({ guests: 2, children: 2, childAges: [5] });

    expect(response).toMatchObject(buildProblem(422, "child_ages_required"));
  });

  it("refuses an adult in the kids category", async () => {
    const response = await postWorkshopBooking({ guests: 2, children: 1, childAges: [5] });

    expect(response).toMatchObject(buildProblem(422, "children_only"));
  });

  it.each([
    [5, 422],
    [17, 201],
  ])("answers age %i with %i where only a minimum of 6 is set", async (age, expectedStatus) => {
    const session = await createSessionOfEvent(server, { kind: "package", ageMin: 6 });
    const party = { kind: "package", guests: 3, children: 1, childAges: [age] };

    const response = await postAsNewVisitor(server, buildSessionRequest(session, party));

    expect(response.status).toBe(expectedStatus);
  });

  it("stores no ages where there is no range", async () => {
    const session = await createEventSession(server);

    const { booking } = await bookAsNewVisitor(
      server,
      buildSessionRequest(session, { children: 1, childAges: [7] }),
    );

    expect(booking.childAges).toEqual([]);
  });
});
