import type { ViewStyle } from "react-native";
import { spacing } from "./spacing";

export const layout = {
  /** The `contentContainerStyle` of a screen's `ScrollView` or `FlatList`. */
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  wrap: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  /**
   * The first child of a `wrap` row, which pushes the others to the end. With `flexGrow` in place
   * of the margin, Yoga would give it a basis of 0 and squeeze it where the row should wrap.
   */
  wrapStart: { flexShrink: 1, marginRight: "auto" },
  fill: { flex: 1 },
} as const satisfies Record<string, ViewStyle>;
