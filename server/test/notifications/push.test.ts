import type { Agent } from "supertest";
import { describe, expect, it, vi } from "vitest";
import { generateToken, hashToken } from "../../src/access/tokens.js";
import type { Locale } from "../../src/database/schema/columns.js";
import { userSessions } from "../../src/database/schema/users.js";
import {
  enqueueBookingChange,
  enqueueConfirmation,
  insertBooking,
} from "../support/booking-changes.js";
import { createEventSession } from "../support/factories.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";
import { setUpTestWebhook } from "../support/test-webhook.js";
import { joinSessionWaitlist } from "../support/waitlist.js";

const inbox = setUpTestInbox();
const webhook = setUpTestWebhook();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url, pushWebhookUrl: webhook.url }));

function registerDevice(client: Agent, token: string) {
  return client.put("/notifications/device").send({ token, platform: "ios" });
}

async function createVisitorWithDevice(locale: Locale = "en") {
  const visitor = await createVisitor(server, { locale });
  await registerDevice(visitor.client, "token-1").expect(204);
  return visitor;
}

async function notifyVisitor(userId: string) {
  const entry = await enqueueConfirmation(server, userId);
  await server.runQueuedJobs();
  return entry;
}

function listPushedTokens() {
  return webhook.requests.map(({ body }) => body.token).toSorted();
}

describe("push delivery", () => {
  it("posts the device and the message in the visitor's language", async () => {
    const visitor = await createVisitorWithDevice("tr");

    const { bookingId } = await notifyVisitor(visitor.id);

    expect(webhook.requests.map(({ body }) => body)).toEqual([
      {
        token: "token-1",
        platform: "ios",
        title: "Rezervasyonunuz onaylandı",
        body: "Liman Evi · 12 Haziran 2027 Cumartesi, 19:30",
        data: {
          notificationId: expect.any(String),
          type: "bookingConfirmed",
          url: `meltem://bookings/${bookingId}`,
        },
      },
    ]);
  });

  it("skips the visitor's own action", async () => {
    const visitor = await createVisitorWithDevice();
    const booking = await insertBooking(server, visitor.id);

    await enqueueBookingChange(server, booking.id, { action: "created", actor: "visitor" });
    await server.runQueuedJobs();

    expect(listPushedTokens()).toEqual([]);
  });

  it("posts once while the mail is being retried", async () => {
    const visitor = await createVisitorWithDevice();
    await inbox.stop();

    await notifyVisitor(visitor.id);
    await server.runQueuedJobs();

    expect(listPushedTokens()).toEqual(["token-1"]);
  });

  it("retries only the device that failed", async () => {
    const visitor = await createVisitorWithDevice();
    const sessionToken = generateToken();
    await server.database.insert(userSessions).values({
      userId: visitor.id,
      tokenHash: hashToken(sessionToken),
      expiresAt: new Date("2028-01-01"),
    });
    await registerDevice(server.createClient().auth(sessionToken, { type: "bearer" }), "token-2");
    webhook.statusByToken["token-2"] = 503;

    await notifyVisitor(visitor.id);
    await server.runQueuedJobs();

    expect(listPushedTokens()).toEqual(["token-1", "token-2", "token-2"]);
    expect(inbox.messages).toHaveLength(1);
  });

  it("repeats the Idempotency-Key in a retry", async () => {
    const visitor = await createVisitorWithDevice();
    webhook.statusByToken["token-1"] = 503;

    await notifyVisitor(visitor.id);
    await server.runQueuedJobs();

    expect(webhook.requests[0]?.idempotencyKey).toHaveLength(64);
    expect(webhook.requests[1]).toEqual(webhook.requests[0]);
  });

  it("stops retrying after 24 hours", async () => {
    const visitor = await createVisitorWithDevice();
    webhook.statusByToken["token-1"] = 503;
    await notifyVisitor(visitor.id);

    vi.setSystemTime("2027-06-02T12:01:00+03:00");
    await server.runQueuedJobs();

    expect(listPushedTokens()).toEqual(["token-1"]);
  });

  it("stops retrying a confirmation once the booking is cancelled", async () => {
    const visitor = await createVisitorWithDevice();
    webhook.statusByToken["token-1"] = 503;
    const { bookingId } = await notifyVisitor(visitor.id);
    await enqueueBookingChange(server, bookingId, { action: "cancelled", status: "cancelled" });
    await server.runQueuedJobs();
    webhook.requests = [];

    await server.runQueuedJobs();

    expect(webhook.requests).toMatchObject([{ body: { data: { type: "bookingCancelled" } } }]);
  });

  it("stops retrying once the notification is read", async () => {
    const { id, client } = await createVisitorWithDevice();
    webhook.statusByToken["token-1"] = 503;
    await notifyVisitor(id);
    const [notification] = (await client.get("/notifications")).body;

    await client.post("/notifications/read").send({ ids: [notification.id] });
    await server.runQueuedJobs();

    expect(listPushedTokens()).toEqual(["token-1"]);
  });

  it("removes a device for which the webhook answers 410", async () => {
    const visitor = await createVisitorWithDevice();
    webhook.statusByToken["token-1"] = 410;

    await notifyVisitor(visitor.id);
    await notifyVisitor(visitor.id);

    expect(listPushedTokens()).toEqual(["token-1"]);
  });
});

