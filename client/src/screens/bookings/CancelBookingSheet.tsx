import type { Booking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MutationNotice } from "@/components/MutationNotice";
import { useUpdateBookingMutation } from "@/hooks/bookings";
import { useBookingFormatters } from "@/hooks/formatters";
import { useIsOffline } from "@/hooks/useIsOffline";
import { getErrorCode } from "@/services/ApiError";
import { ConfirmSheet } from "@/ui/components/ConfirmSheet";
import { showToast } from "@/ui/showToast";

type CancelBookingSheetProps = {
  booking: Booking;
  onClose(): void;
  /** The server's clock decides, and the phone's may be behind it. */
  onDeadlinePassed(): void;
};

export function CancelBookingSheet({
  booking,
  onClose,
  onDeadlinePassed,
}: CancelBookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatSchedule } = useBookingFormatters();
  const isOffline = useIsOffline();
  const mutation = useUpdateBookingMutation(booking.id);

  // A cancellation unmounts this sheet, and the callbacks of `mutate` would then not run.
  async function cancelBooking(): Promise<void> {
    try {
      await mutation.mutateAsync({ status: "cancelled" });
      showToast({ message: t("bookings.cancel.done") });
    } catch (error) {
      if (getErrorCode(error) === "change_deadline_passed") onDeadlinePassed();
    }
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t("bookings.cancel.title")}
      message={t("bookings.cancel.message", {
        title: booking.title,
        schedule: formatSchedule(booking),
      })}
      confirmLabel={t("bookings.cancel.confirm")}
      cancelLabel={t("bookings.cancel.keep")}
      closeLabel={t("common.close")}
      loading={mutation.isPending}
      disabled={isOffline}
      onConfirm={cancelBooking}
      onClose={onClose}
    >
      <MutationNotice error={mutation.error} onRetry={cancelBooking} />
    </ConfirmSheet>
  );
}
