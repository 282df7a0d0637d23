import { useAtomValue } from "jotai";
import type { Locale } from "@/core/i18n";
import { localeAtom } from "@/state/locale";

export function useLocale(): Locale {
  return useAtomValue(localeAtom);
}
