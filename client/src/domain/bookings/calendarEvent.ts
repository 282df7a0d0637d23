import type { Booking } from "@meltem/api-client";
import type { TFunction } from "i18next";
import { getBookingSummary } from "./bookingSummary";

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes: string;
}

/** Omits the visitor's note to the venue, since calendars are often shared. */
export function createCalendarEvent(
  booking: Booking,
  destinationAddress: string | null | undefined,
  t: TFunction,
): CalendarEvent {
  const { title, arrival, url } = getBookingSummary(booking, t);
  const locationParts = [booking.venueName, booking.venueLocationName, destinationAddress];

  return {
    title,
    startDate: new Date(booking.boardingAt ?? booking.startAt),
    endDate: new Date(booking.endAt),
    timeZone: "Europe/Istanbul",
    location: locationParts.filter(Boolean).join(", "),
    notes: [arrival, t("bookings.ticket.code", { code: booking.code }), url].join("\n"),
  };
}
