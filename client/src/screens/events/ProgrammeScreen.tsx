import type { Programme } from "@meltem/api-client";
import type { StaticScreenProps } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DetailQueryState } from "@/components/DetailQueryState";
import { DetailScreen } from "@/components/DetailScreen";
import { EventRow } from "@/components/event/EventRow";
import { QueryState } from "@/components/QueryState";
import { ShareButton } from "@/components/ShareButton";
import { EMPTY_AGENDA_FILTERS } from "@/domain/events/agenda";
import { sortByNextSession } from "@/domain/events/listings";
import { isDateInSpan } from "@/domain/events/sessions";
import { joinFacts } from "@/domain/joinFacts";
import { getIstanbulDate } from "@/domain/time";
import { useProgrammeQuery } from "@/hooks/catalogue";
import { useEventListings } from "@/hooks/eventSchedule";
import { useFormatters } from "@/hooks/formatters";
import { useOpenExplore } from "@/hooks/navigation";
import { useNow } from "@/hooks/useNow";
import { agendaFiltersAtom } from "@/state/eventFilters";
import { Badge } from "@/ui/components/Badge";
import { Button } from "@/ui/components/Button";
import { Footer } from "@/ui/components/Footer";
import { Notice } from "@/ui/components/Notice";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { Text } from "@/ui/components/Text";
import { layout, spacing } from "@/ui/tokens";

export function ProgrammeScreen({
  route,
}: StaticScreenProps<{ programmeId: string }>): ReactElement {
  const query = useProgrammeQuery(route.params.programmeId);

  return (
    <DetailQueryState query={query}>
      {programme => <ProgrammeDetail programme={programme} />}
    </DetailQueryState>
  );
}

function ProgrammeDetail({ programme }: { programme: Programme }): ReactElement {
  const { id, title, startDate, endDate } = programme;
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const setAgendaFilters = useSetAtom(agendaFiltersAtom);
  const today = getIstanbulDate(useNow());
  const { listings, query } = useEventListings();
  const dates = useFormatters().formatDateRange(startDate, endDate);
  const programmeListings = sortByNextSession(
    listings.filter(({ event }) => event.programmeId === id),
  );
  const hasEnded = endDate < today;

  function openCalendar(): void {
    setAgendaFilters({ ...EMPTY_AGENDA_FILTERS, dates: hasEnded ? {} : { startDate, endDate } });
    openExplore("events");
  }

  return (
    <DetailScreen
      query={query}
      title={title}
      photos={programme.photos}
      actions={<ShareButton message={joinFacts(title, dates)} path={`programmes/${id}`} />}
      footer={
        <Footer>
          <Button
            icon={CalendarDays}
            label={t("events.programme.openCalendar")}
            onPress={openCalendar}
          />
        </Footer>
      }
    >
      <View style={styles.heading}>
        <View style={layout.wrap}>
          <Badge label={dates} tone="info" />
          {isDateInSpan(today, programme) && (
            <Badge label={t("events.programme.current")} tone="success" />
          )}
        </View>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {hasEnded && <Notice tone="neutral" message={t("events.programme.endedHint")} />}
      <Text>{programme.description}</Text>
      <SectionHeader title={t("events.programme.events")} />
      <QueryState
        query={query}
        skeleton={<SkeletonList aria-label={t("common.loading")} variant="thumbnail" />}
      >
        {() =>
          programmeListings.length > 0 ? (
            programmeListings.map(listing => <EventRow key={listing.id} listing={listing} />)
          ) : (
            <Text color="textSecondary">{t("events.programme.noEvents")}</Text>
          )
        }
      </QueryState>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
