import type { Locale } from "@meltem/api-client";
import type { TFunction } from "i18next";
import { TurkishLira } from "lucide-react";
import type { ReactElement } from "react";
import { z } from "zod";
import { formatEditableAmount, parseMoney } from "@/domain/money";
import { useLocale } from "@/hooks/useLocale";
import { ParsedInput, type ValueInputProps } from "./ParsedInputs";

/** Holds an amount in the API's form, or else the typed text, which `createMoneySchema` rejects. */
export function MoneyField(props: ValueInputProps): ReactElement {
  const locale = useLocale();
  const money = parseMoney(String(props.value), locale);

  function parseText(text: string): string {
    const result = parseMoney(text, locale);
    return result.isValid ? result.amount : text.trim();
  }

  return (
    <ParsedInput
      inputMode="decimal"
      leftSection={<TurkishLira size={16} />}
      leftSectionPointerEvents="none"
      parseText={parseText}
      formattedValue={money.isValid ? formatEditableAmount(money.amount, locale) : undefined}
      {...props}
    />
  );
}

/** Validates a `MoneyField`, with a message that names why its text could not be read. */
export function createMoneySchema(locale: Locale, t: TFunction): z.ZodType<string> {
  return z
    .string()
    .min(1)
    .transform((text, context) => {
      const result = parseMoney(text, locale);
      if (result.isValid) return result.amount;
      const digits = text.replace(/\D/g, "");
      context.addIssue(t(`availability.moneyErrors.${result.error}`, { text, digits }));
      return z.NEVER;
    });
}
