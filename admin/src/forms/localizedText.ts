import type { Locale } from "@meltem/api-client";

export type LocalizedText = Record<Locale, string>;

export const EMPTY_TEXT: LocalizedText = { tr: "", en: "" };

/** Text in only one language is kept, so that validation asks for the other. */
export function toOptionalText(text: LocalizedText): LocalizedText | null {
  return `${text.tr}${text.en}`.trim() === "" ? null : text;
}
