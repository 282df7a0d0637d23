import { describe, expect, it } from "vitest";
import {
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
  getBookedCount,
  listBookedDates,
  listSortedStatuses,
} from "../support/booking-requests.js";
import { createTableSlot, createVenue } from "../support/factories.js";
import { createStaff } from "../support/principals.js";
import { postPhoneBooking } from "../support/staff-booking-requests.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

describe("POST /staff/bookings", () => {
  it("confirms a room at once, under the guest's name and typed phone number", async () => {
    const roomType = await createOpenRoomType(server);
    const { client } = await createStaff(server, "manager", [roomType.venueId]);

    const response = await postPhoneBooking(client, {
      guestPhone: "0532 123 45 67",
      booking: buildStayRequest(roomType),
    });

    expect(response.body).toMatchObject({
      status: "confirmed",
      source: "phone",
      userId: null,
      guestName: "Cem Aydın",
      guestPhone: "+905321234567",
    });
    expect(await listBookedDates(server, roomType)).toEqual(["2027-06-10", "2027-06-11"]);
  });

  it.each([
    ["10:01", 201],
    ["10:00", 422],
  ])("at noon, answers a two-hour slot from %s with %i", async (time, expectedStatus) => {
    const slot = await createTableSlot(server, { date: "2027-06-01", time });
    const { client } = await createStaff(server, "manager", [slot.venueId]);

    expect((await postPhoneBooking(client, { booking: buildTableRequest(slot) })).status).toBe(
      expectedStatus,
    );
  });

  it("cannot exceed the capacity", async () => {
    const slot = await createTableSlot(server, { capacity: 1 });
    const { client } = await createStaff(server, "administrator");

    expect((await postPhoneBooking(client, { booking: buildTableRequest(slot) })).status).toBe(409);
  });

  it("books once for concurrent retries", async () => {
    const slot = await createTableSlot(server);
    const { client } = await createStaff(server, "administrator");

    const responses = await Promise.all(
      [1, 2, 3].map(() => postPhoneBooking(client, { booking: buildTableRequest(slot) }, "key")),
    );

    expect(listSortedStatuses(responses)).toEqual([201, 201, 201]);
    expect(await getBookedCount(server, slot)).toBe(2);
  });

  it("refuses the manager of another venue", async () => {
    const slot = await createTableSlot(server);
    const { client } = await createStaff(server, "manager", [(await createVenue(server)).id]);

    expect((await postPhoneBooking(client, { booking: buildTableRequest(slot) })).status).toBe(403);
  });
});
