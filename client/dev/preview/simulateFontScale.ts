import type { ReactElement } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

type RenderText = (props: TextProps, ref: unknown) => ReactElement;

function applyFontScale(props: TextProps, fontScale: number): TextProps {
  // A phone shrinks `adjustsFontSizeToFit` text until it fits, which a browser cannot do.
  if (props.allowFontScaling === false || props.adjustsFontSizeToFit) return props;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Stands in for the phone's text size setting. react-native-web has no equivalent, so this wraps
 * `Dimensions.get` and the `render` function of its two `forwardRef` text components.
 */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput]) {
    const renderText: RenderText = Reflect.get(component, "render");
    const renderScaledText: RenderText = (props, ref) =>
      renderText(applyFontScale(props, fontScale), ref);
    Reflect.set(component, "render", renderScaledText);
  }
}
