import type { PlanItem } from "@meltem/api-client";
import { useTranslation } from "react-i18next";
import { removeItem, upsertItem } from "@/domain/plan/items";
import { moveItem } from "@/domain/plan/reorder";
import { findLeg, getLegMinutes } from "@/domain/plan/timeline";
import { usePlanFormatters } from "@/hooks/formatters";
import { useOpenPlan } from "@/hooks/navigation";
import type { PlanDraft } from "@/hooks/usePlanDraft";
import { useTimelineSources } from "@/hooks/useTimelineSources";
import { announceMessage } from "@/ui/announcer";
import { showToast } from "@/ui/showToast";

export interface StopActions {
  upsertStop(item: PlanItem): void;
  removeStop(item: PlanItem): void;
  moveStop(fromIndex: number, toIndex: number): void;
}

export function useStopActions({ savedDay: { date }, items, updateItems }: PlanDraft): StopActions {
  const { t } = useTranslation();
  const { formatTimes } = usePlanFormatters();
  const openPlan = useOpenPlan();
  const sources = useTimelineSources();

  function editDay(update: (items: PlanItem[]) => PlanItem[]): void {
    updateItems(update);
    // The edited day stays on screen if the default date changes, and a late undo returns to it.
    openPlan(date);
  }

  function upsertStop(item: PlanItem): void {
    editDay(latestItems => upsertItem(latestItems, item));
  }

  function removeStop(item: PlanItem): void {
    editDay(latestItems => removeItem(latestItems, item.id));
    showToast({
      message: t("plan.stop.removed", { name: item.title }),
      action: { label: t("plan.undo"), onPress: () => upsertStop(item) },
    });
  }

  function moveStop(fromIndex: number, toIndex: number): void {
    const movedItems = moveItem(items, {
      date,
      fromIndex,
      toIndex,
      getWalkMinutes: (from, to) => getLegMinutes(findLeg(from, to, sources)),
    });
    editDay(() => movedItems);

    const movedItem = movedItems.find(({ id }) => id === items[fromIndex]?.id);
    if (!movedItem) return;
    announceMessage(
      t("plan.stop.movedAnnouncement", { name: movedItem.title, times: formatTimes(movedItem) }),
    );
  }

  return { upsertStop, removeStop, moveStop };
}
