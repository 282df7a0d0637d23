import type { Locale } from "@meltem/api-client";
import { useTranslation } from "react-i18next";
import { getCurrentLocale } from "@/core/i18n";

export function useLocale(): Locale {
  // Subscribes the component to language changes.
  useTranslation();
  return getCurrentLocale();
}
