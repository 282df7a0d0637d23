import { describe, expect, it } from "vitest";
import { bookings } from "../../src/database/schema/bookings.js";
import {
  bookAsNewVisitor,
  buildTableRequest,
  listSortedStatuses,
} from "../support/booking-requests.js";
import { createTableSlot, createVenue } from "../support/factories.js";
import { createManagerClient, listAuditEntries } from "../support/inventory.js";
import { setUpTestServer } from "../support/test-server.js";
import { createSaturdayDinner, DINNER_HOURS } from "./schedule-factories.js";

const server = setUpTestServer();
const SATURDAY = "2027-06-12";
const CLOSURE = { date: SATURDAY, meal: "dinner", hours: null };

async function setUpRestaurant(overrides: Parameters<typeof createVenue>[1] = {}) {
  const { id: venueId } = await createVenue(server, overrides);
  const client = await createManagerClient(server, venueId);
  const path = `/staff/table-schedules/${venueId}`;
  return {
    venueId,
    client,
    path,
    saveSchedule: (schedule: object = {}) =>
      client
        .put(path)
        .send({ weekly: [createSaturdayDinner()], exceptions: [], version: 0, ...schedule }),
    requestStaffSlots: () => client.get("/staff/table-slots").query({ venueId, date: SATURDAY }),
  };
}

async function listFreeTimes(date: string) {
  const { body } = await server.createClient().get("/tables/slots").query({ date, partySize: 2 });
  return body.map((slot: { time: string }) => slot.time);
}

function bookTable(slotId: string, guests = 2) {
  return bookAsNewVisitor(server, buildTableRequest({ id: slotId }, { guests }));
}

describe("GET /staff/table-schedules/:venueId", () => {
  it("starts empty at version 0", async () => {
    const { client, path } = await setUpRestaurant();

    await client.get(path).expect(200, {
      weekly: [],
      exceptions: [],
      version: 0,
      outsideBookingCount: 0,
      firstOutsideBookingDate: null,
    });
  });

  it("returns the saved schedule without past exceptions", async () => {
    const { client, path, saveSchedule } = await setUpRestaurant();
    await saveSchedule({ exceptions: [{ ...CLOSURE, date: "2027-05-29" }, CLOSURE] });

    await client.get(path).expect(200, {
      weekly: [createSaturdayDinner()],
      exceptions: [CLOSURE],
      version: 1,
      outsideBookingCount: 0,
      firstOutsideBookingDate: null,
    });
  });
});

