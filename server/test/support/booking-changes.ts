import { randomBytes } from "node:crypto";
import { sql } from "drizzle-orm";
import { BOOKING_CHANGED_JOB } from "../../src/bookings/booking-jobs.js";
import { toInstant } from "../../src/common/istanbul-time.js";
import { getOnlyRow } from "../../src/database/database.js";
import { bookingHistory, type BookingKind, bookings } from "../../src/database/schema/bookings.js";
import { enqueueJob } from "../../src/jobs/job.js";
import { createEvent, createEventSession, createRoomType, createTableSlot } from "./factories.js";
import type { TestServer } from "./test-server.js";

/** Inserts a confirmed booking that starts on 12 June 2027. It holds no capacity. */
export async function insertBooking(
  server: TestServer,
  userId: string | null,
  overrides: Partial<typeof bookings.$inferInsert> = {},
) {
  const { kind = "table" } = overrides;
  const rows = await server.database
    .insert(bookings)
    .values({
      userId,
      kind,
      code: randomBytes(4).toString("hex").toUpperCase(),
      status: "confirmed",
      serviceDate: "2027-06-12",
      guests: 2,
      ...(await createBookedResource(server, kind)),
      ...overrides,
    })
    .returning();
  return getOnlyRow(rows);
}

/** Writes a history entry, by default a confirmation by staff, and enqueues its job. */
export async function enqueueBookingChange(
  server: TestServer,
  bookingId: string,
  overrides: Partial<typeof bookingHistory.$inferInsert> = {},
) {
  const entry = getOnlyRow(
    await server.database
      .insert(bookingHistory)
      .values({
        bookingId,
        action: "confirmed",
        status: "confirmed",
        actor: "staff",
        createdAt: new Date(),
        ...overrides,
      })
      .returning(),
  );
  await enqueueJob(server.database, BOOKING_CHANGED_JOB, { historyEntryId: entry.id });
  return entry;
}

/** Inserts a table booking, and enqueues the job of its confirmation by staff. */
export async function enqueueConfirmation(server: TestServer, userId: string | null) {
  const booking = await insertBooking(server, userId);
  return enqueueBookingChange(server, booking.id);
}

export function countQueuedJobs(server: TestServer) {
  return server.database.$count(sql`graphile_worker.jobs`);
}

async function createBookedResource(server: TestServer, kind: BookingKind) {
  if (kind === "room") {
    const roomType = await createRoomType(server);
    return {
      venueId: roomType.venueId,
      roomTypeId: roomType.id,
      checkIn: "2027-06-12",
      checkOut: "2027-06-14",
      startAt: toInstant("2027-06-12", "15:00"),
      endAt: toInstant("2027-06-14", "12:00"),
      totalPrice: "12000.00",
    };
  }
  if (kind === "table") {
    const { id, venueId, startsAt, endsAt } = await createTableSlot(server);
    return { venueId, tableSlotId: id, startAt: startsAt, endAt: endsAt };
  }
  const event = await createEvent(server, { kind });
  const { id, startsAt, endsAt } = await createEventSession(server, { eventId: event.id });
  return { venueId: event.venueId, eventSessionId: id, startAt: startsAt, endAt: endsAt };
}
