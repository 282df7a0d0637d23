import { useMemo } from "react";
import { countNights, type IsoDate, listDates } from "@/domain/time";
import type { WeekStripDay } from "@/ui/components/WeekStripCell";
import { useFormatters } from "./formatters";

/** The `days` of a `WeekStrip`. Both dates are included. */
export function useWeekStripDays(startDate: IsoDate, endDate: IsoDate): WeekStripDay[] {
  const { formatLongDate, formatShortWeekday } = useFormatters();

  return useMemo(
    () =>
      listDates(startDate, countNights(startDate, endDate) + 1).map(date => ({
        date,
        weekdayLabel: formatShortWeekday(date),
        dayLabel: String(Number(date.slice(-2))),
        accessibilityLabel: formatLongDate(date),
      })),
    [startDate, endDate, formatLongDate, formatShortWeekday],
  );
}
