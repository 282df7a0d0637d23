import type { ViewportSize } from "@playwright/test";
import type { Language } from "../demo/demo";

export interface Phone {
  /** The title of its tests and the name of its output directory. */
  name: string;
  language: Language;
  viewport: ViewportSize;
  fontScale: number;
  /** axe takes half a second a picture, and every phone shows the same colours. */
  checksContrast?: true;
}

export const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };

// Turkish runs longer than English, so it gets the small screen and the large text.
export const PHONES: Phone[] = [
  { name: "en", language: "en", viewport: REGULAR_VIEWPORT, fontScale: 1, checksContrast: true },
  { name: "tr", language: "tr", viewport: SMALL_VIEWPORT, fontScale: 1 },
];

export const LARGE_TEXT_PHONE: Phone = {
  name: "large-text",
  language: "tr",
  viewport: REGULAR_VIEWPORT,
  fontScale: 2,
};
