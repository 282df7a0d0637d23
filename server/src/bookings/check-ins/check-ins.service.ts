import { Injectable } from "@nestjs/common";
import { assertVenueAccess, hasVenueAccess, type Staff } from "../../access/principals.js";
import type { Locale } from "../../database/schema/columns.js";
import { BookingChangesService } from "../changes/booking-changes.service.js";
import { normalizeBookingCode } from "../rules/booking-code.js";
import { BookingDetailsRepository } from "../booking-details.repository.js";
import { getCheckInOutcome } from "./check-in-rules.js";
import type { CheckInOutcome, CheckInRequest, CheckInResult } from "./check-ins.schemas.js";
import { StaffBookingsService } from "../staff/staff-bookings.service.js";

@Injectable()
export class CheckInsService {
  constructor(
    private readonly detailsRepository: BookingDetailsRepository,
    private readonly changesService: BookingChangesService,
    private readonly staffBookingsService: StaffBookingsService,
  ) {}

  async checkInBooking(
    staff: Staff,
    request: CheckInRequest,
    locale: Locale,
  ): Promise<CheckInResult> {
    if (request.venueId) {
      assertVenueAccess(staff, request.venueId);
    }
    const details = await this.detailsRepository.findByCode(normalizeBookingCode(request.code));
    if (!details) {
      return { outcome: "unknown", venueName: null, booking: null };
    }

    const { id, venueId } = details.booking;
    const venueName = details.venue.name[locale];
    const isRightVenue = request.venueId
      ? request.venueId === venueId
      : hasVenueAccess(staff, venueId);
    if (!isRightVenue) {
      return { outcome: "wrong_venue", venueName, booking: null };
    }

    const outcome = await this.recordCheckIn(staff, id);
    const booking = await this.staffBookingsService.getBooking(staff, id, locale);
    return { outcome, venueName, booking };
  }

  undoCheckIn(staff: Staff, bookingId: string): Promise<void> {
    return this.changesService.changeBooking({ type: "staff", staff }, bookingId, ({ booking }) =>
      booking.checkedInAt ? { action: "checkInUndone", values: { checkedInAt: null } } : null,
    );
  }

  /** Decides under the booking's lock, so that of two scans at once only one is valid. */
  private async recordCheckIn(staff: Staff, id: string): Promise<CheckInOutcome> {
    let outcome: CheckInOutcome = "unknown";
    await this.changesService.changeBooking({ type: "staff", staff }, id, (state, { now }) => {
      outcome = getCheckInOutcome(state.booking, now);
      return outcome === "valid" ? { action: "checkedIn", values: { checkedInAt: now } } : null;
    });
    return outcome;
  }
}
