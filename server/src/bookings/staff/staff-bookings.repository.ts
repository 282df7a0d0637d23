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
import type { Staff } from "../../access/principals.js";
import { createVenueScopeCondition } from "../../access/venue-scope.js";
import type { Database } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import {
  bookingHistory,
  type BookingHistoryRow,
  bookings,
} from "../../database/schema/bookings.js";
import { createNameSearchCondition } from "../../database/schema/name-search.js";
import { staffMembers } from "../../database/schema/staff.js";
import { users } from "../../database/schema/users.js";
import { normalizeBookingCode } from "../rules/booking-code.js";
import { type BookingDetails, BookingDetailsRepository } from "../booking-details.repository.js";
import type { StaffBookingsQuery } from "./staff-bookings.schemas.js";

const SORT_COLUMNS = [bookings.serviceDate, bookings.startAt, bookings.id];

/** Fills a page of 50 for a name that about one guest in 80 has. */
const SCANNED_BOOKING_COUNT = 4000;

interface PageSelection {
  filter: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

@Injectable()
export class StaffBookingsRepository {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly detailsRepository: BookingDetailsRepository,
  ) {}

  async searchBookings(staff: Staff, query: StaffBookingsQuery): Promise<BookingDetails[]> {
    const { search, order, limit } = query;
    const filter = createFilterCondition(staff, query);
    const orderBy = SORT_COLUMNS.map(order === "asc" ? asc : desc);
    // The page is chosen first, so that only its rows are joined.
    const pageIds = search
      ? await this.searchPageIds(search, { filter, orderBy, limit })
      : await this.listPageIds({ filter, orderBy, limit });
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

  /**
   * The search indexes return every match before the page is cut, which is slow for a common name.
   * Such a name fills its page from the first bookings in page order, so those are tried first.
   */
  private async searchPageIds(search: string, page: PageSelection): Promise<string[]> {
    const { filter, orderBy, limit } = page;
    // Named after the table, so that conditions on the table's columns apply to it.
    const firstBookings = this.database
      .select()
      .from(bookings)
      .where(filter)
      .orderBy(...orderBy)
      .limit(SCANNED_BOOKING_COUNT)
      .as("bookings");
    const firstMatches = await this.database
      .select({ id: firstBookings.id })
      .from(firstBookings)
      .where(createScanSearchCondition(search))
      .orderBy(...orderBy)
      .limit(limit);
    if (firstMatches.length === limit) {
      return firstMatches.map(row => row.id);
    }
    return this.listPageIds({ ...page, filter: and(filter, createIndexSearchCondition(search)) });
  }

  private async listPageIds({ filter, orderBy, limit }: PageSelection): Promise<string[]> {
    const rows = await this.database
      .select({ id: bookings.id })
      .from(bookings)
      .where(filter)
      .orderBy(...orderBy)
      .limit(limit);
    return rows.map(row => row.id);
  }
}

function createFilterCondition(staff: Staff, query: StaffBookingsQuery): SQL | undefined {
  const { startDate, endDate, venueId, kind, status, order, cursor } = query;
  return and(
    createVenueScopeCondition(staff, bookings.venueId),
    startDate ? gte(bookings.serviceDate, startDate) : undefined,
    endDate ? lte(bookings.serviceDate, endDate) : undefined,
    venueId ? eq(bookings.venueId, venueId) : undefined,
    kind ? eq(bookings.kind, kind) : undefined,
    status ? eq(bookings.status, status) : undefined,
    cursor ? createCursorCondition(cursor, order) : undefined,
  );
}

/** `isMatchingAccount` is a parameter because its SQL form determines the query plan. */
function createSearchCondition(search: string, isMatchingAccount: SQL): SQL | undefined {
  return or(
    eq(bookings.code, normalizeBookingCode(search)),
    and(isNotNull(bookings.guestName), createNameSearchCondition(bookings.guestName, search)),
    isMatchingAccount,
  );
}

function selectMatchingUserIds(search: string): SQL {
  return sql`select id from ${users} where ${createNameSearchCondition(users.name, search)}`;
}

function createScanSearchCondition(search: string): SQL | undefined {
  return createSearchCondition(
    search,
    sql`${bookings.userId} in (${selectMatchingUserIds(search)})`,
  );
}

/**
 * `any(array(…))` makes PostgreSQL collect the matches through their indexes first. Otherwise it
 * may read every booking in page order, looking for a rare name.
 */
function createIndexSearchCondition(search: string): SQL {
  const isMatchingAccount = sql`${bookings.userId} = any(array(${selectMatchingUserIds(search)}))`;
  const isMatch = createSearchCondition(search, isMatchingAccount);
  return sql`${bookings.id} = any(array(select id from ${bookings} where ${isMatch}))`;
}

function createCursorCondition(cursor: string, order: StaffBookingsQuery["order"]): SQL {
  const sortKey = sql.join(SORT_COLUMNS, sql`, `);
  const cursorKey = sql`select ${sortKey} from ${bookings} where ${eq(bookings.id, cursor)}`;
  return order === "asc" ? sql`(${sortKey}) > (${cursorKey})` : sql`(${sortKey}) < (${cursorKey})`;
}
