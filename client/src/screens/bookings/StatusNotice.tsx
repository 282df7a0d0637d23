import type { Booking } from "@meltem/api-client";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";
import { Notice } from "@/ui/components/Notice";

/** Explains a status that the visitor did not choose. */
export function StatusNotice({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();

  return match(booking)
    .with({ status: "pending" }, () => (
      <Notice
        tone="warning"
        icon={Hourglass}
        title={t("bookings.notices.pendingTitle")}
        message={t("bookings.notices.pendingMessage")}
      />
    ))
    .with({ status: "confirmed", statusReason: P.string }, ({ statusReason }) => (
      <Notice
        tone="warning"
        title={t("bookings.notices.changeDeclinedTitle")}
        message={statusReason}
      />
    ))
    .with({ status: "declined" }, ({ statusReason }) => (
      <Notice
        tone="danger"
        title={t("bookings.notices.declinedTitle")}
        message={statusReason ?? t("bookings.notices.unanswered")}
      />
    ))
    .with({ status: "cancelled", cancelledByStaff: true }, ({ statusReason }) => (
      <Notice
        tone="danger"
        title={t("bookings.notices.cancelledTitle")}
        message={statusReason ?? t("bookings.notices.cancelledWithoutReason")}
      />
    ))
    .with({ status: "no_show" }, () => (
      <Notice tone="warning" message={t("bookings.notices.noShow")} />
    ))
    .otherwise(() => null);
}
