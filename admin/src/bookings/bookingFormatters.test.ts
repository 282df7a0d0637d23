import type { Locale } from "@meltem/api-client";
import { expect, it } from "vitest";
import { i18n } from "@/core/i18n";
import { createFormatters } from "@/domain/formatters";
import { createBookingFormatters } from "./bookingFormatters";
import { buildBooking } from "./testFactories";

function setUpFormatters(locale: Locale = "en") {
  return createBookingFormatters(i18n.getFixedT(locale), createFormatters(locale), "2027-06-01");
}

it.each([
  [{ guests: 1, children: 0 }, "1 adult"],
  [{ guests: 3, children: 1 }, "2 adults, 1 child"],
  [{ guests: 2, children: 2, childAges: [4, 9] }, "2 children (ages 4, 9)"],
])("formats the party %j", (party, expected) => {
  expect(setUpFormatters().formatParty(party)).toBe(expected);
});

it("formats a party in Turkish", () => {
  const party = { guests: 3, children: 1, childAges: [5] };

  expect(setUpFormatters("tr").formatParty(party)).toBe("2 yetişkin, 1 çocuk (5 yaş)");
});

it("shows the start in Istanbul's time", () => {
  expect(setUpFormatters().formatStartTime(buildBooking())).toBe("19:30");
});

it("marks a dinner that starts after midnight", () => {
  const booking = buildBooking({ startAt: "2027-06-12T21:30:00.000Z" });

  expect(setUpFormatters().formatStartTime(booking)).toBe("00:30 (after midnight)");
});

it("shows both dates of a stay", () => {
  const booking = buildBooking({ kind: "room", endAt: "2027-06-14T09:00:00.000Z" });

  expect(setUpFormatters().formatDates(booking)).toBe("Sat 12 Jun – Mon 14 Jun");
});

it("adds the year to a date outside the current year", () => {
  expect(setUpFormatters().formatDay("2028-01-02")).toBe("2 Jan 2028");
});

it("labels an anonymised booking", () => {
  expect(setUpFormatters().formatGuestName({ guestName: null })).toBe("Anonymous guest");
});
