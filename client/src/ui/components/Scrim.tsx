import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet } from "react-native";
import { applyOpacity, colors } from "../tokens";

type ScrimProps = { edge: "top" | "bottom"; height?: DimensionValue };

const GRADIENTS = {
  top: [applyOpacity(colors.scrim, 0.6), applyOpacity(colors.scrim, 0)],
  bottom: [
    applyOpacity(colors.scrim, 0),
    applyOpacity(colors.scrim, 0.55),
    applyOpacity(colors.scrim, 0.8),
  ],
} as const;

/** Darkens one edge of a picture, so that white text or the status bar is legible on it. */
export function Scrim({ edge, height = "60%" }: ScrimProps): ReactElement {
  return (
    <LinearGradient colors={GRADIENTS[edge]} style={[styles.scrim, styles[edge], { height }]} />
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
