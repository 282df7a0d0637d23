import { beforeEach, describe, expect, it } from "vitest";
import { auditEntries } from "../../src/database/schema/audit.js";
import { createVenue } from "../support/factories.js";
import { createStaff } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();
let administrator: Awaited<ReturnType<typeof createStaff>>;

beforeEach(async () => {
  administrator = await createStaff(server, "administrator");
});

async function createEntry(
  entityLabel: string,
  overrides: Partial<typeof auditEntries.$inferInsert> = {},
) {
  await server.database.insert(auditEntries).values({
    staffId: administrator.id,
    action: "update",
    entityType: "venue",
    entityLabel,
    ...overrides,
  });
}

async function getPage(query = {}) {
  const { body } = await administrator.client.get("/staff/audit-entries").query(query).expect(200);
  return { ...body, labels: body.items.map((item: { entityLabel: string }) => item.entityLabel) };
}

describe("GET /staff/audit-entries", () => {
  it("lists the newest entry first", async () => {
    await createEntry("older");
    await createEntry("newer");

    expect((await getPage()).labels).toEqual(["newer", "older"]);
  });

  it("names a member who has been removed", async () => {
    const member = await createStaff(server, "manager");
    await createEntry("edit", { staffId: member.id });
    await administrator.client.delete(`/staff/members/${member.id}`).expect(204);

    const { items } = await getPage({ staffId: member.id });

    expect(items).toMatchObject([{ entityLabel: "edit", staffName: member.name }]);
  });

  it("filters by venue", async () => {
    const venue = await createVenue(server);
    await createEntry("other");
    await createEntry("expected", { venueId: venue.id });

    const { items } = await getPage({ venueId: venue.id });

    expect(items).toMatchObject([{ entityLabel: "expected", venueName: venue.name.en }]);
  });

  it("filters by action and entity type together", async () => {
    await createEntry("other action", { entityType: "booking", action: "confirm" });
    await createEntry("other type", { entityType: "eventSession", action: "cancel" });
    await createEntry("expected", { entityType: "booking", action: "cancel" });

    expect((await getPage({ entityType: "booking", action: "cancel" })).labels).toEqual([
      "expected",
    ]);
  });

  it("filters by inclusive Istanbul dates", async () => {
    await createEntry("before", { createdAt: new Date("2027-05-09T23:59:59+03:00") });
    await createEntry("first", { createdAt: new Date("2027-05-10T00:00:00+03:00") });
    await createEntry("last", { createdAt: new Date("2027-05-11T23:59:59+03:00") });
    await createEntry("after", { createdAt: new Date("2027-05-12T00:00:00+03:00") });

    const { labels } = await getPage({ startDate: "2027-05-10", endDate: "2027-05-11" });

    expect(labels).toEqual(["last", "first"]);
  });

  it("continues after 50 entries without repeating one, even if entries were added", async () => {
    for (let index = 1; index <= 52; index += 1) {
      await createEntry(`entry ${index}`);
    }
    const firstPage = await getPage();
    await createEntry("added");

    const secondPage = await getPage({ cursor: firstPage.nextCursor });

    expect(secondPage).toMatchObject({ labels: ["entry 2", "entry 1"], nextCursor: null });
  });

  it("refuses a manager", async () => {
    const { client } = await createStaff(server, "manager");

    await client.get("/staff/audit-entries").expect(403);
  });
});

describe("GET /staff/audit-authors", () => {
  it("includes removed members", async () => {
    const { id, name } = await createStaff(server, "manager");
    await administrator.client.delete(`/staff/members/${id}`).expect(204);

    const response = await administrator.client.get("/staff/audit-authors");

    expect(response.body).toContainEqual({ id, name });
  });
});
