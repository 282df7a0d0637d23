import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../tokens";

type ScreenProps = {
  /** `page` (grey) behind cards, `surface` (white) behind forms and details. */
  background?: "page" | "surface";
  children: ReactNode;
};

/** The root of a screen. Its header and footer apply the safe area insets. */
export function Screen({ background = "page", children }: ScreenProps): ReactElement {
  return <View style={[styles.screen, { backgroundColor: colors[background] }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
