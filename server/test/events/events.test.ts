import { describe, expect, it } from "vitest";
import { createProgramme, fetchCatalogue } from "../support/catalogue.js";
import { createEvent, createVenue } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

describe("GET /events", () => {
  it("lists events, packages and boats together", async () => {
    const boat = { type: "trip", boardingMinutes: 15, stepFreeBoarding: true } as const;
    await createEvent(server, { kind: "event" });
    await createEvent(server, { kind: "package", ageMin: 4, ageMax: 9 });
    await createEvent(server, { kind: "boat", boat });

    expect(await fetchCatalogue(server, "/events")).toMatchObject([
      { kind: "event", category: "concert", boat: null },
      { kind: "package", category: null, ageMin: 4, ageMax: 9 },
      { kind: "boat", category: null, boat },
    ]);
  });

  it("returns every text in the requested language", async () => {
    await createEvent(server, { items: [{ en: "Tea", tr: "Çay" }] });

    expect(await fetchCatalogue(server, "/events", "tr")).toMatchObject([
      {
        title: "Akşam Konseri",
        description: "Canlı müzik.",
        priceNote: "₺500, mekânda ödenir",
        items: ["Çay"],
      },
    ]);
  });

  it("names the programme of only the events that belong to one", async () => {
    const programme = await createProgramme(server);
    await createEvent(server, { programmeId: programme.id });
    await createEvent(server);

    expect(await fetchCatalogue(server, "/events")).toMatchObject([
      { programmeId: programme.id, programme: "Art Fair" },
      { programmeId: null, programme: null },
    ]);
  });

  it("leaves out an archived event", async () => {
    await createEvent(server, { archivedAt: new Date() });

    expect(await fetchCatalogue(server, "/events")).toEqual([]);
  });

  it("leaves out the events of an archived venue", async () => {
    const venue = await createVenue(server, { archivedAt: new Date() });
    await createEvent(server, { venueId: venue.id });

    expect(await fetchCatalogue(server, "/events")).toEqual([]);
  });
});
