import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { bookings } from "../../src/database/schema/bookings.js";
import {
  bookAsNewVisitor,
  buildProblem,
  buildSessionRequest,
  buildTableRequest,
  getBookedCount,
  listSortedStatuses,
  type TestClient,
} from "../support/booking-requests.js";
import { listCapacityMismatches } from "../support/capacity-invariant.js";
import { createEventSession, createTableSlot, createVenue } from "../support/factories.js";
import { buildPlanDay, buildPlanItem } from "../support/plan-requests.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();
const RACE_ROUND_COUNT = 5;

/** A workshop, lunch, a playground, a concert and dinner, each with `capacity` places. */
async function createStops(capacity = 10) {
  const workshop = await createEventSession(server, {
    capacity,
    startsAt: toInstant("2027-06-12", "10:00"),
  });
  const lunch = await createTableSlot(server, { capacity, time: "12:30", meal: "lunch" });
  const concert = await createEventSession(server, {
    capacity,
    startsAt: toInstant("2027-06-12", "17:00"),
  });
  const dinner = await createTableSlot(server, { capacity });
  const items = [
    buildPlanItem("10:00", "12:00", { booking: buildSessionRequest(workshop) }),
    buildPlanItem("12:30", "14:30", { booking: buildTableRequest(lunch) }),
    buildPlanItem("15:00", "16:00", { venueId: (await createVenue(server)).id }),
    buildPlanItem("17:00", "19:00", { booking: buildSessionRequest(concert) }),
    buildPlanItem("19:30", "21:30", { booking: buildTableRequest(dinner) }),
  ];
  return { items, lunch, concert };
}

function postPlan(client: TestClient, body: object, key: string = randomUUID()) {
  return client.post("/plan/bookings").set("Idempotency-Key", key).send(body);
}

describe("POST /plan/bookings", () => {
  it("books every stop and saves the day with each item linked to its booking", async () => {
    const { items } = await createStops();
    const { client } = await createVisitor(server);

    const { body } = await postPlan(client, buildPlanDay(items)).expect(201);

    expect(body.day.items).toMatchObject(items.map(({ id, startTime }) => ({ id, startTime })));
    expect(body.bookings).toHaveLength(4);
    expect((await client.get("/bookings")).body).toEqual(body.bookings);
    expect((await client.get("/plan")).body).toEqual([body.day]);
  });

  it("saves a day that needs no booking", async () => {
    const visit = buildPlanItem("15:00", "16:00", { venueId: (await createVenue(server)).id });
    const { client } = await createVisitor(server, { name: "" });

    const response = await postPlan(client, buildPlanDay([visit]));

    expect(response.body).toMatchObject({ day: buildPlanDay([visit], 1), bookings: [] });
  });

  it("names the stop that was taken, and books and saves nothing", async () => {
    const { items, lunch, concert } = await createStops(2);
    await bookAsNewVisitor(server, buildSessionRequest(concert));
    const { client } = await createVisitor(server);

    const response = await postPlan(client, buildPlanDay(items));

    expect(response).toMatchObject(
      buildProblem(409, "capacity_unavailable", { refId: concert.id }),
    );
    expect((await client.get("/bookings")).body).toEqual([]);
    expect((await client.get("/plan")).body).toEqual([]);
    expect(await getBookedCount(server, lunch)).toBe(0);
  });

  it("books nothing from a stale version", async () => {
    const { items } = await createStops();
    const { client } = await createVisitor(server);

    expect((await postPlan(client, buildPlanDay(items, 3))).status).toBe(412);
    expect(await server.database.$count(bookings)).toBe(0);
  });

  it("books nothing when stops overlap", async () => {
    const { items, lunch } = await createStops();
    const visit = buildPlanItem("13:00", "13:30", { venueId: lunch.venueId });
    const { client } = await createVisitor(server);

    const response = await postPlan(client, buildPlanDay([...items, visit]));

    expect(response).toMatchObject(buildProblem(422, "plan_overlap"));
    expect(await server.database.$count(bookings)).toBe(0);
  });

  it("gives concurrent retries the same day and bookings", async () => {
    const day = buildPlanDay((await createStops(2)).items);
    const { client } = await createVisitor(server);

    const [first, retry] = await Promise.all([
      postPlan(client, day, "key"),
      postPlan(client, day, "key"),
    ]);

    expect(retry).toMatchObject({ status: 201, body: first.body });
    expect(await server.database.$count(bookings)).toBe(4);
  });

  it.each([
    [2, [201, 409], 4],
    [4, [201, 201], 8],
  ])(
    "books whole days for two families in opposite order, with %i places",
    async (capacity, expectedStatuses, bookingsPerRound) => {
      for (let round = 1; round <= RACE_ROUND_COUNT; round++) {
        const { items } = await createStops(capacity);
        const first = await createVisitor(server);
        const second = await createVisitor(server);

        const responses = await Promise.all([
          postPlan(first.client, buildPlanDay(items)),
          postPlan(second.client, buildPlanDay(items.toReversed())),
        ]);

        expect(listSortedStatuses(responses)).toEqual(expectedStatuses);
        expect(await server.database.$count(bookings)).toBe(round * bookingsPerRound);
      }
      expect(await listCapacityMismatches(server.database)).toEqual([]);
    },
  );
});
