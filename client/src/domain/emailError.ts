import type { TFunction } from "i18next";

/** A Turkish keyboard gives "ı" and "İ", which are hard to tell from "i" and "I". */
const TURKISH_LETTER_PATTERN = /[çğıöşüÇĞİÖŞÜ]/;

/** The message for an `email` that has failed validation. */
export function formatEmailError(email: string, t: TFunction): string {
  const letter = email.match(TURKISH_LETTER_PATTERN)?.[0];
  return letter ? t("signIn.emailHasTurkishLetter", { letter }) : t("signIn.emailInvalid");
}
