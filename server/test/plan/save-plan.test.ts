import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { eventSessions } from "../../src/database/schema/events.js";
import {
  buildProblem,
  createSessionOfEvent,
  listSortedStatuses,
} from "../support/booking-requests.js";
import { createVenue } from "../support/factories.js";
import { buildPlanDay, buildPlanItem } from "../support/plan-requests.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function createPlanner() {
  const { id: venueId } = await createVenue(server);
  const { client } = await createVisitor(server);
  return { client, venueId, lunch: buildPlanItem("12:00", "13:00", { venueId }) };
}

describe("GET /plan", () => {
  it("is empty for a new visitor, whatever others have planned", async () => {
    const { client, lunch } = await createPlanner();
    await client
      .put("/plan")
      .send(buildPlanDay([lunch]))
      .expect(200);

    expect((await (await createVisitor(server)).client.get("/plan")).body).toEqual([]);
  });

  it.each([
    ["2027-06-13", 1],
    ["2027-06-14", 0],
  ])("on %s lists %i days of a plan for 12 June", async (today, expectedDayCount) => {
    const { client, lunch } = await createPlanner();
    await client.put("/plan").send(buildPlanDay([lunch]));
    vi.setSystemTime(toInstant(today, "00:00"));

    expect((await client.get("/plan")).body).toHaveLength(expectedDayCount);
  });

  it("describes a session by its event and venue, and flags its cancellation", async () => {
    const session = await createSessionOfEvent(server);
    const { client } = await createVisitor(server);
    await client
      .put("/plan")
      .send(buildPlanDay([buildPlanItem("21:00", "22:00", { eventSessionId: session.id })]));
    await server.database.update(eventSessions).set({ cancelledAt: new Date() });

    const response = await client.get("/plan").set("Accept-Language", "tr");

    expect(response.body[0].items).toMatchObject([
      {
        title: "Akşam Konseri",
        eventId: session.eventId,
        hostVenueId: session.venueId,
        cancelled: true,
      },
    ]);
  });
});

describe("PUT /plan", () => {
  it("stores a new day as version 1", async () => {
    const { client, lunch } = await createPlanner();

    const response = await client.put("/plan").send(buildPlanDay([lunch]));

    expect(response.body).toMatchObject(buildPlanDay([lunch], 1));
    expect((await client.get("/plan")).body).toEqual([response.body]);
  });

  it("keeps the version of a day that is emptied", async () => {
    const { client, lunch } = await createPlanner();
    await client.put("/plan").send(buildPlanDay([lunch]));

    await client.put("/plan").send(buildPlanDay([], 1));

    expect((await client.get("/plan")).body).toEqual([buildPlanDay([], 2)]);
  });

  it("accepts a retry of the same save", async () => {
    const { client, lunch } = await createPlanner();
    await client.put("/plan").send(buildPlanDay([lunch]));

    expect(await client.put("/plan").send(buildPlanDay([lunch]))).toMatchObject({
      status: 200,
      body: { version: 1 },
    });
  });

  it("refuses one of two different saves from the same version", async () => {
    const { client, venueId, lunch } = await createPlanner();
    const dinner = buildPlanItem("19:00", "20:00", { venueId });

    const responses = await Promise.all(
      [lunch, dinner].map(item => client.put("/plan").send(buildPlanDay([item]))),
    );

    expect(listSortedStatuses(responses)).toEqual([200, 412]);
  });

  it("acceptance check 9: refuses an item at 12:30 beside 12:00–13:00, and saves nothing", async () => {
    const { client, venueId, lunch } = await createPlanner();

    const response = await client
      .put("/plan")
      .send(buildPlanDay([buildPlanItem("12:30", "13:30", { venueId }), lunch]));

    expect(response).toMatchObject(buildProblem(422, "plan_overlap"));
    expect((await client.get("/plan")).body).toEqual([]);
  });

  it("accepts an item that starts when another ends", async () => {
    const { client, venueId, lunch } = await createPlanner();

    const response = await client
      .put("/plan")
      .send(buildPlanDay([lunch, buildPlanItem("13:00", "14:00", { venueId })]));

    expect(response.status).toBe(200);
  });

  it("accepts an item that crosses midnight", async () => {
    const { client, lunch } = await createPlanner();

    const response = await client
      .put("/plan")
      .send(buildPlanDay([{ ...lunch, endTime: toInstant("2027-06-13", "01:00") }]));

    expect(response.status).toBe(200);
  });

  it.each([
    ["no reference", { venueId: null }, 400],
    ["two references", { bookingId: randomUUID() }, 400],
    ["an end before its start", { endTime: toInstant("2027-06-12", "11:00") }, 400],
    ["a start on the day before", { startTime: toInstant("2027-06-11", "23:00") }, 400],
    ["an unknown venue", { venueId: randomUUID() }, 404],
    ["an unknown session", { venueId: null, eventSessionId: randomUUID() }, 404],
  ])("refuses an item with %s", async (_, fields, expectedStatus) => {
    const { client, lunch } = await createPlanner();

    const response = await client.put("/plan").send(buildPlanDay([{ ...lunch, ...fields }]));

    expect(response.status).toBe(expectedStatus);
  });

  it("refuses a repeated item id", async () => {
    const { client, lunch } = await createPlanner();

    expect((await client.put("/plan").send(buildPlanDay([lunch, lunch]))).status).toBe(400);
  });
});
