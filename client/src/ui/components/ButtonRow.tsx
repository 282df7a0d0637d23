import { createContext, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../tokens";

/** True inside a `ButtonRow`, where a `Button` grows to fill its line. */
export const ButtonRowContext = createContext(false);

/** Lays buttons side by side, the primary one widest, and stacks them when their labels don't fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <ButtonRowContext value={true}>{children}</ButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
