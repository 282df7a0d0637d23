import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { eventSessions, events } from "../../src/database/schema/events.js";
import { type TableSlotRow, tableSlots } from "../../src/database/schema/tables.js";
import { waitlistEntries } from "../../src/database/schema/waitlist.js";
import { WaitlistService } from "../../src/waitlist/waitlist.service.js";
import {
  bookAsNewVisitor,
  buildSessionRequest,
  buildTableRequest,
  postBooking,
  type TestClient,
} from "../support/booking-requests.js";
import { createEventSession, createTableSlot } from "../support/factories.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";
import { joinSessionWaitlist, joinTableWaitlist } from "../support/waitlist.js";

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url }));

async function joinSoldOutSession() {
  const visitor = await createVisitor(server);
  const session = await createEventSession(server, { capacity: 10, bookedCount: 10 });
  await joinSessionWaitlist(visitor.client, session.id, 2).expect(201);
  return { visitor, session };
}

async function joinFullMeal(overrides: Partial<TableSlotRow> = {}) {
  const visitor = await createVisitor(server);
  const slot = await createTableSlot(server, { capacity: 10, bookedCount: 10, ...overrides });
  await joinTableWaitlist(visitor.client, slot.venueId).expect(201);
  return { visitor, slot };
}

function checkWaitlist() {
  return server.runScheduledJob("check_waitlist");
}

async function listNotificationTypes(client: TestClient) {
  const response = await client.get("/notifications");
  return response.body.map(({ type }: { type: string }) => type);
}

describe("session alerts", () => {
  it.each([
    ["a lower booked count", { bookedCount: 8 }],
    ["a higher capacity", { capacity: 12 }],
  ])("name the session after %s", async (_cause, changes) => {
    const { visitor, session } = await joinSoldOutSession();
    await server.database.update(eventSessions).set(changes);

    await checkWaitlist();

    expect((await visitor.client.get("/notifications")).body).toMatchObject([
      {
        type: "waitlistAvailable",
        target: { kind: "session", eventId: session.eventId, sessionId: session.id, quantity: 2 },
        url: `meltem://events/${session.eventId}?sessionId=${session.id}`,
      },
    ]);
  });

  it("follow another visitor's cancellation", async () => {
    const session = await createEventSession(server, { capacity: 2 });
    const { client, path } = await bookAsNewVisitor(server, buildSessionRequest(session));
    const visitor = await createVisitor(server, { locale: "tr" });
    await joinSessionWaitlist(visitor.client, session.id);

    await client.patch(path).send({ status: "cancelled" }).expect(200);
    await checkWaitlist();

    expect(inbox.getLastMessage(visitor.email).subject).toBe("Yer açıldı: Akşam Konseri");
  });

  it("reach only the parties that fit", async () => {
    const { session } = await joinSoldOutSession();
    const singleVisitor = await createVisitor(server);
    await joinSessionWaitlist(singleVisitor.client, session.id, 1);
    await server.database.update(eventSessions).set({ bookedCount: 9 });

    await checkWaitlist();

    expect(inbox.messages).toMatchObject([{ recipients: [singleVisitor.email] }]);
  });

  it("are sent once by concurrent and repeated checks", async () => {
    await joinSoldOutSession();
    await server.database.update(eventSessions).set({ bookedCount: 0 });
    const service = server.app.get(WaitlistService);

    await Promise.all([service.checkEntries(new Date()), service.checkEntries(new Date())]);
    await checkWaitlist();

    expect(inbox.messages).toHaveLength(1);
  });

  it("are not sent when cancelling the session frees its capacity", async () => {
    await joinSoldOutSession();
    await server.database.update(eventSessions).set({ bookedCount: 0, cancelledAt: new Date() });

    await checkWaitlist();

    expect(inbox.messages).toEqual([]);
  });

  it("are not sent for an archived event", async () => {
    await joinSoldOutSession();
    await server.database.update(eventSessions).set({ bookedCount: 0 });
    await server.database.update(events).set({ archivedAt: new Date() });

    await checkWaitlist();

    expect(inbox.messages).toEqual([]);
  });
});

