import type { ReactElement } from "react";
import type { IsoDate } from "@/domain/time";
import { useWeekStripDays } from "@/hooks/useWeekStripDays";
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

export function DateStrip({
  value,
  onChange,
  minDate,
  maxDate,
  markedDates,
  markedLabel,
}: DateStripProps): ReactElement {
  const days = useWeekStripDays(minDate, maxDate).map(day =>
    markedDates?.includes(day.date)
      ? {
          ...day,
          marked: true,
          accessibilityLabel: joinLabels(day.accessibilityLabel, markedLabel),
        }
      : day,
  );
  return <WeekStrip days={days} value={value} onChange={onChange} />;
}
