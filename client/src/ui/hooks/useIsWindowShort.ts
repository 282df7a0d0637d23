import { useWindowDimensions } from "react-native";

const REGULAR_MIN_HEIGHT_POINTS = 760;

/** Whether a full-size picture would push the content below it out of view. */
export function useIsWindowShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < REGULAR_MIN_HEIGHT_POINTS;
}
