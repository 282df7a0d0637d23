import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { bookings } from "../../src/database/schema/bookings.js";
import {
  countQueuedJobs,
  enqueueBookingChange,
  insertBooking,
} from "../support/booking-changes.js";
import { buildTableRequest, postBooking } from "../support/booking-requests.js";
import { ENQUIRY_FIELDS, sendEnquiry } from "../support/enquiries.js";
import { createEventSession, createTableSlot, createVenue } from "../support/factories.js";
import { createStaff, createVisitor } from "../support/principals.js";
import { createSignInClient, VISITOR_EMAIL } from "../support/sign-in.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";
import { joinSessionWaitlist } from "../support/waitlist.js";

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url }));
const { signIn, requestCode } = createSignInClient(server, inbox);

const PROFILE = { name: "Defne Yıldırım", phone: "+905321112233" };
const NOTE = "Allergic to shellfish";
const CHILD_AGES = [7, 11];
const DEVICE_TOKEN = "device-token";
const PLAN_ITEM_ID = "0b9f6c1e-52c4-4d0e-9a57-3f1d2c7e8a64";
const PERSONAL_VALUES = [
  VISITOR_EMAIL,
  ...Object.values(PROFILE),
  ...Object.values(ENQUIRY_FIELDS),
  NOTE,
  `{${CHILD_AGES.join(",")}}`,
  DEVICE_TOKEN,
  PLAN_ITEM_ID,
];

/** A visitor who has used every feature, whose stay is in progress and whose mail is failing. */
async function createVisitorWithData() {
  const { client } = await signIn();
  const { body: account } = await client.patch("/account").send(PROFILE).expect(200);
  await client
    .put("/notifications/device")
    .send({ token: DEVICE_TOKEN, platform: "ios" })
    .expect(204);
  await client.patch("/notifications/settings").send({ bookingUpdates: false }).expect(200);

  const session = await createEventSession(server);
  await joinSessionWaitlist(client, session.id).expect(201);
  const planItem = {
    id: PLAN_ITEM_ID,
    eventSessionId: session.id,
    startTime: session.startsAt,
    endTime: session.endsAt,
    order: 0,
  };
  await client
    .put("/plan")
    .send({ date: "2027-06-12", version: 0, items: [planItem] })
    .expect(200);

  const residence = await createVenue(server, { type: "residence" });
  const { body: enquiry } = await sendEnquiry(client, { venueId: residence.id }).expect(201);
  const staff = await createStaff(server, "administrator");
  await staff.client
    .post(`/staff/enquiries/${enquiry.id}/reply`)
    .send({ answer: `Dear ${PROFILE.name}` })
    .expect(200);

  const booking = await insertStayWithPersonalData(account.id);
  vi.setSystemTime(booking.startAt);
  await requestCode().expect(204);
  inbox.refusal = { code: 450, text: "4.2.0 Greylisted" };
  await server.runQueuedJobs();
  inbox.refusal = undefined;
  inbox.messages = [];
  return { client, userId: account.id, booking };
}

async function insertStayWithPersonalData(userId: string) {
  const party = { guests: 4, children: 2, childAges: CHILD_AGES };
  const reason = `Agreed with ${PROFILE.name}`;
  const booking = await insertBooking(server, userId, {
    ...party,
    kind: "room",
    note: NOTE,
    statusReason: reason,
  });
  await enqueueBookingChange(server, booking.id, { reason });
  return booking;
}

/** Those of `values` that occur in any row of any table, in every schema but PostgreSQL's own. */
async function findStoredValues(values: string[]) {
  const { rows: tables } = await server.database.execute<{ name: string }>(
    sql`select format('%I.%I', schemaname, tablename) as name from pg_tables
        where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const selects = tables.map(({ name }) => `select record::text as content from ${name} record`);
  const { rows } = await server.database.execute<{ content: string }>(selects.join(" union all "));
  return values.filter(value => rows.some(({ content }) => content.includes(value)));
}

describe("DELETE /account", () => {
  it("requires a session", async () => {
    await server.createClient().delete("/account").expect(401);
  });

  it("leaves no personal data in any table", async () => {
    const { client, userId } = await createVisitorWithData();
    const values = [...PERSONAL_VALUES, userId];
    expect(await findStoredValues(values)).toEqual(values);

    await client.delete("/account").expect(204);

    expect(await findStoredValues(values)).toEqual([]);
  });

  it("keeps the bookings, anonymised", async () => {
    const { client, booking } = await createVisitorWithData();

    await client.delete("/account").expect(204);

    expect(await server.database.select().from(bookings)).toMatchObject([
      {
        code: booking.code,
        status: "confirmed",
        guests: 4,
        userId: null,
        note: null,
        childAges: [],
      },
    ]);
  });

  it("discards the mail that was still queued", async () => {
    const { client } = await createVisitorWithData();

    await client.delete("/account").expect(204);
    await server.runQueuedJobs();

    expect(inbox.messages).toEqual([]);
    expect(await countQueuedJobs(server)).toBe(0);
  });

  it("does not change another visitor's booking", async () => {
    const { client } = await createVisitor(server);
    const otherVisitor = await createVisitor(server);
    const booking = await insertBooking(server, otherVisitor.id, { note: NOTE });

    await client.delete("/account").expect(204);

    expect(await server.database.select().from(bookings)).toEqual([booking]);
  });

  it("acceptance check 12: signs the visitor out", async () => {
    const { client } = await createVisitor(server);

    await client.delete("/account").expect(204);

    await client.get("/account").expect(401);
  });

  it("acceptance check 12: signing in again gives an empty profile", async () => {
    const visitor = await createVisitorWithData();
    await visitor.client.delete("/account").expect(204);
    vi.setSystemTime("2027-06-13T09:00:00Z");

    const { client } = await signIn();

    expect((await client.get("/account")).body).toMatchObject({ name: "", phone: null });
    for (const path of ["/bookings?scope=upcoming", "/enquiries", "/notifications", "/waitlist"]) {
      await client.get(path).expect(200, []);
    }
  });

  it.each(["pending", "confirmed"] as const)(
    "is refused until a %s booking starts",
    async status => {
      const visitor = await createVisitor(server);
      const booking = await insertBooking(server, visitor.id, { kind: "room", status });
      vi.setSystemTime(booking.startAt.getTime() - 1);

      const { body } = await visitor.client.delete("/account").expect(422);

      expect(body.code).toBe("account_has_future_bookings");
    },
  );

  it.each(["cancelled", "declined"] as const)(
    "is allowed with a future booking that is %s",
    async status => {
      const visitor = await createVisitor(server);
      await insertBooking(server, visitor.id, { kind: "room", status });

      await visitor.client.delete("/account").expect(204);
    },
  );

  it("lets exactly one of a concurrent booking and deletion succeed", async () => {
    const slot = await createTableSlot(server, { capacity: 100 });
    const visitors = await Promise.all(Array.from({ length: 20 }, () => createVisitor(server)));

    for (const { client } of visitors) {
      const responses = await Promise.all([
        postBooking(client, buildTableRequest(slot)),
        client.delete("/account"),
      ]);

      expect(responses.map(({ status }) => status)).toBeOneOf([
        [201, 422],
        [401, 204],
      ]);
    }
  });
});
