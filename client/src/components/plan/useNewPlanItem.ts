import type { PlanDay, PlanItem } from "@meltem/api-client";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { findDefaultDate, getPlanDay } from "@/domain/plan/dates";
import { createVenueItem, removeItem } from "@/domain/plan/items";
import {
  type MinuteRange,
  type TimeRange,
  toMinuteRange,
  toTimeRange,
} from "@/domain/plan/minuteRange";
import { createTargetItem, getTargetDate, type PlanTarget } from "@/domain/plan/target";
import { findVisitRange } from "@/domain/plan/visitTimes";
import type { IsoDate } from "@/domain/time";
import { useNow } from "@/hooks/useNow";

interface NewPlanItem {
  /** The saved day that `item` would join. */
  day: PlanDay;
  item: PlanItem;
  /** The setters apply only to a venue. */
  setDate(date: IsoDate): void;
  setTimes(times: TimeRange): void;
}

/** Until the visitor picks times for a venue, it gets the first free hour of the chosen day. */
export function useNewPlanItem(target: PlanTarget, days: PlanDay[]): NewPlanItem {
  const now = useNow();
  const [id] = useState(() => randomUUID());
  const [chosenDate, setDate] = useState<IsoDate>();
  const [chosenRange, setChosenRange] = useState<MinuteRange>();
  const date =
    "venue" in target ? (chosenDate ?? findDefaultDate(days, now)) : getTargetDate(target);
  const day = getPlanDay(days, date);

  function createItem(): PlanItem {
    if (!("venue" in target)) return createTargetItem(id, target);
    const range = chosenRange ?? findVisitRange(target.venue, date, removeItem(day.items, id), now);
    return createVenueItem(id, target.venue, toTimeRange(date, range));
  }

  return {
    day,
    item: createItem(),
    setDate,
    setTimes: times => setChosenRange(toMinuteRange(date, times)),
  };
}
