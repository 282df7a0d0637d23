// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import { en } from "@/locales/en";
import { tr } from "@/locales/tr";

export const LOCALES = ["tr", "en"] as const;
export type Locale = (typeof LOCALES)[number];

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance({
    lng: locale,
    resources: { en: { translation: en }, tr: { translation: tr } },
    initAsync: false,
    // Text is rendered by React, never as HTML.
    interpolation: { escapeValue: false },
  });
  instance.init();
  return instance;
}
