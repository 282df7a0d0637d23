import "dayjs/locale/tr";
import type { Locale, StaffEventSession } from "@meltem/api-client";
import dayjs from "dayjs";
import relativeTime from "dayjs/plugin/relativeTime";
import updateLocale from "dayjs/plugin/updateLocale";
import { getIstanbulDate, getIstanbulTime } from "./time";

dayjs.extend(relativeTime);
dayjs.extend(updateLocale);
// dayjs has "Pts" and "Cts", where phones and Turkish calendars have "Pzt" and "Cmt".
dayjs.updateLocale("tr", { weekdaysShort: ["Paz", "Pzt", "Sal", "Çar", "Per", "Cum", "Cmt"] });

// Turkish puts the weekday after the date.
const SHORT_DATE_PATTERNS = { en: "ddd D MMM", tr: "D MMM ddd" };
const LONG_DATE_PATTERNS = { en: "dddd D MMMM YYYY", tr: "D MMMM YYYY dddd" };

/** A `date` is `YYYY-MM-DD`. An `instant` is ISO 8601, and is shown in Istanbul's time. */
export interface Formatters {
  /** "12 Jun 2027" */
  formatDate(date: string): string;
  /** "Sat 12 Jun" */
  formatShortDate(date: string): string;
  /** "Saturday 12 June 2027" */
  formatLongDate(date: string): string;
  /** "Saturday"; 0 is Sunday */
  formatWeekday(weekday: number): string;
  /** "Sat"; 0 is Sunday */
  formatShortWeekday(weekday: number): string;
  /** "12 Jun 2027, 19:30" */
  formatDateTime(instant: string): string;
  /** "3 hours ago" */
  formatRelativeTime(instant: string, now: Date): string;
  /** "1,250.5" */
  formatNumber(value: number): string;
  /** "₺37,000" or "₺8,500.50" */
  formatPrice(amount: string): string;
}

export function createFormatters(locale: Locale): Formatters {
  const numberFormat = new Intl.NumberFormat(locale);
  const priceFormat = new Intl.NumberFormat(locale, {
    style: "currency",
    currency: "TRY",
    currencyDisplay: "narrowSymbol",
    trailingZeroDisplay: "stripIfInteger",
  });

  function formatDate(date: string): string {
    return dayjs(date).locale(locale).format("D MMM YYYY");
  }

  return {
    formatDate,
    formatShortDate: date => dayjs(date).locale(locale).format(SHORT_DATE_PATTERNS[locale]),
    formatLongDate: date => dayjs(date).locale(locale).format(LONG_DATE_PATTERNS[locale]),
    formatWeekday: weekday => dayjs().day(weekday).locale(locale).format("dddd"),
    formatShortWeekday: weekday => dayjs().day(weekday).locale(locale).format("ddd"),
    formatDateTime: instant =>
      `${formatDate(getIstanbulDate(instant))}, ${getIstanbulTime(instant)}`,
    formatRelativeTime: (instant, now) => dayjs(instant).locale(locale).from(now),
    formatNumber: value => numberFormat.format(value),
    formatPrice: amount => priceFormat.format(Number(amount)),
  };
}

/** "19:30–21:00" */
export function formatSessionTimes({ startTime, endsAt }: StaffEventSession): string {
  return `${startTime}–${getIstanbulTime(endsAt)}`;
}
