import type { Booking, BookingLimits, StayBookingRequest } from "@meltem/api-client";
import { addDays, countNights, type IsoDate } from "../time";

export type StayDates = { checkIn: IsoDate; checkOut: IsoDate };
export type StayParty = { adults: number; children: number };

/** What the visitor has chosen so far. */
export type StayCriteria = Partial<StayDates & StayParty>;

/** Without `venueId`, every hotel is searched. With `bookingId`, that stay is being changed. */
export type StayParams = StayCriteria & { venueId?: string; bookingId?: string };

type StayDatesError = "noNights" | "tooManyNights" | "checkInPassed" | "checkInTooFar";

export function validateStayDates(
  { checkIn, checkOut }: StayDates,
  today: IsoDate,
  limits: BookingLimits,
): StayDatesError | undefined {
  const nightCount = countNights(checkIn, checkOut);
  if (nightCount < 1) return "noNights";
  if (nightCount > limits.maxStayNights) return "tooManyNights";
  if (checkIn < today) return "checkInPassed";
  if (checkIn > addDays(today, limits.maxCheckInDaysAhead)) return "checkInTooFar";
  return undefined;
}

export function getBookedStayParams(booking: Booking): StayParams {
  return {
    bookingId: booking.id,
    venueId: booking.venueId,
    checkIn: booking.checkIn ?? undefined,
    checkOut: booking.checkOut ?? undefined,
    adults: booking.guests - booking.children,
    children: booking.children,
  };
}

/** `direct` applies at once. `request` waits for the hotel, and the stay remains as it is. */
type StayChangeKind = "none" | "direct" | "request";

/** Predicts how the server will treat `request`, so that the confirm step can explain it. */
export function getStayChangeKind(booking: Booking, request: StayBookingRequest): StayChangeKind {
  const stayFields = ["refId", "checkIn", "checkOut"] as const;
  if (stayFields.some(field => request[field] !== booking[field])) {
    return booking.status === "confirmed" ? "request" : "direct";
  }
  const detailFields = ["guests", "children", "note"] as const;
  return detailFields.some(field => request[field] !== booking[field]) ? "direct" : "none";
}
