import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useIsWindowShort } from "../hooks/useIsWindowShort";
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

const REGULAR_METRICS = { pictureWidth: 176, iconTileSize: 72, paddingVertical: spacing.xl };
const COMPACT_METRICS = { pictureWidth: 104, iconTileSize: 56, paddingVertical: spacing.sm };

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
  const isWindowShort = useIsWindowShort();
  const { pictureWidth, iconTileSize, paddingVertical } = isWindowShort
    ? COMPACT_METRICS
    : REGULAR_METRICS;
  const archStyle = {
    width: pictureWidth,
    borderTopLeftRadius: pictureWidth / 2,
    borderTopRightRadius: pictureWidth / 2,
  };

  return (
    <View style={[styles.container, { paddingVertical }, style]}>
      {picture !== undefined && <Picture source={picture} style={[styles.picture, archStyle]} />}
      {icon && <IconTile icon={icon} color={iconColor} size={iconTileSize} />}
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
    paddingHorizontal: spacing.xl,
  },
  picture: { aspectRatio: 1.05, borderRadius: radii.card },
  text: { maxWidth: 300, gap: spacing.xs },
  actions: { minWidth: 200, maxWidth: "100%", gap: spacing.xs, marginTop: spacing.xs },
});
