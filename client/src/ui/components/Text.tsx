import { memo, type ReactElement, useContext } from "react";
import type { TextProps as NativeTextProps } from "react-native";
import { TextScalingContext } from "../TextScalingContext";
import { type ColorName, colors, type TextVariant, typography } from "../tokens";

/** Beyond this scale, a long word of a title is wider than the screen. */
const TITLE_MAX_FONT_SCALE = 1.6;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
};

export const Text = memo(function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { ScaledText } = useContext(TextScalingContext);

  return (
    <ScaledText
      maxFontSizeMultiplier={variant === "title" ? TITLE_MAX_FONT_SCALE : undefined}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
});
