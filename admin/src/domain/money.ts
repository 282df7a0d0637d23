import type { Locale } from "@meltem/api-client";

const MAX_INTEGER_DIGIT_COUNT = 10;
const GROUP_SEPARATORS = { tr: ".", en: "," };
const CURRENCY_PATTERN = /^(?:₺|TL|TRY)\s*|\s*(?:₺|TL|TRY)$/gi;
// Plain digits or groups of three, then up to two decimals after a different separator.
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*(?!\2))(?:[.,](\d{0,2}))?$/;
const SINGLE_SEPARATOR_PATTERN = /^\d+[.,]\d{3}$/;

type MoneyError = "invalid" | "ambiguous" | "zero" | "tooLarge";

/** `amount` is in the API's form: "8500.50". */
type MoneyResult = { isValid: true; amount: string } | { isValid: false; error: MoneyError };

/**
 * Reads an amount in Turkish or English notation. `locale` matters only for one separator before
 * three digits: "8.500" is 8500 in Turkish, and ambiguous in English, where it could be 8.5.
 */
export function parseMoney(text: string, locale: Locale): MoneyResult {
  const numberText = text.trim().replace(CURRENCY_PATTERN, "");
  const [, integerText, groupSeparator, fraction = ""] = AMOUNT_PATTERN.exec(numberText) ?? [];
  if (integerText === undefined) return { isValid: false, error: "invalid" };
  if (SINGLE_SEPARATOR_PATTERN.test(numberText) && groupSeparator !== GROUP_SEPARATORS[locale]) {
    return { isValid: false, error: "ambiguous" };
  }

  const integerDigits = integerText.replace(/\D/g, "");
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT) return { isValid: false, error: "tooLarge" };
  const amount = `${Number(integerDigits)}.${fraction.padEnd(2, "0")}`;
  return Number(amount) === 0 ? { isValid: false, error: "zero" } : { isValid: true, amount };
}

/** Always has two decimals, so that `parseMoney` reads it alike in both languages. */
export function formatEditableAmount(amount: string, locale: Locale): string {
  return Number(amount).toLocaleString(locale, { minimumFractionDigits: 2 });
}
