import { randomUUID } from "node:crypto";
import { isNull } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { staffMembers } from "../../src/database/schema/staff.js";
import { createVenue } from "../support/factories.js";
import { createStaff } from "../support/principals.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";

type TestStaff = Awaited<ReturnType<typeof createStaff>>;

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url }));
const INVITED_EMAIL = "can@meltem.example";
let administrator: TestStaff;

beforeEach(async () => {
  administrator = await createStaff(server, "administrator");
});

function inviteMember(overrides = {}) {
  return administrator.client.post("/staff/members").send({
    email: INVITED_EMAIL,
    name: "Can Aydın",
    role: "manager",
    venueIds: [],
    locale: "tr",
    ...overrides,
  });
}

function updateMember({ id, name, role, version }: TestStaff, overrides = {}) {
  return administrator.client
    .put(`/staff/members/${id}`)
    .send({ name, role, version, venueIds: [], ...overrides });
}

function removeMember({ id }: { id: string }) {
  return administrator.client.delete(`/staff/members/${id}`);
}

async function listMembers() {
  return (await administrator.client.get("/staff/members").expect(200)).body;
}

describe("inviting a member", () => {
  it("adds them to the list with each venue once", async () => {
    const venue = await createVenue(server);

    await inviteMember({ venueIds: [venue.id, venue.id] }).expect(201);

    expect(await listMembers()).toMatchObject([
      { email: INVITED_EMAIL, role: "manager", venueIds: [venue.id] },
      { id: administrator.id, venueIds: [] },
    ]);
  });

  it("mails them a link to the console in their language", async () => {
    await inviteMember({ locale: "tr" });

    await server.runQueuedJobs();

    expect(inbox.getLastMessage(INVITED_EMAIL)).toMatchObject({
      subject: "Meltem personel paneline davet edildiniz",
      text: expect.stringContaining("https://meltem.example/admin/"),
    });
  });

  it("delivers the invitation after a mail outage", async () => {
    await inbox.stop();
    await inviteMember().expect(201);
    await server.runQueuedJobs();
    await inbox.start();

    await server.runQueuedJobs();

    expect(inbox.listMessages(INVITED_EMAIL)).toHaveLength(1);
  });

  it("mails nothing to a member who was removed before delivery", async () => {
    await removeMember((await inviteMember()).body).expect(204);

    await server.runQueuedJobs();

    expect(inbox.messages).toEqual([]);
  });

  it("refuses the address of a current member, in any case", async () => {
    const response = await inviteMember({ email: administrator.email.toUpperCase() }).expect(422);

    expect(response.body).toMatchObject({ code: "already_exists", errors: [{ path: "email" }] });
  });

  it("restores a removed member without their old sessions", async () => {
    const member = await createStaff(server, "door");
    await removeMember(member);

    await inviteMember({ email: member.email }).expect(201);

    await member.client.get("/staff/me").expect(401);
  });

  it("refuses an unknown venue", async () => {
    await inviteMember({ venueIds: [randomUUID()] }).expect(404);
  });
});

describe("editing a member", () => {
  it("applies the new role and venues to their open session", async () => {
    const [oldVenue, newVenue] = [await createVenue(server), await createVenue(server)];
    const member = await createStaff(server, "manager", [oldVenue.id]);

    await updateMember(member, { role: "door", venueIds: [newVenue.id] }).expect(200);

    expect((await member.client.get("/staff/me")).body).toMatchObject({
      role: "door",
      venues: [{ id: newVenue.id }],
    });
  });

  it("records the changed fields in the audit log", async () => {
    const venue = await createVenue(server);
    const member = await createStaff(server, "door", [venue.id]);

    await updateMember(member, { role: "manager", venueIds: [venue.id] });

    expect((await administrator.client.get("/staff/audit-entries")).body.items).toMatchObject([
      { action: "update", entityType: "staffMember", changedFields: ["role"] },
    ]);
  });

  it("refuses an edit that started from an older version", async () => {
    const member = await createStaff(server, "door");
    await updateMember(member, { name: "First Edit" }).expect(200);

    await updateMember(member, { name: "Second Edit" }).expect(412);
  });

  it("refuses to demote the last administrator", async () => {
    const response = await updateMember(administrator, { role: "manager" }).expect(422);

    expect(response.body.code).toBe("last_administrator");
  });

  it("lets the last administrator change their name", async () => {
    await updateMember(administrator, { name: "Ece Yılmaz" }).expect(200);
  });
});

describe("removing a member", () => {
  it("takes them off the list", async () => {
    await removeMember(await createStaff(server, "manager")).expect(204);

    expect(await listMembers()).toMatchObject([{ id: administrator.id }]);
  });

  it("ends their sessions", async () => {
    const member = await createStaff(server, "manager");

    await removeMember(member);

    await member.client.get("/staff/me").expect(401);
  });

  it("answers 404 for a member who was already removed", async () => {
    const member = await createStaff(server, "manager");
    await removeMember(member);

    await removeMember(member).expect(404);
  });

  it("refuses to remove the last administrator", async () => {
    await removeMember(await createStaff(server, "administrator")).expect(204);

    const response = await removeMember(administrator).expect(422);

    expect(response.body.code).toBe("last_administrator");
  });

  it("keeps one of two administrators who remove each other at once", async () => {
    const other = await createStaff(server, "administrator");

    await Promise.all([
      removeMember(other),
      other.client.delete(`/staff/members/${administrator.id}`),
    ]);

    expect(await server.database.$count(staffMembers, isNull(staffMembers.removedAt))).toBe(1);
  });
});

it("refuses a manager", async () => {
  const { client } = await createStaff(server, "manager");

  await client.get("/staff/members").expect(403);
});
