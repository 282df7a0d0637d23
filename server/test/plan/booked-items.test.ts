import { describe, expect, it } from "vitest";
import {
  bookAsNewVisitor,
  buildProblem,
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
} from "../support/booking-requests.js";
import { createTableSlot } from "../support/factories.js";
import { buildPlanDay, buildPlanItem } from "../support/plan-requests.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

/** The item is sent with times that are not its booking's. */
async function bookAndPlan(request: object) {
  const booked = await bookAsNewVisitor(server, request);
  const item = buildPlanItem("08:00", "09:00", { bookingId: booked.booking.id });
  const response = await booked.client
    .put("/plan")
    .send(buildPlanDay([item]))
    .expect(200);
  return { ...booked, item, day: response.body };
}

describe("a booked plan item", () => {
  it("follows its booking to a new time", async () => {
    const slot = await createTableSlot(server);
    const laterSlot = await createTableSlot(server, { venueId: slot.venueId, time: "21:00" });
    const { client, path } = await bookAndPlan(buildTableRequest(slot));

    await client.patch(path).send({ refId: laterSlot.id });

    expect((await client.get("/plan")).body[0].items).toMatchObject([
      { startTime: laterSlot.startsAt.toISOString(), endTime: laterSlot.endsAt.toISOString() },
    ]);
  });

  it("shows a stay as a 30-minute check-in", async () => {
    const stayDates = { checkIn: "2027-06-12", checkOut: "2027-06-14" };

    const { day } = await bookAndPlan(
      buildStayRequest(await createOpenRoomType(server), stayDates),
    );

    expect(day.items).toMatchObject([
      {
        startTime: "2027-06-12T12:00:00.000Z",
        endTime: "2027-06-12T12:30:00.000Z",
        bookingKind: "room",
      },
    ]);
  });

  it("stays in the plan, flagged, when its booking is cancelled", async () => {
    const { client, path } = await bookAndPlan(buildTableRequest(await createTableSlot(server)));

    await client.patch(path).send({ status: "cancelled" });

    expect((await client.get("/plan")).body[0].items).toMatchObject([
      { bookingStatus: "cancelled", cancelled: true },
    ]);
  });

  it("overlaps at its booking's time", async () => {
    const slot = await createTableSlot(server);
    const { client, item } = await bookAndPlan(buildTableRequest(slot));
    const visit = buildPlanItem("20:00", "21:00", { venueId: slot.venueId });

    expect(await client.put("/plan").send(buildPlanDay([item, visit], 1))).toMatchObject(
      buildProblem(422, "plan_overlap"),
    );
  });

  it("overlaps nothing once its booking is cancelled", async () => {
    const slot = await createTableSlot(server);
    const { client, path, item } = await bookAndPlan(buildTableRequest(slot));
    await client.patch(path).send({ status: "cancelled" });
    const visit = buildPlanItem("20:00", "21:00", { venueId: slot.venueId });

    expect((await client.put("/plan").send(buildPlanDay([item, visit], 1))).status).toBe(200);
  });

  it("cannot refer to another visitor's booking", async () => {
    const { item } = await bookAndPlan(buildTableRequest(await createTableSlot(server)));
    const { client } = await createVisitor(server);

    expect((await client.put("/plan").send(buildPlanDay([item]))).status).toBe(404);
  });
});
