import { Badge, Text } from "@mantine/core";
import type { AffectedBooking, SessionCancellationPreview } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContactLinks } from "@/components/ContactLinks";
import { type Column, DataTable } from "@/components/DataTable";
import { Notice } from "@/components/Notice";

/** Lists first the guests without an account, whom the staff must phone. */
export function AffectedBookings({
  bookings,
  guestCount,
}: SessionCancellationPreview): ReactElement {
  const { t } = useTranslation();
  const phoneBookings = bookings.filter(booking => !booking.hasAccount);
  const appBookings = bookings.filter(booking => booking.hasAccount);
  const columns: Column<AffectedBooking>[] = [
    {
      header: t("sessions.cancel.guest"),
      renderCell: ({ guestName, guestPhone, code, guests }) => (
        <>
          <Text size="sm" fw={600}>
            {guestName ?? t("sessions.cancel.noName")}
          </Text>
          <Text size="xs" c="dimmed">
            {code} · {t("bookings.guestCount", { count: guests })}
          </Text>
          {guestPhone && <ContactLinks phone={guestPhone} email={null} />}
        </>
      ),
    },
    {
      header: t("sessions.cancel.notification"),
      renderCell: ({ hasAccount }) =>
        hasAccount ? (
          <Badge color="gray">{t("sessions.cancel.automatic")}</Badge>
        ) : (
          <Badge color="yellow">{t("sessions.cancel.manual")}</Badge>
        ),
    },
  ];
  return (
    <>
      <Notice
        tone="warning"
        title={t("sessions.cancel.affected", {
          count: bookings.length,
          guests: t("bookings.guestCount", { count: guestCount }),
        })}
      >
        {phoneBookings.length > 0
          ? t("sessions.cancel.phoneGuests", { count: phoneBookings.length })
          : t("sessions.cancel.allNotified")}{" "}
        {t("content.delete.irreversible")}
      </Notice>
      <DataTable
        label={t("sessions.cancel.list")}
        columns={columns}
        rows={[...phoneBookings, ...appBookings]}
      />
    </>
  );
}
