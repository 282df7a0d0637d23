import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { DeadlineNotice } from "@/components/booking/DeadlineNotice";
import { OverlapNotice } from "@/components/plan/OverlapNotice";
import { TimelineMap } from "@/components/plan/TimelineMap";
import { TimelineRow } from "@/components/plan/TimelineRow";
import { listOverlaps } from "@/domain/plan/items";
import { toInstant } from "@/domain/plan/minuteRange";
import { isStillAvailable } from "@/domain/suggestions/alternatives";
import type { Planner } from "@/domain/suggestions/planner";
import type { SuggestedTimelineStop } from "@/domain/suggestions/suggestedPlan";
import type { SuggestedStop } from "@/domain/suggestions/types";
import { useOpenPlan } from "@/hooks/navigation";
import { Notice } from "@/ui/components/Notice";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { layout, spacing } from "@/ui/tokens";
import { SuggestedStopCard } from "./SuggestedStopCard";
import type { DayOption } from "./useSuggestedDays";

type DayDetailsProps = {
  day: DayOption;
  planner: Planner;
  onSwap(stop: SuggestedStop): void;
  onDrop(stop: SuggestedStop): void;
};

export function DayDetails({ day, planner, ...stopActions }: DayDetailsProps): ReactElement {
  const { date } = planner.criteria;
  const { t } = useTranslation();
  const openPlan = useOpenPlan();
  // An activity's change deadline is earlier than a table's.
  const strictestStop = day.stops.find(stop => stop.event) ?? day.stops.find(stop => stop.meal);

  function renderStop(stop: SuggestedTimelineStop, index: number): ReactElement {
    const isTaken = stop.suggestion !== undefined && !isStillAvailable(planner, stop.suggestion);
    return (
      <TimelineRow
        key={stop.item.id}
        stop={stop}
        isLast={index === day.timeline.length - 1}
        highlight={isTaken ? "danger" : stop.suggestion && "accent"}
      >
        <SuggestedStopCard {...stopActions} stop={stop} isTaken={isTaken} />
      </TimelineRow>
    );
  }

  return (
    <Animated.View entering={FadeIn} style={layout.content}>
      <OverlapNotice
        overlaps={listOverlaps(day.items)}
        action={{ label: t("plan.overlap.resolve"), onPress: () => openPlan(date) }}
      />
      {planner.busyRanges.length > 0 && <Notice message={t("suggestions.results.existing")} />}
      <View style={styles.timeline}>{day.timeline.map(renderStop)}</View>
      {strictestStop?.request && (
        <DeadlineNotice
          kind={strictestStop.request.kind}
          startAt={toInstant(date, strictestStop.startMinute)}
        />
      )}
      {day.timeline.length > 0 && (
        <>
          <SectionHeader title={t("suggestions.results.map")} />
          <TimelineMap stops={day.timeline} />
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Cancels the space under the last row.
  timeline: { marginBottom: -spacing.lg },
});
