import type { Booking } from "@meltem/api-client";
import { compareStartTimes, isUpcoming } from "../bookings/bookingRules";
import { getMinutesBetween } from "../time";

/** For this long after the start, a visitor may still be on the way and need the QR code. */
const LATE_ARRIVAL_MINUTES = 60;

/** The booking whose QR code is needed next. One in progress, such as a stay, gives way to it. */
export function findNextBooking(bookings: Booking[], now: Date): Booking | undefined {
  const upcomingBookings = bookings
    .filter(booking => isUpcoming(booking, now))
    .sort(compareStartTimes);
  const awaitedBooking = upcomingBookings.find(
    booking =>
      !booking.checkedInAt && getMinutesBetween(booking.startAt, now) < LATE_ARRIVAL_MINUTES,
  );
  return awaitedBooking ?? upcomingBookings.at(-1);
}