describe("devices", () => {
  it("replaces the session's previous token", async () => {
    const visitor = await createVisitorWithDevice();

    await registerDevice(visitor.client, "token-2").expect(204);
    await notifyVisitor(visitor.id);

    expect(listPushedTokens()).toEqual(["token-2"]);
  });

  it("keeps one token after concurrent registrations", async () => {
    const visitor = await createVisitor(server);

    await Promise.all(
      ["a", "b", "a", "c"].map(token => registerDevice(visitor.client, token).expect(204)),
    );
    await notifyVisitor(visitor.id);

    expect(listPushedTokens()).toHaveLength(1);
  });

  it("moves a token to the visitor who registered it last", async () => {
    const firstVisitor = await createVisitorWithDevice("en");
    const secondVisitor = await createVisitorWithDevice("tr");

    await notifyVisitor(firstVisitor.id);
    await notifyVisitor(secondVisitor.id);

    expect(webhook.requests).toMatchObject([{ body: { title: "Rezervasyonunuz onaylandı" } }]);
  });

  it("sends nothing after sign-out", async () => {
    const visitor = await createVisitorWithDevice();

    await visitor.client.post("/auth/sign-out").expect(204);
    await notifyVisitor(visitor.id);

    expect(listPushedTokens()).toEqual([]);
  });

  it("sends nothing once the session has expired", async () => {
    const visitor = await createVisitorWithDevice();

    vi.setSystemTime("2030-01-01");
    await notifyVisitor(visitor.id);

    expect(listPushedTokens()).toEqual([]);
  });

  it.each([
    ["an empty token", ""],
    ["a token with NUL", "a\0b"],
    ["a token of 1025 characters", "a".repeat(1025)],
  ])("refuses %s", async (_description, token) => {
    const { client } = await createVisitor(server);

    await registerDevice(client, token).expect(400);
  });
});

describe("notification settings", () => {
  it("enable every push by default", async () => {
    const { client } = await createVisitor(server);

    await client
      .get("/notifications/settings")
      .expect(200, { bookingUpdates: true, availabilityAlerts: true });
  });

  it("keep the fields that an update omits", async () => {
    const { client } = await createVisitor(server);
    await client.patch("/notifications/settings").send({ bookingUpdates: false });

    const { body } = await client.patch("/notifications/settings").send({}).expect(200);

    expect(body).toEqual({ bookingUpdates: false, availabilityAlerts: true });
  });

  it.each([
    ["bookingUpdates", "waitlistAvailable"],
    ["availabilityAlerts", "bookingConfirmed"],
  ])("with %s off, push only %s", async (setting, expectedType) => {
    const { id, client } = await createVisitorWithDevice();
    const session = await createEventSession(server);
    await joinSessionWaitlist(client, session.id);
    await enqueueConfirmation(server, id);

    await client.patch("/notifications/settings").send({ [setting]: false });
    await server.runScheduledJob("check_waitlist");

    expect(webhook.requests).toMatchObject([{ body: { data: { type: expectedType } } }]);
    expect(inbox.messages).toHaveLength(2);
  });
});
