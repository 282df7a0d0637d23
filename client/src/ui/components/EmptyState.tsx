import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type ColorName, radii, spacing } from "../tokens";
import { type Action, Button } from "./Button";
import { IconTile } from "./IconTile";
import { Picture } from "./Picture";
import { Text } from "./Text";

type EmptyStateProps = {
  title: string;
  message?: string;
  /** One of `illustrations`. Pass either this or `icon`. */
  picture?: number;
  icon?: LucideIcon;
  iconColor?: ColorName;
  action?: Action & { loading?: boolean; disabled?: boolean };
  secondaryAction?: Action;
  style?: StyleProp<ViewStyle>;
};

const ICON_TILE_SIZE = 72;
const PICTURE_WIDTH = 176;

export function EmptyState({
  title,
  message,
  picture,
  icon,
  iconColor,
  action,
  secondaryAction,
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      {picture !== undefined && <Picture source={picture} style={styles.picture} />}
      {icon && <IconTile icon={icon} color={iconColor} size={ICON_TILE_SIZE} />}
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="link" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xl,
  },
  picture: {
    width: PICTURE_WIDTH,
    height: 168,
    borderRadius: radii.card,
    borderTopLeftRadius: PICTURE_WIDTH / 2,
    borderTopRightRadius: PICTURE_WIDTH / 2,
  },
  text: { maxWidth: 300, gap: spacing.xs },
  actions: { minWidth: 200, maxWidth: "100%", gap: spacing.xs, marginTop: spacing.xs },
});
