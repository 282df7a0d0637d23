import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactElement, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, HEADER_MAX_FONT_SCALE, radii, sizes, spacing } from "../tokens";
import { IconButton } from "./IconButton";
import { ScreenBackgroundContext } from "./Screen";
import { Text } from "./Text";

export type BackHeaderProps = {
  title: string;
  subtitle?: string;
  backLabel: string;
  onBack: () => void;
  actions?: ReactNode;
  /** Controls under the title. With them, the header becomes a rounded white panel. */
  children?: ReactNode;
};

export function BackHeader({
  title,
  subtitle,
  backLabel,
  onBack,
  actions,
  children,
}: BackHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOnGreyPage = useContext(ScreenBackgroundContext) === "page" && !children;

  return (
    <View
      style={[
        styles.header,
        Boolean(children) && styles.panel,
        { paddingTop: insets.top + spacing.sm },
      ]}
    >
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          variant={isOnGreyPage ? "surface" : "field"}
          aria-label={backLabel}
          onPress={onBack}
        />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  panel: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  row: { minHeight: sizes.field, flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
