import { max } from "date-fns/max";
import { min } from "date-fns/min";
import { subHours } from "date-fns/subHours";
import { toInstantRange } from "../../common/date-range.js";
import type { BookingRow } from "../../database/schema/bookings.js";
import { isTransitionAllowed } from "../rules/booking-transitions.js";
import type { CheckInOutcome } from "./check-ins.schemas.js";

/** Admits guests before midnight to something that starts just after it. */
const EARLY_ARRIVAL_HOURS = 2;

/** For a booking that is at the right venue. */
export function getCheckInOutcome(booking: BookingRow, now: Date): CheckInOutcome {
  if (booking.status === "pending") {
    return "pending";
  }
  if (!isTransitionAllowed(booking, "checkedIn")) {
    return "cancelled";
  }
  if (booking.checkedInAt) {
    return "already_used";
  }
  return isAdmissionDay(booking, now) ? "valid" : "wrong_day";
}

/** The whole service date, extended to an early arrival and to the booking's end. */
function isAdmissionDay({ serviceDate, startAt, endAt }: BookingRow, now: Date): boolean {
  const day = toInstantRange({ startDate: serviceDate, endDate: serviceDate });
  const opensAt = min([day.start, subHours(startAt, EARLY_ARRIVAL_HOURS)]);
  return now >= opensAt && now < max([day.end, endAt]);
}
