import type { Locale } from "@meltem/api-client";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "@/locales/en";
import { tr } from "@/locales/tr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LOCALES = ["tr", "en"] as const;

/** Each language under its own name, so that it can be found from the other. */
export const LOCALE_OPTIONS = [
  { value: "tr", label: "Türkçe" },
  { value: "en", label: "English" },
] as const;

export const i18n = createInstance({
  // The member's own language replaces the browser's after sign-in.
  lng: new Intl.DateTimeFormat().resolvedOptions().locale.startsWith("tr") ? "tr" : "en",
  resources: { en: { translation: en }, tr: { translation: tr } },
  initAsync: false,
  // React escapes the text.
  interpolation: { escapeValue: false },
});

i18n.use(initReactI18next).init();

export function getCurrentLocale(): Locale {
  return i18n.language === "tr" ? "tr" : "en";
}
