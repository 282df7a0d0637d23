import { type ComponentType, createContext } from "react";
import { Text, type TextProps } from "react-native";

interface TextScaling {
  /** Draws text at the font scale, within its `maxFontSizeMultiplier`. */
  ScaledText: ComponentType<TextProps>;
  /** Defaults to the phone's text size setting. */
  fontScale?: number;
}

/** The system scales text, unless an entry point provides its own scaling. */
export const TextScalingContext = createContext<TextScaling>({ ScaledText: Text });
