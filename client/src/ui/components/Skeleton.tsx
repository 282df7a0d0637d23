import { memo, type ReactElement } from "react";
import type { DimensionValue } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";
import { colors, radii } from "../tokens";

type SkeletonProps = { width?: DimensionValue; height?: DimensionValue; radius?: number };

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.6 } },
  animationDuration: "900ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
};

export const Skeleton = memo(function Skeleton({
  width = "100%",
  height = 16,
  radius = radii.small,
}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
});
