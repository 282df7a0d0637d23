import { Group, Text } from "@mantine/core";
import type { StaffBooking } from "@meltem/api-client";
import { Square, SquareCheck } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBookingFormatters } from "@/bookings/useBookingFormatters";
import { formatPhoneNumber } from "@/domain/phone";
import { useFormatters } from "@/hooks/useFormatters";
import classes from "./ServiceList.module.css";
import type { ServiceGroup } from "./serviceList";

const COLUMNS = [
  { name: "time", width: "10%" },
  { name: "guest", width: "21%" },
  { name: "party", width: "16%" },
  { name: "booking", width: "16%" },
  { name: "code", width: "13%" },
  { name: "note", width: "17%" },
  { name: "arrived", width: "7%" },
] as const;

export function ServiceTable({ group }: { group: ServiceGroup }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const title = `${group.venueName} · ${formatLongDate(group.date)}`;
  return (
    <table className={classes.table} aria-label={title}>
      <colgroup>
        {COLUMNS.map(({ name, width }) => (
          <col key={name} style={{ width }} />
        ))}
      </colgroup>
      {/* The title is in the head, which the browser repeats on each printed page. */}
      <thead>
        <tr>
          <td colSpan={COLUMNS.length} className={classes.title}>
            <Group justify="space-between" gap={4}>
              <Text fw={600}>{title}</Text>
              {t("bookings.bookingCount", { count: group.bookings.length })} ·{" "}
              {t("bookings.guestCount", { count: group.guestCount })}
            </Group>
          </td>
        </tr>
        <tr className={classes.columnNames}>
          {COLUMNS.map(({ name }) => (
            <th key={name} scope="col">
              {t(`bookings.fields.${name}`)}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {group.bookings.map(booking => (
          <ServiceRow key={booking.id} booking={booking} />
        ))}
      </tbody>
    </table>
  );
}

function ServiceRow({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const { formatGuestName, formatParty, formatStartTime, formatTitle } = useBookingFormatters();
  const { guestPhone, nights, status } = booking;
  return (
    <tr>
      <td>
        <b>{formatStartTime(booking)}</b>
      </td>
      <td>
        <b>{formatGuestName(booking)}</b>
        {guestPhone && <div>{formatPhoneNumber(guestPhone)}</div>}
      </td>
      <td>{formatParty(booking)}</td>
      <td>
        {formatTitle(booking)}
        {nights.length > 0 && <div>{t("bookings.nightCount", { count: nights.length })}</div>}
      </td>
      <td>
        <div>{booking.code}</div>
        {status !== "confirmed" && <b>{t(`bookings.statuses.${status}`)}</b>}
      </td>
      <td>{booking.note}</td>
      <td>
        {booking.checkedInAt ? (
          <SquareCheck size={18} role="img" aria-label={t("bookings.checkedIn")} />
        ) : (
          <Square size={18} />
        )}
      </td>
    </tr>
  );
}
