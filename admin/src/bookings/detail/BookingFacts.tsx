import { Group, Stack } from "@mantine/core";
import type { StaffBooking } from "@meltem/api-client";
import { CircleX, Wallet } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/useFormatters";
import { FactRow } from "./FactRow";
import { VisitFacts } from "./VisitFacts";

export function BookingFacts({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatShortDate } = useFormatters();
  const { statusReason, totalPrice, nights, priceNote } = booking;
  return (
    <Stack gap="sm">
      {statusReason && (
        <FactRow icon={CircleX} color="red" label={t("bookings.fields.reason")}>
          {statusReason}
        </FactRow>
      )}
      <VisitFacts booking={booking} venueName={booking.venueName} />
      {priceNote && (
        <FactRow icon={Wallet} label={t("bookings.fields.price")}>
          {priceNote}
        </FactRow>
      )}
      {totalPrice && (
        <FactRow icon={Wallet} label={t("bookings.fields.total")}>
          <Group justify="space-between">
            <span>{t("bookings.nightCount", { count: nights.length })}</span>
            {formatPrice(totalPrice)}
          </Group>
          {nights.map(({ date, rate }) => (
            <Group key={date} justify="space-between" c="dimmed" fz="xs" fw={400}>
              <span>{formatShortDate(date)}</span>
              {formatPrice(rate)}
            </Group>
          ))}
        </FactRow>
      )}
    </Stack>
  );
}
