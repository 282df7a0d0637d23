import type { Booking } from "@meltem/api-client";
import { type InfiniteData, type QueryKey, useQueryClient } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { compareStartTimes, isUpcoming } from "@/domain/bookings/bookingRules";
import { sessionAtom } from "@/state/session";
import { useUserQueryScope } from "./useUserQueryScope";

interface BookingCache {
  /** False while signed out. */
  enabled: boolean;
  getQueryKey(...keyParts: unknown[]): QueryKey;
  /** Caches each booking under its own id, so that its ticket opens offline. */
  storeDetails(bookings: Booking[]): void;
  /** Caches a booking under its id, and moves it to the list in which it now belongs. */
  storeBooking(booking: Booking): void;
}

/** Keeps the two lists and the details of the visitor's bookings in agreement. */
export function useBookingCache(): BookingCache {
  const queryClient = useQueryClient();
  const store = useStore();
  const session = useAtomValue(sessionAtom);
  const { queryKey, enabled } = useUserQueryScope("bookings");

  function getQueryKey(...keyParts: unknown[]): QueryKey {
    return [...queryKey, ...keyParts];
  }

  function storeDetails(bookings: Booking[]): void {
    for (const booking of bookings) {
      queryClient.setQueryData(getQueryKey("detail", booking.id), booking);
    }
  }

  function addToUpcoming(booking: Booking): void {
    queryClient.setQueryData<Booking[]>(getQueryKey("upcoming"), (bookings = []) =>
      [...omitBooking(bookings, booking.id), booking].sort(compareStartTimes),
    );
  }

  function moveToPast(booking: Booking): void {
    queryClient.setQueryData<Booking[]>(
      getQueryKey("upcoming"),
      bookings => bookings && omitBooking(bookings, booking.id),
    );
    // A page's last booking is the cursor of the next page, so pages only grow at the front.
    queryClient.setQueryData<InfiniteData<Booking[]>>(getQueryKey("past"), data => {
      if (!data) return undefined;
      const [firstPage = [], ...laterPages] = data.pages;
      return { ...data, pages: [[booking, ...firstPage], ...laterPages] };
    });
  }

  function storeBooking(booking: Booking): void {
    // A response that arrives after sign-out must not put the booking back on the phone.
    if (store.get(sessionAtom) !== session) return;

    storeDetails([booking]);
    if (isUpcoming(booking, new Date())) {
      addToUpcoming(booking);
    } else {
      moveToPast(booking);
    }
  }

  return { enabled, getQueryKey, storeDetails, storeBooking };
}

/** Latest first. Of two copies of a booking, the first is the more recent and is kept. */
export function mergePastPages({ pages }: InfiniteData<Booking[]>): Booking[] {
  const bookingsById = new Map<string, Booking>();
  for (const booking of pages.flat()) {
    if (!bookingsById.has(booking.id)) bookingsById.set(booking.id, booking);
  }
  return [...bookingsById.values()].sort((first, second) => compareStartTimes(second, first));
}

function omitBooking(bookings: Booking[], bookingId: string): Booking[] {
  return bookings.filter(({ id }) => id !== bookingId);
}
