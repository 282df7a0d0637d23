import type { ViewStyle } from "react-native";

export const shadows = {
  card: { boxShadow: "0 2px 8px rgba(91, 98, 108, 0.1)" },
  control: { boxShadow: "0 1px 4px rgba(17, 20, 24, 0.14)" },
  floating: { boxShadow: "0 4px 16px rgba(17, 20, 24, 0.18)" },
} as const satisfies Record<string, ViewStyle>;
