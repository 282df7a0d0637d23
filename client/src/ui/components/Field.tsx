import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { spacing } from "../tokens";
import { Text } from "./Text";

type FieldProps = {
  label?: string;
  hint?: string;
  /** Replaces `hint`, and is announced to screen readers. */
  error?: string;
  /** For a tall control, whose lower edge is often behind the keyboard or a footer. */
  showsErrorAbove?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Puts a label above a form control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  showsErrorAbove,
  style,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);
  const errorText = error ? (
    <Text role="alert" variant="caption" color="danger">
      {error}
    </Text>
  ) : null;

  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="labelSmall">{label}</Text> : null}
      {showsErrorAbove && errorText}
      {children}
      {!showsErrorAbove && errorText}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
