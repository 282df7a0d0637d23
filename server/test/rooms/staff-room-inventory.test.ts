import { describe, expect, it } from "vitest";
import { bookings } from "../../src/database/schema/bookings.js";
import { bookAsNewVisitor, buildStayRequest } from "../support/booking-requests.js";
import { createRoomNights, createRoomType } from "../support/factories.js";
import { createManagerClient, listAuditEntries } from "../support/inventory.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();
const THURSDAY_TO_SATURDAY = { startDate: "2027-06-10", endDate: "2027-06-12" };
const DATE_WITHOUT_INVENTORY = { startDate: "2027-08-01", endDate: "2027-08-01" };

async function setUpInventory(options: { capacity?: number; rate?: string } = {}) {
  const { id: roomTypeId, venueId } = await createRoomType(server);
  await createRoomNights(server, roomTypeId, options);
  const client = await createManagerClient(server, venueId);
  return {
    roomTypeId,
    venueId,
    client,
    requestGrid: (range = THURSDAY_TO_SATURDAY, sender = client) =>
      sender.get("/staff/room-inventory").query({ venueId, ...range }),
    requestEdit: (edit: object, sender = client) =>
      sender
        .patch(`/staff/room-inventory/${roomTypeId}`)
        .send({ ...THURSDAY_TO_SATURDAY, version: 1, ...edit }),
  };
}

function bookStay(roomTypeId: string) {
  return bookAsNewVisitor(server, buildStayRequest({ id: roomTypeId }));
}

describe("GET /staff/room-inventory", () => {
  it("gives each date its allotment, booked count and rate", async () => {
    const { roomTypeId, requestGrid } = await setUpInventory({ capacity: 3 });
    await bookStay(roomTypeId);

    const { body } = await requestGrid({ startDate: "2027-06-11", endDate: "2027-06-12" });

    expect(body[0].nights).toEqual([
      { date: "2027-06-11", capacity: 3, bookedCount: 1, rate: "6000.00", hasDatedRate: false },
      { date: "2027-06-12", capacity: 3, bookedCount: 0, rate: "6000.00", hasDatedRate: false },
    ]);
  });

  it("shows a date without inventory as closed", async () => {
    const { requestGrid } = await setUpInventory();

    const { body } = await requestGrid(DATE_WITHOUT_INVENTORY);

    expect(body[0].nights).toMatchObject([{ capacity: 0 }]);
  });

  it("lists only the hotel's room types that are not archived", async () => {
    const { roomTypeId, venueId, requestGrid } = await setUpInventory();
    await createRoomType(server, { venueId, archivedAt: new Date() });
    await createRoomType(server);

    expect((await requestGrid()).body).toMatchObject([{ roomTypeId }]);
  });
});

describe("PATCH /staff/room-inventory/:roomTypeId", () => {
  it("changes the rate on the selected weekdays and keeps the allotment", async () => {
    const { requestEdit } = await setUpInventory({ capacity: 3 });

    const { body } = await requestEdit({ weekdays: [5], rate: "8500.5" });

    expect(body.nights).toMatchObject([
      { capacity: 3, rate: "6000.00" },
      { capacity: 3, rate: "8500.50", hasDatedRate: true },
      { capacity: 3, rate: "6000.00" },
    ]);
  });

  it("changes the allotment and keeps the dated rate", async () => {
    const { requestEdit } = await setUpInventory({ rate: "7000.00" });

    const { body } = await requestEdit({ capacity: 5 });

    expect(body.nights[0]).toMatchObject({ capacity: 5, rate: "7000.00" });
  });

  it("returns to the room type's rate when rate is null", async () => {
    const { requestEdit } = await setUpInventory({ rate: "7000.00" });

    const { body } = await requestEdit({ rate: null });

    expect(body.nights[0]).toMatchObject({ rate: "6000.00", hasDatedRate: false });
  });

  it.each([
    ["opens a date without inventory by an allotment", { capacity: 4 }, 4],
    ["leaves a date without inventory closed when only the rate is set", { rate: "7000" }, 0],
  ])("%s", async (_, edit, expectedCapacity) => {
    const { requestEdit } = await setUpInventory();

    const { body } = await requestEdit({ ...DATE_WITHOUT_INVENTORY, ...edit });

    expect(body.nights).toMatchObject([{ capacity: expectedCapacity }]);
  });

  it("leaves past nights unchanged", async () => {
    const { requestEdit } = await setUpInventory();

    const { body } = await requestEdit({
      startDate: "2027-05-31",
      endDate: "2027-06-01",
      capacity: 4,
    });

    expect(body.nights).toMatchObject([{ capacity: 0 }, { capacity: 4 }]);
  });

  it("refuses an edit whose weekdays select no date", async () => {
    const { requestEdit } = await setUpInventory();

    const { body } = await requestEdit({ weekdays: [1], capacity: 4 });

    expect(body.code).toBe("no_future_dates");
  });

  it("names the first date and its count when the allotment is below the bookings", async () => {
    const { roomTypeId, requestEdit } = await setUpInventory({ capacity: 3 });
    await bookStay(roomTypeId);
    await bookStay(roomTypeId);

    const { body } = await requestEdit({ startDate: "2027-06-05", capacity: 1 });

    expect(body).toMatchObject({
      code: "capacity_below_booked",
      date: "2027-06-10",
      bookedCount: 2,
    });
  });

  it("accepts an allotment equal to the bookings", async () => {
    const { roomTypeId, requestEdit } = await setUpInventory({ capacity: 3 });
    await bookStay(roomTypeId);

    const { body } = await requestEdit({ capacity: 1 });

    expect(body.nights[0]).toMatchObject({ capacity: 1, bookedCount: 1 });
  });

  it("refuses a stale version", async () => {
    const { requestEdit } = await setUpInventory();
    await requestEdit({ capacity: 2 }).expect(200);

    await requestEdit({ capacity: 3 }).expect(412);
  });

  it("logs the room type, the dates and the edited field", async () => {
    const { venueId, requestEdit } = await setUpInventory();

    await requestEdit({ rate: "7000" });

    expect(await listAuditEntries(server)).toMatchObject([
      { venueId, entityLabel: "Quay Room, 2027-06-10 – 2027-06-12", changedFields: ["rate"] },
    ]);
  });

  it.each([
    {},
    { capacity: -1 },
    { rate: "0" },
    { capacity: 1, weekdays: [7] },
    { capacity: 1, endDate: "2037-06-12" },
  ])("answers 400 to %o", async edit => {
    const { requestEdit } = await setUpInventory();

    await requestEdit(edit).expect(400);
  });

  it("counts every booking that is made during an edit", async () => {
    const { roomTypeId, requestEdit, requestGrid } = await setUpInventory({ capacity: 8 });
    const stays = Array.from({ length: 8 }, () => bookStay(roomTypeId));

    for (const version of [1, 2, 3, 4]) {
      await requestEdit({ version, capacity: 8 + version }).expect(200);
    }
    await Promise.all(stays);

    expect(await server.database.$count(bookings)).toBe(8);
    expect((await requestGrid()).body[0].nights[0]).toMatchObject({ capacity: 12, bookedCount: 8 });
  });
});

it("refuses the room inventory to another venue's manager", async () => {
  const { requestGrid, requestEdit } = await setUpInventory();
  const { client: otherClient } = await setUpInventory();

  await requestGrid(THURSDAY_TO_SATURDAY, otherClient).expect(403);
  await requestEdit({ capacity: 2 }, otherClient).expect(403);
});