describe("table alerts", () => {
  it("link to the table screen with the date, meal and party size", async () => {
    const { visitor, slot } = await joinFullMeal();
    await server.database.update(tableSlots).set({ bookedCount: 6 });

    await checkWaitlist();

    expect(inbox.getLastMessage(visitor.email).text).toContain(
      `https://meltem.example/open/venues/${slot.venueId}/table?date=2027-06-12&meal=dinner&partySize=4`,
    );
  });

  it("need the whole party's capacity in one slot", async () => {
    const { slot } = await joinFullMeal({ bookedCount: 8 });
    await createTableSlot(server, { venueId: slot.venueId, time: "20:00", bookedCount: 8 });

    await checkWaitlist();

    expect(inbox.messages).toEqual([]);
  });

  it.each([
    ["of another meal", { meal: "lunch", time: "13:00" }],
    ["of another date", { date: "2027-06-13" }],
    ["that is closed", { time: "20:00", closed: true }],
    ["that starts in 29 minutes", { time: "12:29" }],
  ] as const)("ignore a free slot %s", async (_description, overrides) => {
    const { slot } = await joinFullMeal();
    await createTableSlot(server, { venueId: slot.venueId, ...overrides });
    vi.setSystemTime(toInstant("2027-06-12", "12:00"));

    await checkWaitlist();

    expect(inbox.messages).toEqual([]);
  });

  it("are sent at midnight for the evening's 00:30 slot", async () => {
    await joinFullMeal({ time: "00:30", startsAt: toInstant("2027-06-13", "00:30") });
    await server.database.update(tableSlots).set({ bookedCount: 0 });
    vi.setSystemTime(toInstant("2027-06-13", "00:00"));

    await checkWaitlist();

    expect(inbox.messages).toHaveLength(1);
  });
});

describe("a visitor's own booking", () => {
  it("ends the wait for its session", async () => {
    const { visitor, session } = await joinSoldOutSession();
    await server.database.update(eventSessions).set({ capacity: 20 });
    vi.setSystemTime(toInstant("2027-06-01", "12:01"));
    await postBooking(visitor.client, buildSessionRequest(session)).expect(201);

    await checkWaitlist();

    expect(await listNotificationTypes(visitor.client)).toEqual(["bookingConfirmed"]);
  });

  it("ends the wait for its meal", async () => {
    const { visitor, slot } = await joinFullMeal();
    await server.database.update(tableSlots).set({ capacity: 20 });
    vi.setSystemTime(toInstant("2027-06-01", "12:01"));
    await postBooking(visitor.client, buildTableRequest(slot)).expect(201);

    await checkWaitlist();

    expect(await listNotificationTypes(visitor.client)).toEqual(["bookingConfirmed"]);
  });

  it("does not end a later wait for more places", async () => {
    const session = await createEventSession(server, { capacity: 2 });
    const { client } = await bookAsNewVisitor(server, buildSessionRequest(session));
    await joinSessionWaitlist(client, session.id).expect(201);
    await server.database.update(eventSessions).set({ capacity: 4 });

    await checkWaitlist();

    expect(await listNotificationTypes(client)).toContain("waitlistAvailable");
  });
});

describe("purge", () => {
  it.each([
    ["19:00", 2],
    ["19:01", 1],
    ["21:00", 0],
  ])("at %s keeps %i entries of a 19:30 table and a 21:00 session", async (time, expectedCount) => {
    await joinFullMeal();
    await joinSoldOutSession();
    vi.setSystemTime(toInstant("2027-06-12", time));

    await checkWaitlist();

    expect(await server.database.$count(waitlistEntries)).toBe(expectedCount);
  });
});
