import type { Event } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EventListing } from "@/domain/events/listings";
import { isSoldOut, lacksCapacity, type ScheduledSession } from "@/domain/events/sessions";
import { addDays, getIstanbulDate, getIstanbulTime } from "@/domain/time";
import { useFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";
import { ChoiceTile } from "@/ui/components/ChoiceTile";
import { Grid } from "@/ui/components/Grid";
import { Notice } from "@/ui/components/Notice";
import { Skeleton } from "@/ui/components/Skeleton";
import { Text } from "@/ui/components/Text";
import { joinLabels } from "@/ui/joinLabels";
import { radii, sizes, spacing } from "@/ui/tokens";

export type NextSessionsProps = {
  listing: EventListing;
  /** Sessions with fewer places left are not offered. */
  guestCount: number;
  isCapacityLoading: boolean;
};

const TILE_COUNT = 3;
const SKELETON_KEYS = Array.from({ length: TILE_COUNT }, (_, index) => index);

/** The footer of an `ActivityCard`. A tap opens the activity with that session selected. */
export function NextSessions({
  listing: { event, sessions },
  guestCount,
  isCapacityLoading,
}: NextSessionsProps): ReactElement {
  const { t } = useTranslation();
  const offeredSessions = sessions
    .filter(session => !lacksCapacity(session, guestCount))
    .slice(0, TILE_COUNT);

  function getEmptyText(): string {
    if (sessions.length === 0) return t("events.noSessions");
    return t(sessions.every(isSoldOut) ? "events.soldOut" : "events.sessions.insufficientCapacity");
  }

  function getTitle(): string {
    if (event.boat) return t("events.sessions.nextDepartures");
    const isCapacityKnown = offeredSessions.every(
      session => session.remainingCapacity !== undefined,
    );
    return t(
      isCapacityKnown || isCapacityLoading
        ? "events.sessions.nextFree"
        : "events.sessions.nextScheduled",
    );
  }

  if (offeredSessions.length === 0)
    return <Notice tone="neutral" icon={CalendarX} message={getEmptyText()} />;

  return (
    <View style={styles.container}>
      <Text variant="labelSmall">{getTitle()}</Text>
      <Grid columnCount={TILE_COUNT}>
        {isCapacityLoading
          ? SKELETON_KEYS.map(key => (
              <Skeleton key={key} height={sizes.field} radius={radii.control} />
            ))
          : offeredSessions.map(session => (
              <SessionTile key={session.id} event={event} session={session} />
            ))}
      </Grid>
    </View>
  );
}

type SessionTileProps = { event: Event; session: ScheduledSession };

function SessionTile({ event, session }: SessionTileProps): ReactElement {
  const navigation = useNavigation();
  const { formatRelativeDate, formatDayAndMonth } = useFormatters();
  const now = useNow();
  const time = getIstanbulTime(session.startsAt);
  const isTodayOrTomorrow = session.date <= addDays(getIstanbulDate(now), 1);
  const day = isTodayOrTomorrow
    ? formatRelativeDate(session.date, now)
    : formatDayAndMonth(session.date);

  return (
    <ChoiceTile
      label={time}
      caption={day}
      aria-label={joinLabels(day, time, event.title)}
      onPress={() =>
        navigation.navigate("EventDetail", { eventId: event.id, sessionId: session.id })
      }
    />
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
