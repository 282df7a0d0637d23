import type { Booking } from "@meltem/api-client";
import { hasDeadlinePassed, isUpcoming } from "./bookingRules";

interface BlockingBookings {
  cancellable: Booking[];
  /** Only the venue can cancel these. */
  pastDeadline: Booking[];
}

/** The bookings that prevent account deletion. One that has started no longer does. */
export function findBlockingBookings(bookings: Booking[], now: Date): BlockingBookings {
  const futureBookings = bookings.filter(
    booking => isUpcoming(booking, now) && new Date(booking.startAt) > now,
  );
  return {
    cancellable: futureBookings.filter(booking => !hasDeadlinePassed(booking.modifiableUntil, now)),
    pastDeadline: futureBookings.filter(booking => hasDeadlinePassed(booking.modifiableUntil, now)),
  };
}
