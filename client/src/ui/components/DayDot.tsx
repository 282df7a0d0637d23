import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../tokens";

/** Marks a day that has entries, at the bottom of its cell. */
export function DayDot({ selected }: { selected: boolean }): ReactElement {
  return <View style={[styles.dot, selected && styles.selected]} />;
}

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    bottom: "12%",
    alignSelf: "center",
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  selected: { backgroundColor: colors.textInverse },
});
