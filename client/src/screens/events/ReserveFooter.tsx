import type { BookingLimits, Event } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import { BookingFooter } from "@/components/booking/BookingFooter";
import { getChangeDeadline, hasDeadlinePassed } from "@/domain/bookings/bookingRules";
import { formatAgeRange } from "@/domain/events/eventLabels";
import {
  countGuests,
  createSessionRequest,
  findSelectionProblem,
  type Party,
} from "@/domain/events/party";
import { joinFacts } from "@/domain/joinFacts";
import { useBookingFormatters, useFormatters } from "@/hooks/formatters";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useNow } from "@/hooks/useNow";
import type { SessionSelection } from "./useSessionSelection";

type ReserveFooterProps = {
  event: Event;
  limits: BookingLimits;
  selection: SessionSelection;
  party: Party;
  note: string;
  bookingId: string | undefined;
  onChooseAges(): void;
};

/** Above the button is the selection, or the reason why it cannot be booked. */
export function ReserveFooter({
  event,
  limits,
  selection: { session, sessions },
  party,
  note,
  bookingId,
  onChooseAges,
}: ReserveFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatParty } = useBookingFormatters();
  const isOffline = useIsOffline();
  const now = useNow();
  const guests = countGuests(party);
  const problem = findSelectionProblem(event, session, party);
  const startLabel = session && formatDateTime(session.startsAt);

  // The deadline notice may be scrolled out of view, so a final booking is flagged here too.
  function formatSelection(): string {
    const summary = joinFacts(
      startLabel,
      formatParty({ guests, children: party.childAges.length }),
    );
    const isFinal =
      session && hasDeadlinePassed(getChangeDeadline(event.kind, session.startsAt, limits), now);
    return isFinal ? `${summary}\n${t("events.finalBooking")}` : summary;
  }

  const hint = match(problem)
    .with(undefined, formatSelection)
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
      missingInputAction={
        problem === "missingAge"
          ? { label: t("events.party.chooseAges"), onPress: onChooseAges }
          : undefined
      }
      hint={isOffline ? undefined : hint}
    />
  );
}
