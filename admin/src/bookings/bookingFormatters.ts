import type { StaffBooking } from "@meltem/api-client";
import type { TFunction } from "i18next";
import type { Formatters } from "@/domain/formatters";
import { getIstanbulDate, getIstanbulTime } from "@/domain/time";

type Schedule = Pick<StaffBooking, "kind" | "serviceDate" | "startAt" | "endAt">;
type Party = Pick<StaffBooking, "guests" | "children"> & { childAges?: number[] };

export interface BookingFormatters {
  formatGuestName(booking: Pick<StaffBooking, "guestName">): string;
  /** "2 adults, 1 child (age 5)" */
  formatParty(party: Party): string;
  /** "Sat 12 Jun", or "12 Jun 2028" outside the current year. */
  formatDay(date: string): string;
  /** "Sat 12 Jun – Mon 14 Jun" */
  formatDateRange(startDate: string, endDate: string): string;
  /** The service date, or the dates of a stay. */
  formatDates(booking: Schedule): string;
  /** "19:30", or "00:30 (after midnight)" if it is on the day after the service date. */
  formatStartTime(booking: Schedule): string;
  /** The dates of a stay, or else the date and start time. */
  formatSchedule(booking: Schedule): string;
  /** The room type, the meal or the event. */
  formatTitle(booking: Pick<StaffBooking, "title" | "meal">): string;
}

export function createBookingFormatters(
  t: TFunction,
  { formatDate, formatShortDate }: Formatters,
  today: string,
): BookingFormatters {
  function formatDay(date: string): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return isCurrentYear ? formatShortDate(date) : formatDate(date);
  }

  function formatDateRange(startDate: string, endDate: string): string {
    return `${formatDay(startDate)} – ${formatDay(endDate)}`;
  }

  function formatParty({ guests, children, childAges = [] }: Party): string {
    const counts: string[] = [];
    if (guests > children) counts.push(t("bookings.adultCount", { count: guests - children }));
    if (children > 0) counts.push(t("bookings.childCount", { count: children }));
    const party = counts.join(", ");
    if (childAges.length === 0) return party;
    return t("bookings.partyWithAges", { party, count: children, ages: childAges.join(", ") });
  }

  function formatStartTime({ startAt, serviceDate }: Schedule): string {
    const time = getIstanbulTime(startAt);
    return getIstanbulDate(startAt) === serviceDate ? time : t("bookings.afterMidnight", { time });
  }

  function formatDates({ kind, serviceDate, endAt }: Schedule): string {
    if (kind !== "room") return formatDay(serviceDate);
    return formatDateRange(serviceDate, getIstanbulDate(endAt));
  }

  function formatSchedule(booking: Schedule): string {
    const dates = formatDates(booking);
    return booking.kind === "room" ? dates : `${dates}, ${formatStartTime(booking)}`;
  }

  return {
    formatGuestName: ({ guestName }) => guestName ?? t("bookings.anonymousGuest"),
    formatParty,
    formatDay,
    formatDateRange,
    formatDates,
    formatSchedule,
    formatStartTime,
    formatTitle: ({ title, meal }) => (meal ? t(`catalogue.meals.${meal}`) : title),
  };
}
