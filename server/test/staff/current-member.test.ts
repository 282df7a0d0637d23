import { describe, expect, it } from "vitest";
import { createVenue } from "../support/factories.js";
import { createStaff } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

describe("GET /staff/me", () => {
  it("lists only a manager's own venues", async () => {
    const hotel = await createVenue(server, { type: "hotel", name: { en: "Palace", tr: "Palas" } });
    await createVenue(server);
    const { client } = await createStaff(server, "manager", [hotel.id]);

    const response = await client.get("/staff/me");

    expect(response.body.venues).toEqual([
      { id: hotel.id, name: "Palace", type: "hotel", isArchived: false },
    ]);
  });

  it("lists every venue by name for an administrator", async () => {
    await createVenue(server, { name: { en: "Zeytin", tr: "Zeytin" } });
    await createVenue(server, { name: { en: "Çınar", tr: "Çınar" }, archivedAt: new Date() });
    const { client } = await createStaff(server, "administrator");

    const response = await client.get("/staff/me");

    expect(response.body.venues).toMatchObject([
      { name: "Çınar", isArchived: true },
      { name: "Zeytin" },
    ]);
  });
});

describe("PATCH /staff/me", () => {
  it("saves the member's language, and names their venues in it", async () => {
    const hotel = await createVenue(server, { name: { en: "Palace", tr: "Palas" } });
    const { client } = await createStaff(server, "door", [hotel.id]);

    await client.patch("/staff/me").send({ locale: "tr" }).expect(200);

    expect((await client.get("/staff/me")).body).toMatchObject({
      locale: "tr",
      venues: [{ name: "Palas" }],
    });
  });

  it("does not change the member's role", async () => {
    const { client } = await createStaff(server, "door");

    const response = await client.patch("/staff/me").send({ locale: "en", role: "administrator" });

    expect(response.body.role).toBe("door");
  });
});
