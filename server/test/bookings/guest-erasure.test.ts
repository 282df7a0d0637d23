import { addDays } from "date-fns/addDays";
import { describe, expect, it, vi } from "vitest";
import { bookings } from "../../src/database/schema/bookings.js";
import { buildTableRequest } from "../support/booking-requests.js";
import { createTableSlot } from "../support/factories.js";
import { listAuditEntries } from "../support/inventory.js";
import { createStaff } from "../support/principals.js";
import {
  bookWithManager,
  createCancelledPhoneBooking,
  createPhoneBooking,
} from "../support/staff-booking-requests.js";
import { setUpTestServer } from "../support/test-server.js";

const ERASED_FIELDS = {
  guestName: null,
  guestPhone: null,
  note: null,
  childAges: [],
  statusReason: null,
};

const server = setUpTestServer();

function listStoredBookings() {
  return server.database.select().from(bookings);
}

async function bookTableInApp() {
  const slot = await createTableSlot(server);
  return bookWithManager(server, buildTableRequest(slot, { note: "By the window" }));
}

async function runJobsAfterEnd(booking: { endAt: string }, dayCount: number) {
  vi.setSystemTime(addDays(booking.endAt, dayCount));
  await server.runScheduledJob("complete_bookings");
  await server.runScheduledJob("erase_phone_guests");
}

describe("DELETE /staff/bookings/:id/guest", () => {
  it("clears the name, number, note, ages and reasons", async () => {
    const { administrator, staffPath } = await createCancelledPhoneBooking(server);

    const { body } = await administrator.delete(`${staffPath}/guest`).expect(200);

    expect(body).toMatchObject(ERASED_FIELDS);
    expect(body.history).toMatchObject([
      { action: "created" },
      { action: "cancelled", reason: null },
      { action: "guestErased" },
    ]);
  });

  it("keeps the code, party and source", async () => {
    const { administrator, booking, staffPath } = await createCancelledPhoneBooking(server);

    const { body } = await administrator.delete(`${staffPath}/guest`);

    expect(body).toMatchObject({ code: booking.code, guests: booking.guests, source: "phone" });
  });

  it("records one audit entry for a repeated request", async () => {
    const { administrator, booking, staffPath } = await createCancelledPhoneBooking(server);

    await administrator.delete(`${staffPath}/guest`).expect(200);
    await administrator.delete(`${staffPath}/guest`).expect(200);

    expect(await listAuditEntries(server)).toMatchObject([
      { action: "create" },
      { action: "cancel" },
      { action: "eraseGuest", entityLabel: booking.code },
    ]);
  });

  it("refuses a booking whose guest is still expected", async () => {
    const { administrator, staffPath } = await createPhoneBooking(server);

    const response = await administrator.delete(`${staffPath}/guest`);

    expect(response.body).toMatchObject({ status: 422, code: "invalid_status_transition" });
    expect(await listStoredBookings()).toMatchObject([{ guestName: "Cem Aydın" }]);
  });

  it("refuses a booking of an account", async () => {
    const { manager, staffPath } = await bookTableInApp();
    await manager.post(`${staffPath}/cancel`).send({ version: 1 }).expect(200);
    const { client } = await createStaff(server, "administrator");

    await client.delete(`${staffPath}/guest`).expect(400);
  });
});

describe("the erase_phone_guests job", () => {
  it("erases a guest 90 days after the booking's end", async () => {
    const { booking } = await createPhoneBooking(server);

    await runJobsAfterEnd(booking, 90);

    expect(await listStoredBookings()).toMatchObject([{ ...ERASED_FIELDS, requestHash: null }]);
  });

  it("keeps a guest 89 days after the booking's end", async () => {
    const { booking } = await createPhoneBooking(server);

    await runJobsAfterEnd(booking, 89);

    expect(await listStoredBookings()).toMatchObject([{ guestName: "Cem Aydın" }]);
  });

  it("keeps the note of an account's booking", async () => {
    const { booking } = await bookTableInApp();

    await runJobsAfterEnd(booking, 90);

    expect(await listStoredBookings()).toMatchObject([{ note: "By the window" }]);
  });
});
