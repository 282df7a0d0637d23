import { MAX_CHECK_IN_DAYS_AHEAD, MAX_STAY_NIGHTS } from "../bookings/booking-limits.js";
import { countDaysBetween, toIstanbulDate } from "../common/istanbul-time.js";
import { ProblemException } from "../common/problem.js";

export interface StayDates {
  checkIn: string;
  checkOut: string;
}

/** A stay may start today at any hour, also after the hotel's check-in time. */
export function assertValidStayDates({ checkIn, checkOut }: StayDates, now: Date): void {
  const nightCount = countDaysBetween(checkIn, checkOut);
  if (nightCount < 1 || nightCount > MAX_STAY_NIGHTS) {
    throw new ProblemException(
      "invalid_stay_dates",
      `checkOut must be 1 to ${MAX_STAY_NIGHTS} nights after checkIn, received ${nightCount}`,
    );
  }

  const daysAhead = countDaysBetween(toIstanbulDate(now), checkIn);
  if (daysAhead < 0 || daysAhead > MAX_CHECK_IN_DAYS_AHEAD) {
    throw new ProblemException(
      "invalid_stay_dates",
      `checkIn must be 0 to ${MAX_CHECK_IN_DAYS_AHEAD} days from today, received ${daysAhead}`,
    );
  }
}
