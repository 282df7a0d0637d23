import type { PlanDay, PlanItem } from "@meltem/api-client";
import { useQueryClient } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { useEffect, useMemo } from "react";
import { getPlanDay } from "@/domain/plan/dates";
import { applyEdits, diffItems, hasChanges, NO_EDITS, type PlanEdits } from "@/domain/plan/edits";
import type { IsoDate } from "@/domain/time";
import { planEditsAtom } from "@/state/planEdits";
import { useUpcomingBookingsQuery } from "./bookings";
import { usePlanQuery } from "./plan";
import { useUserQueryScope } from "./useUserQueryScope";

export interface PlanDraft {
  savedDay: PlanDay;
  /** The saved items with the unsaved edits applied, in order of start. */
  items: PlanItem[];
  isDirty: boolean;
  /** `update` receives the latest items, so a late caller such as an undo action is safe. */
  updateItems(update: (items: PlanItem[]) => PlanItem[]): void;
  discardEdits(): void;
}

export function usePlanDraft(date: IsoDate): PlanDraft {
  const queryClient = useQueryClient();
  const { queryKey } = useUserQueryScope("plan");
  const days = usePlanQuery().data;
  const bookings = useUpcomingBookingsQuery().data;
  const store = useStore();
  const edits = useAtomValue(planEditsAtom)[date] ?? NO_EDITS;

  const savedDay = useMemo(() => getPlanDay(days ?? [], date), [days, date]);
  const items = useMemo(
    () => applyEdits(savedDay.items, edits, bookings),
    [savedDay, edits, bookings],
  );

  function storeEdits(newEdits: PlanEdits): void {
    const entries = Object.entries({ ...store.get(planEditsAtom), [date]: newEdits });
    store.set(planEditsAtom, Object.fromEntries(entries.filter(([, value]) => hasChanges(value))));
  }

  function updateItems(update: (items: PlanItem[]) => PlanItem[]): void {
    const latestDays = queryClient.getQueryData<PlanDay[]>(queryKey);
    if (!latestDays) return;
    const savedItems = getPlanDay(latestDays, date).items;
    const latestEdits = store.get(planEditsAtom)[date] ?? NO_EDITS;
    storeEdits(diffItems(savedItems, update(applyEdits(savedItems, latestEdits, bookings))));
  }

  const isDirty = days !== undefined && hasChanges(diffItems(savedDay.items, items));

  useEffect(() => {
    // The saved day can come to contain the edits, as after a save whose response was lost.
    if (days && !isDirty && hasChanges(edits)) updateItems(latestItems => latestItems);
  });

  return {
    savedDay,
    items,
    isDirty,
    updateItems,
    discardEdits: () => storeEdits(NO_EDITS),
  };
}
