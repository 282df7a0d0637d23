import { type Booking, updateBooking } from "@meltem/api-client";
import type { UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showToast } from "@/ui/showToast";
import { useBookingCache } from "./bookingCache";
import { useBookingMutation } from "./bookings";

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
