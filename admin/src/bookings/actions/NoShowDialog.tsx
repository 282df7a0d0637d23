import { Stack } from "@mantine/core";
import { markBookingNoShow, type StaffBooking } from "@meltem/api-client";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { showSuccessToast } from "@/core/toasts";
import { BookingSummary } from "./BookingSummary";

interface NoShowDialogProps {
  booking: StaffBooking;
  onClose: () => void;
}

export function NoShowDialog({ booking, onClose }: NoShowDialogProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { id, version } = booking;
  const noShow = useMutation({
    mutationFn: () => markBookingNoShow({ path: { id }, body: { version } }),
    onSuccess: () => {
      showSuccessToast(t("bookings.markNoShow.success"));
      onClose();
    },
    // The guest may have just been checked in elsewhere.
    onError: () => queryClient.invalidateQueries(),
  });

  return (
    <ConfirmDialog
      title={t("bookings.markNoShow.title")}
      confirmLabel={t("bookings.markNoShow.submit")}
      isDestructive
      isPending={noShow.isPending}
      onConfirm={() => noShow.mutate()}
      onClose={onClose}
    >
      <Stack>
        <BookingSummary booking={booking} />
        {t("bookings.markNoShow.description")}
      </Stack>
    </ConfirmDialog>
  );
}
