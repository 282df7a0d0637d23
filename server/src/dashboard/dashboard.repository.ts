import { Inject, Injectable } from "@nestjs/common";
import { and, asc, count, eq, gt, inArray, isNotNull, ne, or, type SQL, sql } from "drizzle-orm";
import {
  type BookingDetails,
  BookingDetailsRepository,
} from "../bookings/booking-details.repository.js";
import { CAPACITY_HOLDING_STATUSES } from "../bookings/rules/booking-status.js";
import { addDaysToDate, toIstanbulDate } from "../common/istanbul-time.js";
import { type Database, getOnlyRow } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { bookingChangeRequests, bookings } from "../database/schema/bookings.js";
import { enquiries } from "../database/schema/enquiries.js";
import { type Dashboard, MAX_DASHBOARD_LIST_LENGTH } from "./dashboard.schemas.js";
import { createVenueCondition, type VenueFilter } from "./venue-filter.js";

type ArrivalCounts = Pick<Dashboard, "arrivalCount" | "arrivingGuestCount" | "checkedInCount">;
type RequestCounts = Pick<
  Dashboard,
  "pendingBookingCount" | "changeRequestCount" | "newEnquiryCount"
>;

const IS_PENDING = eq(bookings.status, "pending");
// With `in (select …)`, PostgreSQL would join the details of every booking before filtering.
const HAS_CHANGE_REQUEST = sql`${bookings.id} = any(array(select booking_id from ${bookingChangeRequests}))`;

@Injectable()
export class DashboardRepository {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly detailsRepository: BookingDetailsRepository,
  ) {}

  async countArrivals(filter: VenueFilter, now: Date): Promise<ArrivalCounts> {
    const rows = await this.database
      .select({
        arrivalCount: count(),
        arrivingGuestCount: sql`coalesce(sum(${bookings.guests}), 0)`.mapWith(Number),
        checkedInCount: count(bookings.checkedInAt),
      })
      .from(bookings)
      .where(and(createVenueCondition(filter, bookings.venueId), createArrivalCondition(now)));
    return getOnlyRow(rows);
  }

  async countOpenRequests(filter: VenueFilter): Promise<RequestCounts> {
    const isAtVenue = createVenueCondition(filter, bookings.venueId);
    return {
      pendingBookingCount: await this.database.$count(bookings, and(isAtVenue, IS_PENDING)),
      changeRequestCount: await this.database.$count(bookings, and(isAtVenue, HAS_CHANGE_REQUEST)),
      newEnquiryCount: await this.database.$count(
        enquiries,
        and(createVenueCondition(filter, enquiries.venueId), eq(enquiries.status, "new")),
      ),
    };
  }

  listArrivals(filter: VenueFilter, now: Date): Promise<BookingDetails[]> {
    const condition = and(createArrivalCondition(now), gt(bookings.endAt, now));
    const orderBy = [asc(isNotNull(bookings.checkedInAt)), asc(bookings.startAt)];
    return this.listBookings(filter, condition, orderBy);
  }

  listPendingBookings(filter: VenueFilter): Promise<BookingDetails[]> {
    return this.listBookings(filter, IS_PENDING, [asc(bookings.createdAt)]);
  }

  listChangeRequests(filter: VenueFilter): Promise<BookingDetails[]> {
    return this.listBookings(filter, HAS_CHANGE_REQUEST, [asc(bookingChangeRequests.createdAt)]);
  }

  private listBookings(
    filter: VenueFilter,
    condition: SQL | undefined,
    orderBy: SQL[],
  ): Promise<BookingDetails[]> {
    return this.detailsRepository.listDetails({
      where: and(createVenueCondition(filter, bookings.venueId), condition),
      orderBy: [...orderBy, asc(bookings.id)],
      limit: MAX_DASHBOARD_LIST_LENGTH,
    });
  }
}

function createArrivalCondition(now: Date): SQL | undefined {
  const today = toIstanbulDate(now);
  const isContinuingAfterMidnight = and(
    eq(bookings.serviceDate, addDaysToDate(today, -1)),
    ne(bookings.kind, "room"),
    gt(bookings.endAt, now),
  );
  return and(
    or(eq(bookings.serviceDate, today), isContinuingAfterMidnight),
    inArray(bookings.status, CAPACITY_HOLDING_STATUSES),
  );
}
