const TIME_ZONE = "Europe/Istanbul";
const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const SATURDAY = 6;
const DAYS_PER_WEEK = 7;

export interface LocalDateTime {
  /** `YYYY-MM-DD` in Istanbul. */
  date: string;
  /** `HH:MM` in Istanbul. */
  time: string;
}

export function getDateTimeInHours(hourCount: number): LocalDateTime {
  const instant = new Date(Date.now() + hourCount * HOUR_MS);
  // Swedish formats are those of ISO 8601.
  return {
    date: instant.toLocaleDateString("sv", { timeZone: TIME_ZONE }),
    time: instant.toLocaleTimeString("sv", { timeZone: TIME_ZONE, timeStyle: "short" }),
  };
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, date.length);
}

/** As in "12 June 2027". */
export function formatLongDate(date: string): string {
  return new Date(date).toLocaleDateString("en-GB", { dateStyle: "long", timeZone: "UTC" });
}

function getSaturdayOfNextWeek(): string {
  const today = getDateTimeInHours(0).date;
  return addDays(today, SATURDAY - new Date(today).getUTCDay() + DAYS_PER_WEEK);
}

/** A Saturday 7 to 13 days ahead: inside every booking window, and before every deadline. */
export const VISIT_DATE = getSaturdayOfNextWeek();
