import { Injectable } from "@nestjs/common";
import type { Staff } from "../../access/principals.js";
import { assertCurrentVersion } from "../../common/assert-current-version.js";
import { ProblemException } from "../../common/problem.js";
import type { BookingRow } from "../../database/schema/bookings.js";
import { BookingChangesService, type ChangeResolver } from "../changes/booking-changes.service.js";
import { BookingEditsService } from "../changes/booking-edits.service.js";
import { assertOpenChangeRequest } from "../rules/change-request-rules.js";
import type {
  CancelBookingRequest,
  DeclineRequest,
  UpdateStaffBookingRequest,
} from "./staff-bookings.schemas.js";

/** Each action names the version that staff saw, so none applies to a booking that has changed. */
@Injectable()
export class StaffBookingActionsService {
  constructor(
    private readonly changesService: BookingChangesService,
    private readonly editsService: BookingEditsService,
  ) {}

  confirmBooking(staff: Staff, id: string, version: number): Promise<void> {
    return this.changeBooking(staff, id, version, () => ({ action: "confirmed" }));
  }

  declineBooking(staff: Staff, id: string, { version, reason }: DeclineRequest): Promise<void> {
    return this.changeBooking(staff, id, version, () => ({ action: "declined", reason }));
  }

  updateBooking(staff: Staff, id: string, body: UpdateStaffBookingRequest): Promise<void> {
    return this.changeBooking(staff, id, body.version, async (state, context) => {
      const guest = resolveGuestEdits(state.booking, body);
      const change = await this.editsService.resolveEdits(context, state, body);
      if (!guest) {
        return change;
      }
      return { action: change?.action ?? "guestEdited", values: { ...change?.values, ...guest } };
    });
  }

  /** Succeeds with any version if the booking is already cancelled. */
  cancelBooking(staff: Staff, id: string, body: CancelBookingRequest): Promise<void> {
    return this.changesService.changeBooking({ type: "staff", staff }, id, ({ booking }) => {
      if (booking.status === "cancelled") {
        return null;
      }
      assertCurrentVersion(booking.version, body.version);
      return { action: "cancelled", reason: body.reason || null };
    });
  }

  markNoShow(staff: Staff, id: string, version: number): Promise<void> {
    return this.changeBooking(staff, id, version, ({ booking }, { now }) => {
      if (now < booking.startAt || booking.checkedInAt) {
        throw new ProblemException(
          "invalid_status_transition",
          "A no-show needs a booking that has started and is not checked in",
        );
      }
      return { action: "markedNoShow" };
    });
  }

  acceptChangeRequest(staff: Staff, id: string, version: number): Promise<void> {
    return this.changeBooking(staff, id, version, (state, { now }) => {
      assertOpenChangeRequest(state, now);
      const { bookingId: _bookingId, createdAt: _createdAt, ...stay } = state.changeRequest;
      const values = { ...stay, serviceDate: stay.checkIn };
      return { action: "changeAccepted", values, changeRequest: null };
    });
  }

  declineChangeRequest(staff: Staff, id: string, body: DeclineRequest): Promise<void> {
    return this.changeBooking(staff, id, body.version, (state, { now }) => {
      assertOpenChangeRequest(state, now);
      return { action: "changeDeclined", reason: body.reason, changeRequest: null };
    });
  }

  private changeBooking(
    staff: Staff,
    id: string,
    version: number,
    resolveChange: ChangeResolver,
  ): Promise<void> {
    return this.changesService.changeBooking({ type: "staff", staff }, id, (state, context) => {
      assertCurrentVersion(state.booking.version, version);
      return resolveChange(state, context);
    });
  }
}

/** The corrected guest of a phone booking, or null if the request repeats what is stored. */
function resolveGuestEdits(
  booking: BookingRow,
  request: UpdateStaffBookingRequest,
): Pick<BookingRow, "guestName" | "guestPhone"> | null {
  const { guestName = booking.guestName, guestPhone = booking.guestPhone } = request;
  if (guestName === booking.guestName && guestPhone === booking.guestPhone) {
    return null;
  }
  if (booking.guestName === null) {
    throw new ProblemException(
      "invalid_request",
      "guestName and guestPhone need source phone, found app",
    );
  }
  return { guestName, guestPhone };
}
