import { Inject, Injectable } from "@nestjs/common";
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  lte,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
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

  async searchBookings(staff: Staff, query: StaffBookingsQuery): Promise<BookingDetails[]> {
    const { search, startDate, endDate, venueId, kind, status, order, cursor, limit } = query;
    const orderBy = SORT_COLUMNS.map(order === "asc" ? asc : desc);
    // The page is chosen first, so that only its rows are joined.
    const page = await this.database
      .select({ id: bookings.id })
      .from(bookings)
      .where(
        and(
          createVenueScopeCondition(staff, bookings.venueId),
          search ? createSearchCondition(search) : undefined,
          startDate ? gte(bookings.serviceDate, startDate) : undefined,
          endDate ? lte(bookings.serviceDate, endDate) : undefined,
          venueId ? eq(bookings.venueId, venueId) : undefined,
          kind ? eq(bookings.kind, kind) : undefined,
          status ? eq(bookings.status, status) : undefined,
          cursor ? createCursorCondition(cursor, order) : undefined,
        ),
      )
      .orderBy(...orderBy)
      .limit(limit);
    const pageIds = page.map(row => row.id);
    return this.detailsRepository.listDetails({ where: inArray(bookings.id, pageIds), orderBy });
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

/**
 * `any(array(…))` makes PostgreSQL collect the matches through their indexes first. Otherwise it
 * may read every booking in page order, looking for a rare name.
 */
function createSearchCondition(search: string): SQL {
  const isMatchingUser = createNameSearchCondition(users.name, search);
  const isMatch = or(
    eq(bookings.code, normalizeBookingCode(search)),
    and(isNotNull(bookings.guestName), createNameSearchCondition(bookings.guestName, search)),
    sql`${bookings.userId} = any(array(select id from ${users} where ${isMatchingUser}))`,
  );
  return sql`${bookings.id} = any(array(select id from ${bookings} where ${isMatch}))`;
}

function createCursorCondition(cursor: string, order: StaffBookingsQuery["order"]): SQL {
  const sortKey = sql.join(SORT_COLUMNS, sql`, `);
  const cursorKey = sql`select ${sortKey} from ${bookings} where ${eq(bookings.id, cursor)}`;
  return order === "asc" ? sql`(${sortKey}) > (${cursorKey})` : sql`(${sortKey}) < (${cursorKey})`;
}
