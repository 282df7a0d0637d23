import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useFontScale } from "@/ui/hooks/useFontScale";
import { TextScalingContext } from "@/ui/TextScalingContext";
import { inputTypography } from "@/ui/tokens";

type FontScaleProviderProps = { fontScale: number; children: ReactNode };

function ScaledText(props: TextProps): ReactElement {
  const fontScale = useFontScale();
  // A phone shrinks `adjustsFontSizeToFit` text until it fits, which a browser cannot do.
  if (props.allowFontScaling === false || props.adjustsFontSizeToFit) return <Text {...props} />;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return <Text {...props} style={[props.style, scaledStyle]} />;
}

/** Stands in for the phone's text size setting, which react-native-web lacks. */
export function FontScaleProvider({ fontScale, children }: FontScaleProviderProps): ReactElement {
  const textScaling = useMemo(() => ({ ScaledText, fontScale }), [fontScale]);
  const inputFontSize = inputTypography.fontSize * fontScale;

  return (
    <TextScalingContext value={textScaling}>
      <style>{`input, textarea { font-size: ${inputFontSize}px !important }`}</style>
      {children}
    </TextScalingContext>
  );
}
