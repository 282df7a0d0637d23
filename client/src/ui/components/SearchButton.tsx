import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { layout, spacing } from "../tokens";
import type { Action } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

type SearchButtonProps = Action & { style?: StyleProp<ViewStyle> };

/** Looks like a search field, and opens the screen or sheet that has one. */
export function SearchButton({ label, onPress, style }: SearchButtonProps): ReactElement {
  return (
    <Card aria-label={label} onPress={() => onPress()} style={[styles.button, style]}>
      <Icon icon={Search} color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1} style={layout.fill}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { ...layout.row, gap: spacing.sm, paddingVertical: 14 },
});
