import { toIstanbulDate } from "../../common/istanbul-time.js";
import { ProblemException } from "../../common/problem.js";
import type { BookingRow, ChangeRequestRow } from "../../database/schema/bookings.js";
import type { BookingState } from "../booking-context.js";
import type { StaySelection } from "./booking-selection.js";

type StoredStay = Pick<BookingRow, "roomTypeId" | "checkIn" | "checkOut">;

/** New dates or a new room type on a confirmed stay need the hotel's answer. */
export function needsChangeRequest(booking: BookingRow, selection: StaySelection): boolean {
  return booking.status === "confirmed" && !isSameStay(booking, selection);
}

export function isAlreadyRequested(
  changeRequest: ChangeRequestRow | null,
  selection: StaySelection,
): boolean {
  return (
    changeRequest !== null &&
    isSameStay(changeRequest, selection) &&
    changeRequest.guests === selection.guests &&
    changeRequest.children === selection.children
  );
}

/** A request expires when the stay starts, or once the check-in day that it asks for has ended. */
export function hasExpiredChangeRequest(
  { booking, changeRequest }: BookingState,
  now: Date,
): boolean {
  return (
    changeRequest !== null &&
    (now >= booking.startAt || changeRequest.checkIn < toIstanbulDate(now))
  );
}

export function assertOpenChangeRequest(
  state: BookingState,
  now: Date,
): asserts state is BookingState & { changeRequest: ChangeRequestRow } {
  if (!state.changeRequest || hasExpiredChangeRequest(state, now)) {
    throw new ProblemException(
      "invalid_status_transition",
      `Booking ${state.booking.id} has no open change request`,
    );
  }
}

function isSameStay(stay: StoredStay, { refId, checkIn, checkOut }: StaySelection): boolean {
  return stay.roomTypeId === refId && stay.checkIn === checkIn && stay.checkOut === checkOut;
}
