import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type ColorName, colors, type TextVariant, typography } from "../tokens";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
};

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
