import { describe, expect, it } from "vitest";
import { amenities } from "../../src/database/schema/amenities.js";
import { auditEntries } from "../../src/database/schema/audit.js";
import { venues } from "../../src/database/schema/venues.js";
import { MAX_MAP_FILE_BYTES } from "../../src/site-map/geojson/parse-site-map.js";
import { createAmenity, createVenue } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";
import {
  createArea,
  createMapFile,
  createPath,
  createPoint,
  LIFT,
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
  getStoredGraph,
  importMap,
} from "./map-requests.js";

const server = setUpTestServer();

async function findNode(nodeId: string | null | undefined) {
  const { nodes } = await getStoredGraph(server);
  return nodes.find(node => node.id === nodeId);
}

async function listClosedEdgeNames() {
  const { edges, closures } = await getStoredGraph(server);
  return closures.map(closure => edges.find(edge => edge.id === closure.edgeId)?.name);
}

describe("import", () => {
  it("stores two levels joined by a step-free lift", async () => {
    await importMap(server, [QUAY, TERRACE, LIFT]);

    const lift = (await getStoredGraph(server)).edges.find(edge => edge.kind === "lift");
    expect(lift).toMatchObject({ name: "Quay Lift", stepFree: true, meters: 5 });
    expect(await findNode(lift?.from)).toMatchObject(toLocation([0, 0], 0));
    expect(await findNode(lift?.to)).toMatchObject(toLocation([0, 0], 1));
  });

  it("replaces the previous map", async () => {
    await importMap(server, [QUAY]);

    await importMap(server, [TERRACE]);

    const { edges } = await getStoredGraph(server);
    expect(edges.map(edge => edge.name)).toEqual(["Terrace", "Terrace"]);
  });

  it("attaches a venue to the nearest node on its level", async () => {
    await createVenue(server, toLocation([100, 5], 1));

    await importMap(server, TWO_LEVEL_SITE);

    const [venue] = await server.database.select().from(venues);
    expect(await findNode(venue?.mapNodeId)).toMatchObject(toLocation([100, 40], 1));
  });

  it("attaches an amenity to the nearest node on its level", async () => {
    await createAmenity(server, toLocation([100, 35], 0));

    await importMap(server, TWO_LEVEL_SITE);

    const [amenity] = await server.database.select().from(amenities);
    expect(await findNode(amenity?.mapNodeId)).toMatchObject(toLocation([100, 0], 0));
  });

  it("leaves venues attached to the stored map after concurrent imports", async () => {
    await createVenue(server);
    const paths = [1, 2, 3, 4].map(north => createPath({}, [0, north], [50, north]));

    const responses = await Promise.all(paths.map(path => importMap(server, [path])));

    const [venue] = await server.database.select().from(venues);
    expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200]);
    expect(await findNode(venue?.mapNodeId)).toBeDefined();
  });

  it("records the import in the audit log", async () => {
    await importMap(server, [QUAY]);

    expect(await server.database.select().from(auditEntries)).toMatchObject([
      { action: "import", entityType: "siteMap" },
    ]);
  });
});

describe("report", () => {
  it("counts nodes, edges, areas and skipped features", async () => {
    const benches = Array.from({ length: 60 }, () => createPoint({ amenity: "bench" }, [5, 5]));

    const { body } = await importMap(server, [QUAY, createArea({ building: "yes" }), ...benches]);

    expect(body).toMatchObject({
      nodeCount: 4,
      edgeCount: 3,
      areaCount: 1,
      skippedFeatureCount: 60,
    });
  });

  it("lists only the venues more than 50 m from a node", async () => {
    await createVenue(server, toLocation([0, -50]));
    const distantVenue = await createVenue(server, toLocation([0, -51]));

    const { body } = await importMap(server, [QUAY]);

    expect(body.distantPois).toMatchObject([{ id: distantVenue.id, distanceMeters: 51 }]);
  });

  it("lists a venue whose level has no path", async () => {
    const venue = await createVenue(server, toLocation([0, 0], 3));

    const { body } = await importMap(server, [QUAY]);

    expect(body.distantPois).toMatchObject([{ id: venue.id, distanceMeters: null }]);
  });

  it.each([
    ["stairs", [QUAY, TERRACE, STAIRS]],
    ["a turnstile", [...TWO_LEVEL_SITE, createPoint({ wheelchair: "no", level: 1 }, [0, 40])]],
  ])("lists a venue that is reached only through %s", async (_barrier, features) => {
    await createVenue(server, toLocation([200, 0]));
    const upperVenue = await createVenue(server, toLocation([100, 40], 1));

    const { body } = await importMap(server, features);

    expect(body.poisWithoutStepFreeRoute).toEqual([
      { id: upperVenue.id, type: "venue", name: upperVenue.name.en },
    ]);
  });

  it("omits archived venues", async () => {
    await createVenue(server, { ...toLocation([0, 0], 3), archivedAt: new Date() });

    const { body } = await importMap(server, [QUAY]);

    expect(body).toMatchObject({ distantPois: [], poisWithoutStepFreeRoute: [] });
  });
});

