import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName, TextVariant } from "../tokens";
import { Text } from "./Text";

type TextPairProps = {
  title: string;
  subtitle?: string;
  variant?: TextVariant;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
};

/** A title over a grey caption. In a row, it pushes later siblings to the end. */
export function TextPair({
  title,
  subtitle,
  variant = "subheading",
  color,
  maxFontSizeMultiplier,
}: TextPairProps): ReactElement {
  return (
    <View style={styles.pair}>
      <Text variant={variant} color={color} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // Not flexGrow: Yoga would stretch a content-sized parent row to the full available width.
  pair: { marginRight: "auto", flexShrink: 1, justifyContent: "center" },
});
