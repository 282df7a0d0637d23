import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../tokens";

/** Keeps the end of scrolling content above the home indicator, on a screen without a footer. */
export function useBottomPadding(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + spacing.xl };
}
