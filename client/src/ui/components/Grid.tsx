import { Children, type ReactElement, type ReactNode } from "react";
import { type Role, StyleSheet, View } from "react-native";
import { useIsTextLarge } from "../hooks/useIsTextLarge";
import { spacing } from "../tokens";

type GridProps = { columnCount?: number; role?: Role; children: ReactNode };

/** Gives each child an equal cell. With large text it has half as many columns. */
export function Grid({ columnCount = 4, role, children }: GridProps): ReactElement {
  const cellsPerRow = useIsTextLarge() ? Math.ceil(columnCount / 2) : columnCount;
  // Rounded down, so that floating-point error never wraps the last cell of a row.
  const widthPercent = Math.floor(10_000 / cellsPerRow) / 100;

  return (
    <View role={role} style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, { width: `${widthPercent}%` }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
