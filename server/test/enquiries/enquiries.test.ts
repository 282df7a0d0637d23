import { describe, expect, it } from "vitest";
import type { VenueRow } from "../../src/database/schema/venues.js";
import { ENQUIRY_FIELDS, sendEnquiry } from "../support/enquiries.js";
import { createVenue } from "../support/factories.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer, TEST_START_TIME } from "../support/test-server.js";

const server = setUpTestServer();

async function createVisitorAndResidence(overrides: Partial<VenueRow> = {}) {
  const { client } = await createVisitor(server);
  const venue = await createVenue(server, { type: "residence", ...overrides });
  return { client, venueId: venue.id };
}

describe("POST /enquiries", () => {
  it("requires a session", async () => {
    await sendEnquiry(server.createClient(), {}).expect(401);
  });

  it("stores a new enquiry", async () => {
    const { client, venueId } = await createVisitorAndResidence();

    const { body } = await sendEnquiry(client, { venueId }).expect(201);

    expect(body).toMatchObject({
      ...ENQUIRY_FIELDS,
      venueId,
      venueName: "Harbour House",
      status: "new",
      answer: null,
    });
  });

  it.each([
    ["0532 000 00 00", "+905320000000"],
    ["+44 (0)20 7946 0000", "+442079460000"],
  ])("stores the phone number %s as %s", async (phone, expected) => {
    const { client, venueId } = await createVisitorAndResidence();

    expect((await sendEnquiry(client, { venueId, phone })).body.phone).toBe(expected);
  });

  it.each([10, 1000])("accepts a message of %i characters", async length => {
    const { client, venueId } = await createVisitorAndResidence();

    await sendEnquiry(client, { venueId, message: "ş".repeat(length) }).expect(201);
  });

  it.each([
    ["message", "of 9 characters", "a".repeat(9)],
    ["message", "of 1001 characters", "a".repeat(1001)],
    ["message", "padded to length with spaces", "Hello     "],
    ["email", "without a domain", "deniz@"],
    ["phone", "with too few digits", "0532"],
    ["name", "that is blank", " "],
  ])("refuses the %s %s", async (field, _description, value) => {
    const { client, venueId } = await createVisitorAndResidence();

    const { body } = await sendEnquiry(client, { venueId, [field]: value }).expect(400);

    expect(body.errors).toMatchObject([{ path: field }]);
  });

  it.each([
    ["a restaurant", { type: "restaurant" }],
    ["an archived residence", { archivedAt: TEST_START_TIME }],
  ] as const)("answers 404 for %s", async (_description, overrides) => {
    const { client, venueId } = await createVisitorAndResidence(overrides);

    await sendEnquiry(client, { venueId }).expect(404);
  });

  it("stores one enquiry for concurrent retries", async () => {
    const { client, venueId } = await createVisitorAndResidence();

    await Promise.all([1, 2, 3].map(() => sendEnquiry(client, { venueId }, "key").expect(201)));

    expect((await client.get("/enquiries")).body).toHaveLength(1);
  });

  it("refuses a used key with another body", async () => {
    const { client, venueId } = await createVisitorAndResidence();
    await sendEnquiry(client, { venueId }, "key");

    const { body } = await sendEnquiry(client, { venueId, name: "Ece Demir" }, "key");

    expect(body.code).toBe("idempotency_key_reused");
  });

  it("scopes keys to the visitor", async () => {
    const { client, venueId } = await createVisitorAndResidence();
    const otherVisitor = await createVisitor(server);

    const first = await sendEnquiry(client, { venueId }, "key").expect(201);
    const second = await sendEnquiry(otherVisitor.client, { venueId }, "key").expect(201);

    expect(second.body.id).not.toBe(first.body.id);
  });

  it.each([
    ["a sixth enquiry", "key-6", 429],
    ["a retry", "key-5", 201],
  ])("after five in an hour, answers %s (%s) with %i", async (_description, key, status) => {
    const { client, venueId } = await createVisitorAndResidence();
    for (const number of [1, 2, 3, 4, 5]) {
      await sendEnquiry(client, { venueId }, `key-${number}`).expect(201);
    }

    await sendEnquiry(client, { venueId }, key).expect(status);
  });
});

describe("GET /enquiries", () => {
  it("lists the visitor's own enquiries, newest first", async () => {
    const { client, venueId } = await createVisitorAndResidence();
    const first = await sendEnquiry(client, { venueId });
    const second = await sendEnquiry(client, { venueId });
    await sendEnquiry((await createVisitor(server)).client, { venueId });

    await client.get("/enquiries").expect(200, [second.body, first.body]);
  });
});
