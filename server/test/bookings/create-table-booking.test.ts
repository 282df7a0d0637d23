import { describe, expect, it } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import {
  bookAsNewVisitor,
  buildProblem,
  buildTableRequest,
  getBookedCount,
  postAsNewVisitor,
} from "../support/booking-requests.js";
import { createTableSlot, createVenue } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

describe("POST /bookings for a table", () => {
  it("confirms at once and counts children against capacity", async () => {
    const slot = await createTableSlot(server);

    const { booking } = await bookAsNewVisitor(
      server,
      buildTableRequest(slot, { guests: 4, children: 2 }),
    );

    expect(booking).toMatchObject({ status: "confirmed", refId: slot.id, guests: 4, children: 2 });
    expect(await getBookedCount(server, slot)).toBe(4);
  });

  it("acceptance check 4: refuses 4 guests when 8 of 10 are booked", async () => {
    const slot = await createTableSlot(server, { capacity: 10, bookedCount: 8 });

    const response = await postAsNewVisitor(server, buildTableRequest(slot, { guests: 4 }));

    expect(response).toMatchObject(buildProblem(409, "capacity_unavailable", { refId: slot.id }));
    expect(await getBookedCount(server, slot)).toBe(8);
  });

  it.each([
    [0, 400],
    [20, 201],
    [21, 422],
  ])("answers a party of %i with %i", async (guests, expectedStatus) => {
    const slot = await createTableSlot(server, { capacity: 50 });

    const response = await postAsNewVisitor(server, buildTableRequest(slot, { guests }));

    expect(response.status).toBe(expectedStatus);
  });

  it("accepts a slot exactly 30 minutes ahead", async () => {
    const slot = await createTableSlot(server, { date: "2027-06-01", time: "12:30" });

    expect((await postAsNewVisitor(server, buildTableRequest(slot))).status).toBe(201);
  });

  it("refuses a slot 29 minutes ahead", async () => {
    const slot = await createTableSlot(server, { date: "2027-06-01", time: "12:29" });

    const response = await postAsNewVisitor(server, buildTableRequest(slot));

    expect(response).toMatchObject(buildProblem(422, "booking_window_closed"));
  });

  it("gives a 00:30 slot the service date of the previous evening", async () => {
    const startsAt = toInstant("2027-06-13", "00:30");
    const slot = await createTableSlot(server, { date: "2027-06-12", time: "00:30", startsAt });

    const { booking } = await bookAsNewVisitor(server, buildTableRequest(slot));

    expect(booking).toMatchObject({
      meal: "dinner",
      serviceDate: "2027-06-12",
      startAt: startsAt.toISOString(),
    });
  });

  it("answers a closed slot as taken", async () => {
    const slot = await createTableSlot(server, { closed: true });

    const response = await postAsNewVisitor(server, buildTableRequest(slot));

    expect(response).toMatchObject(buildProblem(409, "capacity_unavailable"));
  });

  it("refuses a venue that takes no bookings", async () => {
    const bar = await createVenue(server, { type: "bar", bookable: false });
    const slot = await createTableSlot(server, { venueId: bar.id });

    const response = await postAsNewVisitor(server, buildTableRequest(slot));

    expect(response).toMatchObject(buildProblem(422, "not_bookable"));
  });
});
