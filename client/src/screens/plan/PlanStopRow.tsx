import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { AccessibilityActionEvent } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { getStopStatus } from "@/components/plan/getStopStatus";
import { StopCard } from "@/components/plan/StopCard";
import { TimelineRow } from "@/components/plan/TimelineRow";
import { listStepMoves } from "@/domain/plan/reorder";
import type { TimelineStop } from "@/domain/plan/timeline";
import type { IsoDate } from "@/domain/time";
import { Badge } from "@/ui/components/Badge";
import { StopProblemNotice } from "./StopProblemNotice";
import type { StopActions } from "./useStopActions";

export type StopProgress = "now" | "next";

type PlanStopRowProps = {
  date: IsoDate;
  stop: TimelineStop;
  index: number;
  stopCount: number;
  progress: StopProgress | undefined;
  actions: StopActions;
  onPress(): void;
};

export const DRAG_DELAY_MS = 250;

export function PlanStopRow({
  date,
  stop,
  index,
  stopCount,
  progress,
  actions,
  onPress,
}: PlanStopRowProps): ReactElement {
  const { t } = useTranslation();
  const dragRow = useReorderableDrag();
  const moves = listStepMoves(stop.item, index, stopCount);
  const isMovable = moves.length > 0;
  const isOverlapping = stop.problem === "overlap";
  const actionNames = [...moves.map(move => move.name), "remove" as const];

  function startDrag(): void {
    impactAsync(ImpactFeedbackStyle.Light);
    dragRow();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move) actions.moveStop(index, move.toIndex);
    if (nativeEvent.actionName === "remove") actions.removeStop(stop.item);
  }

  return (
    <TimelineRow
      stop={stop}
      isLast={index === stopCount - 1}
      highlight={isOverlapping ? "danger" : progress && "accent"}
      badges={
        <>
          {progress && <Badge variant="solid" tone="info" label={t(`plan.stop.${progress}`)} />}
          {isOverlapping && <Badge tone="danger" variant="solid" label={t("plan.stop.overlaps")} />}
        </>
      }
    >
      <StopCard
        stop={stop}
        status={getStopStatus(stop, t)}
        icon={isMovable ? GripVertical : undefined}
        accessibilityActions={actionNames.map(name => ({ name, label: t(`plan.stop.${name}`) }))}
        delayLongPress={DRAG_DELAY_MS}
        onAccessibilityAction={handleAccessibilityAction}
        onLongPress={isMovable ? startDrag : undefined}
        onPress={onPress}
      >
        <StopProblemNotice date={date} stop={stop} onRemove={() => actions.removeStop(stop.item)} />
      </StopCard>
    </TimelineRow>
  );
}
