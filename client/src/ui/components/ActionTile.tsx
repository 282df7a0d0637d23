import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useIsTextLarge } from "../hooks/useIsTextLarge";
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
  // With large text, the grid has fewer and wider cells.
  const paddingHorizontal = useIsTextLarge() ? spacing.md : spacing.xs;

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { paddingHorizontal }]}
    >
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
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