describe("PUT /staff/table-schedules/:venueId", () => {
  it("makes the slots bookable at once", async () => {
    const { saveSchedule } = await setUpRestaurant();

    await saveSchedule().expect(200);

    expect(await listFreeTimes(SATURDAY)).toEqual(["19:00", "19:30", "20:00"]);
  });

  it("closes one date and leaves the next week open", async () => {
    const { saveSchedule } = await setUpRestaurant();
    await saveSchedule();

    await saveSchedule({ exceptions: [CLOSURE], version: 1 });

    expect(await listFreeTimes(SATURDAY)).toEqual([]);
    expect(await listFreeTimes("2027-06-19")).toHaveLength(3);
  });

  it("counts the active bookings outside the new schedule", async () => {
    const { venueId, saveSchedule } = await setUpRestaurant();
    const insideSlot = await createTableSlot(server, { venueId, time: "19:30" });
    const outsideSlot = await createTableSlot(server, { venueId, time: "22:00" });
    await bookTable(outsideSlot.id);
    await server.database.update(bookings).set({ status: "cancelled" });
    await bookTable(outsideSlot.id);
    await bookTable(insideSlot.id);

    const { body } = await saveSchedule();

    expect(body.outsideBookingCount).toBe(1);
  });

  it("reports the earliest date of the bookings outside the new schedule", async () => {
    const { venueId, saveSchedule } = await setUpRestaurant();
    const laterSlot = await createTableSlot(server, { venueId, date: "2027-06-15" });
    const earlierSlot = await createTableSlot(server, { venueId, date: "2027-06-14" });
    await bookTable(laterSlot.id);
    await bookTable(earlierSlot.id);

    const { body } = await saveSchedule();

    expect(body.firstOutsideBookingDate).toBe("2027-06-14");
  });

  it("keeps a booking whose date is closed", async () => {
    const { venueId, saveSchedule } = await setUpRestaurant();
    const slot = await createTableSlot(server, { venueId });
    await bookTable(slot.id);

    await saveSchedule({ exceptions: [CLOSURE] }).expect(200);

    expect(await server.database.select().from(bookings)).toMatchObject([
      { status: "confirmed", tableSlotId: slot.id },
    ]);
  });

  it("names the date and the count when a capacity is below the booked guests", async () => {
    const { venueId, saveSchedule } = await setUpRestaurant();
    await createTableSlot(server, { venueId, bookedCount: 6 });

    const { body } = await saveSchedule({ weekly: [createSaturdayDinner({ capacity: 5 })] });

    expect(body).toMatchObject({ code: "capacity_below_booked", date: SATURDAY, bookedCount: 6 });
  });

  it("changes no slot when the save is refused", async () => {
    const { venueId, saveSchedule, requestStaffSlots } = await setUpRestaurant();
    await createTableSlot(server, { venueId, capacity: 10, bookedCount: 6 });

    await saveSchedule({ weekly: [createSaturdayDinner({ capacity: 5 })] }).expect(422);

    expect((await requestStaffSlots()).body).toMatchObject([{ capacity: 10 }]);
  });

  it("accepts only one of two simultaneous saves of a version", async () => {
    const { saveSchedule } = await setUpRestaurant();

    const responses = await Promise.all([saveSchedule(), saveSchedule()]);

    expect(listSortedStatuses(responses)).toEqual([200, 412]);
  });

  it("counts every booking that is made during a save", async () => {
    const { venueId, saveSchedule, requestStaffSlots } = await setUpRestaurant();
    const slot = await createTableSlot(server, { venueId });
    const bookingRequests = Array.from({ length: 8 }, () => bookTable(slot.id, 1));

    for (const version of [0, 1, 2]) {
      const weekly = [createSaturdayDinner({ capacity: 20 + version })];
      await saveSchedule({ weekly, version }).expect(200);
    }
    await Promise.all(bookingRequests);

    expect((await requestStaffSlots()).body[1]).toMatchObject({ capacity: 22, bookedCount: 8 });
  });

  it("refuses a bar, which takes no bookings", async () => {
    const { saveSchedule } = await setUpRestaurant({ type: "bar" });

    expect((await saveSchedule()).body.code).toBe("not_bookable");
  });

  it("logs which part of the schedule changed", async () => {
    const { venueId, saveSchedule } = await setUpRestaurant();

    await saveSchedule();

    expect(await listAuditEntries(server)).toMatchObject([
      { entityType: "tableSchedule", venueId, changedFields: ["weekly"] },
    ]);
  });

  it.each([
    ["a last time before the first", { weekly: [createSaturdayDinner({ lastTime: "11:00" })] }],
    [
      "a lunch that passes midnight",
      {
        exceptions: [
          { date: SATURDAY, meal: "lunch", hours: { ...DINNER_HOURS, lastTime: "02:00" } },
        ],
      },
    ],
    ["an interval of 0", { weekly: [createSaturdayDinner({ intervalMinutes: 0 })] }],
    ["a repeated weekday and meal", { weekly: [createSaturdayDinner(), createSaturdayDinner()] }],
    ["a repeated date and meal", { exceptions: [CLOSURE, CLOSURE] }],
  ])("answers 400 to %s", async (_, schedule) => {
    const { saveSchedule } = await setUpRestaurant();

    await saveSchedule(schedule).expect(400);
  });
});

describe("GET /staff/table-slots", () => {
  it("lists open slots, and closed ones that have guests", async () => {
    const { venueId, requestStaffSlots } = await setUpRestaurant();
    await createTableSlot(server, { venueId, time: "19:00", bookedCount: 10 });
    await createTableSlot(server, { venueId, time: "20:00", bookedCount: 2, closed: true });
    await createTableSlot(server, { venueId, time: "21:00", closed: true });

    expect((await requestStaffSlots()).body).toMatchObject([
      { time: "19:00", bookedCount: 10, closed: false },
      { time: "20:00", bookedCount: 2, closed: true },
    ]);
  });
});

it("refuses every table route to another venue's manager", async () => {
  const { venueId, path } = await setUpRestaurant();
  const { client } = await setUpRestaurant();

  await client.get(path).expect(403);
  await client.put(path).send({ weekly: [], exceptions: [], version: 0 }).expect(403);
  await client.get("/staff/table-slots").query({ venueId, date: SATURDAY }).expect(403);
});
