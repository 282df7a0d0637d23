import type { CheckInBooking } from "@meltem/api-client";
import { CalendarDays, MessageSquareText, Users } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BOOKING_KIND_STYLES } from "@/components/bookingKindStyles";
import { useBookingFormatters } from "../useBookingFormatters";
import { FactRow } from "./FactRow";

interface VisitFactsProps {
  booking: CheckInBooking;
  venueName: string | null;
}

/** The facts that door staff may see too. */
export function VisitFacts({ booking, venueName }: VisitFactsProps): ReactElement {
  const { t } = useTranslation();
  const { formatParty, formatSchedule } = useBookingFormatters();
  const { kind, title, note } = booking;
  return (
    <>
      <FactRow {...BOOKING_KIND_STYLES[kind]} label={t(`bookings.kinds.${kind}`)}>
        {venueName && venueName !== title ? `${title} · ${venueName}` : title}
      </FactRow>
      <FactRow icon={CalendarDays} label={t("bookings.fields.when")}>
        {formatSchedule(booking)}
      </FactRow>
      <FactRow icon={Users} label={t("bookings.fields.party")}>
        {formatParty(booking)}
      </FactRow>
      {note && (
        <FactRow icon={MessageSquareText} color="yellow" label={t("bookings.fields.note")}>
          {note}
        </FactRow>
      )}
    </>
  );
}
