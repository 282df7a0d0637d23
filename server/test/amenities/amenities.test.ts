import { describe, expect, it } from "vitest";
import { fetchCatalogue } from "../support/catalogue.js";
import { createAmenity } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

describe("GET /amenities", () => {
  it("returns an amenity's position, and its text in the requested language", async () => {
    const position = { lat: 37.1, lon: 27.2, level: 1, mapNodeId: "node-1" };
    const { id } = await createAmenity(server, position);

    expect(await fetchCatalogue(server, "/amenities", "tr")).toEqual([
      {
        id,
        kind: "info",
        title: "Danışma",
        hours: "Her zaman açık",
        note: "Kapının yanında.",
        locationName: "Batı Rıhtımı",
        ...position,
      },
    ]);
  });
});
