import { Button, Group } from "@mantine/core";
import { acceptChangeRequest, confirmBooking, type StaffBooking } from "@meltem/api-client";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showSuccessToast } from "@/core/toasts";
import { useBookingFormatters } from "../useBookingFormatters";
import { ignoreRepeatedClicks } from "./ignoreRepeatedClicks";
import type { ReasonAction } from "./ReasonDialog";

const BOOKING_ANSWERS = {
  accept: "confirm",
  decline: "decline",
  sendAcceptance: confirmBooking,
} as const;
const CHANGE_ANSWERS = {
  accept: "acceptChange",
  decline: "declineChange",
  sendAcceptance: acceptChangeRequest,
} as const;

interface RequestButtonsProps {
  /** A pending room, or a stay with a change request. */
  booking: StaffBooking;
  onDecline: (action: ReasonAction) => void;
}

export function RequestButtons({ booking, onDecline }: RequestButtonsProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const name = useBookingFormatters().formatGuestName(booking);
  const { accept, decline, sendAcceptance } = booking.changeRequest
    ? CHANGE_ANSWERS
    : BOOKING_ANSWERS;
  const acceptance = useMutation({
    mutationFn: () =>
      sendAcceptance({ path: { id: booking.id }, body: { version: booking.version } }),
    onSuccess: () => showSuccessToast(t(`bookings.${accept}.success`, { name })),
    // Also after a refusal, which usually means that the booking on screen is out of date.
    onSettled: () => queryClient.invalidateQueries({}, { cancelRefetch: false }),
  });

  return (
    <Group gap="xs" justify="flex-end" ml="auto" role="group" aria-label={name}>
      <Button variant="default" disabled={acceptance.isPending} onClick={() => onDecline(decline)}>
        {t("bookings.decline.action")}
      </Button>
      <Button loading={acceptance.isPending} onClick={ignoreRepeatedClicks(acceptance.mutate)}>
        {t(`bookings.${accept}.action`)}
      </Button>
    </Group>
  );
}
