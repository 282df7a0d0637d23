import type { Booking } from "@meltem/api-client";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBookingQuery } from "@/hooks/bookings";
import { useIsSignedIn } from "@/hooks/session";
import { QueryState } from "../QueryState";
import { SignedOutPrompt } from "../SignedOutPrompt";

type BookingQueryStateProps = {
  bookingId: string;
  skeleton: ReactNode;
  children(booking: Booking): ReactNode;
};

/** `QueryState` for one booking. A guest who follows a link to it is asked to sign in. */
export function BookingQueryState({ bookingId, ...props }: BookingQueryStateProps): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useBookingQuery(bookingId);

  if (isSignedIn) return <QueryState query={query} {...props} />;
  return (
    <SignedOutPrompt
      reason="bookings"
      title={t("bookings.detail.signedOutTitle")}
      message={t("bookings.detail.signedOutMessage")}
    />
  );
}
