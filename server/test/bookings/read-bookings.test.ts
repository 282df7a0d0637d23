import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import {
  bookAsNewVisitor,
  buildProblem,
  buildSessionRequest,
  buildTableRequest,
  createSessionOfEvent,
  postBooking,
  type TestClient,
} from "../support/booking-requests.js";
import { createTableSlot } from "../support/factories.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function bookTables(dates: string[]) {
  const { client } = await createVisitor(server);
  const ids: string[] = [];
  for (const date of dates) {
    const response = await postBooking(
      client,
      buildTableRequest(await createTableSlot(server, { date })),
    );
    ids.push(response.body.id);
  }
  return { client, ids };
}

async function listIds(client: TestClient, query: object): Promise<string[]> {
  const response = await client.get("/bookings").query(query).expect(200);
  return response.body.map((booking: { id: string }) => booking.id);
}

describe("GET /bookings", () => {
  it("lists none of another visitor's bookings", async () => {
    await bookTables(["2027-06-12"]);
    const { client } = await createVisitor(server);

    expect(await listIds(client, { scope: "upcoming" })).toEqual([]);
  });

  it("lists upcoming bookings soonest first", async () => {
    const { client, ids } = await bookTables(["2027-06-14", "2027-06-12"]);

    expect(await listIds(client, { scope: "upcoming" })).toEqual(ids.toReversed());
  });

  it("keeps a booking in progress in upcoming", async () => {
    const { client, ids } = await bookTables(["2027-06-12"]);
    vi.setSystemTime(toInstant("2027-06-12", "21:29"));

    expect(await listIds(client, { scope: "upcoming" })).toEqual(ids);
    expect(await listIds(client, { scope: "past" })).toEqual([]);
  });

  it("moves a booking to past at its end", async () => {
    const { client, ids } = await bookTables(["2027-06-12"]);
    vi.setSystemTime(toInstant("2027-06-12", "21:30"));

    expect(await listIds(client, { scope: "upcoming" })).toEqual([]);
    expect(await listIds(client, { scope: "past" })).toEqual(ids);
  });

  it("moves a cancelled booking to past", async () => {
    const { client, ids } = await bookTables(["2027-06-12"]);
    await client.patch(`/bookings/${ids[0]}`).send({ status: "cancelled" });

    expect(await listIds(client, { scope: "upcoming" })).toEqual([]);
    expect(await listIds(client, { scope: "past" })).toEqual(ids);
  });

  it("pages past bookings latest first, and loses none that start together", async () => {
    const { client, ids } = await bookTables(["2027-06-12", "2027-06-12", "2027-06-13"]);
    vi.setSystemTime(toInstant("2027-07-01", "12:00"));

    const firstPage = await listIds(client, { scope: "past", limit: 2 });
    const secondPage = await listIds(client, { scope: "past", limit: 2, cursor: firstPage.at(-1) });

    expect(firstPage[0]).toBe(ids[2]);
    expect([...firstPage, ...secondPage].toSorted()).toEqual(ids.toSorted());
  });
});

describe("GET /bookings/:id", () => {
  it("carries what the app shows offline, in the requested language", async () => {
    const photo = { id: randomUUID(), thumbhash: "hash" };
    const session = await createSessionOfEvent(server, { photos: [photo] });
    const { client, path } = await bookAsNewVisitor(server, buildSessionRequest(session));

    const response = await client.get(path).set("Accept-Language", "tr");

    expect(response.body).toMatchObject({
      title: "Akşam Konseri",
      eventCategory: "concert",
      priceNote: "₺500, mekânda ödenir",
      venueId: session.venueId,
      venueName: "Liman Evi",
      venueLocationName: "Batı Rıhtımı",
      venuePhone: "+902520000001",
      photo: { url: `/photos/${photo.id}/full`, thumbhash: "hash" },
    });
  });

  it("answers another visitor's booking with 404", async () => {
    const { ids } = await bookTables(["2027-06-12"]);
    const { client } = await createVisitor(server);

    expect(await client.get(`/bookings/${ids[0]}`)).toMatchObject(buildProblem(404, "not_found"));
  });
});
