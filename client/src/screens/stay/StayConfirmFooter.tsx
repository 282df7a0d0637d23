import type { Booking, StayBookingRequest } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BookingFooter } from "@/components/booking/BookingFooter";
import { getStayChangeKind } from "@/domain/stay/stayRules";
import { countNights } from "@/domain/time";
import { useFormatters } from "@/hooks/formatters";
import { getErrorCode } from "@/services/ApiError";

type StayConfirmFooterProps = {
  /** Null while the room is not known to be free. */
  request: StayBookingRequest | null;
  /** The stay that is being changed. */
  booking: Booking | undefined;
};

export function StayConfirmFooter({ request, booking }: StayConfirmFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [rejectedTotal, setRejectedTotal] = useState<string>();
  const previousTotal = booking?.totalPrice ?? rejectedTotal;
  const changeKind = booking && request ? getStayChangeKind(booking, request) : undefined;

  // A refusal refetches the availability, which gives `request` the new total.
  function handleError(error: Error): void {
    const isPriceChanged = getErrorCode(error) === "price_changed";
    setRejectedTotal(isPriceChanged ? request?.expectedTotalPrice : undefined);
  }

  function describeTotal({ expectedTotalPrice, checkIn, checkOut }: StayBookingRequest): string {
    if (previousTotal && previousTotal !== expectedTotalPrice) {
      return t("stay.confirm.previousTotal", { price: formatPrice(previousTotal) });
    }
    return t("stay.totalFor", { count: countNights(checkIn, checkOut) });
  }

  return (
    <BookingFooter
      request={changeKind === "none" ? null : request}
      bookingId={booking?.id}
      label={changeKind === "request" ? t("stay.confirm.requestChange") : undefined}
      hint={changeKind === "none" ? t("stay.confirm.unchanged") : undefined}
      summary={
        request
          ? { title: formatPrice(request.expectedTotalPrice), subtitle: describeTotal(request) }
          : undefined
      }
      onError={handleError}
    />
  );
}
