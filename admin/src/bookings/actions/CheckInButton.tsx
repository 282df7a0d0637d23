import { Button, type ButtonProps } from "@mantine/core";
import { checkInBooking, type StaffBooking } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showSuccessToast, showWarningToast } from "@/core/toasts";
import { useFormatters } from "@/hooks/useFormatters";
import { useBookingFormatters } from "../useBookingFormatters";
import { describeOutcome } from "./describeOutcome";
import { ignoreRepeatedClicks } from "./ignoreRepeatedClicks";

interface CheckInButtonProps {
  booking: StaffBooking;
  variant?: ButtonProps["variant"];
}

/** Checks in a guest who was found by name, without their code. */
export function CheckInButton({ booking, variant }: CheckInButtonProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const name = useBookingFormatters().formatGuestName(booking);
  const checkIn = useMutation({
    mutationFn: () => checkInBooking({ body: { code: booking.code } }),
    onSuccess: ({ data: result }) => {
      if (result.outcome === "valid") showSuccessToast(t("checkIn.success", { name }));
      else showWarningToast(describeOutcome(result, t, formatters));
    },
  });
  return (
    <Button
      variant={variant}
      aria-label={`${t("checkIn.action")}: ${name}`}
      loading={checkIn.isPending}
      onClick={ignoreRepeatedClicks(checkIn.mutate)}
    >
      {t("checkIn.action")}
    </Button>
  );
}
