import { type ReactElement, useMemo } from "react";
import { countNights, type IsoDate, listDates } from "@/domain/time";
import { useFormatters } from "@/hooks/formatters";
import { WeekStrip } from "@/ui/components/WeekStrip";
import { joinLabels } from "@/ui/joinLabels";

export type DateStripProps = {
  value: IsoDate;
  onChange(date: IsoDate): void;
  minDate: IsoDate;
  maxDate: IsoDate;
  markedDates?: IsoDate[];
  /** What a mark means, for screen readers. */
  markedLabel?: string;
};

/** Without a `value`, no day is selected. */
export function DateStrip({
  value,
  onChange,
  minDate,
  maxDate,
  markedDates,
  markedLabel,
}: Omit<DateStripProps, "value"> & { value: IsoDate | undefined }): ReactElement {
  const { formatLongDate, formatShortWeekday } = useFormatters();
  const unmarkedDays = useMemo(
    () =>
      listDates(minDate, countNights(minDate, maxDate) + 1).map(date => ({
        date,
        weekdayLabel: formatShortWeekday(date),
        dayLabel: String(Number(date.slice(-2))),
        accessibilityLabel: formatLongDate(date),
      })),
    [minDate, maxDate, formatLongDate, formatShortWeekday],
  );
  const markedDateSet = new Set(markedDates);
  const days = unmarkedDays.map(day => {
    if (!markedDateSet.has(day.date)) return day;
    const accessibilityLabel = joinLabels(day.accessibilityLabel, markedLabel);
    return { ...day, marked: true, accessibilityLabel };
  });

  return <WeekStrip days={days} value={value} onChange={onChange} />;
}
