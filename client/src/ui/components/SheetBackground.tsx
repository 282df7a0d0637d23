import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, shadows } from "../tokens";

/** Replaces the library's background, which screen readers announce with a fixed English label. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  background: {
    ...shadows.floating,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
