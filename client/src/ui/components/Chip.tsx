import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type ColorName, colors, radii, shadows, sizes, spacing } from "../tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Adds a chevron, for a chip that opens a sheet. */
  dropdown?: boolean;
  /** `surface` on the grey page, `field` on white, `floating` on a picture or the map. */
  variant?: "surface" | "field" | "floating";
  /** Defaults to `checkbox` when `selected` is given without `dropdown`, otherwise to `button`. */
  role?: "button" | "checkbox" | "radio";
  disabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  selected,
  icon,
  iconColor = "text",
  dropdown = false,
  variant = "surface",
  role = dropdown || selected === undefined ? "button" : "checkbox",
  disabled,
  "aria-label": accessibleName = label,
  style,
}: ChipProps): ReactElement {
  const color = selected ? "textInverse" : "text";

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === "button" ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View style={[styles.pill, styles[variant], selected && styles.selected]}>
        {icon && <Icon icon={icon} size={sizes.iconSmall} color={selected ? color : iconColor} />}
        <Text variant="labelSmall" color={color} style={styles.label}>
          {label}
        </Text>
        {dropdown && <Icon icon={ChevronDown} size={sizes.iconSmall} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: "center",
    // Keeps wrapped rows apart when large text makes the pill as tall as the target.
    paddingVertical: (sizes.touchTarget - sizes.chip) / 2,
  },
  pill: {
    minHeight: sizes.chip,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface },
  field: { backgroundColor: colors.field },
  floating: { ...shadows.control, backgroundColor: colors.surface },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.6 },
  label: { flexShrink: 1 },
});
