import { randomUUID } from "node:crypto";
import { and, eq, gt } from "drizzle-orm";
import type { Response } from "supertest";
import { getOnlyRow } from "../../src/database/database.js";
import { bookingHistory } from "../../src/database/schema/bookings.js";
import { eventSessions, type events } from "../../src/database/schema/events.js";
import { roomNights, type roomTypes } from "../../src/database/schema/rooms.js";
import { tableSlots } from "../../src/database/schema/tables.js";
import { createEvent, createEventSession, createRoomNights, createRoomType } from "./factories.js";
import { createVisitor } from "./principals.js";
import type { TestServer } from "./test-server.js";

export type TestClient = ReturnType<TestServer["createClient"]>;

interface Identified {
  id: string;
}

/** 10 to 12 June, at the factory's rate of 6000 a night. */
export function buildStayRequest(roomType: Identified, overrides: object = {}) {
  const stay = { checkIn: "2027-06-10", checkOut: "2027-06-12", expectedTotalPrice: "12000" };
  return { kind: "room", refId: roomType.id, guests: 2, ...stay, ...overrides };
}

export function buildTableRequest(slot: Identified, overrides: object = {}) {
  return { kind: "table", refId: slot.id, guests: 2, ...overrides };
}

export function buildSessionRequest(session: Identified, overrides: object = {}) {
  return { kind: "event", refId: session.id, guests: 2, ...overrides };
}

export function postBooking(client: TestClient, body: object, key: string = randomUUID()) {
  return client.post("/bookings").set("Idempotency-Key", key).send(body);
}

/** Sends `body` as a new visitor, whatever the answer. */
export async function postAsNewVisitor(server: TestServer, body: object) {
  return postBooking((await createVisitor(server)).client, body);
}

/** Books `body` as a new visitor, and fails unless the booking is created. */
export async function bookAsNewVisitor(
  server: TestServer,
  body: object,
  visitorOverrides?: Parameters<typeof createVisitor>[1],
) {
  const visitor = await createVisitor(server, visitorOverrides);
  const { body: booking } = await postBooking(visitor.client, body).expect(201);
  return { visitor, client: visitor.client, booking, path: `/bookings/${booking.id}` };
}

/** A room type with one room on each night of June and July. */
export async function createOpenRoomType(
  server: TestServer,
  overrides: Partial<typeof roomTypes.$inferInsert> = {},
) {
  const roomType = await createRoomType(server, overrides);
  await createRoomNights(server, roomType.id);
  return roomType;
}

export async function createSessionOfEvent(
  server: TestServer,
  eventOverrides: Partial<typeof events.$inferInsert> = {},
) {
  const event = await createEvent(server, eventOverrides);
  return { ...(await createEventSession(server, { eventId: event.id })), venueId: event.venueId };
}

export async function getBookedCount({ database }: TestServer, slotOrSession: Identified) {
  const rows = await database
    .select({ bookedCount: tableSlots.bookedCount })
    .from(tableSlots)
    .where(eq(tableSlots.id, slotOrSession.id))
    .unionAll(
      database
        .select({ bookedCount: eventSessions.bookedCount })
        .from(eventSessions)
        .where(eq(eventSessions.id, slotOrSession.id)),
    );
  return getOnlyRow(rows).bookedCount;
}

export async function listBookedDates({ database }: TestServer, roomType: Identified) {
  const nights = await database
    .select()
    .from(roomNights)
    .where(and(eq(roomNights.roomTypeId, roomType.id), gt(roomNights.bookedCount, 0)))
    .orderBy(roomNights.date);
  return nights.map(night => night.date);
}

export async function listHistoryActions({ database }: TestServer, booking: Identified) {
  const entries = await database
    .select()
    .from(bookingHistory)
    .where(eq(bookingHistory.bookingId, booking.id))
    .orderBy(bookingHistory.id);
  return entries.map(entry => entry.action);
}

export function listSortedStatuses(responses: Response[]) {
  return responses.map(response => response.status).toSorted((first, second) => first - second);
}

/** For `toMatchObject` on a response. */
export function buildProblem(status: number, code: string, extensions: object = {}) {
  return { status, body: { code, ...extensions } };
}
