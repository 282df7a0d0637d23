import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";
import { colors, inputTypography, radii, sizes, spacing } from "../tokens";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

type SearchFieldProps = Omit<TextInputProps, "style"> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  clearLabel: string;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ clearLabel, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { value, placeholder, onChangeText } = inputProps;

  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...inputProps}
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon={X}
          aria-label={clearLabel}
          variant="transparent"
          color="textSecondary"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
