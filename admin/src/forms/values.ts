import type { Locale } from "@meltem/api-client";

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && value.constructor === Object;
}

/** Trims every string in `value`. The server does the same, but its generated schemas do not. */
export function trimStrings(value: unknown): unknown {
  if (typeof value === "string") return value.trim();
  if (Array.isArray(value)) return value.map(trimStrings);
  if (!isRecord(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, trimStrings(item)]));
}

export type LocalizedText = Record<Locale, string>;

export const EMPTY_TEXT: LocalizedText = { tr: "", en: "" };

/** Text in only one language is kept, so that validation asks for the other. */
export function toOptionalText(text: LocalizedText): LocalizedText | null {
  return `${text.tr}${text.en}`.trim() === "" ? null : text;
}
