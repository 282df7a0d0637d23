import type { BookingChangeRequest, StaffBooking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/useFormatters";
import { useBookingFormatters } from "../useBookingFormatters";
import classes from "./ChangeComparison.module.css";

interface ChangeComparisonProps {
  booking: StaffBooking;
  request: BookingChangeRequest;
}

/** The fields that `request` changes, before and after. */
export function ChangeComparison({ booking, request }: ChangeComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { formatDateRange, formatDates, formatParty } = useBookingFormatters();
  const changedRows = [
    { label: t("bookings.fields.room"), before: booking.title, after: request.title },
    {
      label: t("bookings.fields.dates"),
      before: formatDates(booking),
      after: formatDateRange(request.checkIn, request.checkOut),
    },
    {
      label: t("bookings.fields.nights"),
      before: booking.nights.length,
      after: request.nights.length,
    },
    {
      label: t("bookings.fields.party"),
      before: formatParty(booking),
      after: formatParty(request),
    },
    {
      label: t("bookings.fields.total"),
      before: booking.totalPrice && formatPrice(booking.totalPrice),
      after: formatPrice(request.totalPrice),
    },
  ].filter(({ before, after }) => before !== after);

  return (
    <table className={classes.table} aria-label={t("bookings.changeRequested")}>
      <thead>
        <tr>
          <td className={classes.corner} />
          <th scope="col">{t("bookings.requests.before")}</th>
          <th scope="col" className={classes.after}>
            {t("bookings.requests.after")}
          </th>
        </tr>
      </thead>
      <tbody>
        {changedRows.map(({ label, before, after }) => (
          <tr key={label}>
            <th scope="row">{label}</th>
            <td>{before}</td>
            <td className={classes.after}>{after}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
