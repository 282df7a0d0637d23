import { Injectable } from "@nestjs/common";
import { and, count, eq, sql } from "drizzle-orm";
import { type Executor, getOnlyRow } from "../../database/database.js";
import { PreparedStatement } from "../../database/prepared-statement.js";
import { type BookingRow, bookings } from "../../database/schema/bookings.js";
import { generateBookingCode } from "../rules/booking-code.js";
import { createUpcomingCondition } from "../booking-conditions.js";
import type { BookingValues } from "../bookings.repository.js";

const INSERT_PLACEHOLDERS = {
  kind: sql.placeholder("kind"),
  status: sql.placeholder("status"),
  userId: sql.placeholder("userId"),
  guestName: sql.placeholder("guestName"),
  guestPhone: sql.placeholder("guestPhone"),
  venueId: sql.placeholder("venueId"),
  roomTypeId: sql.placeholder("roomTypeId"),
  tableSlotId: sql.placeholder("tableSlotId"),
  eventSessionId: sql.placeholder("eventSessionId"),
  serviceDate: sql.placeholder("serviceDate"),
  startAt: sql.placeholder("startAt"),
  endAt: sql.placeholder("endAt"),
  guests: sql.placeholder("guests"),
  children: sql.placeholder("children"),
  childAges: sql.placeholder("childAges"),
  note: sql.placeholder("note"),
  checkIn: sql.placeholder("checkIn"),
  checkOut: sql.placeholder("checkOut"),
  // Bypasses the column's encoder, which would store null as the JSON value `null`.
  nights: sql`${sql.placeholder("nights")}`,
  totalPrice: sql.placeholder("totalPrice"),
  idempotencyKeyHash: sql.placeholder("idempotencyKeyHash"),
  requestHash: sql.placeholder("requestHash"),
  createdAt: sql.placeholder("createdAt"),
  updatedAt: sql.placeholder("updatedAt"),
};

export type NewBooking = Pick<BookingValues, keyof typeof INSERT_PLACEHOLDERS>;

/** A prepared insert needs a value for the columns that only some bookings have. */
const OPTIONAL_VALUES: Partial<NewBooking> = {
  userId: null,
  guestName: null,
  guestPhone: null,
  roomTypeId: null,
  tableSlotId: null,
  eventSessionId: null,
  note: null,
  checkIn: null,
  checkOut: null,
  totalPrice: null,
  childAges: [],
};

const listByKeyStatement = new PreparedStatement("list_bookings_by_idempotency_key", executor =>
  executor
    .select({ id: bookings.id, requestHash: bookings.requestHash })
    .from(bookings)
    .where(eq(bookings.idempotencyKeyHash, sql.placeholder("keyHash"))),
);

const countUpcomingStatement = new PreparedStatement("count_upcoming_bookings", executor =>
  executor
    .select({ bookingCount: count() })
    .from(bookings)
    .where(
      and(
        eq(bookings.userId, sql.placeholder("userId")),
        createUpcomingCondition(sql.placeholder("now")),
      ),
    ),
);

const insertStatement = new PreparedStatement("insert_booking", executor =>
  executor
    .insert(bookings)
    .values({ ...INSERT_PLACEHOLDERS, code: sql.placeholder("code") })
    .onConflictDoNothing({ target: bookings.code })
    .returning(),
);

@Injectable()
export class BookingCreationRepository {
  listByIdempotencyKey(
    executor: Executor,
    keyHash: string,
  ): Promise<Pick<BookingRow, "id" | "requestHash">[]> {
    return listByKeyStatement.execute(executor, { keyHash });
  }

  async countUpcoming(executor: Executor, userId: string, now: Date): Promise<number> {
    return getOnlyRow(await countUpcomingStatement.execute(executor, { userId, now })).bookingCount;
  }

  /** Draws another code if the first is taken: about once per million, at a million bookings. */
  async insertBooking(transaction: Executor, values: NewBooking): Promise<BookingRow> {
    const [booking] = await insertStatement.execute(transaction, {
      ...OPTIONAL_VALUES,
      ...values,
      nights: values.nights ? JSON.stringify(values.nights) : null,
      code: generateBookingCode(),
    });
    return booking ?? this.insertBooking(transaction, values);
  }
}
