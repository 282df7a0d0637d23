import { beforeEach, expect, it } from "vitest";
import { amenityLocations, venueLocations } from "../../dev/site-map/locations.js";
import { seedSiteMap } from "../../dev/site-map/seed-site-map.js";
import { findComponents } from "../../src/site-map/graph/connectivity.js";
import type { ImportReport } from "../../src/site-map/import/import.schemas.js";
import { createAmenity, createVenue } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";
import { createAdministratorClient, getStoredGraph } from "./map-requests.js";

const server = setUpTestServer();
let report: ImportReport;

beforeEach(async () => {
  for (const [key, location] of Object.entries(venueLocations)) {
    await createVenue(server, { ...location, name: { en: key, tr: key } });
  }
  for (const [key, location] of Object.entries(amenityLocations)) {
    await createAmenity(server, { ...location, title: { en: key, tr: key } });
  }
  report = await seedSiteMap(server.app);
});

it("imports with no skipped feature and no location far from a path", () => {
  expect(report).toMatchObject({ skippedFeatures: [], distantPois: [] });
});

it("forms one connected network", async () => {
  expect(findComponents((await getStoredGraph(server)).edges)).toHaveLength(1);
});

it("has a step-free route to every location except Mahzen", () => {
  expect(report.poisWithoutStepFreeRoute).toMatchObject([{ name: "mahzen" }]);
});

it("keeps the terrace step-free by ramp when both lifts are closed", async () => {
  const { edges } = await getStoredGraph(server);
  const edgeIds = edges.filter(edge => edge.kind === "lift").map(edge => edge.id);
  const client = await createAdministratorClient(server);

  const { body } = await client.post("/staff/map/closures/preview").send({ edgeIds });

  expect(edgeIds).toHaveLength(2);
  expect(body).toEqual({ poisLosingStepFreeAccess: [] });
});
