import {
  listRoomAvailability,
  listStaffBookingRoomAvailability,
  listStaffEventSessions,
  listStaffTableSlots,
  type StaffBooking,
} from "@meltem/api-client";
import { skipToken, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { addDays } from "@/domain/time";
import {
  type BookingOption,
  toRoomOptions,
  toSessionOptions,
  toTableOptions,
} from "./bookingOptions";
import type { Selection } from "./selection";

const SESSION_SEARCH_DAYS = 365;

/** What can be booked for `selection`. The capacity that `booking` holds counts as free. */
export function useBookingOptions(
  selection: Selection,
  booking?: StaffBooking,
): UseQueryResult<BookingOption[]> {
  const { offerId, date, checkOut, guests, children } = selection;
  return useQuery({
    queryKey: [
      "bookingOptions",
      { offerId, date, checkOut, guests, children },
      booking?.id,
      booking?.version,
    ],
    queryFn: offerId ? () => loadOptions(offerId, selection, booking) : skipToken,
    // Availability and prices from an earlier form must not be offered again.
    gcTime: 0,
  });
}

async function loadOptions(
  offerId: string,
  { kind, date, checkOut, guests, children }: Selection,
  booking: StaffBooking | undefined,
): Promise<BookingOption[]> {
  if (kind === "room") {
    const query = { checkIn: date, checkOut, adults: guests - children, children };
    const { data: rooms } = booking
      ? await listStaffBookingRoomAvailability({ path: { id: booking.id }, query })
      : await listRoomAvailability({ query: { ...query, venueId: offerId } });
    return toRoomOptions(rooms);
  }

  const search = { date, guests, booking, now: new Date() };
  if (kind === "table") {
    const { data: slots } = await listStaffTableSlots({ query: { venueId: offerId, date } });
    return toTableOptions(slots, search);
  }
  const { data: sessions } = await listStaffEventSessions({
    query: { eventId: offerId, startDate: date, endDate: addDays(date, SESSION_SEARCH_DAYS) },
  });
  return toSessionOptions(sessions, search);
}
