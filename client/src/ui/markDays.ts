import type { WeekStripDay } from "./components/WeekStripCell";
import { joinLabels } from "./joinLabels";

/** Gives the days in `markedDates` a dot. `markedLabel` tells screen readers what it means. */
export function markDays(
  days: WeekStripDay[],
  markedDates: string[] = [],
  markedLabel?: string,
): WeekStripDay[] {
  const dates = new Set(markedDates);
  return days.map(day =>
    dates.has(day.date)
      ? {
          ...day,
          marked: true,
          accessibilityLabel: joinLabels(day.accessibilityLabel, markedLabel),
        }
      : day,
  );
}
