import { type ReactElement, useMemo } from "react";
import { type DateSpan, isDateInSpan } from "@/domain/events/sessions";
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
  highlightedSpan,
}: Omit<DateStripProps, "value"> & {
  value: IsoDate | undefined;
  highlightedSpan?: DateSpan;
}): ReactElement {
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
    const marked = markedDateSet.has(day.date);
    return {
      ...day,
      marked,
      highlighted: highlightedSpan && isDateInSpan(day.date, highlightedSpan),
      accessibilityLabel: joinLabels(day.accessibilityLabel, marked ? markedLabel : undefined),
    };
  });

  return <WeekStrip days={days} value={value} onChange={onChange} />;
}
