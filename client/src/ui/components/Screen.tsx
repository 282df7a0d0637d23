import { createContext, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../tokens";

type ScreenBackground = "page" | "surface";

export const ScreenBackgroundContext = createContext<ScreenBackground>("page");

type ScreenProps = {
  /** `page` (grey) behind cards, `surface` (white) behind forms and details. */
  background?: ScreenBackground;
  children: ReactNode;
};

/** The root of a screen. Its header and footer apply the safe area insets. */
export function Screen({ background = "page", children }: ScreenProps): ReactElement {
  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      <ScreenBackgroundContext value={background}>{children}</ScreenBackgroundContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
