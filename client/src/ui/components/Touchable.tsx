import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

export type TouchableProps = Omit<PressableProps, "style" | "accessibilityLabel"> & {
  "aria-label": string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it has a role, a required label and a pressed state. */
export function Touchable({ role = "button", style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable {...props} role={role} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
