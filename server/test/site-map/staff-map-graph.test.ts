import { describe, expect, it } from "vitest";
import { fetchCatalogue } from "../support/catalogue.js";
import { setUpTestServer } from "../support/test-server.js";
import { QUAY } from "./geojson-factories.js";
import { createAdministratorClient, importMap } from "./map-requests.js";

const server = setUpTestServer(() => ({ catalogueCacheTtlMs: 60_000 }));

describe("GET /staff/map", () => {
  it("returns an imported map while the public graph is still cached", async () => {
    const client = await createAdministratorClient(server);
    await fetchCatalogue(server, "/map/graph");
    await client.get("/staff/map");

    await importMap(server, [QUAY]);

    expect((await client.get("/staff/map")).body.edges).toHaveLength(3);
  });
});
