import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormatters, type Formatters } from "@/domain/formatters";
import { useLocale } from "./useLocale";

export function useFormatters(): Formatters {
  const locale = useLocale();
  const { t } = useTranslation();
  return useMemo(() => createFormatters(locale, t), [locale, t]);
}
