import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type ColorPair, colors, radii, spacing, type Tone, tones } from "../tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

type BadgeVariant = "soft" | "solid" | "surface";

type BadgeProps = {
  label: string;
  tone?: Tone;
  /** `surface` is white, for use on a picture. */
  variant?: BadgeVariant;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
};

function getBadgeColors(tone: Tone, variant: BadgeVariant): ColorPair {
  if (variant === "solid") return { foreground: "textInverse", background: tones[tone].foreground };
  if (variant === "surface") return { ...tones[tone], background: "surface" };
  return tones[tone];
}

export function Badge({
  label,
  tone = "neutral",
  variant = "soft",
  icon,
  style,
}: BadgeProps): ReactElement {
  const { foreground, background } = getBadgeColors(tone, variant);

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={14} color={foreground} />}
        <Text variant="labelTiny" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container takes the parent's alignment, so the pill never stretches in a row or a column.
  container: { alignItems: "flex-start", maxWidth: "100%" },
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
