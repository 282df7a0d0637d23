import { and, eq, gte } from "drizzle-orm";
import { generateBookingCode } from "../../src/bookings/rules/booking-code.js";
import { addDaysToDate, toInstant, toIstanbulDate } from "../../src/common/istanbul-time.js";
import { type Executor, getOnlyRow } from "../../src/database/database.js";
import { bookingHistory, bookings } from "../../src/database/schema/bookings.js";
import {
  type EventRow,
  type EventSessionRow,
  eventSessions,
} from "../../src/database/schema/events.js";
import { createPhoneNumber, type SeedContext } from "./seed-context.js";

const MAX_PARTY_SIZE = 4;
const FIRST_GUEST_LINE_NUMBER = 9001;
const GUEST_NAMES = [
  "Ayşe Yıldırım",
  "Oliver Hart",
  "Mehmet Çelik",
  "İpek Şahin",
  "Sofia Marino",
  "Can Öztürk",
  "Zeynep Güneş",
  "Hannah Weber",
  "Barış Koç",
  "Elif Doğan",
  "Nikos Pappas",
  "Gökhan Işık",
  "Amelia Clarke",
  "Nil Erdem",
];

/**
 * Fills the event's first sessions from tomorrow on with phone bookings, which have no account,
 * until each has its entry of `remainingCapacities` left.
 */
export async function seedBookings(
  { transaction, today }: SeedContext,
  event: EventRow,
  remainingCapacities: number[],
): Promise<void> {
  const tomorrow = toInstant(addDaysToDate(today, 1), "00:00");
  for (const [index, remainingCapacity] of remainingCapacities.entries()) {
    const session = getOnlyRow(
      await transaction
        .select()
        .from(eventSessions)
        .where(and(eq(eventSessions.eventId, event.id), gte(eventSessions.startsAt, tomorrow)))
        .orderBy(eventSessions.startsAt)
        .offset(index)
        .limit(1),
    );
    await bookSession(transaction, event, session, session.capacity - remainingCapacity);
  }
}

async function bookSession(
  transaction: Executor,
  event: EventRow,
  session: EventSessionRow,
  bookedCount: number,
): Promise<void> {
  const values = splitIntoParties(bookedCount).map(
    (guests, index): typeof bookings.$inferInsert => {
      const childAges = listChildAges(event, guests);
      return {
        code: generateBookingCode(),
        kind: event.kind,
        status: "confirmed",
        guestName: GUEST_NAMES[index % GUEST_NAMES.length],
        guestPhone: createPhoneNumber(FIRST_GUEST_LINE_NUMBER + index),
        venueId: event.venueId,
        eventSessionId: session.id,
        serviceDate: toIstanbulDate(session.startsAt),
        startAt: session.startsAt,
        endAt: session.endsAt,
        guests,
        children: childAges.length,
        childAges,
      };
    },
  );
  const rows = await transaction.insert(bookings).values(values).returning();
  await transaction.insert(bookingHistory).values(
    rows.map(({ id, status }): typeof bookingHistory.$inferInsert => ({
      bookingId: id,
      status,
      action: "created",
      actor: "system",
    })),
  );
  await transaction
    .update(eventSessions)
    .set({ bookedCount })
    .where(eq(eventSessions.id, session.id));
}

function splitIntoParties(guestCount: number): number[] {
  const length = Math.ceil(guestCount / MAX_PARTY_SIZE);
  return Array.from({ length }, (_, index) =>
    Math.min(MAX_PARTY_SIZE, guestCount - index * MAX_PARTY_SIZE),
  );
}

/** The whole party of a kids event are children, and half of any other with an age range. */
function listChildAges({ category, ageMin }: EventRow, guests: number): number[] {
  if (ageMin === null) {
    return [];
  }
  const length = category === "kids" ? guests : Math.floor(guests / 2);
  return Array.from({ length }, (_, index) => ageMin + index);
}
