import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, useContext } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type ColorPair, colors, radii, sizes, spacing } from "../tokens";
import { ButtonRowContext } from "./ButtonRow";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "surface" | "danger" | "link";

/** A labelled action that a component renders as its own button. */
export type Action = { label: string; onPress: () => void };

type ButtonProps = Action & {
  /** `secondary` is for white backgrounds and `surface` is its counterpart on the grey page. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Defaults to `label`. Set it where several buttons on a screen share a label. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
};

const VARIANT_COLORS: Record<ButtonVariant, ColorPair> = {
  primary: { foreground: "textInverse", background: "text" },
  secondary: { foreground: "text", background: "field" },
  surface: { foreground: "text", background: "surface" },
  danger: { foreground: "danger", background: "dangerSoft" },
  link: { foreground: "accent", background: "transparent" },
};

function getButtonColors(variant: ButtonVariant, disabled: boolean): ColorPair {
  if (!disabled) return VARIANT_COLORS[variant];
  return { foreground: "textDisabled", background: variant === "link" ? "transparent" : "divider" };
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  loading = false,
  disabled = false,
  compact = false,
  "aria-label": accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { foreground, background } = getButtonColors(variant, disabled && !loading);
  const isInRow = useContext(ButtonRowContext);
  const isSmall = compact || variant === "link";

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === "link" && styles.link,
        isInRow && { flexShrink: 1, flexGrow: variant === "primary" ? 3 : 1 },
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {/* The label stays in the layout while loading, so the button keeps its width. */}
      <View style={[styles.content, loading && styles.invisible]}>
        {icon && (
          <Icon icon={icon} color={foreground} size={isSmall ? sizes.iconSmall : sizes.icon} />
        )}
        <Text
          variant={isSmall ? "label" : "subheading"}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {loading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: 20 },
  link: { paddingHorizontal: 0 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  invisible: { opacity: 0 },
  label: { flexShrink: 1 },
});
