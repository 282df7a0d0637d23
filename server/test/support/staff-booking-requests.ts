import { randomUUID } from "node:crypto";
import {
  bookAsNewVisitor,
  buildSessionRequest,
  buildStayRequest,
  createOpenRoomType,
  createSessionOfEvent,
  type TestClient,
} from "./booking-requests.js";
import { createStaff } from "./principals.js";
import type { TestServer } from "./test-server.js";

/** A visitor's booking, at version 1, and the client of a manager of its venue. */
export async function bookWithManager(server: TestServer, body: object) {
  const booked = await bookAsNewVisitor(server, body);
  const manager = await createStaff(server, "manager", [booked.booking.venueId]);
  return { ...booked, manager: manager.client, staffPath: `/staff${booked.path}` };
}

/** A stay from 10 to 12 June that its hotel has confirmed, which makes its version 2. */
export async function bookConfirmedStay(server: TestServer) {
  const roomType = await createOpenRoomType(server);
  const booked = await bookWithManager(server, buildStayRequest(roomType));
  await booked.manager.post(`${booked.staffPath}/confirm`).send({ version: 1 }).expect(200);
  return { ...booked, roomType };
}

export function postPhoneBooking(client: TestClient, body: object, key: string = randomUUID()) {
  return client
    .post("/staff/bookings")
    .set("Idempotency-Key", key)
    .send({ guestName: "Cem Aydın", ...body });
}

/** A confirmed phone booking with a number, a note and a child's age, made by an administrator. */
export async function createPhoneBooking(server: TestServer) {
  const session = await createSessionOfEvent(server, { ageMin: 4, ageMax: 12 });
  const { client: administrator } = await createStaff(server, "administrator");
  const { body: booking } = await postPhoneBooking(administrator, {
    guestPhone: "0532 123 45 67",
    booking: buildSessionRequest(session, { children: 1, childAges: [8], note: "Nut allergy" }),
  }).expect(201);
  return { administrator, booking, staffPath: `/staff/bookings/${booking.id}` };
}

export async function createCancelledPhoneBooking(server: TestServer) {
  const created = await createPhoneBooking(server);
  await created.administrator
    .post(`${created.staffPath}/cancel`)
    .send({ version: 1, reason: "Cem Bey is ill" })
    .expect(200);
  return created;
}
