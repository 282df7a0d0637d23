import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import {
  bookAsNewVisitor,
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
  getBookedCount,
  listBookedDates,
  listHistoryActions,
} from "../support/booking-requests.js";
import { createTableSlot } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function runJobAt(name: string, date: string, time: string) {
  vi.setSystemTime(toInstant(date, time));
  await server.runScheduledJob(name);
}

describe("expiry of an unanswered room", () => {
  it("waits for the end of the check-in day", async () => {
    const { client, path } = await bookAsNewVisitor(
      server,
      buildStayRequest(await createOpenRoomType(server)),
    );

    await runJobAt("expire_booking_requests", "2027-06-10", "23:59");

    expect((await client.get(path)).body.status).toBe("pending");
  });

  it("declines it at midnight and releases its nights", async () => {
    const roomType = await createOpenRoomType(server);
    const { client, path, booking } = await bookAsNewVisitor(server, buildStayRequest(roomType));

    await runJobAt("expire_booking_requests", "2027-06-11", "00:00");

    expect((await client.get(path)).body).toMatchObject({ status: "declined", statusReason: null });
    expect(await listHistoryActions(server, booking)).toEqual(["created", "expired"]);
    expect(await listBookedDates(server, roomType)).toEqual([]);
  });
});

describe("completion", () => {
  it.each([
    ["21:29", "confirmed"],
    ["21:30", "completed"],
  ])(
    "at %s leaves a table that ends at 21:30 %s, with its capacity",
    async (time, expectedStatus) => {
      const slot = await createTableSlot(server);
      const { client, path } = await bookAsNewVisitor(server, buildTableRequest(slot));

      await runJobAt("complete_bookings", "2027-06-12", time);

      expect((await client.get(path)).body.status).toBe(expectedStatus);
      expect(await getBookedCount(server, slot)).toBe(2);
    },
  );

  it("never completes a pending room", async () => {
    const { client, path } = await bookAsNewVisitor(
      server,
      buildStayRequest(await createOpenRoomType(server)),
    );

    await runJobAt("complete_bookings", "2027-06-13", "12:00");

    expect((await client.get(path)).body.status).toBe("pending");
  });

  it("writes one history entry however often it runs", async () => {
    const { booking } = await bookAsNewVisitor(
      server,
      buildTableRequest(await createTableSlot(server)),
    );

    await runJobAt("complete_bookings", "2027-06-13", "12:00");
    await runJobAt("complete_bookings", "2027-06-13", "12:01");

    expect(await listHistoryActions(server, booking)).toEqual(["created", "completed"]);
  });
});
