import type { Booking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { ShareButton } from "@/components/ShareButton";
import { isUpcoming } from "@/domain/bookings/bookingRules";
import { joinFacts } from "@/domain/joinFacts";
import { useBookingFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";

/** For companions: it links to the public page and omits the code, which would admit anyone. */
export function ShareBookingButton({ booking }: { booking: Booking }): ReactElement | null {
  const { formatOvernight, formatParty, formatSchedule } = useBookingFormatters();
  const { title, serviceDate, startAt, eventId, venueId } = booking;
  if (!isUpcoming(booking, useNow())) return null;

  const overnight = formatOvernight(serviceDate, startAt);
  return (
    <ShareButton
      message={joinFacts(title, formatSchedule(booking), overnight, formatParty(booking))}
      path={eventId ? `events/${eventId}` : `venues/${venueId}`}
    />
  );
}
