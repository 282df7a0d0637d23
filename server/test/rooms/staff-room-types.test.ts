import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { bookings } from "../../src/database/schema/bookings.js";
import { photos } from "../../src/database/schema/photos.js";
import { roomTypes } from "../../src/database/schema/rooms.js";
import {
  bookAsNewVisitor,
  buildStayRequest,
  createOpenRoomType,
  listSortedStatuses,
} from "../support/booking-requests.js";
import { createVenue } from "../support/factories.js";
import { createManagerClient, listAuditEntries } from "../support/inventory.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function setUpRoomType() {
  const roomType = await createOpenRoomType(server);
  return {
    roomType,
    fields: { ...roomType, photoIds: [] },
    path: `/staff/room-types/${roomType.id}`,
    client: await createManagerClient(server, roomType.venueId),
  };
}

describe("POST /staff/room-types", () => {
  it("adds a room type to the hotel", async () => {
    const { client, fields, roomType } = await setUpRoomType();
    const name = { en: "Loft", tr: "Çatı Katı" };

    await client
      .post("/staff/room-types")
      .send({ ...fields, name, nightlyRate: "8500.5" })
      .expect(201);

    const { body } = await client.get("/staff/room-types").query({ venueId: roomType.venueId });
    expect(body).toMatchObject([{ id: roomType.id }, { name, nightlyRate: "8500.50", version: 1 }]);
  });

  it("attaches photos in the order of photoIds", async () => {
    const { client, fields } = await setUpRoomType();
    const photo = { thumbhash: "AA==", listImage: Buffer.alloc(1), fullImage: Buffer.alloc(1) };
    const rows = await server.database.insert(photos).values([photo, photo]).returning();
    const photoIds = rows.map(row => row.id).toReversed();

    const { body } = await client.post("/staff/room-types").send({ ...fields, photoIds });

    expect(body.photos).toMatchObject(photoIds.map(id => ({ id })));
  });

  it("refuses a venue that is not a hotel", async () => {
    const { fields } = await setUpRoomType();
    const { id: venueId } = await createVenue(server, { type: "restaurant" });
    const client = await createManagerClient(server, venueId);

    const { body } = await client.post("/staff/room-types").send({ ...fields, venueId });

    expect(body.code).toBe("not_bookable");
  });

  it.each([
    { maxGuests: 0 },
    { sizeM2: 40_000 },
    { nightlyRate: "-1" },
    { nightlyRate: "0.00" },
    { name: { en: "Loft" } },
  ])("answers 400 to %o", async overrides => {
    const { client, fields } = await setUpRoomType();

    await client
      .post("/staff/room-types")
      .send({ ...fields, ...overrides })
      .expect(400);
  });
});

describe("PUT /staff/room-types/:id", () => {
  it("saves the fields under the next version", async () => {
    const { client, fields, path } = await setUpRoomType();

    const { body } = await client.put(path).send({ ...fields, maxGuests: 3 });

    expect(body).toMatchObject({ maxGuests: 3, version: 2 });
  });

  it("accepts only one of two simultaneous edits of a version", async () => {
    const { client, fields, path } = await setUpRoomType();

    const responses = await Promise.all([
      client.put(path).send(fields),
      client.put(path).send(fields),
    ]);

    expect(listSortedStatuses(responses)).toEqual([200, 412]);
  });

  it("logs only the fields whose value changed", async () => {
    const { client, fields, path, roomType } = await setUpRoomType();

    await client.put(path).send({ ...fields, nightlyRate: "6000", sizeM2: 35 });

    expect(await listAuditEntries(server)).toMatchObject([
      { action: "update", entityId: roomType.id, changedFields: ["sizeM2"] },
    ]);
  });
});

describe("archiving a room type", () => {
  function requestAvailability() {
    const query = { checkIn: "2027-06-20", checkOut: "2027-06-21", adults: 1 };
    return server.createClient().get("/rooms/availability").query(query);
  }

  it("hides it from visitors", async () => {
    const { client, path } = await setUpRoomType();

    await client.post(`${path}/archive`).expect(200);

    await requestAvailability().expect(200, []);
  });

  it("is undone by restoring it", async () => {
    const { client, path } = await setUpRoomType();
    await client.post(`${path}/archive`);

    await client.post(`${path}/restore`).expect(200);

    expect((await requestAvailability()).body).toHaveLength(1);
  });
});

describe("DELETE /staff/room-types/:id", () => {
  it("deletes a room type without bookings", async () => {
    const { client, path } = await setUpRoomType();

    await client.delete(path).expect(204);

    expect(await server.database.$count(roomTypes)).toBe(0);
  });

  it.each(["pending", "cancelled"] as const)("refuses with a %s booking", async status => {
    const { client, path, roomType } = await setUpRoomType();
    await bookAsNewVisitor(server, buildStayRequest(roomType));
    await server.database.update(bookings).set({ status });

    const { body } = await client.delete(path);

    expect(body.code).toBe("has_bookings");
  });

  it("answers 404 to an unknown id", async () => {
    const { client } = await setUpRoomType();

    await client.delete(`/staff/room-types/${randomUUID()}`).expect(404);
  });
});

it("refuses every room type route to another venue's manager", async () => {
  const { fields, path } = await setUpRoomType();
  const { client } = await setUpRoomType();

  await client.get("/staff/room-types").query({ venueId: fields.venueId }).expect(403);
  await client.post("/staff/room-types").send(fields).expect(403);
  await client.put(path).send(fields).expect(403);
  await client.post(`${path}/archive`).expect(403);
  await client.post(`${path}/restore`).expect(403);
  await client.delete(path).expect(403);
});
