import type { BookingStatus } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/ui/components/Badge";
import type { Tone } from "@/ui/tokens";

const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending: "warning",
  confirmed: "success",
  declined: "danger",
  cancelled: "danger",
  completed: "neutral",
  no_show: "neutral",
};

export function BookingStatusBadge({ status }: { status: BookingStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`bookings.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
