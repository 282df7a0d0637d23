import { isSameMonth } from "date-fns/isSameMonth";
import { parseISO } from "date-fns/parseISO";
import { addDays, getWeekStart, type IsoDate } from "../time";

const DAYS_PER_WEEK = 7;

type BookingPeriod = "today" | "tomorrow" | "thisWeek" | "nextWeek" | "thisMonth" | "later";

/** The group of an upcoming booking. One that began before `today` is in progress today. */
export function getBookingPeriod(serviceDate: IsoDate, today: IsoDate): BookingPeriod {
  const nextWeekStart = addDays(getWeekStart(today), DAYS_PER_WEEK);
  if (serviceDate <= today) return "today";
  if (serviceDate === addDays(today, 1)) return "tomorrow";
  if (serviceDate < nextWeekStart) return "thisWeek";
  if (serviceDate < addDays(nextWeekStart, DAYS_PER_WEEK)) return "nextWeek";
  return isSameMonth(parseISO(serviceDate), parseISO(today)) ? "thisMonth" : "later";
}
