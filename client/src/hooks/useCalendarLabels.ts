import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { listDates } from "@/domain/time";
import type { CalendarLabels } from "@/ui/components/calendar/calendarDates";
import { useFormatters } from "./formatters";

// Any week from Monday and any year give the same names.
const WEEK_DATES = listDates("2024-01-01", 7);
const MONTH_START_DATES = Array.from(
  { length: 12 },
  (_, index) => `2024-${String(index + 1).padStart(2, "0")}-01`,
);

/** The `labels` of `Calendar` and `RangeCalendar`. */
export function useCalendarLabels(): CalendarLabels {
  const { t } = useTranslation();
  const { formatMonthName, formatShortWeekday } = useFormatters();

  return useMemo(
    () => ({
      monthNames: MONTH_START_DATES.map(formatMonthName),
      weekdayNames: WEEK_DATES.map(formatShortWeekday),
      previousMonth: t("common.previousMonth"),
      nextMonth: t("common.nextMonth"),
    }),
    [formatMonthName, formatShortWeekday, t],
  );
}
