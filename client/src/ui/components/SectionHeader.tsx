import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { layout, sizes, typography } from "../tokens";
import { type Action, Button } from "./Button";
import { Text } from "./Text";

type SectionHeaderProps = {
  title: string;
  variant?: "heading" | "subheading";
  action?: Action & { "aria-label"?: string };
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeader({
  title,
  variant = "heading",
  action,
  trailing,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[layout.wrap, style]}>
      <Text role="heading" variant={variant} style={layout.wrapStart}>
        {title}
      </Text>
      {trailing}
      {action && <Button {...action} variant="link" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target overflows the row, so headers with and without an action are equally tall.
  action: { marginVertical: (typography.heading.lineHeight - sizes.touchTarget) / 2 },
});
