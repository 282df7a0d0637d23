import { randomUUID } from "node:crypto";
import {
  bookAsNewVisitor,
  buildStayRequest,
  createOpenRoomType,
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
