import { useContext } from "react";
import { useWindowDimensions } from "react-native";
import { TextScalingContext } from "../TextScalingContext";

/** The factor by which text is enlarged, for a layout that must make room for it. */
export function useFontScale(): number {
  const { fontScale: systemFontScale } = useWindowDimensions();
  return useContext(TextScalingContext).fontScale ?? systemFontScale;
}
