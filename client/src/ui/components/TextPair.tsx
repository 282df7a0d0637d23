import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName, TextVariant } from "../tokens";
import { Text } from "./Text";

type TextPairProps = { title: string; subtitle?: string; variant?: TextVariant; color?: ColorName };

/** A title over a grey caption. It takes the free width of a row. */
export function TextPair({
  title,
  subtitle,
  variant = "subheading",
  color,
}: TextPairProps): ReactElement {
  return (
    <View style={styles.pair}>
      <Text variant={variant} color={color}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
});
