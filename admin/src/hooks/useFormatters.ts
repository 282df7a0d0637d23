import { createFormatters, type Formatters } from "@/domain/formatters";
import { useLocale } from "./useLocale";

const FORMATTERS = { en: createFormatters("en"), tr: createFormatters("tr") };

export function useFormatters(): Formatters {
  return FORMATTERS[useLocale()];
}
