import { expect, it } from "vitest";
import { i18n } from "@/core/i18n";
import { createFormatters } from "@/domain/formatters";
import { formatEntityLabel } from "./entityLabel";

const t = i18n.getFixedT("en");
const formatters = createFormatters("en");

it("formats the dates in a label", () => {
  const entry = {
    entityType: "eventSession",
    entityLabel: "Jazz, 2027-06-12 21:00",
    venueName: null,
  } as const;

  expect(formatEntityLabel(entry, t, formatters)).toBe("Jazz, 12 Jun 2027 21:00");
});

it("hides a photo's id", () => {
  const entry = { entityType: "photo", entityLabel: crypto.randomUUID(), venueName: null } as const;

  expect(formatEntityLabel(entry, t, formatters)).toBe("Uploaded photo");
});

it("prefers a venue's translated name", () => {
  const entry = {
    entityType: "venue",
    entityLabel: "Cape Villas",
    venueName: "Burun Villaları",
  } as const;

  expect(formatEntityLabel(entry, t, formatters)).toBe("Burun Villaları");
});
