// Dates are `YYYY-MM-DD` and months `YYYY-MM`. Both sort as strings and have no time zone.

export type CalendarLabels = {
  /** January first. */
  monthNames: readonly string[];
  /** Abbreviated and distinct, Monday first. */
  weekdayNames: readonly string[];
  previousMonth: string;
  nextMonth: string;
  /** Read after the date of a marked day, such as "has events". */
  marked?: string;
};

/** Both ends are inclusive. `endDate` is missing until the second tap. */
export type DateRange = { startDate?: string; endDate?: string };

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function formatMonth(month: string, labels: CalendarLabels): string {
  const [year, monthNumber] = month.split("-");
  return `${labels.monthNames[Number(monthNumber) - 1]} ${year}`;
}

/** Ends an open `range` at `date`, which may equal its start. Any other tap starts a new range. */
export function selectRangeDate({ startDate, endDate }: DateRange, date: string): DateRange {
  if (startDate && !endDate && date >= startDate) return { startDate, endDate: date };
  return { startDate: date, endDate: undefined };
}
