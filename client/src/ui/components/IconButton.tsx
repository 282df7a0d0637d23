import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type ColorName, colors, radii, sizes } from "../tokens";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: LucideIcon;
  "aria-label": string;
  onPress: () => void;
  /** The circle's colour: `field` on white, `surface` on a picture, the map or the grey page. */
  variant?: "field" | "surface" | "transparent";
  color?: ColorName;
  filled?: boolean;
  hasDot?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  "aria-label": accessibleName,
  onPress,
  variant = "field",
  color = "text",
  filled,
  hasDot,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.circle, { backgroundColor: colors[variant] }]}>
        <Icon icon={icon} color={disabled ? "textDisabled" : color} filled={filled} />
        {hasDot && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    // The negative margin aligns the visible circle, not the touch target, with the gutter.
    margin: (sizes.iconButton - sizes.touchTarget) / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: {
    position: "absolute",
    top: 0,
    right: 0,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
});
