import type { StaffBooking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { formatPhoneNumber } from "@/domain/phone";

const NO_BREAK_SPACE = "\u00A0";

/** Says whether the server notifies the guest of a change, which needs an account. */
export function NotificationNotice({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  if (booking.userId) return <Notice tone="info">{t("bookings.notification.automatic")}</Notice>;
  return (
    <Notice tone="warning">
      {booking.guestPhone
        ? t("bookings.notification.byPhone", {
            phone: formatPhoneNumber(booking.guestPhone).replaceAll(" ", NO_BREAK_SPACE),
          })
        : t("bookings.notification.none")}
    </Notice>
  );
}
