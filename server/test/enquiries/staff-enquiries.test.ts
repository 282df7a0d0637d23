import { randomUUID } from "node:crypto";
import type { Agent, Test } from "supertest";
import { describe, expect, it } from "vitest";
import { auditEntries } from "../../src/database/schema/audit.js";
import { enquiries } from "../../src/database/schema/enquiries.js";
import type { Enquiry } from "../../src/enquiries/enquiries.schemas.js";
import { listSortedStatuses } from "../support/booking-requests.js";
import { ENQUIRY_FIELDS, sendEnquiry } from "../support/enquiries.js";
import { createVenue } from "../support/factories.js";
import { createStaff, createVisitor } from "../support/principals.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url }));

const ANSWER = "Cumartesi 11.00 uygun.\nBekleriz.";

async function createEnquiry() {
  const visitor = await createVisitor(server, { locale: "tr" });
  const venue = await createVenue(server, { type: "residence" });
  const manager = await createStaff(server, "manager", [venue.id]);
  const { body: enquiry } = await sendEnquiry(visitor.client, { venueId: venue.id }).expect(201);
  return { visitor, manager, enquiry };
}

function sendReply(client: Agent, enquiryId: string, answer = ANSWER) {
  return client.post(`/staff/enquiries/${enquiryId}/reply`).send({ answer });
}

describe("GET /staff/enquiries", () => {
  it("lists only the enquiries of a manager's venues", async () => {
    const { manager, enquiry } = await createEnquiry();
    await createEnquiry();

    await manager.client.get("/staff/enquiries").expect(200, {
      items: [{ ...enquiry, visitorLocale: "tr", answeredByName: null }],
      totalCount: 1,
      pageSize: 50,
    });
  });

  it("filters by status", async () => {
    const { client } = await createStaff(server, "administrator");
    const { enquiry } = await createEnquiry();
    await sendReply(client, (await createEnquiry()).enquiry.id);

    const { body } = await client.get("/staff/enquiries").query({ status: "new" });

    expect(body.items).toMatchObject([{ id: enquiry.id }]);
  });

  it("filters by venue", async () => {
    const { client } = await createStaff(server, "administrator");
    const { enquiry } = await createEnquiry();
    await createEnquiry();

    const { body } = await client.get("/staff/enquiries").query({ venueId: enquiry.venueId });

    expect(body.items).toMatchObject([{ id: enquiry.id }]);
  });

  it("puts the oldest of 51 enquiries on the second page", async () => {
    const { visitor, manager, enquiry } = await createEnquiry();
    await server.database.insert(enquiries).values(
      Array.from({ length: 50 }, () => ({
        ...ENQUIRY_FIELDS,
        userId: visitor.id,
        venueId: enquiry.venueId,
        idempotencyKey: randomUUID(),
      })),
    );

    const { body } = await manager.client.get("/staff/enquiries").query({ page: 2 });

    expect(body).toMatchObject({ items: [{ id: enquiry.id }], totalCount: 51 });
  });
});

describe("POST /staff/enquiries/:id/reply", () => {
  it("marks the enquiry answered and names who answered", async () => {
    const { manager, enquiry } = await createEnquiry();

    await sendReply(manager.client, enquiry.id).expect(200);

    const { body } = await manager.client.get(`/staff/enquiries/${enquiry.id}`);
    expect(body).toMatchObject({ status: "answered", answeredByName: manager.name });
  });

  it("shows the answer to the visitor", async () => {
    const { visitor, manager, enquiry } = await createEnquiry();

    await sendReply(manager.client, enquiry.id);

    await visitor.client
      .get("/enquiries")
      .expect(200, [
        { ...enquiry, status: "answered", answer: ANSWER, answeredAt: "2027-06-01T09:00:00.000Z" },
      ]);
  });

  it("mails the answer to the enquiry's address in the visitor's language", async () => {
    const { manager, enquiry } = await createEnquiry();

    await sendReply(manager.client, enquiry.id);
    await server.runQueuedJobs();

    expect(inbox.messages).toMatchObject([
      {
        recipients: [ENQUIRY_FIELDS.email],
        replyTo: "venue@meltem.example",
        subject: "Bilgi talebiniz yanıtlandı: Liman Evi",
        text: expect.stringContaining(ANSWER),
      },
    ]);
  });

  it("adds an inbox entry, even during a mail outage", async () => {
    const { visitor, manager, enquiry } = await createEnquiry();
    await inbox.stop();

    await sendReply(manager.client, enquiry.id).expect(200);

    expect((await visitor.client.get("/notifications")).body).toMatchObject([
      { type: "enquiryAnswered", target: { kind: "enquiry", enquiryId: enquiry.id } },
    ]);
  });

  it("is audited under the residence's name", async () => {
    const { manager, enquiry } = await createEnquiry();

    await sendReply(manager.client, enquiry.id);

    expect(await server.database.select().from(auditEntries)).toMatchObject([
      { staffId: manager.id, action: "reply", entityId: enquiry.id, entityLabel: "Harbour House" },
    ]);
  });

  it("accepts one of two concurrent replies", async () => {
    const { manager, enquiry } = await createEnquiry();

    const responses = await Promise.all(
      ["Yes.", "No."].map(answer => sendReply(manager.client, enquiry.id, answer)),
    );
    await server.runQueuedJobs();

    expect(listSortedStatuses(responses)).toEqual([200, 412]);
    expect(inbox.messages).toHaveLength(1);
  });

  it("refuses a blank answer", async () => {
    const { manager, enquiry } = await createEnquiry();

    await sendReply(manager.client, enquiry.id, " \n").expect(400);
  });

  it("answers 404 for an unknown enquiry", async () => {
    const { client } = await createStaff(server, "administrator");

    await sendReply(client, randomUUID()).expect(404);
  });
});

describe.each<[string, (client: Agent, enquiry: Enquiry) => Test]>([
  ["list", (client, { venueId }) => client.get("/staff/enquiries").query({ venueId })],
  ["read", (client, { id }) => client.get(`/staff/enquiries/${id}`)],
  ["reply", (client, { id }) => sendReply(client, id)],
])("access to %s", (_operation, sendRequest) => {
  it("is refused to a guest", async () => {
    const { enquiry } = await createEnquiry();

    await sendRequest(server.createClient(), enquiry).expect(401);
  });

  it("is refused to a visitor", async () => {
    const { visitor, enquiry } = await createEnquiry();

    await sendRequest(visitor.client, enquiry).expect(401);
  });

  it("is refused to the venue's door staff", async () => {
    const { enquiry } = await createEnquiry();
    const { client } = await createStaff(server, "door", [enquiry.venueId]);

    await sendRequest(client, enquiry).expect(403);
  });

  it("is refused to another venue's manager", async () => {
    const { enquiry } = await createEnquiry();
    const { manager } = await createEnquiry();

    await sendRequest(manager.client, enquiry).expect(403);
  });
});
