import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { applyOpacity, type ColorName, colors, sizes } from "../tokens";
import { Icon } from "./Icon";

type IconTileProps = { icon: LucideIcon; color?: ColorName; size?: number };

const TINT_OPACITY = 0.1;

export function IconTile({
  icon,
  color = "accent",
  size = sizes.iconTile,
}: IconTileProps): ReactElement {
  const backgroundColor = applyOpacity(colors[color], TINT_OPACITY);

  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
