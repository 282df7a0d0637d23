import { describe, expect, it } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { tableSlots } from "../../src/database/schema/tables.js";
import {
  bookAsNewVisitor,
  buildProblem,
  buildSessionRequest,
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
  getBookedCount,
  listBookedDates,
  listHistoryActions,
} from "../support/booking-requests.js";
import { createEventSession, createTableSlot } from "../support/factories.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();
const CANCELLATION = { status: "cancelled" };

describe("PATCH /bookings/:id with status cancelled", () => {
  it("releases every night of a stay", async () => {
    const roomType = await createOpenRoomType(server);
    const { client, path } = await bookAsNewVisitor(server, buildStayRequest(roomType));

    const response = await client.patch(path).send(CANCELLATION);

    expect(response.body.status).toBe("cancelled");
    expect(await listBookedDates(server, roomType)).toEqual([]);
  });

  it("releases capacity once when it is retried", async () => {
    const slot = await createTableSlot(server, { bookedCount: 3 });
    const { client, path, booking } = await bookAsNewVisitor(server, buildTableRequest(slot));

    await client.patch(path).send(CANCELLATION).expect(200);
    await client.patch(path).send(CANCELLATION).expect(200);

    expect(await getBookedCount(server, slot)).toBe(3);
    expect(await listHistoryActions(server, booking)).toEqual(["created", "cancelled"]);
  });

  it("releases capacity in a slot that has since closed", async () => {
    const slot = await createTableSlot(server);
    const { client, path } = await bookAsNewVisitor(server, buildTableRequest(slot));
    await server.database.update(tableSlots).set({ closed: true });

    await client.patch(path).send(CANCELLATION).expect(200);

    expect(await getBookedCount(server, slot)).toBe(0);
  });

  it("accepts a table exactly 2 hours ahead", async () => {
    const slot = await createTableSlot(server, { date: "2027-06-01", time: "14:00" });
    const { client, path } = await bookAsNewVisitor(server, buildTableRequest(slot));

    expect((await client.patch(path).send(CANCELLATION)).status).toBe(200);
  });

  it("acceptance check 6: refuses a table 1 hour ahead", async () => {
    const slot = await createTableSlot(server, { date: "2027-06-01", time: "13:00" });
    const { client, path } = await bookAsNewVisitor(server, buildTableRequest(slot));

    const response = await client.patch(path).send(CANCELLATION);

    expect(response).toMatchObject(buildProblem(422, "change_deadline_passed"));
  });

  it.each([
    ["12:00", 200],
    ["11:59", 422],
  ])("at noon, answers an event at %s tomorrow with %i", async (time, expectedStatus) => {
    const session = await createEventSession(server, { startsAt: toInstant("2027-06-02", time) });
    const { client, path } = await bookAsNewVisitor(server, buildSessionRequest(session));

    expect((await client.patch(path).send(CANCELLATION)).status).toBe(expectedStatus);
  });

  it("answers another visitor's booking with 404", async () => {
    const { path } = await bookAsNewVisitor(
      server,
      buildTableRequest(await createTableSlot(server)),
    );
    const { client } = await createVisitor(server);

    expect((await client.patch(path).send(CANCELLATION)).status).toBe(404);
  });

  it.each([{ status: "confirmed" }, { status: "cancelled", guests: 1 }])(
    "refuses %j",
    async body => {
      const { client, path } = await bookAsNewVisitor(
        server,
        buildStayRequest(await createOpenRoomType(server)),
      );

      expect((await client.patch(path).send(body)).status).toBe(400);
    },
  );
});
