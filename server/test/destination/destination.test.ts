import { describe, expect, it } from "vitest";
import { destination } from "../../src/database/schema/destination.js";
import { fetchCatalogue } from "../support/catalogue.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

describe("GET /destination", () => {
  it("returns only the booking limits before staff have entered any details", async () => {
    expect(await fetchCatalogue(server, "/destination")).toMatchObject({
      name: null,
      lat: null,
      lon: null,
      address: null,
      phone: null,
      email: null,
      arrivalOptions: [],
      origins: [],
      limits: { maxStayNights: 30, maxTablePartySize: 20, maxSessionGuests: 10 },
    });
  });

  it("returns the details in the requested language", async () => {
    const contact = {
      address: "Marina Caddesi 1",
      phone: "+902520000100",
      email: "info@meltem.example",
    };
    const drive = { lat: 37.25, lon: 27.66, roadDistanceKm: 52, drivingMinutes: 55 };
    await server.database.insert(destination).values({
      ...contact,
      name: { en: "The Harbour", tr: "Liman" },
      lat: 37.1,
      lon: 27.28,
      arrivalOptions: [
        { kind: "valet", title: { en: "Valet", tr: "Vale" }, text: { en: "Free", tr: "Ücretsiz" } },
      ],
      origins: [{ name: { en: "Airport", tr: "Havalimanı" }, ...drive }],
    });

    expect(await fetchCatalogue(server, "/destination", "tr")).toMatchObject({
      ...contact,
      name: "Liman",
      lat: 37.1,
      lon: 27.28,
      arrivalOptions: [{ kind: "valet", title: "Vale", text: "Ücretsiz" }],
      origins: [{ name: "Havalimanı", ...drive }],
    });
  });
});
