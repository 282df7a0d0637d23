import { eq } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { type MealHours, tableSchedules, tableSlots } from "../../src/database/schema/tables.js";
import { TableSlotsService } from "../../src/tables/table-slots.service.js";
import { createTableSlot, createVenue } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";
import { createSaturdayDinner } from "./schedule-factories.js";

const server = setUpTestServer();
const SATURDAY_COUNT = 13;

async function createScheduledVenue(overrides: Partial<MealHours> = {}) {
  const { id: venueId } = await createVenue(server);
  const { weekday, meal, hours } = createSaturdayDinner(overrides);
  await server.database.insert(tableSchedules).values({ venueId, weekday, meal, ...hours });
  return venueId;
}

function generateSlots(venueId?: string) {
  return server.app.get(TableSlotsService).generateSlots(venueId);
}

function listStoredSlots() {
  return server.database.select().from(tableSlots).orderBy(tableSlots.startsAt);
}

describe("generateSlots", () => {
  it("creates the slots of every scheduled venue", async () => {
    await createScheduledVenue();
    await createScheduledVenue();

    await generateSlots();

    expect(await listStoredSlots()).toHaveLength(2 * 3 * SATURDAY_COUNT);
  });

  it("leaves other venues alone when given a venueId", async () => {
    const otherVenueId = await createScheduledVenue();

    await generateSlots(await createScheduledVenue());

    expect(await server.database.$count(tableSlots, eq(tableSlots.venueId, otherVenueId))).toBe(0);
  });

  it("changes nothing when repeated", async () => {
    await createScheduledVenue();
    await generateSlots();
    const expectedSlots = await listStoredSlots();

    await generateSlots();

    expect(await listStoredSlots()).toEqual(expectedSlots);
  });

  it("creates each slot once when runs overlap", async () => {
    await createScheduledVenue();

    await Promise.all([generateSlots(), generateSlots(), generateSlots()]);

    expect(await listStoredSlots()).toHaveLength(3 * SATURDAY_COUNT);
  });

  it("stores more slots than fit one statement's batch", async () => {
    await createScheduledVenue({ firstTime: "06:00", lastTime: "05:45", intervalMinutes: 15 });

    await generateSlots();

    expect(await listStoredSlots()).toHaveLength(96 * SATURDAY_COUNT);
  });

  it("closes a slot that has left the schedule, and keeps its booked count", async () => {
    const venueId = await createScheduledVenue();
    const slot = await createTableSlot(server, { venueId, time: "22:00", bookedCount: 4 });

    await generateSlots();

    expect(await listStoredSlots()).toContainEqual({ ...slot, closed: true });
  });

  it("reopens a closed slot that has returned to the schedule", async () => {
    const venueId = await createScheduledVenue();
    const slot = await createTableSlot(server, { venueId, closed: true, bookedCount: 4 });

    await generateSlots();

    expect(await listStoredSlots()).toContainEqual({ ...slot, closed: false });
  });

  it("lowers a capacity no further than the booked count", async () => {
    const venueId = await createScheduledVenue({ capacity: 4 });
    const slot = await createTableSlot(server, { venueId, capacity: 10, bookedCount: 6 });

    await generateSlots();

    expect(await listStoredSlots()).toContainEqual({ ...slot, capacity: 6 });
  });

  it("leaves a slot that has started unchanged", async () => {
    const venueId = await createScheduledVenue();
    const slot = await createTableSlot(server, { venueId, date: "2027-05-31" });

    await generateSlots();

    expect(await listStoredSlots()).toContainEqual(slot);
  });

  it("extends the bookable dates in the daily job", async () => {
    await createScheduledVenue();
    await generateSlots();
    vi.setSystemTime(toInstant("2027-06-06", "00:00"));

    await server.runScheduledJob("generate_table_slots");

    expect((await listStoredSlots()).at(-1)?.date).toBe("2027-09-04");
  });
});
