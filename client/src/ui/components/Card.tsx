import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { colors, radii, shadows, spacing } from "../tokens";
import { Touchable } from "./Touchable";

type CardProps = {
  children: ReactNode;
  /** Set to false when a picture or list rows reach the card's edges. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
} & ({ onPress: () => void; "aria-label": string } | { onPress?: undefined });

/** A pressable card is one element to a screen reader, so it must not contain other controls. */
export function Card({ children, padded = true, style, ...props }: CardProps): ReactElement {
  const cardStyle = [styles.card, padded && styles.padded, style];

  if (!props.onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable {...props} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
});
