import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";
import type { Locale } from "@/core/i18n";
import {
  addDays,
  getIstanbulDate,
  getIstanbulTime,
  type Instant,
  type IsoDate,
  MINUTES_PER_HOUR,
} from "./time";

const EVENING_START_TIME = "18:00";
const METERS_PER_KILOMETER = 1000;

const DATE_LOCALES = { en: enGB, tr };

// Turkish puts the weekday after the date.
const DATE_PATTERNS = {
  en: { short: "EEE d", medium: "EEE d MMMM", long: "EEEE d MMMM" },
  tr: { short: "d MMM EEE", medium: "d MMMM EEE", long: "d MMMM EEEE" },
};

// Constructing an Intl.NumberFormat is slow on Hermes, so each is built once.
const NUMBER_FORMATS = { en: new Intl.NumberFormat("en"), tr: new Intl.NumberFormat("tr") };
const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const TWO_DECIMAL_FORMATS = {
  en: new Intl.NumberFormat("en", TWO_DECIMALS),
  tr: new Intl.NumberFormat("tr", TWO_DECIMALS),
};

export interface Formatters {
  /** "Sat 12 June" */
  formatDate(date: IsoDate): string;
  /** "Saturday 12 June" */
  formatLongDate(date: IsoDate): string;
  /** "Sat 12" */
  formatShortDate(date: IsoDate): string;
  /** "12 June" */
  formatDayAndMonth(date: IsoDate): string;
  /** "12 June 2027" */
  formatDateWithYear(date: IsoDate): string;
  /** "June 2027" */
  formatMonth(date: IsoDate): string;
  /** "June" */
  formatMonthName(date: IsoDate): string;
  /** "Saturday" */
  formatWeekday(date: IsoDate): string;
  /** "Sat" */
  formatShortWeekday(date: IsoDate): string;
  /** "18–20 June" or "30 June – 2 July" */
  formatDateRange(startDate: IsoDate, endDate: IsoDate): string;
  /** "Today", "Tomorrow" or "Sat 12 June" */
  formatRelativeDate(date: IsoDate, now: Date): string;
  /** "Sat 12 June, 19:30" */
  formatDateTime(instant: Instant): string;
  /** "Today · 11:00", "Tonight · 21:00", "Tomorrow · 11:00" or "Sat 12 June · 11:00" */
  formatRelativeDateTime(instant: Instant, now: Date): string;
  /** "10:30–11:45" */
  formatTimeRange(start: Instant, end: Instant): string;
  /** "45 min", "2 h" or "1 h 15 min" */
  formatDuration(minuteCount: number): string;
  /** "45 m", "410 m", "1.2 km" or "252 km" */
  formatDistance(meters: number): string;
  /** "₺37,000" or "₺8,500.50" */
  formatPrice(amount: string | number): string;
}

/** Coarser as the distance grows, so that no figure claims more precision than it has. */
function getRoundingMeters(meters: number): number {
  if (meters < 10) return 1;
  if (meters < 100) return 5;
  if (meters < METERS_PER_KILOMETER) return 10;
  return meters < 10 * METERS_PER_KILOMETER ? 100 : METERS_PER_KILOMETER;
}

export function createFormatters(locale: Locale, t: TFunction): Formatters {
  const patterns = DATE_PATTERNS[locale];

  function formatWithPattern(date: IsoDate, pattern: string): string {
    const text = format(parseISO(date), pattern, { locale: DATE_LOCALES[locale] });
    // date-fns shortens Cumartesi to "Cts", where phones and Turkish calendars have "Cmt".
    return text.replace("Cts", "Cmt");
  }

  function formatDate(date: IsoDate): string {
    return formatWithPattern(date, patterns.medium);
  }

  function formatDayAndMonth(date: IsoDate): string {
    return formatWithPattern(date, "d MMMM");
  }

  function formatMonth(date: IsoDate): string {
    return formatWithPattern(date, "LLLL yyyy");
  }

  function formatDateRange(startDate: IsoDate, endDate: IsoDate): string {
    const end = formatDayAndMonth(endDate);
    if (startDate === endDate) return end;
    return formatMonth(startDate) === formatMonth(endDate)
      ? `${formatWithPattern(startDate, "d")}–${end}`
      : `${formatDayAndMonth(startDate)} – ${end}`;
  }

  function formatRelativeDate(date: IsoDate, now: Date): string {
    const today = getIstanbulDate(now);
    if (date === today) return t("common.today");
    if (date === addDays(today, 1)) return t("common.tomorrow");
    return formatDate(date);
  }

  function formatRelativeDateTime(instant: Instant, now: Date): string {
    const date = getIstanbulDate(instant);
    const time = getIstanbulTime(instant);
    const isTonight = date === getIstanbulDate(now) && time >= EVENING_START_TIME;
    return `${isTonight ? t("common.tonight") : formatRelativeDate(date, now)} · ${time}`;
  }

  function formatDuration(minuteCount: number): string {
    const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const minutes = minuteCount % MINUTES_PER_HOUR;
    if (hours === 0) return t("common.duration.minutes", { minutes });
    if (minutes === 0) return t("common.duration.hours", { hours });
    return t("common.duration.hoursAndMinutes", { hours, minutes });
  }

  function formatDistance(meters: number): string {
    const roundingMeters = getRoundingMeters(meters);
    const roundedMeters = Math.round(meters / roundingMeters) * roundingMeters;
    if (roundedMeters < METERS_PER_KILOMETER) return `${roundedMeters} m`;
    return `${NUMBER_FORMATS[locale].format(roundedMeters / METERS_PER_KILOMETER)} km`;
  }

  // Hermes formats currencies inconsistently, so the sign is added to a plain number.
  function formatPrice(amount: string | number): string {
    const value = Number(amount);
    const formats = Number.isInteger(value) ? NUMBER_FORMATS : TWO_DECIMAL_FORMATS;
    return `₺${formats[locale].format(value)}`;
  }

  return {
    formatDate,
    formatLongDate: date => formatWithPattern(date, patterns.long),
    formatShortDate: date => formatWithPattern(date, patterns.short),
    formatDayAndMonth,
    formatDateWithYear: date => formatWithPattern(date, "d MMMM yyyy"),
    formatMonth,
    formatMonthName: date => formatWithPattern(date, "LLLL"),
    formatWeekday: date => formatWithPattern(date, "EEEE"),
    formatShortWeekday: date => formatWithPattern(date, "EEE"),
    formatDateRange,
    formatRelativeDate,
    formatDateTime: instant =>
      `${formatDate(getIstanbulDate(instant))}, ${getIstanbulTime(instant)}`,
    formatRelativeDateTime,
    formatTimeRange: (start, end) => `${getIstanbulTime(start)}–${getIstanbulTime(end)}`,
    formatDuration,
    formatDistance,
    formatPrice,
  };
}
