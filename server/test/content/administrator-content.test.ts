import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { QUAY, toLocation } from "../site-map/geojson-factories.js";
import { createAdministratorClient, getStoredGraph, importMap } from "../site-map/map-requests.js";
import { buildProblem } from "../support/booking-requests.js";
import { fetchCatalogue } from "../support/catalogue.js";
import {
  buildAmenityRequest,
  buildArticleRequest,
  buildProgrammeRequest,
  createPhoto,
  OTHER_TEXT,
  TEXT,
} from "../support/content-requests.js";
import { createEvent, createVenue } from "../support/factories.js";
import { createManagerClient, listAuditEntries } from "../support/inventory.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

const PROGRAMMES = {
  route: "/programmes",
  entityType: "programme",
  buildRequest: buildProgrammeRequest,
};
const ARTICLES = { route: "/articles", entityType: "article", buildRequest: buildArticleRequest };
const AMENITIES = { route: "/amenities", entityType: "amenity", buildRequest: buildAmenityRequest };

interface Resource {
  route: string;
  buildRequest: (overrides: object) => object;
}

async function setUpRow({ route, buildRequest }: Resource, overrides: object = {}) {
  const client = await createAdministratorClient(server);
  const { body } = await client.post(`/staff${route}`).send(buildRequest(overrides));
  const path = `/staff${route}/${body.id}`;
  const updateRow = (changes: object) =>
    client.put(path).send(buildRequest({ version: 1, ...changes }));
  return { client, body, path, updateRow };
}

describe.each([PROGRAMMES, ARTICLES, AMENITIES])("/staff$route", resource => {
  const { route, entityType } = resource;

  it("lists a created row in both languages", async () => {
    const { client } = await setUpRow(resource);

    expect((await client.get(`/staff${route}`)).body).toMatchObject([{ title: TEXT, version: 1 }]);
  });

  it("publishes an edit", async () => {
    const { updateRow } = await setUpRow(resource);

    await updateRow({ title: OTHER_TEXT }).expect(200);

    expect(await fetchCatalogue(server, route, "tr")).toMatchObject([{ title: OTHER_TEXT.tr }]);
  });

  it("refuses a stale version", async () => {
    const { updateRow } = await setUpRow(resource);
    await updateRow({ title: OTHER_TEXT });

    expect(await updateRow({})).toMatchObject(buildProblem(412, "stale_version"));
  });

  it("removes a deleted row from the catalogue", async () => {
    const { client, path } = await setUpRow(resource);

    await client.delete(path).expect(204);

    expect(await fetchCatalogue(server, route)).toEqual([]);
  });

  it("records each write in the audit log", async () => {
    const { client, path, updateRow } = await setUpRow(resource);
    await updateRow({ title: OTHER_TEXT });
    await client.delete(path);

    expect(await listAuditEntries(server)).toMatchObject([
      { entityType, action: "create" },
      { entityType, action: "update", changedFields: ["title"] },
      { entityType, action: "delete", entityLabel: OTHER_TEXT.en },
    ]);
  });

  it("answers 404 for an unknown id", async () => {
    const client = await createAdministratorClient(server);

    expect((await client.delete(`/staff${route}/${randomUUID()}`)).status).toBe(404);
  });

  it("refuses a manager", async () => {
    const { path } = await setUpRow(resource);
    const manager = await createManagerClient(server, (await createVenue(server)).id);

    expect(await manager.delete(path)).toMatchObject(buildProblem(403, "forbidden"));
  });
});

describe.each([PROGRAMMES, ARTICLES])("the photos of $route", resource => {
  it("follow the order of photoIds", async () => {
    const photoIds = [(await createPhoto(server)).id, (await createPhoto(server)).id];
    const { updateRow } = await setUpRow(resource, { photoIds });

    const { body } = await updateRow({ photoIds: photoIds.toReversed() });

    expect(body.photos).toMatchObject(photoIds.toReversed().map(id => ({ id })));
  });
});

describe("a programme", () => {
  it("cannot end before it starts", async () => {
    const { body } = await setUpRow(PROGRAMMES, { startDate: "2027-06-07", endDate: "2027-06-06" });

    expect(body.errors).toMatchObject([{ path: "endDate" }]);
  });

  it("leaves its events published when it is deleted", async () => {
    const { client, path, body } = await setUpRow(PROGRAMMES);
    await createEvent(server, { programmeId: body.id });

    await client.delete(path);

    expect(await fetchCatalogue(server, "/events")).toMatchObject([{ programmeId: null }]);
  });
});

describe("an article", () => {
  it("may have no position", async () => {
    const { body } = await setUpRow(ARTICLES, { lat: null, lon: null });

    expect(body).toMatchObject({ lat: null, lon: null });
  });

  it.each(["lat", "lon"])("cannot have a position without %s", async path => {
    const { body } = await setUpRow(ARTICLES, { [path]: null });

    expect(body.errors).toMatchObject([{ path }]);
  });
});

describe("an amenity", () => {
  it("is attached to the nearest node when it moves", async () => {
    await importMap(server, [QUAY]);
    const { updateRow } = await setUpRow(AMENITIES);

    await updateRow(toLocation([190, 5]));

    const [amenity] = await fetchCatalogue(server, "/amenities");
    const { nodes } = await getStoredGraph(server);
    expect(nodes.find(({ id }) => id === amenity.mapNodeId)).toMatchObject(toLocation([200, 0]));
  });
});
