import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { tableScheduleExceptions, tableSchedules } from "../../src/database/schema/tables.js";
import { toLocation, TWO_LEVEL_SITE } from "../site-map/geojson-factories.js";
import { createAdministratorClient, getStoredGraph, importMap } from "../site-map/map-requests.js";
import { bookAsNewVisitor, buildProblem, buildTableRequest } from "../support/booking-requests.js";
import { fetchCatalogue } from "../support/catalogue.js";
import { buildVenueRequest, createPhoto, OTHER_TEXT, TEXT } from "../support/content-requests.js";
import { sendEnquiry } from "../support/enquiries.js";
import {
  createEventSession,
  createRoomType,
  createTableSlot,
  createVenue,
} from "../support/factories.js";
import { createManagerClient, listAuditEntries } from "../support/inventory.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

const MEAL_HOURS = {
  firstTime: "19:00",
  lastTime: "21:00",
  intervalMinutes: 30,
  durationMinutes: 90,
  capacity: 8,
};
const RESIDENCE = { sizeM2: 120, bedrooms: 2, bathrooms: 1, features: [TEXT] };

async function postVenue(overrides: object = {}) {
  const client = await createAdministratorClient(server);
  return client.post("/staff/venues").send(buildVenueRequest(overrides));
}

async function setUpVenue(overrides: object = {}) {
  const venueId: string = (await postVenue(overrides)).body.id;
  const path = `/staff/venues/${venueId}`;
  const manager = await createManagerClient(server, venueId);
  const administrator = await createAdministratorClient(server);
  const updateVenue = (changes: object, client = manager) =>
    client.put(path).send(buildVenueRequest({ version: 1, ...overrides, ...changes }));
  return { venueId, path, manager, administrator, updateVenue };
}

describe("GET /staff/venues", () => {
  it("lists only a manager's own venues", async () => {
    const { manager, venueId } = await setUpVenue();
    await createVenue(server);

    const { body } = await manager.get("/staff/venues");

    expect(body).toMatchObject([{ id: venueId, name: TEXT, hasInventory: false }]);
  });

  it("includes archived venues", async () => {
    await createVenue(server, { archivedAt: new Date() });
    const client = await createAdministratorClient(server);

    const { body } = await client.get("/staff/venues");

    expect(body).toMatchObject([{ archivedAt: new Date().toISOString() }]);
  });
});

describe("POST /staff/venues", () => {
  it("publishes a residence with its details and photos", async () => {
    const photo = await createPhoto(server);

    await postVenue({ type: "residence", residence: RESIDENCE, photoIds: [photo.id] });

    expect(await fetchCatalogue(server, "/venues", "tr")).toMatchObject([
      {
        residence: { sizeM2: 120, features: [TEXT.tr] },
        photos: [{ url: `/photos/${photo.id}/full` }],
      },
    ]);
  });

  it("stores a phone number in national format as E.164", async () => {
    const { body } = await postVenue({ phone: "0 (252) 385 00 11" });

    expect(body.phone).toBe("+902523850011");
  });

  it.each([
    ["name.tr", { name: { en: "Quay", tr: " " } }],
    ["phone", { phone: "385" }],
    ["bookable", { type: "cafe", bookable: true }],
    ["residence", { type: "residence" }],
    ["residence", { residence: RESIDENCE }],
    ["ageMax", { ageMin: 8, ageMax: 7 }],
    ["cuisine", { cuisine: ["aegean", "aegean"] }],
    ["level", { level: 40_000 }],
  ])("reports an invalid %s in %j", async (path, overrides) => {
    const response = await postVenue(overrides);

    expect(response).toMatchObject(buildProblem(400, "invalid_request", { errors: [{ path }] }));
  });
});

