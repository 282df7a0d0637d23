import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, shadows, sizes, spacing } from "../tokens";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type FloatingActionButtonProps = TouchableProps & { icon: LucideIcon };

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg;

export function FloatingActionButton({
  icon,
  style,
  ...props
}: FloatingActionButtonProps): ReactElement {
  return (
    <Touchable {...props} style={[styles.button, props.disabled && styles.disabled, style]}>
      <Icon icon={icon} size={sizes.iconLarge} color="textInverse" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    position: "absolute",
    right: spacing.gutter,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  disabled: { backgroundColor: colors.textDisabled },
});
