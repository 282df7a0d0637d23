import type { CheckInResult } from "@meltem/api-client";
import type { TFunction } from "i18next";
import type { Formatters } from "@/domain/formatters";

/** Why the guest is or is not admitted, and what to do. */
export function describeOutcome(
  { outcome, booking, venueName }: CheckInResult,
  t: TFunction,
  { formatDateTime, formatLongDate }: Formatters,
): string {
  if (outcome === "wrong_venue") {
    return t("checkIn.outcomes.wrong_venue.description", { venueName });
  }
  if (outcome === "unknown" || !booking) return t("checkIn.outcomes.unknown.description");
  if (booking.status === "declined" || booking.status === "no_show") {
    return t(`checkIn.outcomes.cancelled.${booking.status}`);
  }
  return t(`checkIn.outcomes.${outcome}.description`, {
    guests: t("bookings.guestCount", { count: booking.guests }),
    date: formatLongDate(booking.serviceDate),
    time: booking.checkedInAt && formatDateTime(booking.checkedInAt),
  });
}
