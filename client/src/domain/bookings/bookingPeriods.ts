import { differenceInCalendarISOWeeks } from "date-fns/differenceInCalendarISOWeeks";
import { isSameMonth } from "date-fns/isSameMonth";
import { parseISO } from "date-fns/parseISO";
import { addDays, type IsoDate } from "../time";

type BookingPeriod = "today" | "tomorrow" | "thisWeek" | "nextWeek" | "thisMonth" | "later";

/** The group of an upcoming booking. One that began before `today` is in progress today. */
export function getBookingPeriod(serviceDate: IsoDate, today: IsoDate): BookingPeriod {
  const weeksAhead = differenceInCalendarISOWeeks(parseISO(serviceDate), parseISO(today));
  if (serviceDate <= today) return "today";
  if (serviceDate === addDays(today, 1)) return "tomorrow";
  if (weeksAhead === 0) return "thisWeek";
  if (weeksAhead === 1) return "nextWeek";
  return isSameMonth(parseISO(serviceDate), parseISO(today)) ? "thisMonth" : "later";
}
