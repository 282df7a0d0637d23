import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { joinLabels } from "../joinLabels";
import { colors, layout, radii, sizes, spacing } from "../tokens";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SelectFieldProps = {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  value: string | undefined;
  placeholder?: string;
  onPress: () => void;
  /** A leading icon, which replaces the chevron. */
  icon?: LucideIcon;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** Shows a chosen value and opens the sheet that changes it. */
export function SelectField({
  label,
  hideLabel = false,
  value,
  placeholder,
  onPress,
  icon,
  error,
  style,
}: SelectFieldProps): ReactElement {
  return (
    <Field label={hideLabel ? undefined : label} error={error} style={style}>
      <Touchable
        aria-label={joinLabels(label, value)}
        accessibilityHint={error}
        onPress={() => onPress()}
        style={[styles.box, icon && styles.withIcon, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon icon={icon} color="accent" size={18} />}
        <Text
          variant={value ? "label" : "body"}
          color={value ? "text" : "textSecondary"}
          style={styles.value}
        >
          {value ?? placeholder}
        </Text>
        {!icon && <Icon icon={ChevronDown} color="textSecondary" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    ...layout.row,
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  // Tighter, so that two fields with icons share a row on a 360-point screen.
  withIcon: { gap: 6, paddingHorizontal: spacing.sm },
  invalid: { borderColor: colors.danger, backgroundColor: colors.surface },
  value: { marginRight: "auto", flexShrink: 1 },
});
