import type { ReactElement } from "react";
import { Calendar, type CalendarProps } from "./Calendar";
import { type DateRange, selectRangeDate } from "./calendar/calendarDates";

type RangeCalendarProps = Omit<CalendarProps, "value" | "endDate" | "onChange"> & {
  value: DateRange;
  onChange: (range: DateRange) => void;
};

export function RangeCalendar({ value, onChange, ...props }: RangeCalendarProps): ReactElement {
  return (
    <Calendar
      {...props}
      value={value.startDate}
      endDate={value.endDate}
      onChange={date => onChange(selectRangeDate(value, date))}
    />
  );
}