describe("preview", () => {
  async function previewImport(features: unknown[]) {
    const client = await createAdministratorClient(server);
    return client
      .post("/staff/map/preview")
      .attach("file", createMapFile(features), "site.geojson")
      .expect(200);
  }

  it("returns the report and graph that the import then produces", async () => {
    await importMap(server, TWO_LEVEL_SITE);
    await createClosure(server, "Quay");

    const preview = await previewImport([QUAY, RAMP]);

    const { body: report } = await importMap(server, [QUAY, RAMP]);
    expect(preview.body).toEqual({ report, graph: await getStoredGraph(server) });
  });

  it("stores nothing", async () => {
    await previewImport(TWO_LEVEL_SITE);

    expect((await getStoredGraph(server)).nodes).toEqual([]);
  });
});

describe("rejected files", () => {
  const brokenPath = createPath({ name: "Cellar", level: "basement" }, [0, 0], [5, 5]);

  it("names the cause and the feature", async () => {
    const { body } = await importMap(server, [QUAY, brokenPath]);

    expect(body).toMatchObject({
      status: 422,
      code: "invalid_site_map",
      reason: "invalid_level",
      featureNumber: 2,
      featureName: "Cellar",
    });
  });

  it("leaves the stored map and its closures unchanged", async () => {
    await importMap(server, TWO_LEVEL_SITE);
    await createClosure(server, "Quay Lift");
    const expectedGraph = await getStoredGraph(server);

    await importMap(server, [QUAY, brokenPath]);

    expect(await getStoredGraph(server)).toEqual(expectedGraph);
  });

  it("answers 413 to a file over 20 MB", async () => {
    const client = await createAdministratorClient(server);
    const content = Buffer.alloc(MAX_MAP_FILE_BYTES + 1, " ");

    const { body } = await client.put("/staff/map").attach("file", content, "site.geojson");

    expect(body).toMatchObject({ status: 413, code: "payload_too_large" });
  });
});

describe("closures across a re-import", () => {
  const LANE = createPath({ name: "Lane" }, [0, 0], [0, -50], [0, -100]);

  it("keeps a lift closed when the file is reordered and extended", async () => {
    await importMap(server, TWO_LEVEL_SITE);
    await createClosure(server, "Quay Lift");

    await importMap(server, [RAMP, ...TWO_LEVEL_SITE.toReversed()]);

    expect(await listClosedEdgeNames()).toEqual(["Quay Lift"]);
  });

  it.each([
    ["added", createPath({ name: "Lane" }, [0, 0], [0, -20], [0, -50], [0, -100]), 3],
    ["removed", createPath({ name: "Lane" }, [0, 0], [0, -100]), 1],
    ["moved by 0.5 m", createPath({ name: "Lane" }, [0, 0], [0.5, -50], [0, -100]), 2],
  ])("keeps a path closed when a vertex is %s", async (_change, editedLane, edgeCount) => {
    await importMap(server, [QUAY, LANE]);
    await createClosure(server, "Lane");

    await importMap(server, [QUAY, editedLane]);

    expect(await listClosedEdgeNames()).toEqual(Array(edgeCount).fill("Lane"));
  });

  it("reports a closure that loses part of its path", async () => {
    await importMap(server, [LANE]);
    await createClosure(server, "Lane");

    const { body } = await importMap(server, [createPath({}, [0, 0], [0, -50])]);

    expect(body.shortenedClosures).toMatchObject([{ edgeNames: ["Lane"] }]);
  });

  it("removes and reports a closure whose lift is gone", async () => {
    await importMap(server, TWO_LEVEL_SITE);
    await createClosure(server, "Quay Lift");

    const { body } = await importMap(server, [QUAY, TERRACE, STAIRS]);

    expect(body.removedClosures).toMatchObject([{ edgeNames: ["Quay Lift"] }]);
    expect(await listClosedEdgeNames()).toEqual([]);
  });
});
