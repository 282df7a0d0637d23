import type { CheckInBooking, CheckInOutcome } from "@meltem/api-client";
import { expect, it } from "vitest";
import { i18n } from "@/core/i18n";
import { createFormatters } from "@/domain/formatters";
import { buildBooking } from "../testFactories";
import { describeOutcome } from "./describeOutcome";

function getDescription(outcome: CheckInOutcome, booking: CheckInBooking | null) {
  const result = { outcome, booking, venueName: "İskele Balık" };
  return describeOutcome(result, i18n.getFixedT("en"), createFormatters("en"));
}

it("says how many guests to admit", () => {
  expect(getDescription("valid", buildBooking({ guests: 4 }))).toContain("Admit 4 guests");
});

it("says when a used code was checked in, in Istanbul's time", () => {
  const booking = buildBooking({ checkedInAt: "2027-06-12T16:20:00.000Z" });

  expect(getDescription("already_used", booking)).toContain("12 Jun 2027, 19:20");
});

it("names the right day", () => {
  expect(getDescription("wrong_day", buildBooking())).toContain("Saturday 12 June 2027");
});

it("names the right venue", () => {
  expect(getDescription("wrong_venue", null)).toContain("İskele Balık");
});

it("distinguishes a no-show from a cancellation", () => {
  expect(getDescription("cancelled", buildBooking({ status: "no_show" }))).toContain("no-show");
});
