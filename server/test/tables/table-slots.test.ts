import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { TableSlotsService } from "../../src/tables/table-slots.service.js";
import { createTableSlot, createVenue } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();
const SEARCH = { date: "2027-06-12", partySize: 2 };

describe("GET /tables/slots", () => {
  function requestSlots(query: object = {}) {
    return server
      .createClient()
      .get("/tables/slots")
      .query({ ...SEARCH, ...query });
  }

  it("describes a slot with its remaining capacity", async () => {
    const slot = await createTableSlot(server, { capacity: 10, bookedCount: 8 });

    await requestSlots().expect(200, [
      {
        id: slot.id,
        venueId: slot.venueId,
        date: "2027-06-12",
        time: "19:30",
        meal: "dinner",
        startsAt: "2027-06-12T16:30:00.000Z",
        endsAt: "2027-06-12T18:30:00.000Z",
        remainingCapacity: 2,
      },
    ]);
  });

  it("hides a slot from a party larger than its remaining capacity", async () => {
    await createTableSlot(server, { capacity: 10, bookedCount: 8 });

    await requestSlots({ partySize: 3 }).expect(200, []);
  });

  it("lists every venue and meal of the date in order of start", async () => {
    await createTableSlot(server, { time: "20:00" });
    await createTableSlot(server, { time: "13:00", meal: "lunch" });
    await createTableSlot(server, { date: "2027-06-13" });

    const { body } = await requestSlots();

    expect(body).toMatchObject([{ time: "13:00" }, { time: "20:00" }]);
  });

  it("filters by venue", async () => {
    const slot = await createTableSlot(server);
    await createTableSlot(server);

    const { body } = await requestSlots({ venueId: slot.venueId });

    expect(body).toMatchObject([{ id: slot.id }]);
  });

  it("filters by meal", async () => {
    const slot = await createTableSlot(server, { time: "11:00", meal: "brunch" });
    await createTableSlot(server);

    const { body } = await requestSlots({ meal: "brunch" });

    expect(body).toMatchObject([{ id: slot.id }]);
  });

  it.each([
    ["shows a slot exactly 30 minutes away", "19:00:00.000", 1],
    ["hides a slot less than 30 minutes away", "19:00:00.001", 0],
  ])("%s", async (_, currentTime, expectedCount) => {
    await createTableSlot(server, { time: "19:30" });
    vi.setSystemTime(`2027-06-12T${currentTime}+03:00`);

    const { body } = await requestSlots();

    expect(body).toHaveLength(expectedCount);
  });

  it("hides only 23:15 at 23:00, and sorts the slots after midnight last", async () => {
    for (const time of ["00:00", "00:30"]) {
      await createTableSlot(server, { time, startsAt: toInstant("2027-06-13", time) });
    }
    await createTableSlot(server, { time: "23:15" });
    await createTableSlot(server, { time: "23:45" });
    vi.setSystemTime(toInstant("2027-06-12", "23:00"));

    const { body } = await requestSlots();

    expect(body).toMatchObject([{ time: "23:45" }, { time: "00:00" }, { time: "00:30" }]);
  });

  it("hides a closed slot", async () => {
    await createTableSlot(server, { closed: true });

    await requestSlots().expect(200, []);
  });

  it.each([
    ["archived", { archivedAt: new Date() }],
    ["not bookable", { bookable: false }],
  ])("hides a venue that is %s", async (_, overrides) => {
    const venue = await createVenue(server, overrides);
    await createTableSlot(server, { venueId: venue.id });

    await requestSlots().expect(200, []);
  });

  it.each([{ partySize: 0 }, { partySize: 21 }, { meal: "supper" }, { date: "12.06.2027" }])(
    "answers 400 to %o",
    async query => {
      await requestSlots(query).expect(400);
    },
  );
});

describe("slots for a booking that is being changed", () => {
  it("counts the booking's guests as free in its own slot only", async () => {
    const heldSlot = await createTableSlot(server, { capacity: 10, bookedCount: 10 });
    await createTableSlot(server, { capacity: 10, bookedCount: 10 });

    const slots = await server.app
      .get(TableSlotsService)
      .listSlots(SEARCH, { slotId: heldSlot.id, guests: 4 });

    expect(slots).toMatchObject([{ id: heldSlot.id, remainingCapacity: 4 }]);
  });
});

describe("GET /tables/open-meals", () => {
  function requestOpenMeals(venueId: string) {
    return server.createClient().get("/tables/open-meals").query({ venueId, date: SEARCH.date });
  }

  it("lists a meal whose slots are all full", async () => {
    const { venueId } = await createTableSlot(server, { capacity: 10, bookedCount: 10 });

    await requestOpenMeals(venueId).expect(200, { meals: ["dinner"] });
  });

  it("omits a meal whose last slot is too close to book", async () => {
    const { venueId } = await createTableSlot(server, { time: "19:30" });
    vi.setSystemTime(toInstant(SEARCH.date, "19:01"));

    await requestOpenMeals(venueId).expect(200, { meals: [] });
  });
});

describe("GET /tables/next-available-date", () => {
  function requestNextDate(query: object) {
    return server
      .createClient()
      .get("/tables/next-available-date")
      .query({ ...SEARCH, ...query });
  }

  it("returns the first later date that fits the venue, the meal and the party", async () => {
    const { id: venueId } = await createVenue(server);
    await createTableSlot(server, { date: "2027-06-13" });
    await createTableSlot(server, { venueId, date: "2027-06-14", bookedCount: 9 });
    await createTableSlot(server, { venueId, date: "2027-06-15", meal: "lunch" });
    await createTableSlot(server, { venueId, date: "2027-06-17" });
    await createTableSlot(server, { venueId, date: "2027-06-16" });

    await requestNextDate({ venueId, meal: "dinner" }).expect(200, { date: "2027-06-16" });
  });

  it("returns null when no later date has a free slot", async () => {
    const { venueId } = await createTableSlot(server, { date: SEARCH.date });

    await requestNextDate({ venueId }).expect(200, { date: null });
  });
});
