import { Badge, type MantineColor } from "@mantine/core";
import type { BookingStatus, StaffBooking } from "@meltem/api-client";
import { Check } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const STATUS_COLORS: Record<BookingStatus, MantineColor> = {
  pending: "yellow",
  confirmed: "green",
  completed: "gray",
  declined: "red",
  cancelled: "red",
  no_show: "red",
};

export function BookingStatusBadge({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const { status, checkedInAt, changeRequest } = booking;
  if (changeRequest) return <Badge color="violet">{t("bookings.changeRequested")}</Badge>;
  if (status === "confirmed" && checkedInAt) {
    return <Badge leftSection={<Check size={14} />}>{t("bookings.checkedIn")}</Badge>;
  }
  return <Badge color={STATUS_COLORS[status]}>{t(`bookings.statuses.${status}`)}</Badge>;
}
