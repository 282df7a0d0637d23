import {
  type Booking,
  getBooking,
  listBookings,
  type UpdateBookingRequest,
  updateBooking,
  withdrawChangeRequest,
} from "@meltem/api-client";
import {
  skipToken,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { isRetryableError } from "@/services/ApiError";
import { showToast } from "@/ui/showToast";
import { mergePastPages, useBookingCache } from "./bookingCache";

const PAST_PAGE_SIZE = 20;
const HOTEL_ANSWER_POLL_INTERVAL_MS = 30_000;

/** Soonest first. A cached list may hold bookings that have since ended: see `isUpcoming`. */
export function useUpcomingBookingsQuery(): UseQueryResult<Booking[]> {
  const { enabled, getQueryKey, storeDetails } = useBookingCache();

  return useQuery({
    enabled,
    queryKey: getQueryKey("upcoming"),
    // Signing out aborts the signal, so a late response is not stored.
    queryFn: async ({ signal }) => {
      const { data } = await listBookings({ query: { scope: "upcoming" }, signal });
      storeDetails(data);
      return data;
    },
  });
}

export function usePastBookingsQuery(): UseInfiniteQueryResult<Booking[]> {
  const { enabled, getQueryKey, storeDetails } = useBookingCache();

  return useInfiniteQuery({
    enabled,
    queryKey: getQueryKey("past"),
    queryFn: async ({ pageParam, signal }) => {
      const cursor = pageParam || undefined;
      const query = { scope: "past", limit: PAST_PAGE_SIZE, cursor } as const;
      const { data } = await listBookings({ query, signal });
      storeDetails(data);
      return data;
    },
    initialPageParam: "",
    getNextPageParam: page => (page.length < PAST_PAGE_SIZE ? undefined : page.at(-1)?.id),
    select: mergePastPages,
  });
}

/** Stays pending while signed out, and without a `bookingId`. */
export function useBookingQuery(bookingId: string | undefined): UseQueryResult<Booking> {
  const { enabled, getQueryKey, storeBooking } = useBookingCache();

  async function fetchBooking(id: string, signal: AbortSignal): Promise<Booking> {
    const { data } = await getBooking({ path: { id }, signal });
    storeBooking(data);
    return data;
  }

  return useQuery({
    enabled,
    queryKey: getQueryKey("detail", bookingId),
    queryFn: bookingId ? ({ signal }) => fetchBooking(bookingId, signal) : skipToken,
    refetchInterval: ({ state: { data } }) =>
      data?.status === "pending" || data?.changeRequest ? HOTEL_ANSWER_POLL_INTERVAL_MS : false,
  });
}

interface BookingWrite<Variables, Result> {
  sendRequest(variables: Variables): Promise<Result>;
  /** The bookings that the request created or changed. */
  getBookings(result: Result): Booking[];
}

/** The base of every request that creates or changes bookings. */
export function useBookingMutation<Variables, Result>({
  sendRequest,
  getBookings,
}: BookingWrite<Variables, Result>): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const { getQueryKey, storeBooking } = useBookingCache();

  return useMutation({
    mutationKey: getQueryKey(),
    mutationFn: sendRequest,
    onSuccess: result => {
      for (const booking of getBookings(result)) storeBooking(booking);
      notificationAsync(NotificationFeedbackType.Success);
    },
    onSettled: (_result, error) => {
      // The plan and the inbox follow bookings, and a request that timed out may have succeeded.
      queryClient.invalidateQueries({ queryKey: ["user"] });
      // The choices stay as they are while the visitor can still retry their selection.
      if (!error || !isRetryableError(error)) queryClient.invalidateQueries({ queryKey: ["live"] });
    },
  });
}

/** Cancels a booking or edits its note. `BookingFooter` sends any other change. */
export function useUpdateBookingMutation(
  id: string,
): UseMutationResult<Booking, Error, UpdateBookingRequest> {
  return useBookingMutation({
    sendRequest: async body => (await updateBooking({ path: { id }, body })).data,
    getBookings: booking => [booking],
  });
}

export function useWithdrawChangeRequestMutation(
  id: string,
): UseMutationResult<Booking, Error, void> {
  return useBookingMutation({
    sendRequest: async () => (await withdrawChangeRequest({ path: { id } })).data,
    getBookings: booking => [booking],
  });
}

/** Stops at the first failure. Each result is cached at once, so a retry sends only the rest. */
export function useCancelBookingsMutation(): UseMutationResult<void, Error, Booking[]> {
  const { t } = useTranslation();
  const { storeBooking } = useBookingCache();

  async function cancelBookings(bookings: Booking[]): Promise<void> {
    for (const { id } of bookings) {
      const { data } = await updateBooking({ path: { id }, body: { status: "cancelled" } });
      storeBooking(data);
    }
    showToast({ message: t("account.cancellation.done", { count: bookings.length }) });
  }

  return useBookingMutation({ sendRequest: cancelBookings, getBookings: () => [] });
}
