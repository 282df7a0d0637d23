import { SiteMapService } from "../../src/site-map/site-map.service.js";
import { createStaff } from "../support/principals.js";
import type { TestServer } from "../support/test-server.js";
import { createMapFile } from "./geojson-factories.js";

export async function createAdministratorClient(server: TestServer) {
  return (await createStaff(server, "administrator")).client;
}

export async function importMap(server: TestServer, features: unknown[]) {
  const client = await createAdministratorClient(server);
  return client.put("/staff/map").attach("file", createMapFile(features), "site.geojson");
}

/** Reads the graph without the catalogue cache. */
export function getStoredGraph(server: TestServer) {
  return server.app.get(SiteMapService).getMapGraph("en");
}

export async function findEdgeIds(server: TestServer, name: string) {
  const { edges } = await getStoredGraph(server);
  return edges.filter(edge => edge.name === name).map(edge => edge.id);
}

/** Closes every edge named `name`. */
export async function createClosure(server: TestServer, name: string, overrides: object = {}) {
  const client = await createAdministratorClient(server);
  const edgeIds = await findEdgeIds(server, name);
  return client.post("/staff/map/closures").send({ edgeIds, ...overrides });
}
