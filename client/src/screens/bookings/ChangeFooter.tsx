import type { Booking } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { hasDeadlinePassed } from "@/domain/bookings/bookingRules";
import { useIsOffline } from "@/hooks/useIsOffline";
import { Button } from "@/ui/components/Button";
import { Footer } from "@/ui/components/Footer";
import { CallVenueSheet } from "./CallVenueSheet";
import { CancelBookingSheet } from "./CancelBookingSheet";
import { useOpenBookingForm } from "./useOpenBookingForm";

/** Cancel and Modify. After the deadline, both lead to the venue's phone number instead. */
export function ChangeFooter({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const openBookingForm = useOpenBookingForm(booking);
  const [openSheet, setOpenSheet] = useState<"cancel" | "call">();

  function runBeforeDeadline(action: () => void): void {
    if (hasDeadlinePassed(booking.modifiableUntil, new Date())) {
      setOpenSheet("call");
    } else {
      action();
    }
  }

  return (
    <>
      <Footer hint={isOffline ? t("bookings.detail.offlineHint") : undefined}>
        <Button
          variant="danger"
          label={t("bookings.detail.cancel")}
          disabled={isOffline}
          onPress={() => runBeforeDeadline(() => setOpenSheet("cancel"))}
        />
        <Button
          label={t("bookings.detail.modify")}
          disabled={isOffline}
          onPress={() => runBeforeDeadline(() => openBookingForm("modify"))}
        />
      </Footer>
      {openSheet === "cancel" && (
        <CancelBookingSheet
          booking={booking}
          onClose={() => setOpenSheet(undefined)}
          onDeadlinePassed={() => setOpenSheet("call")}
        />
      )}
      {openSheet === "call" && (
        <CallVenueSheet booking={booking} onClose={() => setOpenSheet(undefined)} />
      )}
    </>
  );
}
