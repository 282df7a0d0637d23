import { describe, expect, it } from "vitest";
import {
  buildProblem,
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
  getBookedCount,
  listBookedDates,
  listSortedStatuses,
} from "../support/booking-requests.js";
import { createTableSlot, createVenue } from "../support/factories.js";
import { createStaff } from "../support/principals.js";
import { bookWithManager, postPhoneBooking } from "../support/staff-booking-requests.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function editPhoneBooking(edits: object) {
  const booking = buildTableRequest(await createTableSlot(server));
  const { client } = await createStaff(server, "administrator");
  const { body } = await postPhoneBooking(client, { guestPhone: "0532 123 45 67", booking });
  return client.patch(`/staff/bookings/${body.id}`).send({ ...edits, version: 1 });
}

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

describe("correcting the guest with PATCH /staff/bookings/:id", () => {
  it("changes the name, keeps the number and records the edit", async () => {
    expect((await editPhoneBooking({ guestName: "Can Aydın" })).body).toMatchObject({
      guestName: "Can Aydın",
      guestPhone: "+905321234567",
      history: [{ action: "created" }, { action: "guestEdited" }],
    });
  });

  it.each([
    ["0533 765 43 21", "+905337654321"],
    [null, null],
  ])("stores the number %j as %j", async (guestPhone, expectedPhone) => {
    expect((await editPhoneBooking({ guestPhone })).body.guestPhone).toBe(expectedPhone);
  });

  it("changes the name and the party in one request", async () => {
    const edits = { guestName: "Can Aydın", guests: 4 };

    expect((await editPhoneBooking(edits)).body).toMatchObject(edits);
  });

  it("refuses a booking that was made in the app", async () => {
    const request = buildTableRequest(await createTableSlot(server));
    const { manager, staffPath } = await bookWithManager(server, request);

    const response = await manager.patch(staffPath).send({ guestName: "Can Aydın", version: 1 });

    expect(response).toMatchObject(buildProblem(400, "invalid_request"));
  });
});
