import { type ReactElement, type Ref, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";
import { colors, inputTypography, radii, sizes, spacing } from "../tokens";
import { Field } from "./Field";
import { Text } from "./Text";

type TextFieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text: validate the length. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
};

const RING_WIDTH = 2;

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline, editable = true } = inputProps;

  return (
    <Field label={label} hint={hint} error={error} showsErrorAbove={multiline} style={style}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, !editable && styles.readOnly]}
        />
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            align="right"
            color={value.length > characterLimit ? "danger" : "textSecondary"}
            style={styles.counter}
          >
            {`${value.length}/${characterLimit}`}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: RING_WIDTH,
    borderColor: colors.field,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger, backgroundColor: colors.surface },
  input: {
    ...inputTypography,
    minHeight: sizes.field - 2 * RING_WIDTH,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, maxHeight: 200, paddingTop: spacing.md, textAlignVertical: "top" },
  readOnly: { color: colors.textSecondary },
  counter: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
