import { getLocales } from "expo-localization";
import { atom } from "jotai";
import { z } from "zod";
import { LOCALES, type Locale } from "@/core/i18n";
import { createPersistedAtom } from "./persistedAtom";

const savedLocaleAtom = createPersistedAtom("locale", z.enum(LOCALES).nullable(), null);

function getDeviceLocale(): Locale {
  const languageCodes = getLocales().map(locale => locale.languageCode);
  return languageCodes.find(code => code === "tr" || code === "en") ?? "en";
}

/** The phone's language until the visitor chooses one. Setting it switches the app at once. */
export const localeAtom = atom(
  get => get(savedLocaleAtom) ?? getDeviceLocale(),
  (_get, set, locale: Locale) => set(savedLocaleAtom, locale),
);
