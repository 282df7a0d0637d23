import type { BookingKind } from "@meltem/api-client";

export function getDayBookingsPath(venueId: string, kind: BookingKind, date: string): string {
  return `/bookings?${new URLSearchParams({ venueId, kind, startDate: date, endDate: date })}`;
}
