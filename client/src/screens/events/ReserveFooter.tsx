import type { Event } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import { BookingFooter } from "@/components/booking/BookingFooter";
import { formatAgeRange } from "@/domain/events/eventLabels";
import {
  countGuests,
  createSessionRequest,
  findSelectionProblem,
  type Party,
} from "@/domain/events/party";
import { joinFacts } from "@/domain/joinFacts";
import { useBookingFormatters } from "@/hooks/useBookingFormatters";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsOffline } from "@/hooks/useIsOffline";
import type { SessionSelection } from "./useSessionSelection";

type ReserveFooterProps = {
  event: Event;
  selection: SessionSelection;
  party: Party;
  note: string;
  bookingId: string | undefined;
};

/** Above the button is the selection, or the reason why it cannot be booked. */
export function ReserveFooter({
  event,
  selection: { session, sessions },
  party,
  note,
  bookingId,
}: ReserveFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatParty } = useBookingFormatters();
  const isOffline = useIsOffline();
  const guests = countGuests(party);
  const problem = findSelectionProblem(event, session, party);
  const startLabel = session && formatDateTime(session.startsAt);

  const hint = match(problem)
    .with(undefined, () =>
      joinFacts(startLabel, formatParty({ guests, children: party.childAges.length })),
    )
    .with("noSession", () =>
      t(sessions?.length === 0 ? "events.problems.notScheduled" : "events.problems.noSession"),
    )
    .with("soldOut", () => startLabel)
    .with("insufficientCapacity", () =>
      t("events.problems.insufficientCapacity", { count: session?.remainingCapacity ?? 0 }),
    )
    .with("ageOutOfRange", () =>
      t("events.problems.ageOutOfRange", { range: formatAgeRange(event, t) }),
    )
    .with("missingAge", () => t("events.problems.missingAge"))
    .exhaustive();

  function getLabel(): string {
    if (problem === "soldOut") return t("events.soldOut");
    return bookingId ? t("bookings.saveChanges") : t("events.reserveCount", { count: guests });
  }

  return (
    <BookingFooter
      request={session && !problem ? createSessionRequest(event, session, party, note) : null}
      bookingId={bookingId}
      label={getLabel()}
      hint={isOffline ? undefined : hint}
    />
  );
}
