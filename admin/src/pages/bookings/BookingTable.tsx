import { Group, Text } from "@mantine/core";
import type { StaffBooking } from "@meltem/api-client";
import { MessageSquareText, Phone } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BookingKindIcon } from "@/bookings/BookingKindIcon";
import { BookingStatusBadge } from "@/bookings/BookingStatusBadge";
import { OpenBookingButton } from "@/bookings/OpenBookingButton";
import { useBookingFormatters } from "@/bookings/useBookingFormatters";
import { type Column, DataTable } from "@/components/DataTable";

export function BookingTable({ bookings }: { bookings: StaffBooking[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDates, formatParty, formatStartTime, formatTitle } = useBookingFormatters();
  const columns: Column<StaffBooking>[] = [
    {
      header: t("bookings.fields.guest"),
      width: "26%",
      renderCell: booking => <GuestCell booking={booking} />,
    },
    {
      header: t("bookings.fields.when"),
      width: "20%",
      renderCell: booking => (
        <CaptionedText
          text={formatDates(booking)}
          caption={
            booking.kind === "room"
              ? t("bookings.nightCount", { count: booking.nights.length })
              : formatStartTime(booking)
          }
        />
      ),
    },
    {
      header: t("bookings.fields.booking"),
      renderCell: booking => (
        <CaptionedText text={formatTitle(booking)} caption={booking.venueName} />
      ),
    },
    { header: t("bookings.fields.party"), width: "16%", renderCell: formatParty },
    {
      header: t("bookings.fields.status"),
      width: 150,
      renderCell: booking => <BookingStatusBadge booking={booking} />,
    },
  ];
  return <DataTable label={t("shell.sections.bookings")} columns={columns} rows={bookings} />;
}

function GuestCell({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  return (
    <Group gap="sm" wrap="nowrap">
      <BookingKindIcon kind={booking.kind} />
      <div>
        <OpenBookingButton booking={booking} />
        <Group gap={6} c="dimmed" fz="xs">
          {booking.code}
          {booking.source === "phone" && (
            <Phone size={13} role="img" aria-label={t("bookings.sources.phone")} />
          )}
          {booking.note && (
            <MessageSquareText size={13} role="img" aria-label={t("bookings.hasNote")} />
          )}
        </Group>
      </div>
    </Group>
  );
}

function CaptionedText({ text, caption }: { text: string; caption: string }): ReactElement {
  return (
    <>
      {text}
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
    </>
  );
}
