import { describe, expect, it } from "vitest";
import { formatEditableAmount, parseMoney } from "./money";

it("keeps a rate typed as 8.500,50 in Turkish when it is reopened and saved", () => {
  const firstSave = parseMoney("8.500,50", "tr");
  const reopenedText = formatEditableAmount("8500.50", "tr");
  const secondSave = parseMoney(reopenedText, "tr");

  expect(firstSave).toEqual({ isValid: true, amount: "8500.50" });
  expect(reopenedText).toBe("8.500,50");
  expect(secondSave).toEqual(firstSave);
});

describe.each(["tr", "en"] as const)("in locale %s", locale => {
  it.each([
    ["8500", "8500.00"],
    ["8500,5", "8500.50"],
    ["8500.5", "8500.50"],
    ["8500,", "8500.00"],
    ["8.500,50", "8500.50"],
    ["8,500.50", "8500.50"],
    ["8 500", "8500.00"],
    ["8\u00a0500,50", "8500.50"],
    ["1.250.000", "1250000.00"],
    ["1,250,000", "1250000.00"],
    [" ₺8.500,50 ", "8500.50"],
    ["8500 tl", "8500.00"],
    ["TRY 0850", "850.00"],
  ])("reads %j as %s", (text, amount) => {
    expect(parseMoney(text, locale)).toEqual({ isValid: true, amount });
  });

  it.each([
    ["8.500.50", "invalid"],
    ["85.00,50", "invalid"],
    ["8500,505", "invalid"],
    ["0,500", "invalid"],
    ["-100", "invalid"],
    ["€100", "invalid"],
    ["1e3", "invalid"],
    ["0,00", "zero"],
    ["12345678901", "tooLarge"],
  ])("rejects %j as %s", (text, error) => {
    expect(parseMoney(text, locale)).toEqual({ isValid: false, error });
  });

  it.each(["0.05", "850.00", "8500.00", "9999999999.99"])(
    "reads %s back from the format of either language",
    amount => {
      const expected = { isValid: true, amount };

      expect(parseMoney(formatEditableAmount(amount, "tr"), locale)).toEqual(expected);
      expect(parseMoney(formatEditableAmount(amount, "en"), locale)).toEqual(expected);
    },
  );
});

it.each([
  ["8.500", "tr"],
  ["8,500", "en"],
] as const)("reads %s as thousands in locale %s", (text, locale) => {
  expect(parseMoney(text, locale)).toEqual({ isValid: true, amount: "8500.00" });
});

it.each([
  ["8,500", "tr"],
  ["8.500", "en"],
] as const)("reports %s as ambiguous in locale %s", (text, locale) => {
  expect(parseMoney(text, locale)).toEqual({ isValid: false, error: "ambiguous" });
});
