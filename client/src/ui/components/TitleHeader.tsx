import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, HEADER_MAX_FONT_SCALE, radii, sizes, spacing } from "../tokens";
import { Text } from "./Text";

type TitleHeaderProps = {
  title: string;
  actions?: ReactNode;
  /** Square corners and no padding around `children`, for `Tabs`. */
  flush?: boolean;
  children?: ReactNode;
};

/** The large-title header of a tab's root screen. */
export function TitleHeader({
  title,
  actions,
  flush = false,
  children,
}: TitleHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.header, !flush && styles.rounded, { paddingTop: insets.top + spacing.sm }]}
    >
      <View style={[styles.row, styles.inset]}>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children && <View style={[styles.controls, !flush && styles.inset]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, backgroundColor: colors.surface },
  rounded: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  row: { minHeight: sizes.iconButton, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  inset: { paddingHorizontal: spacing.gutter },
  title: { flex: 1 },
  controls: { gap: spacing.sm },
});
