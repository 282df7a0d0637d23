import { expect, it } from "vitest";
import { createFormatters } from "./formatters";

const en = createFormatters("en");
const tr = createFormatters("tr");

it("does not shift a date by the browser's zone", () => {
  expect(en.formatDate("2027-08-28")).toBe("28 Aug 2027");
});

it("shows an instant in Istanbul's date and time", () => {
  expect(en.formatDateTime("2027-06-11T21:30:00Z")).toBe("12 Jun 2027, 00:30");
});

it("puts the weekday where each language expects it", () => {
  expect(en.formatLongDate("2027-06-12")).toBe("Saturday 12 June 2027");
  expect(tr.formatLongDate("2027-06-12")).toBe("12 Haziran 2027 Cumartesi");
});

it("names weekday 0 Sunday", () => {
  expect(tr.formatWeekday(0)).toBe("Pazar");
});

it("abbreviates Turkish weekdays as the app does", () => {
  expect([1, 6].map(tr.formatShortWeekday)).toEqual(["Pzt", "Cmt"]);
});

it("states the age of an instant", () => {
  const now = new Date("2027-06-12T12:00:00Z");

  expect(tr.formatRelativeTime("2027-06-12T09:00:00Z", now)).toBe("3 saat önce");
});

it("uses each language's separators in a price", () => {
  expect(en.formatPrice("8500.50")).toBe("₺8,500.50");
  expect(tr.formatPrice("8500.50")).toBe("₺8.500,50");
});

it("omits the decimals of a whole price", () => {
  expect(en.formatPrice("37000.00")).toBe("₺37,000");
});
