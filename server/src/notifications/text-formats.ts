import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import { formatIncompletePhoneNumber } from "libphonenumber-js";
import { TIME_ZONE, toIstanbulTime } from "../common/istanbul-time.js";
import type { Locale, LocalizedText } from "../database/schema/columns.js";

const NO_BREAK_SPACE = "\u00A0";
const DATE_LOCALES = { en: enGB, tr };
const DATE_PATTERNS: LocalizedText = { en: "EEEE d MMMM yyyy", tr: "d MMMM yyyy EEEE" };

export function createLocalizedText(getText: (locale: Locale) => string): LocalizedText {
  return { en: getText("en"), tr: getText("tr") };
}

export function formatDate(instant: Date, locale: Locale, pattern = DATE_PATTERNS[locale]): string {
  return format(instant, pattern, { locale: DATE_LOCALES[locale], in: tz(TIME_ZONE) });
}

export function formatDateTime(instant: Date, locale: Locale): string {
  return `${formatDate(instant, locale)}, ${toIstanbulTime(instant)}`;
}

/** Names a month or year that both dates share only once: "5–7 July 2027". */
export function formatDateRange(start: Date, end: Date, locale: Locale): string {
  const isShared = (pattern: string): boolean =>
    formatDate(start, locale, pattern) === formatDate(end, locale, pattern);
  const endText = formatDate(end, locale, "d MMMM yyyy");
  if (isShared("MM yyyy")) {
    return `${formatDate(start, locale, "d")}–${endText}`;
  }
  return `${formatDate(start, locale, isShared("yyyy") ? "d MMMM" : "d MMMM yyyy")} – ${endText}`;
}

/** `amount` is a decimal string in TRY. A whole amount has no fraction digits. */
export function formatMoney(amount: string, locale: Locale): string {
  const value = Number(amount);
  const minimumFractionDigits = Number.isInteger(value) ? 0 : 2;
  return `₺${value.toLocaleString(locale, { minimumFractionDigits })}`;
}

/** `children` is a part of `guests`. */
export function formatParty(party: { guests: number; children: number }, locale: Locale): string {
  const { guests, children } = party;
  const guestText = { en: guests === 1 ? "1 guest" : `${guests} guests`, tr: `${guests} kişi` };
  const childText = {
    en: children === 1 ? "1 child" : `${children} children`,
    tr: `${children} çocuk`,
  };
  if (children === 0) {
    return guestText[locale];
  }
  if (children === guests) {
    return childText[locale];
  }
  return locale === "en"
    ? `${guestText.en}, including ${childText.en}`
    : `${childText.tr} dahil ${guestText.tr}`;
}

/** For a mail whose `replyTo` is the venue. `phone` is E.164. */
export function formatContactNote(phone: string, locale: Locale): string {
  const groupedPhone = formatIncompletePhoneNumber(phone).replaceAll(" ", NO_BREAK_SPACE);
  return locale === "en"
    ? `Any questions? Reply to this email or call ${groupedPhone}.`
    : `Sorularınız için bu e-postayı yanıtlayabilir ya da ${groupedPhone} numarasını arayabilirsiniz.`;
}
