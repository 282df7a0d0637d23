import type { Booking, BookingLimits, Event, Venue } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DeadlineNotice } from "@/components/booking/DeadlineNotice";
import { NoteField } from "@/components/booking/NoteField";
import { DetailScreen } from "@/components/DetailScreen";
import { DiscardGuard } from "@/components/DiscardGuard";
import { AddToPlan } from "@/components/plan/AddToPlan";
import { ShareButton } from "@/components/ShareButton";
import { countGuests } from "@/domain/events/party";
import { isSoldOut } from "@/domain/events/sessions";
import { joinFacts } from "@/domain/joinFacts";
import { useBookingFormatters } from "@/hooks/formatters";
import { Button } from "@/ui/components/Button";
import { CheckList } from "@/ui/components/CheckList";
import { Divider } from "@/ui/components/Divider";
import { Notice } from "@/ui/components/Notice";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { Sheet } from "@/ui/components/Sheet";
import { Text } from "@/ui/components/Text";
import { spacing } from "@/ui/tokens";
import { BoatFacts } from "./BoatFacts";
import { EventHeading } from "./EventHeading";
import { EventLocation } from "./EventLocation";
import { PartyFields } from "./PartyFields";
import { ProgrammeLink } from "./ProgrammeLink";
import { ReserveFooter } from "./ReserveFooter";
import { SessionPicker } from "./SessionPicker";
import { useParty } from "./useParty";
import { useSessionSelection } from "./useSessionSelection";

type EventDetailProps = {
  event: Event;
  venue: Venue;
  limits: BookingLimits;
  routeParams: { sessionId?: string };
  /** The booking that is being changed. */
  booking: Booking | undefined;
};

export function EventDetail({
  event,
  venue,
  limits,
  routeParams,
  booking,
}: EventDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatParty, formatSchedule } = useBookingFormatters();
  const [party, setParty] = useParty(event, limits, booking);
  const [note, setNote] = useState(booking?.note ?? "");
  const guestCount = countGuests(party);
  const selection = useSessionSelection({
    eventId: event.id,
    routeParams,
    guestCount,
    booking,
  });
  const { session, sessions } = selection;
  const [isPartySheetOpen, setIsPartySheetOpen] = useState(false);
  const partyFields = (
    <PartyFields
      event={event}
      limits={limits}
      remainingCapacity={session?.remainingCapacity}
      party={party}
      onChange={setParty}
    />
  );

  function closePartySheet(): void {
    setIsPartySheetOpen(false);
  }

  return (
    <DetailScreen
      query={selection.query}
      title={event.title}
      photos={event.photos}
      actions={
        <ShareButton message={joinFacts(event.title, venue.name)} path={`events/${event.id}`} />
      }
      footer={
        <ReserveFooter
          limits={limits}
          event={event}
          selection={selection}
          party={party}
          note={note}
          bookingId={booking?.id}
          onChooseAges={() => setIsPartySheetOpen(true)}
        />
      }
    >
      <EventHeading event={event} venue={venue} />
      {booking ? (
        <Notice
          title={t("events.changingBooking")}
          message={joinFacts(formatSchedule(booking), formatParty(booking))}
        />
      ) : (
        <Text>{event.description}</Text>
      )}
      <ProgrammeLink event={event} />
      {event.boat && (
        <BoatFacts boat={event.boat} pier={venue} session={session ?? sessions?.[0]} />
      )}
      <SessionPicker
        event={event}
        selection={selection}
        guestCount={guestCount}
        bookedSessionId={booking?.refId}
      />
      {sessions?.length !== 0 && (
        <>
          {partyFields}
          <NoteField kind={event.kind} value={note} onChange={setNote} />
        </>
      )}
      {session && !isSoldOut(session) && (
        <DeadlineNotice kind={event.kind} startAt={session.startsAt} />
      )}
      <Divider />
      {event.items.length > 0 && (
        <View style={styles.included}>
          <SectionHeader title={t("events.included")} />
          <CheckList items={event.items} />
        </View>
      )}
      <EventLocation event={event} venue={venue}>
        {session && (
          <AddToPlan target={{ event, session }}>
            {action => <Button {...action} compact variant="secondary" />}
          </AddToPlan>
        )}
      </EventLocation>
      {/* The fields are far down the screen, so the footer opens them in a sheet. */}
      <Sheet
        visible={isPartySheetOpen}
        title={t("events.party.title")}
        closeLabel={t("common.close")}
        onClose={closePartySheet}
        footer={<Button label={t("common.done")} onPress={closePartySheet} />}
      >
        {partyFields}
      </Sheet>
      <DiscardGuard hasUnsentText={note.trim() !== (booking?.note ?? "")} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  included: { gap: spacing.sm },
});
