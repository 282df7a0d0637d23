import type { Booking } from "@meltem/api-client";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasDeadlinePassed } from "@/domain/bookings/bookingRules";
import { formatPhoneNumber } from "@/domain/phone";
import { useBookingFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";
import { Notice } from "@/ui/components/Notice";

export function ChangeDeadlineNotice({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { formatDeadline } = useBookingFormatters();
  const now = useNow();

  if (hasDeadlinePassed(booking.modifiableUntil, now)) {
    const phone = formatPhoneNumber(booking.venuePhone);
    return <Notice icon={Phone} message={t("bookings.deadline.callVenue", { phone })} />;
  }
  return <Notice message={formatDeadline(booking.modifiableUntil, now)} />;
}
