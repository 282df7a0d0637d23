import type { BookingKind } from "@meltem/api-client";

export function getDayBookingsPath(venueId: string, kind: BookingKind, date: string): string {
  return `/bookings?${new URLSearchParams({ venueId, kind, startDate: date, endDate: date })}`;
}

export function getRoomsPath(venueId: string): string {
  return `/rooms?venueId=${venueId}`;
}

export function getRoomTypesPath(venueId: string): string {
  return `/rooms/${venueId}/types`;
}

export function getTablesPath(venueId: string): string {
  return `/tables?venueId=${venueId}`;
}

export function getSessionsPath(eventId: string): string {
  return `/sessions?eventId=${eventId}`;
}
