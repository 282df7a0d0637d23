import { createI18n } from "@/core/i18n";
import { createFormatters } from "./formatters";
import { createInstant } from "./time";

const english = createFormatters("en", createI18n("en").t);
const turkish = createFormatters("tr", createI18n("tr").t);
const now = createInstant("2027-06-12", "00:30");

test.each([
  ["formatDate", ["2027-06-11"], "Fri 11 June", "11 Haziran Cum"],
  ["formatLongDate", ["2027-06-12"], "Saturday 12 June", "12 Haziran Cumartesi"],
  ["formatShortDate", ["2027-06-13"], "Sun 13", "13 Haz Paz"],
  ["formatDateWithYear", ["2027-08-28"], "28 August 2027", "28 Ağustos 2027"],
  ["formatMonth", ["2027-06-01"], "June 2027", "Haziran 2027"],
  ["formatMonthName", ["2027-02-01"], "February", "Şubat"],
  ["formatWeekday", ["2027-06-09"], "Wednesday", "Çarşamba"],
  ["formatShortWeekday", ["2027-06-09"], "Wed", "Çar"],
  ["formatShortWeekday", ["2027-06-12"], "Sat", "Cmt"],
  ["formatDateRange", ["2027-06-18", "2027-06-18"], "18 June", "18 Haziran"],
  ["formatDateRange", ["2027-06-18", "2027-06-20"], "18–20 June", "18–20 Haziran"],
  ["formatDateRange", ["2027-06-30", "2027-07-02"], "30 June – 2 July", "30 Haziran – 2 Temmuz"],
  ["formatDateTime", ["2027-06-12T21:30:00Z"], "Sun 13 June, 00:30", "13 Haziran Paz, 00:30"],
  ["formatRelativeDate", ["2027-06-12", now], "Today", "Bugün"],
  ["formatRelativeDate", ["2027-06-14", now], "Mon 14 June", "14 Haziran Pzt"],
  ["formatRelativeDateTime", ["2027-06-12T14:59:00Z", now], "Today · 17:59", "Bugün · 17:59"],
  ["formatRelativeDateTime", ["2027-06-12T15:00:00Z", now], "Tonight · 18:00", "Bu akşam · 18:00"],
  ["formatRelativeDateTime", ["2027-06-13T18:00:00Z", now], "Tomorrow · 21:00", "Yarın · 21:00"],
  ["formatTimeRange", ["2027-06-12T07:30Z", "2027-06-12T08:45Z"], "10:30–11:45", "10:30–11:45"],
  ["formatDuration", [45], "45 min", "45 dk"],
  ["formatDuration", [120], "2 h", "2 sa"],
  ["formatDuration", [75], "1 h 15 min", "1 sa 15 dk"],
  ["formatDistance", [43], "45 m", "45 m"],
  ["formatDistance", [998], "1 km", "1 km"],
  ["formatDistance", [1240], "1.2 km", "1,2 km"],
  ["formatPrice", ["37000.00"], "₺37,000", "₺37.000"],
  ["formatPrice", ["8500.50"], "₺8,500.50", "₺8.500,50"],
])("%s of %j is %j in English and %j in Turkish", (name, inputs, expectedEn, expectedTr) => {
  expect(english[name](...inputs)).toBe(expectedEn);
  expect(turkish[name](...inputs)).toBe(expectedTr);
});
