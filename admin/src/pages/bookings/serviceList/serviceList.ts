import type { BookingStatus, StaffBooking, StaffBookingPage } from "@meltem/api-client";

/** About 200 printed pages. */
export const MAX_ROW_COUNT = 5000;

const EXPECTED_STATUSES: BookingStatus[] = ["pending", "confirmed", "completed"];

/** One venue's bookings on one date. */
export interface ServiceGroup {
  key: string;
  date: string;
  venueName: string;
  guestCount: number;
  bookings: StaffBooking[];
}

/** Follows the cursor to the last page. Returns null if there are more than `MAX_ROW_COUNT` rows. */
export async function loadAllBookings(
  loadPage: (cursor: string | undefined) => Promise<StaffBookingPage>,
): Promise<StaffBooking[] | null> {
  const bookings: StaffBooking[] = [];
  let cursor: string | undefined;
  while (bookings.length < MAX_ROW_COUNT) {
    const { items, nextCursor } = await loadPage(cursor);
    bookings.push(...items);
    if (!nextCursor) return bookings;
    cursor = nextCursor;
  }
  return null;
}

export function isGuestExpected({ status }: StaffBooking): boolean {
  return EXPECTED_STATUSES.includes(status);
}

/** Sorts the groups by date, then venue name, and keeps the order of `bookings` within each. */
export function groupBookings(bookings: StaffBooking[]): ServiceGroup[] {
  const groups = new Map<string, ServiceGroup>();
  for (const booking of bookings) {
    const { serviceDate: date, venueId, venueName } = booking;
    const key = `${date} ${venueId}`;
    const group = groups.get(key) ?? { key, date, venueName, guestCount: 0, bookings: [] };
    group.bookings.push(booking);
    group.guestCount += booking.guests;
    groups.set(key, group);
  }
  return [...groups.values()].sort(
    (left, right) =>
      left.date.localeCompare(right.date) || left.venueName.localeCompare(right.venueName, "tr"),
  );
}
