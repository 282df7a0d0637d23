import { describe, expect, it } from "vitest";
import { BOOKING_CHANGED_JOB } from "../../src/bookings/booking-jobs.js";
import { enqueueJob } from "../../src/jobs/job.js";
import { NotificationMailSender } from "../../src/notifications/notification-mail-sender.js";
import {
  countQueuedJobs,
  enqueueBookingChange,
  enqueueConfirmation,
} from "../support/booking-changes.js";
import { bookAsNewVisitor, buildTableRequest } from "../support/booking-requests.js";
import { createTableSlot } from "../support/factories.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url }));

async function notifyNewVisitor() {
  const visitor = await createVisitor(server);
  const entry = await enqueueConfirmation(server, visitor.id);
  await server.runQueuedJobs();
  return { visitor, entry };
}

describe("mail delivery", () => {
  it("reports a booking and its cancellation in order", async () => {
    const slot = await createTableSlot(server);
    const { client, path } = await bookAsNewVisitor(server, buildTableRequest(slot));
    await client.patch(path).send({ status: "cancelled" }).expect(200);

    await server.runQueuedJobs();

    expect(inbox.messages.map(({ subject }) => subject)).toEqual([
      "Your booking is confirmed: Harbour House",
      "Your booking is cancelled: Harbour House",
    ]);
  });

  it("does not block a booking or its inbox entry during an outage", async () => {
    const slot = await createTableSlot(server);
    await inbox.stop();

    const { client } = await bookAsNewVisitor(server, buildTableRequest(slot));
    await server.runQueuedJobs();

    expect((await client.get("/notifications")).body).toMatchObject([{ type: "bookingConfirmed" }]);
  });

  it("sends once when the outage ends", async () => {
    await inbox.stop();
    await notifyNewVisitor();
    await inbox.start();

    await server.runQueuedJobs();

    expect(inbox.messages).toHaveLength(1);
    expect(await countQueuedJobs(server)).toBe(0);
  });

  it("notifies once when the job of a change runs twice", async () => {
    const { visitor, entry } = await notifyNewVisitor();

    await enqueueJob(server.database, BOOKING_CHANGED_JOB, { historyEntryId: entry.id });
    await server.runQueuedJobs();

    expect(inbox.messages).toHaveLength(1);
    expect((await visitor.client.get("/notifications")).body).toHaveLength(1);
  });

  it("does not retry a permanently refused address", async () => {
    inbox.refusal = { code: 550, text: "5.1.1 Unknown user" };

    await notifyNewVisitor();

    expect(await countQueuedJobs(server)).toBe(0);
  });

  it("retries a temporarily refused address", async () => {
    inbox.refusal = { code: 450, text: "4.2.0 Greylisted" };
    await notifyNewVisitor();
    inbox.refusal = undefined;

    await server.runQueuedJobs();

    expect(inbox.messages).toHaveLength(1);
  });

  it("discards a delayed confirmation once the cancellation has been sent", async () => {
    await inbox.stop();
    const { visitor, entry } = await notifyNewVisitor();
    await enqueueBookingChange(server, entry.bookingId, {
      action: "cancelled",
      status: "cancelled",
    });
    await server.runQueuedJobs();
    await inbox.start();
    const [cancellation] = (await visitor.client.get("/notifications")).body;
    await server.app.get(NotificationMailSender).sendPendingMail(cancellation.id);

    await server.runQueuedJobs();

    expect(inbox.messages).toMatchObject([{ subject: expect.stringContaining("cancelled") }]);
  });
});
