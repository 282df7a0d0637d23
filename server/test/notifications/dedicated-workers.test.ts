import { expect, it, onTestFinished, vi } from "vitest";
import { Mailer } from "../../src/mail/mailer.js";
import { enqueueConfirmation } from "../support/booking-changes.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const POLL_OPTIONS = { timeout: 30_000 };

const server = setUpTestServer(() => ({ jobConcurrency: 1 }));

it("stores inbox entries while every mail worker waits on the SMTP host", async () => {
  const pendingDelivery = new Promise<void>(resolve => onTestFinished(() => resolve()));
  const sendMail = vi.spyOn(server.app.get(Mailer), "sendMail").mockReturnValue(pendingDelivery);
  const visitor = await createVisitor(server);
  await enqueueConfirmation(server, visitor.id);
  await vi.waitFor(() => expect(sendMail).toHaveBeenCalled(), POLL_OPTIONS);

  await enqueueConfirmation(server, visitor.id);

  await expect
    .poll(async () => (await visitor.client.get("/notifications")).body, POLL_OPTIONS)
    .toHaveLength(2);
});
