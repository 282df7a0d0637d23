import { Inject, Injectable } from "@nestjs/common";
import { and, asc, desc, eq, getTableColumns, gte, lte, or, type SQL, sql } from "drizzle-orm";
import type { Staff } from "../access/principals.js";
import { createVenueScopeCondition } from "../access/venue-scope.js";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { bookingHistory, type BookingHistoryRow, bookings } from "../database/schema/bookings.js";
import { createNameSearchCondition } from "../database/schema/name-search.js";
import { staffMembers } from "../database/schema/staff.js";
import { users } from "../database/schema/users.js";
import { normalizeBookingCode } from "./booking-code.js";
import { type BookingDetails, BookingDetailsRepository } from "./booking-details.repository.js";
import type { StaffBookingsQuery } from "./staff-bookings.schemas.js";

const SORT_COLUMNS = [bookings.serviceDate, bookings.startAt, bookings.id];

@Injectable()
export class StaffBookingsRepository {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly detailsRepository: BookingDetailsRepository,
  ) {}

  searchBookings(staff: Staff, query: StaffBookingsQuery): Promise<BookingDetails[]> {
    const { search, startDate, endDate, venueId, kind, status, order, cursor, limit } = query;
    return this.detailsRepository.listDetails({
      where: and(
        createVenueScopeCondition(staff, bookings.venueId),
        search ? createSearchCondition(search) : undefined,
        startDate ? gte(bookings.serviceDate, startDate) : undefined,
        endDate ? lte(bookings.serviceDate, endDate) : undefined,
        venueId ? eq(bookings.venueId, venueId) : undefined,
        kind ? eq(bookings.kind, kind) : undefined,
        status ? eq(bookings.status, status) : undefined,
        cursor ? createCursorCondition(cursor, order) : undefined,
      ),
      orderBy: SORT_COLUMNS.map(order === "asc" ? asc : desc),
      limit,
    });
  }

  listHistory(bookingId: string): Promise<(BookingHistoryRow & { staffName: string | null })[]> {
    return this.database
      .select({ ...getTableColumns(bookingHistory), staffName: staffMembers.name })
      .from(bookingHistory)
      .leftJoin(staffMembers, eq(staffMembers.id, bookingHistory.staffId))
      .where(eq(bookingHistory.bookingId, bookingId))
      .orderBy(bookingHistory.id);
  }
}

/** Each alternative has an index on `bookings`, so PostgreSQL combines them and scans nothing. */
function createSearchCondition(search: string): SQL | undefined {
  const userIds = sql`select ${users.id} from ${users} where ${createNameSearchCondition(users.name, search)}`;
  return or(
    eq(bookings.code, normalizeBookingCode(search)),
    createNameSearchCondition(bookings.guestName, search),
    sql`${bookings.userId} = any(array(${userIds}))`,
  );
}

function createCursorCondition(cursor: string, order: StaffBookingsQuery["order"]): SQL {
  const sortKey = sql.join(SORT_COLUMNS, sql`, `);
  const cursorKey = sql`select ${sortKey} from ${bookings} where ${eq(bookings.id, cursor)}`;
  return order === "asc" ? sql`(${sortKey}) > (${cursorKey})` : sql`(${sortKey}) < (${cursorKey})`;
}
