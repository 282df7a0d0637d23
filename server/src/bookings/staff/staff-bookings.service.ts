import { Inject, Injectable } from "@nestjs/common";
import { assertVenueAccess, type Staff } from "../../access/principals.js";
import { recordAuditEntry } from "../../audit/record-audit-entry.js";
import { ProblemException } from "../../common/problem.js";
import type { Database } from "../../database/database.js";
import { DATABASE } from "../../database/database.module.js";
import type { Locale } from "../../database/schema/columns.js";
import { assertBookingAccess } from "../booking-context.js";
import { BookingDetailsRepository } from "../booking-details.repository.js";
import { toStaffBooking } from "../booking.mapper.js";
import { formatBookingsCsv } from "./bookings-csv.js";
import { StaffBookingsRepository } from "./staff-bookings.repository.js";
import type {
  StaffBookingDetail,
  StaffBookingPage,
  StaffBookingsFilter,
  StaffBookingsQuery,
} from "./staff-bookings.schemas.js";

const MAX_EXPORT_ROW_COUNT = 10_000;

/** What staff read. `StaffBookingActionsService` has their writes. */
@Injectable()
export class StaffBookingsService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly repository: StaffBookingsRepository,
    private readonly detailsRepository: BookingDetailsRepository,
  ) {}

  async searchBookings(
    staff: Staff,
    query: StaffBookingsQuery,
    locale: Locale,
  ): Promise<StaffBookingPage> {
    if (query.venueId) {
      assertVenueAccess(staff, query.venueId);
    }
    // The extra row shows whether there is a next page.
    const rows = await this.repository.searchBookings(staff, { ...query, limit: query.limit + 1 });
    const items = rows.slice(0, query.limit).map(details => toStaffBooking(details, locale));
    const lastId = items.at(-1)?.id ?? null;
    return { items, nextCursor: rows.length > query.limit ? lastId : null };
  }

  async getBooking(staff: Staff, id: string, locale: Locale): Promise<StaffBookingDetail> {
    const details = await this.detailsRepository.findById(id);
    assertBookingAccess({ type: "staff", staff }, id, details);
    const entries = await this.repository.listHistory(id);
    return {
      ...toStaffBooking(details, locale),
      history: entries.map(entry => ({ ...entry, createdAt: entry.createdAt.toISOString() })),
    };
  }

  async exportBookings(staff: Staff, filter: StaffBookingsFilter, locale: Locale): Promise<string> {
    const query = { ...filter, limit: MAX_EXPORT_ROW_COUNT };
    const { items, nextCursor } = await this.searchBookings(staff, query, locale);
    if (nextCursor) {
      throw new ProblemException(
        "export_too_large",
        `More than ${MAX_EXPORT_ROW_COUNT} bookings match; narrow startDate and endDate`,
      );
    }
    await recordAuditEntry(this.database, staff, {
      action: "export",
      entityType: "booking",
      entityLabel: `${filter.startDate ?? "…"} – ${filter.endDate ?? "…"} (${items.length})`,
      venueId: filter.venueId,
    });
    return formatBookingsCsv(items, locale);
  }
}
