import { expect, it } from "vitest";
import { SiteMapService } from "../../src/site-map/site-map.service.js";
import { setUpTestServer } from "../support/test-server.js";
import {
  createArea,
  createPath,
  createSquareRing,
  toLocation,
  TWO_LEVEL_SITE,
} from "./geojson-factories.js";
import { createClosure, findEdgeIds, getStoredGraph, importMap } from "./map-requests.js";

const server = setUpTestServer();

async function requestGraph(locale = "en") {
  const response = await server
    .createClient()
    .get("/map/graph")
    .set("Accept-Language", locale)
    .expect(200);
  return response.body;
}

it("returns an empty graph before the first import", async () => {
  expect(await requestGraph()).toEqual({ nodes: [], edges: [], areas: [], closures: [] });
});

it("returns an edge's text in the requested language", async () => {
  const tags = {
    "name:en": "Promenade",
    "name:tr": "Kordon",
    "instruction:en": "Follow the palms",
    "instruction:tr": "Palmiyeleri izleyin",
  };
  await importMap(server, [createPath(tags, [0, 0], [10, 0])]);

  const { edges } = await requestGraph("tr");

  expect(edges).toMatchObject([{ name: "Kordon", instruction: "Palmiyeleri izleyin" }]);
});

it("returns an area's rings as [lon, lat] positions", async () => {
  await importMap(server, [...TWO_LEVEL_SITE, createArea({ natural: "water" }, 10)]);

  const { areas } = await requestGraph();

  expect(areas).toEqual([{ id: "a0", kind: "water", name: null, rings: [createSquareRing(10)] }]);
});

it("returns a future closure once per edge, with its reason in the requested language", async () => {
  await importMap(server, TWO_LEVEL_SITE);
  const startsAt = "2027-06-05T06:00:00.000Z";
  await createClosure(server, "Terrace", { startsAt, reason: { en: "Repairs", tr: "Onarım" } });
  const edgeIds = await findEdgeIds(server, "Terrace");

  const { closures } = await requestGraph("tr");

  expect(closures).toMatchObject([
    { edgeId: edgeIds[0], startsAt, endsAt: null, reason: "Onarım" },
    { edgeId: edgeIds[1], startsAt, endsAt: null, reason: "Onarım" },
  ]);
});

it("finds the nearest node on a location's own level", async () => {
  await importMap(server, TWO_LEVEL_SITE);
  const { nodes } = await getStoredGraph(server);

  const nodeId = await server.app
    .get(SiteMapService)
    .findNearestNodeId(server.database, toLocation([100, 1], 1));

  expect(nodes.find(node => node.id === nodeId)).toMatchObject(toLocation([100, 40], 1));
});
