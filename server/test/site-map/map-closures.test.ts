import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { auditEntries } from "../../src/database/schema/audit.js";
import { createVenue } from "../support/factories.js";
import { createStaff } from "../support/principals.js";
import { setUpTestServer, TEST_START_TIME } from "../support/test-server.js";
import {
  createPath,
  createPoint,
  QUAY,
  RAMP,
  STAIRS,
  TERRACE,
  toLocation,
  TWO_LEVEL_SITE,
} from "./geojson-factories.js";
import {
  createAdministratorClient,
  createClosure,
  findEdgeIds,
  getStoredGraph,
  importMap,
} from "./map-requests.js";

const JUNE_2 = "2027-06-02T00:00:00.000Z";
const JUNE_3 = "2027-06-03T00:00:00.000Z";

const server = setUpTestServer();

async function endClosure(id: string) {
  const client = await createAdministratorClient(server);
  return client.delete(`/staff/map/closures/${id}`);
}

describe("creating and ending", () => {
  beforeEach(async () => {
    await importMap(server, TWO_LEVEL_SITE);
  });

  it("lists a closure with its edges, period and reason", async () => {
    const reason = { en: "Maintenance", tr: "Bakım" };
    const { body: closure } = await createClosure(server, "Quay Lift", { endsAt: JUNE_2, reason });
    const client = await createAdministratorClient(server);

    const { body } = await client.get("/staff/map/closures").set("Accept-Language", "tr");

    expect(body).toEqual([
      {
        id: closure.id,
        edgeIds: await findEdgeIds(server, "Quay Lift"),
        edgeKinds: ["lift"],
        edgeNames: ["Rıhtım Asansörü"],
        startsAt: TEST_START_TIME.toISOString(),
        endsAt: JUNE_2,
        reason,
      },
    ]);
  });

  it("closes every level of a lift when one of its edges is selected", async () => {
    const roof = createPath({ level: 2 }, [0, 0], [20, 20]);
    const lift = createPoint({ highway: "elevator", name: "Tower Lift" }, [0, 0]);
    await importMap(server, [QUAY, TERRACE, roof, lift]);
    const [lowerEdgeId, upperEdgeId] = await findEdgeIds(server, "Tower Lift");

    const { body } = await createClosure(server, "Tower Lift", { edgeIds: [lowerEdgeId] });

    expect(body.edgeIds).toEqual([lowerEdgeId, upperEdgeId]);
  });

  it.each([
    [-1, 1],
    [0, 0],
  ])("at %i ms from its end, the graph has %i closures", async (offsetMs, expectedCount) => {
    await createClosure(server, "Quay Lift", { endsAt: JUNE_2 });

    vi.setSystemTime(Date.parse(JUNE_2) + offsetMs);

    expect((await getStoredGraph(server)).closures).toHaveLength(expectedCount);
  });

  it.each([
    ["current", null],
    ["future", JUNE_2],
  ])("ends a %s closure", async (_state, startsAt) => {
    const { body: closure } = await createClosure(server, "Quay Lift", { startsAt });

    const response = await endClosure(closure.id);

    expect(response.status).toBe(204);
    expect((await getStoredGraph(server)).closures).toEqual([]);
  });

  it("records creating and ending in the audit log", async () => {
    const { body: closure } = await createClosure(server, "Quay Lift");
    await endClosure(closure.id);

    const entries = await server.database.select().from(auditEntries).orderBy(auditEntries.id);

    expect(entries.filter(entry => entry.entityId === closure.id)).toMatchObject([
      { action: "create", entityType: "mapClosure", entityLabel: "Quay Lift" },
      { action: "delete", entityType: "mapClosure", entityLabel: "Quay Lift" },
    ]);
  });

  it.each([
    ["no edges", { edgeIds: [] }, "edgeIds"],
    ["an end at its start", { startsAt: JUNE_2, endsAt: JUNE_2 }, "endsAt"],
    ["a past end", { startsAt: "2027-05-01T00:00:00Z", endsAt: "2027-05-02T00:00:00Z" }, "endsAt"],
    ["a reason in one language", { reason: { en: "Repairs", tr: " " } }, "reason.tr"],
  ])("rejects a closure with %s", async (_variant, overrides, path) => {
    const { body } = await createClosure(server, "Quay Lift", overrides);

    expect(body).toMatchObject({ status: 400, errors: [{ path }] });
  });

  it("rejects an edge that is not in the map", async () => {
    const { body } = await createClosure(server, "Quay Lift", { edgeIds: ["missing"] });

    expect(body).toMatchObject({
      status: 404,
      detail: "Edge missing is not in the current site map",
    });
  });

  it("answers 404 when ending an unknown closure", async () => {
    expect((await endClosure(randomUUID())).status).toBe(404);
  });
});

describe("preview of lost step-free access", () => {
  const TERRACE_VENUE = { type: "venue", name: "Terrace Café" };

  async function previewClosure(name: string, period: object = {}) {
    const client = await createAdministratorClient(server);
    const edgeIds = await findEdgeIds(server, name);
    const { body } = await client
      .post("/staff/map/closures/preview")
      .send({ edgeIds, ...period })
      .expect(200);
    return body.poisLosingStepFreeAccess;
  }

  beforeEach(async () => {
    await createVenue(server, toLocation([300, 0]));
    await createVenue(server, {
      ...toLocation([100, 40], 1),
      name: { en: TERRACE_VENUE.name, tr: "Teras Kafe" },
    });
  });

  it("lists the venues that depend on the lift", async () => {
    await importMap(server, TWO_LEVEL_SITE);

    expect(await previewClosure("Quay Lift")).toMatchObject([TERRACE_VENUE]);
  });

  it("stores no closure", async () => {
    await importMap(server, TWO_LEVEL_SITE);

    await previewClosure("Quay Lift");

    expect((await getStoredGraph(server)).closures).toEqual([]);
  });

  it("lists nothing while a ramp stays open", async () => {
    await importMap(server, [...TWO_LEVEL_SITE, RAMP]);

    expect(await previewClosure("Quay Lift")).toEqual([]);
  });

  it("omits a venue that already has no step-free route", async () => {
    await importMap(server, [QUAY, TERRACE, STAIRS]);

    expect(await previewClosure("Terrace")).toEqual([]);
  });

  it("accounts for another closure that starts during the period", async () => {
    await importMap(server, [...TWO_LEVEL_SITE, RAMP]);
    await createClosure(server, "Ramp", { startsAt: JUNE_2 });

    expect(await previewClosure("Quay Lift", { endsAt: JUNE_3 })).toMatchObject([TERRACE_VENUE]);
  });

  it("ignores another closure that starts as the period ends", async () => {
    await importMap(server, [...TWO_LEVEL_SITE, RAMP]);
    await createClosure(server, "Ramp", { startsAt: JUNE_2 });

    expect(await previewClosure("Quay Lift", { endsAt: JUNE_2 })).toEqual([]);
  });
});

it.each([
  ["post", "/staff/map/preview"],
  ["put", "/staff/map"],
  ["get", "/staff/map/closures"],
  ["post", "/staff/map/closures/preview"],
  ["post", "/staff/map/closures"],
  ["delete", "/staff/map/closures/00000000-0000-4000-8000-000000000000"],
] as const)("forbids %s %s to a manager", async (method, path) => {
  const { client } = await createStaff(server, "manager");

  expect((await client[method](path)).status).toBe(403);
});
