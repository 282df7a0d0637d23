import { useFontScale } from "./useFontScale";

const LARGE_FONT_SCALE = 1.3;

/** True when the phone's text size is so large that side-by-side controls need more room. */
export function useIsTextLarge(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
