import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { colors, radii, sizes, spacing } from "../tokens";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type BannerProps = {
  message: string;
  icon: LucideIcon;
  action?: Action;
  style?: StyleProp<ViewStyle>;
};

export function Banner({ message, icon, action, style }: BannerProps): ReactElement {
  return (
    <View style={[styles.banner, style]}>
      <View accessible role="status" style={styles.content}>
        <Icon icon={icon} color="textInverse" />
        <Text variant="caption" color="textInverse" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color="accentInverse">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverse,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  message: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: "45%",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
  },
});
