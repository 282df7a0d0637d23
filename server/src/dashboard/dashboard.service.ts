import { Injectable } from "@nestjs/common";
import { assertVenueAccess } from "../access/principals.js";
import { toStaffBooking } from "../bookings/booking.mapper.js";
import { listRangeDates } from "../common/date-range.js";
import { addDaysToDate, toIstanbulDate } from "../common/istanbul-time.js";
import { bookingKindEnum } from "../database/schema/bookings.js";
import type { Locale } from "../database/schema/columns.js";
import { DashboardRepository } from "./dashboard.repository.js";
import { type Dashboard, type Occupancy, OCCUPANCY_DAY_COUNT } from "./dashboard.schemas.js";
import { OccupancyRepository } from "./occupancy.repository.js";
import type { VenueFilter } from "./venue-filter.js";

@Injectable()
export class DashboardService {
  constructor(
    private readonly repository: DashboardRepository,
    private readonly occupancyRepository: OccupancyRepository,
  ) {}

  /** The queries run in turn, so that consoles that poll leave the pool to visitors. */
  async getDashboard(filter: VenueFilter, locale: Locale): Promise<Dashboard> {
    if (filter.venueId) {
      assertVenueAccess(filter.staff, filter.venueId);
    }
    const now = new Date();
    const date = toIstanbulDate(now);
    const arrivals = await this.repository.listArrivals(filter, now);
    const pendingBookings = await this.repository.listPendingBookings(filter);
    const changeRequests = await this.repository.listChangeRequests(filter);
    return {
      date,
      generatedAt: now.toISOString(),
      ...(await this.repository.countArrivals(filter, now)),
      ...(await this.repository.countOpenRequests(filter)),
      arrivals: arrivals.map(details => toStaffBooking(details, locale)),
      pendingBookings: pendingBookings.map(details => toStaffBooking(details, locale)),
      changeRequests: changeRequests.map(details => toStaffBooking(details, locale)),
      occupancy: await this.listOccupancy(filter, date),
    };
  }

  private async listOccupancy(filter: VenueFilter, startDate: string): Promise<Occupancy[]> {
    const range = { startDate, endDate: addDaysToDate(startDate, OCCUPANCY_DAY_COUNT - 1) };
    const rows = await this.occupancyRepository.listOccupancy(filter, range);
    const kinds = bookingKindEnum.enumValues.filter(kind => rows.some(row => row.kind === kind));
    return kinds.map(kind => ({
      kind,
      days: listRangeDates(range).map(date => {
        const counts = rows.find(row => row.kind === kind && row.date === date);
        return { date, capacity: counts?.capacity ?? 0, bookedCount: counts?.bookedCount ?? 0 };
      }),
    }));
  }
}
