import type { PlanItem } from "@meltem/api-client";
import { useMemo, useState } from "react";
import { createPlanner, type Planner } from "@/domain/suggestions/planner";
import { suggestDays } from "@/domain/suggestions/suggestDays";
import {
  buildSuggestedTimeline,
  listDayItems,
  type SuggestedTimelineStop,
} from "@/domain/suggestions/suggestedPlan";
import type { SuggestedDay, SuggestedStop, ThemeName } from "@/domain/suggestions/types";
import { useTimelineSources } from "@/hooks/useTimelineSources";
import type { SuggestionData } from "./useSuggestionData";

/** A suggested day, together with what the day already held. */
export interface DayOption extends SuggestedDay {
  items: PlanItem[];
  timeline: SuggestedTimelineStop[];
}

interface SuggestedDays {
  /** Follows the latest availability. */
  planner: Planner;
  options: DayOption[];
  /** Does nothing unless the day's stops are still `expectedStops`, which makes a late undo safe. */
  replaceStops(theme: ThemeName, expectedStops: SuggestedStop[], stops: SuggestedStop[]): void;
}

/** Suggests the days once, on mount, and then holds the visitor's changes to them. */
export function useSuggestedDays(
  { input, savedDay }: SuggestionData,
  refusedStopIds: string[],
): SuggestedDays {
  const sources = useTimelineSources();
  const planner = useMemo(() => {
    const { candidates, ...fields } = createPlanner(input);
    return { ...fields, candidates: candidates.filter(({ id }) => !refusedStopIds.includes(id)) };
  }, [input, refusedStopIds]);
  const [days, setDays] = useState(() => suggestDays(planner));

  const options = useMemo(
    () =>
      days.map(day => {
        const items = listDayItems(savedDay, input.existingItems, day.stops);
        const timeline = buildSuggestedTimeline(savedDay.date, items, day.stops, sources);
        return { ...day, items, timeline };
      }),
    [days, savedDay, input.existingItems, sources],
  );

  return {
    planner,
    options,
    replaceStops: (theme, expectedStops, stops) =>
      setDays(current =>
        current.map(day => (day.stops === expectedStops ? { theme, stops } : day)),
      ),
  };
}
