import type { ReactElement } from "react";
import type { IsoDate } from "@/domain/time";
import { useWeekStripDays } from "@/hooks/useWeekStripDays";
import { WeekStrip } from "@/ui/components/WeekStrip";
import { markDays } from "@/ui/markDays";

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
  const days = markDays(useWeekStripDays(minDate, maxDate), markedDates, markedLabel);
  return <WeekStrip days={days} value={value} onChange={onChange} />;
}
