import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.3;

/** True when the phone's text size is so large that side-by-side controls need more room. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
