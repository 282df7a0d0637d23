import { type ReactElement, useCallback, useMemo, useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";
import { findCurrentStop, type TimelineStop } from "@/domain/plan/timeline";
import { getIstanbulDate, type IsoDate } from "@/domain/time";
import { useUpcomingBookingsQuery } from "@/hooks/bookings";
import { usePlanQuery } from "@/hooks/plan";
import { useNow } from "@/hooks/useNow";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { FLOATING_BUTTON_CLEARANCE } from "@/ui/components/FloatingActionButton";
import { layout, spacing } from "@/ui/tokens";
import { DRAG_DELAY_MS, PlanStopRow, type StopProgress } from "./PlanStopRow";
import type { StopActions } from "./useStopActions";

type PlanTimelineProps = {
  date: IsoDate;
  stops: TimelineStop[];
  actions: StopActions;
  header: ReactElement;
  footer: ReactElement;
  onOpenStop(stop: TimelineStop): void;
};

/** Just after the long press. An immediate pan would block pull to refresh on Android. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

export function PlanTimeline({
  date,
  stops,
  actions,
  header,
  footer,
  onOpenStop,
}: PlanTimelineProps): ReactElement {
  const now = useNow();
  const refreshProps = usePullToRefresh(usePlanQuery(), useUpcomingBookingsQuery());
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const [isDragging, setIsDragging] = useState(false);
  const currentStop = date <= getIstanbulDate(now) ? findCurrentStop(stops, now) : undefined;

  const handleDragStart = useCallback(() => {
    "worklet";
    scheduleOnRN(setIsDragging, true);
  }, []);

  const handleDragEnd = useCallback(() => {
    "worklet";
    scheduleOnRN(setIsDragging, false);
  }, []);

  function getProgress(stop: TimelineStop): StopProgress | undefined {
    if (stop !== currentStop) return undefined;
    return new Date(stop.item.startTime) <= now ? "now" : "next";
  }

  return (
    <ReorderableList
      data={stops}
      keyExtractor={stop => stop.item.id}
      panGesture={panGesture}
      refreshControl={<RefreshControl {...refreshProps} enabled={!isDragging} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      onReorder={({ from, to }) => actions.moveStop(from, to)}
      renderItem={({ item: stop, index }) => (
        <PlanStopRow
          date={date}
          stop={stop}
          index={index}
          stopCount={stops.length}
          progress={getProgress(stop)}
          actions={actions}
          onPress={() => onOpenStop(stop)}
        />
      )}
      style={layout.fill}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  footer: { flexGrow: 1 },
});
