import type { Event } from "@meltem/api-client";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CapacityErrorBanner } from "@/components/event/CapacityErrorBanner";
import { QueryState } from "@/components/QueryState";
import { useIsOffline } from "@/hooks/useIsOffline";
import { Notice } from "@/ui/components/Notice";
import { Skeleton } from "@/ui/components/Skeleton";
import { Text } from "@/ui/components/Text";
import { radii, spacing } from "@/ui/tokens";
import { SessionDatePicker } from "./SessionDatePicker";
import { SessionRow } from "./SessionRow";
import type { SessionSelection } from "./useSessionSelection";

type SessionPickerProps = {
  event: Event;
  selection: SessionSelection;
  guestCount: number;
  bookedSessionId: string | undefined;
};

/** More sessions than this are shown one day at a time. */
const MAX_LISTED_SESSION_COUNT = 5;
const SKELETON_ROW_HEIGHT = 60;

export function SessionPicker({
  event,
  selection,
  guestCount,
  bookedSessionId,
}: SessionPickerProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { query, sessions } = selection;

  if (!sessions)
    return (
      <QueryState query={query} skeleton={<SessionSkeleton />}>
        {() => null}
      </QueryState>
    );

  const [firstSession] = sessions;
  const date =
    sessions.length > MAX_LISTED_SESSION_COUNT ? (selection.date ?? firstSession?.date) : undefined;
  const visibleSessions = date ? sessions.filter(session => session.date === date) : sessions;

  return (
    <View style={styles.picker}>
      {query.isLoadingError && !isOffline && <CapacityErrorBanner onRetry={query.refetch} />}
      {!firstSession && (
        <Notice
          tone="neutral"
          icon={CalendarX}
          title={t("events.noSessions")}
          message={t("events.sessions.emptyHint")}
        />
      )}
      {firstSession && selection.isChoiceUnavailable && (
        <Notice tone="warning" message={t("events.sessions.unavailable")} />
      )}
      {date && (
        <SessionDatePicker sessions={sessions} value={date} onChange={selection.selectDate} />
      )}
      {visibleSessions.length > 0 && (
        <View role="radiogroup" aria-label={t("events.sessions.title")} style={styles.list}>
          {visibleSessions.map(session => (
            <SessionRow
              key={session.id}
              event={event}
              session={session}
              guestCount={guestCount}
              showsDate={date === undefined}
              isBooked={session.id === bookedSessionId}
              selected={session.id === selection.session?.id}
              onPress={() => selection.selectSession(session)}
            />
          ))}
        </View>
      )}
      {isOffline && firstSession && (
        <Text variant="caption" color="textSecondary">
          {t("events.sessions.capacityOffline")}
        </Text>
      )}
    </View>
  );
}

function SessionSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      <Skeleton width="40%" />
      <Skeleton height={SKELETON_ROW_HEIGHT} radius={radii.control} />
      <Skeleton height={SKELETON_ROW_HEIGHT} radius={radii.control} />
      <Skeleton height={SKELETON_ROW_HEIGHT} radius={radii.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  list: { gap: spacing.sm },
});
