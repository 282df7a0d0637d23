import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { type ColorName, colors, sizes } from "../tokens";

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName; filled?: boolean };

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = "text",
  filled = false,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : "none"}
        strokeWidth={sizes.iconStroke}
      />
    </View>
  );
});