describe("PUT /staff/venues/:id", () => {
  it("publishes a manager's edit", async () => {
    const { updateVenue } = await setUpVenue({ featured: true });

    await updateVenue({ news: OTHER_TEXT }).expect(200);

    expect(await fetchCatalogue(server, "/venues")).toMatchObject([{ news: OTHER_TEXT.en }]);
  });

  it("records the changed fields in the audit log", async () => {
    const { updateVenue, venueId } = await setUpVenue();

    await updateVenue({ name: OTHER_TEXT });

    expect(await listAuditEntries(server)).toMatchObject([
      { action: "create", entityType: "venue", venueId },
      { action: "update", entityLabel: OTHER_TEXT.en, changedFields: ["name"] },
    ]);
  });

  it("refuses a stale version", async () => {
    const { updateVenue } = await setUpVenue();
    await updateVenue({ name: OTHER_TEXT });

    expect(await updateVenue({ news: TEXT })).toMatchObject(buildProblem(412, "stale_version"));
  });

  it("refuses another venue's manager", async () => {
    const { updateVenue } = await setUpVenue();
    const other = await setUpVenue();

    expect(await updateVenue({}, other.manager)).toMatchObject(buildProblem(403, "forbidden"));
  });

  it("refuses a manager who changes featured", async () => {
    const { updateVenue } = await setUpVenue();

    expect(await updateVenue({ featured: true })).toMatchObject(buildProblem(403, "forbidden"));
  });

  it("lets an administrator change featured", async () => {
    const { updateVenue, administrator } = await setUpVenue();

    const { body } = await updateVenue({ featured: true }, administrator);

    expect(body).toMatchObject({ featured: true, version: 2 });
  });

  it("attaches a moved pin to the nearest node on its level", async () => {
    await importMap(server, TWO_LEVEL_SITE);
    const { updateVenue } = await setUpVenue();

    await updateVenue(toLocation([100, 5], 1));

    const [venue] = await fetchCatalogue(server, "/venues");
    const { nodes } = await getStoredGraph(server);
    expect(nodes.find(({ id }) => id === venue.mapNodeId)).toMatchObject(toLocation([100, 40], 1));
  });

  it("refuses a new type while there is a room type, even an archived one", async () => {
    const { updateVenue, venueId } = await setUpVenue({ type: "hotel" });
    await createRoomType(server, { venueId, archivedAt: new Date() });

    expect(await updateVenue({ type: "cafe" })).toMatchObject(buildProblem(422, "in_use"));
  });

  it("refuses a new type while there is a weekly table schedule", async () => {
    const { updateVenue, venueId } = await setUpVenue();
    await server.database
      .insert(tableSchedules)
      .values({ venueId, meal: "dinner", weekday: 1, ...MEAL_HOURS });

    expect(await updateVenue({ type: "cafe" })).toMatchObject(buildProblem(422, "in_use"));
  });

  it.each([
    [422, "2027-06-01"],
    [200, "2027-05-31"],
  ])("answers %i to a new type when the only tables are on %s", async (expectedStatus, date) => {
    const { updateVenue, venueId } = await setUpVenue();
    await server.database
      .insert(tableScheduleExceptions)
      .values({ venueId, meal: "dinner", date, hours: MEAL_HOURS });

    expect((await updateVenue({ type: "cafe" })).status).toBe(expectedStatus);
  });
});

describe("archiving a venue", () => {
  it("hides it from visitors", async () => {
    const { administrator, path } = await setUpVenue();

    await administrator.post(`${path}/archive`).expect(200);

    expect(await fetchCatalogue(server, "/venues")).toEqual([]);
  });

  it("is undone by restoring it", async () => {
    const { administrator, path, venueId } = await setUpVenue();
    await administrator.post(`${path}/archive`);

    await administrator.post(`${path}/restore`).expect(200);

    expect(await fetchCatalogue(server, "/venues")).toMatchObject([{ id: venueId }]);
  });
});

describe("DELETE /staff/venues/:id", () => {
  it("deletes a venue together with its unbooked events", async () => {
    await createEventSession(server);
    const [venue] = await fetchCatalogue(server, "/venues");
    const client = await createAdministratorClient(server);

    await client.delete(`/staff/venues/${venue.id}`).expect(204);

    expect((await client.get("/staff/events")).body).toEqual([]);
  });

  it("refuses a venue with a booking", async () => {
    const { administrator, path, venueId } = await setUpVenue({ bookable: true });
    await bookAsNewVisitor(server, buildTableRequest(await createTableSlot(server, { venueId })));

    expect(await administrator.delete(path)).toMatchObject(buildProblem(422, "has_bookings"));
  });

  it("refuses a residence with an enquiry", async () => {
    const { administrator, path, venueId } = await setUpVenue({
      type: "residence",
      residence: RESIDENCE,
    });
    await sendEnquiry((await createVisitor(server)).client, { venueId });

    expect(await administrator.delete(path)).toMatchObject(buildProblem(422, "in_use"));
  });

  it("answers 404 for an unknown id", async () => {
    const client = await createAdministratorClient(server);

    expect((await client.delete(`/staff/venues/${randomUUID()}`)).status).toBe(404);
  });
});

describe("a venue's own manager", () => {
  it.each([
    ["post", "/staff/venues"],
    ["post", "/staff/venues/:id/archive"],
    ["post", "/staff/venues/:id/restore"],
    ["delete", "/staff/venues/:id"],
  ] as const)("may not %s %s", async (method, route) => {
    const { manager, venueId } = await setUpVenue();

    const response = await manager[method](route.replace(":id", venueId)).send(buildVenueRequest());

    expect(response).toMatchObject(buildProblem(403, "forbidden"));
  });
});
