import { describe, expect, it, vi } from "vitest";
import { toInstant } from "../../src/common/istanbul-time.js";
import {
  buildSessionRequest,
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
  type TestClient,
} from "../support/booking-requests.js";
import { createEventSession, createTableSlot, createVenue } from "../support/factories.js";
import { createStaff } from "../support/principals.js";
import { bookWithManager } from "../support/staff-booking-requests.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

/** Books on 1 June, then moves the clock to the evening of 12 June. */
async function arriveWithBooking(request?: object) {
  const booked = await bookWithManager(
    server,
    request ?? buildSessionRequest(await createEventSession(server)),
  );
  const { client: door } = await createStaff(server, "door", [booked.booking.venueId]);
  vi.setSystemTime(toInstant("2027-06-12", "20:30"));
  return { ...booked, door, code: booked.booking.code };
}

async function scanCode(client: TestClient, code: string, venueId?: string) {
  return (await client.post("/staff/check-ins").send({ code, venueId }).expect(200)).body;
}

describe("POST /staff/check-ins", () => {
  it("checks in a valid code typed in lower case with a hyphen", async () => {
    const { door, code, client, path } = await arriveWithBooking();

    const result = await scanCode(door, `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());

    expect(result).toMatchObject({
      outcome: "valid",
      booking: { guestName: "Deniz Kaya", guests: 2 },
    });
    expect((await client.get(path)).body.checkedInAt).toBe(new Date().toISOString());
  });

  it.each([
    ["2027-06-12", "already_used"],
    ["2027-06-13", "valid"],
  ])("reports a checked-in table that moved to %s as %s", async (date, expectedOutcome) => {
    const slot = await createTableSlot(server);
    const nextSlot = await createTableSlot(server, { venueId: slot.venueId, date, time: "21:00" });
    const { door, code, manager, staffPath } = await arriveWithBooking(buildTableRequest(slot));
    await scanCode(door, code);
    await manager.patch(staffPath).send({ refId: nextSlot.id, version: 2 }).expect(200);
    vi.setSystemTime(nextSlot.startsAt);

    expect((await scanCode(door, code)).outcome).toBe(expectedOutcome);
  });

  it("shows door staff no contact details", async () => {
    const { door, code, visitor } = await arriveWithBooking();

    expect(JSON.stringify(await scanCode(door, code))).not.toContain(visitor.email);
  });

  it("admits only one of two scans at once", async () => {
    const { door, code } = await arriveWithBooking();

    const results = await Promise.all([scanCode(door, code), scanCode(door, code)]);

    expect(results.map(result => result.outcome).toSorted()).toEqual(["already_used", "valid"]);
  });

  it("reports a cancelled booking", async () => {
    const { door, code, manager, staffPath } = await arriveWithBooking();
    await manager.post(`${staffPath}/cancel`).send({ version: 1 });

    expect(await scanCode(door, code)).toMatchObject({
      outcome: "cancelled",
      booking: { checkedInAt: null },
    });
  });

  it("reports a pending room", async () => {
    const { door, code } = await arriveWithBooking(
      buildStayRequest(await createOpenRoomType(server)),
    );

    expect((await scanCode(door, code)).outcome).toBe("pending");
  });

  it.each([
    ["2027-06-11", "23:59", "wrong_day"],
    ["2027-06-12", "23:50", "valid"],
    ["2027-06-13", "00:45", "valid"],
    ["2027-06-13", "02:30", "wrong_day"],
  ])(
    "answers the 00:30 dinner of 12 June on %s at %s with %s",
    async (date, time, expectedOutcome) => {
      const slot = await createTableSlot(server, {
        time: "00:30",
        startsAt: toInstant("2027-06-13", "00:30"),
      });
      const { door, code } = await arriveWithBooking(buildTableRequest(slot));
      vi.setSystemTime(toInstant(date, time));

      expect((await scanCode(door, code)).outcome).toBe(expectedOutcome);
    },
  );

  it("admits guests before midnight to a session that starts at midnight", async () => {
    const session = await createEventSession(server, {
      startsAt: toInstant("2027-06-13", "00:00"),
    });
    const { door, code } = await arriveWithBooking(buildSessionRequest(session));
    vi.setSystemTime(toInstant("2027-06-12", "23:30"));

    expect((await scanCode(door, code)).outcome).toBe("valid");
  });

  it("names only the right venue to another venue's staff", async () => {
    const { code } = await arriveWithBooking();
    const { client } = await createStaff(server, "door", [(await createVenue(server)).id]);

    expect(await scanCode(client, code)).toEqual({
      outcome: "wrong_venue",
      venueName: "Harbour House",
      booking: null,
    });
  });

  it("reports the wrong venue to an administrator at another entrance", async () => {
    const { code } = await arriveWithBooking();
    const { client } = await createStaff(server, "administrator");

    expect((await scanCode(client, code, (await createVenue(server)).id)).outcome).toBe(
      "wrong_venue",
    );
  });

  it.each(["ZZZZZZZZ", "WIFI:S:Marina;\0"])("reports %j as unknown", async code => {
    const { client } = await createStaff(server, "door");

    expect(await scanCode(client, code)).toEqual({
      outcome: "unknown",
      venueName: null,
      booking: null,
    });
  });
});

describe("DELETE /staff/bookings/:id/check-in", () => {
  it("makes the code valid again", async () => {
    const { door, code, staffPath } = await arriveWithBooking();
    await scanCode(door, code);

    await door.delete(`${staffPath}/check-in`).expect(204);

    expect((await scanCode(door, code)).outcome).toBe("valid");
  });

  it("refuses another venue's staff", async () => {
    const { staffPath } = await arriveWithBooking();
    const { client } = await createStaff(server, "door", [(await createVenue(server)).id]);

    expect((await client.delete(`${staffPath}/check-in`)).status).toBe(403);
  });
});
