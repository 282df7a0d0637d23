import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapDataState } from "@/components/map/MapDataState";
import { OfflineBanner } from "@/components/OfflineBanner";
import { StopSummary } from "@/components/plan/StopSummary";
import { TimelineMap } from "@/components/plan/TimelineMap";
import { useDescribeStop } from "@/components/plan/useDescribeStop";
import { useOpenStop } from "@/components/plan/useOpenStop";
import { ScreenHeader } from "@/components/ScreenHeader";
import { buildTimeline, listMappedStops, type TimelineStop } from "@/domain/plan/timeline";
import type { IsoDate } from "@/domain/time";
import { useFormatters, usePlanFormatters } from "@/hooks/formatters";
import { useOpenPlan } from "@/hooks/navigation";
import { usePlanDraft } from "@/hooks/usePlanDraft";
import { useTimelineSources } from "@/hooks/useTimelineSources";
import { EmptyState } from "@/ui/components/EmptyState";
import { Screen } from "@/ui/components/Screen";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { colors, illustrations, radii, shadows, spacing } from "@/ui/tokens";
import { usePlanDate } from "./usePlanDate";

/** Points of the window that a stop's card leaves free, in which the next card shows. */
const STOP_INSET = 64;

/** Shows the day as it is on the Plan tab, with any unsaved edits. */
export function PlanMapScreen({
  route,
}: StaticScreenProps<{ date?: IsoDate } | undefined>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const stopWidth = useWindowDimensions().width - STOP_INSET;
  const { formatLongDate } = useFormatters();
  const { formatSummary, formatTimes } = usePlanFormatters();
  const describeStop = useDescribeStop();
  const openStop = useOpenStop();
  const openPlan = useOpenPlan();
  const sources = useTimelineSources();
  const date = usePlanDate(route.params?.date).value;
  const { items } = usePlanDraft(date);
  const stops = useMemo(() => buildTimeline(date, items, sources), [date, items, sources]);
  const mappedStops = listMappedStops(stops);

  function renderStop(stop: TimelineStop, index: number): ReactElement {
    const summary = describeStop(stop);
    const title = `${index + 1}. ${summary.title}`;
    const times = formatTimes(stop.item);
    return (
      <Touchable
        key={stop.item.id}
        aria-label={joinLabels(title, times)}
        onPress={() => openStop(stop)}
        style={[styles.stop, { width: stopWidth }]}
      >
        <StopSummary {...summary} title={title} overline={times} />
      </Touchable>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={formatLongDate(date)}
        subtitle={stops.length > 0 ? formatSummary(stops) : undefined}
      />
      <MapDataState header={null}>
        <OfflineBanner message={t("plan.offline")} style={styles.banner} />
        {mappedStops.length > 0 ? (
          <TimelineMap interactive stops={stops} />
        ) : (
          <EmptyState
            picture={illustrations.emptyPlan}
            title={t("plan.empty.title")}
            action={{ label: t("plan.title"), onPress: () => openPlan(date) }}
          />
        )}
      </MapDataState>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={[styles.stops, { marginBottom: insets.bottom }]}
        contentContainerStyle={styles.stopsContent}
      >
        {mappedStops.map(renderStop)}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  stops: { flexGrow: 0, flexShrink: 0 },
  stopsContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  stop: {
    ...shadows.card,
    justifyContent: "center",
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
