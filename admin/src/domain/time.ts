import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

// Istanbul is UTC+3 all year. Dates are `YYYY-MM-DD`, times `HH:MM` and instants ISO 8601.
const UTC_OFFSET_HOURS = 3;
const DATE_FORMAT = "YYYY-MM-DD";

/** In calendar order, from Monday. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function getIstanbulDate(instant: string | Date): string {
  return dayjs.utc(instant).add(UTC_OFFSET_HOURS, "hour").format(DATE_FORMAT);
}

export function getIstanbulTime(instant: string | Date): string {
  return dayjs.utc(instant).add(UTC_OFFSET_HOURS, "hour").format("HH:mm");
}

export function toInstant(date: string, time: string): string {
  return dayjs.utc(`${date}T${time}`).subtract(UTC_OFFSET_HOURS, "hour").toISOString();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, "day").format(DATE_FORMAT);
}
