import { useWindowDimensions } from "react-native";
import { useFontScale } from "./useFontScale";

const REGULAR_MIN_HEIGHT_POINTS = 760;

/** Whether a full-size picture would push the content below it out of view. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height / useFontScale() < REGULAR_MIN_HEIGHT_POINTS;
}
