export interface Period {
  opens: string;
  closes: string;
}

export interface WeeklyPeriod extends Period {
  /** 0 is Sunday. */
  weekday: number;
}

export const DEFAULT_PERIOD: Period = { opens: "10:00", closes: "22:00" };
export const FULL_DAY_PERIOD: Period = { opens: "00:00", closes: "00:00" };
export const EMPTY_PERIOD: Period = { opens: "", closes: "" };

/** A closing time that is not after the opening time is on the next day. */
export function addClosesNextDay<Input extends Period>(
  period: Input,
): Input & { closesNextDay: boolean } {
  return { ...period, closesNextDay: period.closes <= period.opens };
}

/** Gives each of `weekdays` exactly `periods`, and leaves the other days as they are. */
export function replaceDayPeriods(
  hours: WeeklyPeriod[],
  weekdays: number[],
  periods: Period[],
): WeeklyPeriod[] {
  return [
    ...hours.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap(weekday => periods.map(period => ({ ...period, weekday }))),
  ];
}
