import { describe, expect, it, vi } from "vitest";
import { getOnlyRow } from "../../src/database/database.js";
import { notifications } from "../../src/database/schema/notifications.js";
import {
  enqueueBookingChange,
  enqueueConfirmation,
  insertBooking,
} from "../support/booking-changes.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url }));

async function createNotifiedVisitor() {
  const visitor = await createVisitor(server);
  const { bookingId } = await enqueueConfirmation(server, visitor.id);
  await server.runQueuedJobs();
  const { body } = await visitor.client.get("/notifications").expect(200);
  return { ...visitor, bookingId, notification: body[0] };
}

describe("GET /notifications", () => {
  it("requires a session", async () => {
    await server.createClient().get("/notifications").expect(401);
  });

  it("describes a confirmation and its target", async () => {
    const { bookingId, notification } = await createNotifiedVisitor();

    expect(notification).toEqual({
      id: expect.any(String),
      type: "bookingConfirmed",
      title: "Your booking is confirmed",
      body: "Harbour House · Saturday 12 June 2027, 19:30",
      target: { kind: "booking", bookingId },
      url: `meltem://bookings/${bookingId}`,
      readAt: null,
      createdAt: "2027-06-01T09:00:00.000Z",
    });
  });

  it("answers in the language of the request", async () => {
    const { client } = await createNotifiedVisitor();

    const { body } = await client.get("/notifications").set("Accept-Language", "tr");

    expect(body).toMatchObject([
      { title: "Rezervasyonunuz onaylandı", body: "Liman Evi · 12 Haziran 2027 Cumartesi, 19:30" },
    ]);
  });

  it("lists the newest first", async () => {
    const { client, bookingId } = await createNotifiedVisitor();
    await enqueueBookingChange(server, bookingId, { action: "modified" });
    await server.runQueuedJobs();

    const { body } = await client.get("/notifications");

    expect(body).toMatchObject([{ type: "bookingChanged" }, { type: "bookingConfirmed" }]);
  });

  it("lists at most 100", async () => {
    const { client } = await createNotifiedVisitor();
    const row = getOnlyRow(await server.database.select().from(notifications));
    await server.database
      .insert(notifications)
      .values(Array.from({ length: 100 }, () => ({ ...row, id: undefined, historyEntryId: null })));

    expect((await client.get("/notifications")).body).toHaveLength(100);
  });

  it("omits the visitor's own cancellation", async () => {
    const visitor = await createVisitor(server);
    const booking = await insertBooking(server, visitor.id);
    await enqueueBookingChange(server, booking.id, {
      action: "cancelled",
      status: "cancelled",
      actor: "visitor",
    });
    await server.runQueuedJobs();

    await visitor.client.get("/notifications").expect(200, []);
  });

  it("omits other visitors' notifications", async () => {
    await createNotifiedVisitor();
    const otherVisitor = await createVisitor(server);

    await otherVisitor.client.get("/notifications").expect(200, []);
  });
});

describe("POST /notifications/read", () => {
  it("records the time of the first read", async () => {
    const { client, notification } = await createNotifiedVisitor();

    await client
      .post("/notifications/read")
      .send({ ids: [notification.id] })
      .expect(204);
    vi.setSystemTime("2027-06-02T09:00:00Z");
    await client
      .post("/notifications/read")
      .send({ ids: [notification.id] })
      .expect(204);

    expect((await client.get("/notifications")).body[0].readAt).toBe("2027-06-01T09:00:00.000Z");
  });

  it("marks nothing for an empty list", async () => {
    const { client } = await createNotifiedVisitor();

    await client.post("/notifications/read").send({ ids: [] }).expect(204);

    expect((await client.get("/notifications")).body[0].readAt).toBeNull();
  });

  it("ignores another visitor's notification", async () => {
    const { client, notification } = await createNotifiedVisitor();
    const otherVisitor = await createVisitor(server);

    await otherVisitor.client
      .post("/notifications/read")
      .send({ ids: [notification.id] })
      .expect(204);

    expect((await client.get("/notifications")).body[0].readAt).toBeNull();
  });
});
