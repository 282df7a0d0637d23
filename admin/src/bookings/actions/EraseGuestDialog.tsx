import { Stack } from "@mantine/core";
import { eraseBookingGuest, type StaffBooking } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Notice } from "@/components/Notice";
import { showSuccessToast } from "@/core/toasts";
import { BookingSummary } from "./BookingSummary";

interface EraseGuestDialogProps {
  booking: StaffBooking;
  onClose: () => void;
}

export function EraseGuestDialog({ booking, onClose }: EraseGuestDialogProps): ReactElement {
  const { t } = useTranslation();
  const erasure = useMutation({
    mutationFn: () => eraseBookingGuest({ path: { id: booking.id } }),
    onSuccess: () => {
      showSuccessToast(t("bookings.eraseGuest.success"));
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title={t("bookings.eraseGuest.title")}
      confirmLabel={t("bookings.eraseGuest.submit")}
      isDestructive
      isPending={erasure.isPending}
      onConfirm={() => erasure.mutate()}
      onClose={onClose}
    >
      <Stack>
        <BookingSummary booking={booking} />
        {t("bookings.eraseGuest.description")}
        <Notice tone="info">{t("bookings.eraseGuest.otherBookings")}</Notice>
      </Stack>
    </ConfirmDialog>
  );
}
