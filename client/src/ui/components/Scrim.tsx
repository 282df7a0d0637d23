import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import { applyOpacity, colors } from "../tokens";

type ScrimProps = { edge: "top" | "bottom"; height: DimensionValue };

const GRADIENTS = {
  top: [applyOpacity(colors.scrim, 0.6), applyOpacity(colors.scrim, 0)],
  bottom: [
    applyOpacity(colors.scrim, 0),
    applyOpacity(colors.scrim, 0.55),
    applyOpacity(colors.scrim, 0.8),
  ],
} as const;

/** Darkens one edge of a picture, so that white text or the status bar is legible on it. */
export function Scrim({ edge, height }: ScrimProps): ReactElement {
  // The frame has no padding, which Yoga would subtract before it applies a percentage `height`.
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <LinearGradient colors={GRADIENTS[edge]} style={[styles.scrim, styles[edge], { height }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: "none" },
  scrim: { position: "absolute", left: 0, right: 0 },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
