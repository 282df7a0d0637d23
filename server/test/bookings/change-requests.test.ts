import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import { roomNights } from "../../src/database/schema/rooms.js";
import {
  buildProblem,
  createOpenRoomType,
  listBookedDates,
  listHistoryActions,
} from "../support/booking-requests.js";
import { bookConfirmedStay } from "../support/staff-booking-requests.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();
const NEW_DATES = { checkIn: "2027-06-11", checkOut: "2027-06-13" };
const ORIGINAL_NIGHTS = ["2027-06-10", "2027-06-11"];

/** Leaves the booking at version 3. */
async function requestChange(edits: object = NEW_DATES) {
  const stay = await bookConfirmedStay(server);
  const response = await stay.client.patch(stay.path).send(edits).expect(200);
  return { ...stay, booking: response.body };
}

describe("new dates or a new room type on a confirmed stay", () => {
  it("leave the stay as it is and hold the extra nights", async () => {
    const { booking, roomType } = await requestChange();

    expect(booking).toMatchObject({
      status: "confirmed",
      checkIn: "2027-06-10",
      changeRequest: NEW_DATES,
    });
    expect(await listBookedDates(server, roomType)).toEqual([...ORIGINAL_NIGHTS, "2027-06-12"]);
  });

  it("hold both room types", async () => {
    const { roomType, client, path } = await bookConfirmedStay(server);
    const suite = await createOpenRoomType(server, {
      venueId: roomType.venueId,
      name: { en: "Suite", tr: "Süit" },
    });

    const response = await client.patch(path).send({ refId: suite.id });

    expect(response.body).toMatchObject({ title: "Quay Room", changeRequest: { title: "Suite" } });
    expect(await listBookedDates(server, roomType)).toEqual(ORIGINAL_NIGHTS);
    expect(await listBookedDates(server, suite)).toEqual(ORIGINAL_NIGHTS);
  });

  it("keep the price of retained nights", async () => {
    const { client, path } = await bookConfirmedStay(server);
    await server.database.update(roomNights).set({ rate: "9000.00" });

    expect((await client.patch(path).send(NEW_DATES)).body.changeRequest.totalPrice).toBe(
      "15000.00",
    );
  });

  it("replace an earlier request and release its nights", async () => {
    const { roomType, client, path } = await requestChange();

    await client.patch(path).send({ checkIn: "2027-06-09", checkOut: "2027-06-11" });

    expect(await listBookedDates(server, roomType)).toEqual(["2027-06-09", ...ORIGINAL_NIGHTS]);
  });

  it("make one request when retried", async () => {
    const { booking, client, path } = await requestChange();

    await client.patch(path).send(NEW_DATES).expect(200);

    expect(await listHistoryActions(server, booking)).toEqual([
      "created",
      "confirmed",
      "changeRequested",
    ]);
  });
});

describe("a change request", () => {
  it("is not needed for a new party size", async () => {
    const { booking } = await requestChange({ guests: 1 });

    expect(booking).toMatchObject({ guests: 1, changeRequest: null });
  });

  it("replaces the stay, at the quoted total, when the hotel accepts it", async () => {
    const { roomType, manager, staffPath } = await requestChange();
    await server.database.update(roomNights).set({ rate: "9000.00" });

    const response = await manager.post(`${staffPath}/change-request/accept`).send({ version: 3 });

    expect(response.body).toMatchObject({
      ...NEW_DATES,
      serviceDate: "2027-06-11",
      startAt: "2027-06-11T12:00:00.000Z",
      totalPrice: "12000.00",
      changeRequest: null,
    });
    expect(await listBookedDates(server, roomType)).toEqual(["2027-06-11", "2027-06-12"]);
  });

  it("leaves the original stay confirmed when the hotel declines it", async () => {
    const { roomType, manager, staffPath } = await requestChange();

    const response = await manager
      .post(`${staffPath}/change-request/decline`)
      .send({ version: 3, reason: "Group booking" });

    expect(response.body).toMatchObject({
      status: "confirmed",
      statusReason: "Group booking",
      changeRequest: null,
    });
    expect(response.body.history.at(-1).reason).toBe("Group booking");
    expect(await listBookedDates(server, roomType)).toEqual(ORIGINAL_NIGHTS);
  });

  it("clears the reason for a declined request when the visitor sends another", async () => {
    const { client, path, manager, staffPath } = await requestChange();
    await manager
      .post(`${staffPath}/change-request/decline`)
      .send({ version: 3, reason: "Full" })
      .expect(200);

    const response = await client.patch(path).send(NEW_DATES).expect(200);

    expect(response.body.statusReason).toBeNull();
  });

  it("releases its nights when the visitor withdraws it", async () => {
    const { roomType, client, path } = await requestChange();

    expect((await client.delete(`${path}/change-request`)).body.changeRequest).toBeNull();
    expect(await listBookedDates(server, roomType)).toEqual(ORIGINAL_NIGHTS);
  });

  it("cannot be withdrawn once it is accepted", async () => {
    const { client, path, manager, staffPath } = await requestChange();
    await manager.post(`${staffPath}/change-request/accept`).send({ version: 3 });

    expect(await client.delete(`${path}/change-request`)).toMatchObject(
      buildProblem(422, "invalid_status_transition"),
    );
  });

  it("is removed when its stay is cancelled", async () => {
    const { roomType, client, path } = await requestChange();

    expect((await client.patch(path).send({ status: "cancelled" })).body.changeRequest).toBeNull();
    expect(await listBookedDates(server, roomType)).toEqual([]);
  });

  describe.each([
    ["when the stay starts", NEW_DATES, toInstant("2027-06-10", "15:00")],
    ["when its own check-in day ends", { checkIn: "2027-06-08" }, toInstant("2027-06-09", "00:00")],
  ])("%s", (_, edits, expiresAt) => {
    it("is still open 1 ms earlier", async () => {
      const { client, path } = await requestChange(edits);
      vi.setSystemTime(expiresAt.getTime() - 1);

      await server.runScheduledJob("expire_booking_requests");

      expect((await client.get(path)).body.changeRequest).not.toBeNull();
    });

    it("expires", async () => {
      const { roomType, client, path } = await requestChange(edits);
      vi.setSystemTime(expiresAt);

      await server.runScheduledJob("expire_booking_requests");

      expect((await client.get(path)).body).toMatchObject({
        status: "confirmed",
        changeRequest: null,
      });
      expect(await listBookedDates(server, roomType)).toEqual(ORIGINAL_NIGHTS);
    });
  });

  it("cannot be accepted after the start, even before the job has run", async () => {
    const { manager, staffPath } = await requestChange();
    vi.setSystemTime(toInstant("2027-06-10", "15:00"));

    expect(
      (await manager.post(`${staffPath}/change-request/accept`).send({ version: 3 })).status,
    ).toBe(422);
  });
});
