import { expect, test } from "vitest";
import { formatDateRange } from "../../src/notifications/text-formats.js";

test.each([
  ["2027-07-05", "2027-07-07", "en", "5–7 July 2027"],
  ["2027-06-29", "2027-07-02", "tr", "29 Haziran – 2 Temmuz 2027"],
  ["2027-12-30", "2028-01-02", "en", "30 December 2027 – 2 January 2028"],
] as const)("formats the range from %s to %s in %s as %s", (start, end, locale, expected) => {
  expect(formatDateRange(new Date(start), new Date(end), locale)).toBe(expected);
});
