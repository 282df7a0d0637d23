import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { type ColorName, colors, radii, shadows, sizes, spacing } from "../tokens";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ActionTileProps = Action & {
  icon: LucideIcon;
  /** Puts the icon on a tile of this colour. Without it, the icon is plain and blue. */
  iconColor?: ColorName;
};

/** A shortcut for a cell of `Grid`. */
export function ActionTile({ label, onPress, icon, iconColor }: ActionTileProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      {iconColor ? (
        <IconTile icon={icon} color={iconColor} size={sizes.iconButton} />
      ) : (
        <Icon icon={icon} color="accent" size={sizes.iconLarge} />
      )}
      <Text variant="labelTiny" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...shadows.card,
    flexGrow: 1,
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
