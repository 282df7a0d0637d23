import { describe, expect, it } from "vitest";
import { createAdministratorClient } from "../site-map/map-requests.js";
import { listSortedStatuses } from "../support/booking-requests.js";
import { fetchCatalogue } from "../support/catalogue.js";
import { buildDestinationRequest, TEXT } from "../support/content-requests.js";
import { listAuditEntries } from "../support/inventory.js";
import { createStaff } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

const ORIGIN = { name: TEXT, lat: 37.03, lon: 27.43, roadDistanceKm: 18.5, drivingMinutes: 25 };

async function saveDestination(overrides: object = {}) {
  const client = await createAdministratorClient(server);
  return client.put("/staff/destination").send(buildDestinationRequest(overrides));
}

describe("/staff/destination", () => {
  it("has no details and version 0 before the first save", async () => {
    const client = await createAdministratorClient(server);

    expect((await client.get("/staff/destination")).body).toEqual({ details: null, version: 0 });
  });

  it("publishes arrival options and origins", async () => {
    await saveDestination({
      arrivalOptions: [{ kind: "sea", title: TEXT, text: TEXT }],
      origins: [ORIGIN],
    });

    expect(await fetchCatalogue(server, "/destination", "tr")).toMatchObject({
      arrivalOptions: [{ kind: "sea", title: TEXT.tr }],
      origins: [{ ...ORIGIN, name: TEXT.tr }],
    });
  });

  it("accepts one of two concurrent first saves", async () => {
    const responses = await Promise.all([saveDestination(), saveDestination()]);

    expect(listSortedStatuses(responses)).toEqual([200, 412]);
  });

  it("records each save in the audit log", async () => {
    await saveDestination();
    await saveDestination({ origins: [ORIGIN], version: 1 });

    expect(await listAuditEntries(server)).toMatchObject([
      { entityType: "destination", action: "create" },
      { action: "update", changedFields: ["origins"] },
    ]);
  });

  it("refuses an origin at no distance", async () => {
    const { body } = await saveDestination({ origins: [{ ...ORIGIN, roadDistanceKm: 0 }] });

    expect(body.errors).toMatchObject([{ path: "origins.0.roadDistanceKm" }]);
  });

  it("refuses a manager", async () => {
    const { client } = await createStaff(server, "manager");

    const response = await client.put("/staff/destination").send(buildDestinationRequest());

    expect(response.status).toBe(403);
  });
});
