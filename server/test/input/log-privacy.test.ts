import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import {
  bookAsNewVisitor,
  buildTableRequest,
  postAsNewVisitor,
} from "../support/booking-requests.js";
import { createTableSlot } from "../support/factories.js";
import { createSignInClient } from "../support/sign-in.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";
import { sendRequest } from "./support/api-request.js";
import { OPERATIONS } from "./support/operations.js";
import { createValidRequest } from "./support/valid-requests.js";

// These match the values that the factories and the valid requests use.
const PRIVATE_PATTERNS = {
  email: /(@|%40)(example\.com|meltem\.example)/,
  name: /Deniz|Ece Demir|Cem Ayd/,
  phone: /905320000000/,
  freeText: /nut allergy|Saturday|Closed for repairs/,
  token: /Bearer|meltem_staff|device-token|[\w-]{43}/,
  queryString: /\?\w+=|"query":{/,
};

let logText = "";
const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({
  smtpUrl: inbox.url,
  logLevel: "debug",
  logStream: { write: line => (logText += line) },
}));

beforeEach(() => {
  logText = "";
});

/** `expectedText` shows that the event was logged at all. */
async function expectPrivateLog(expectedText: string) {
  await expect.poll(() => logText, { timeout: 30_000 }).toContain(expectedText);
  for (const [name, pattern] of Object.entries(PRIVATE_PATTERNS)) {
    expect(
      logText.split("\n").filter(line => pattern.test(line)),
      name,
    ).toEqual([]);
  }
}

describe("the log holds no contact details, notes, tokens or query strings", () => {
  it("after a valid request to every route", async () => {
    for (const operation of OPERATIONS) {
      await sendRequest(server, operation, await createValidRequest(server, inbox, operation));
    }

    await expectPrivateLog('"path":"/auth/authorize"');
  });

  it("after a request for an unknown path", async () => {
    await server.createClient().get("/unknown?email=deniz@example.com").expect(404);

    await expectPrivateLog('"path":"/unknown"');
  });

  it("after a body that is not JSON", async () => {
    await server
      .createClient()
      .post("/auth/code")
      .type("json")
      .send("deniz@example.com")
      .expect(400);

    await expectPrivateLog('"status":400');
  });

  it("after a database error that quotes the row", async () => {
    await server.database.execute(
      sql`alter table bookings add constraint no_note check (note is null)`,
    );
    onTestFinished(async () => {
      await server.database.execute(sql`alter table bookings drop constraint no_note`);
    });
    const body = buildTableRequest(await createTableSlot(server), { note: "A nut allergy" });

    await postAsNewVisitor(server, body);

    await expectPrivateLog('"constraint":"no_note"');
  });

  it("after the SMTP server refuses a sign-in mail and quotes its recipient", async () => {
    inbox.refusal = { code: 451, text: "4.3.0 Try later" };

    await createSignInClient(server, inbox).requestCode();

    await expectPrivateLog("RCPT TO");
  });

  it("after the SMTP server refuses a booking mail and quotes its recipient", async () => {
    inbox.refusal = { code: 550, text: "5.1.1 Unknown" };
    await bookAsNewVisitor(server, buildTableRequest(await createTableSlot(server)));

    await server.runQueuedJobs();

    await expectPrivateLog("Discarded the mail");
  });
});
