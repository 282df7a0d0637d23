import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFontScale } from "../hooks/useFontScale";
import { layout, spacing, typography } from "../tokens";
import { Grid } from "./Grid";
import { Icon } from "./Icon";
import { Text } from "./Text";

type CheckListProps = { items: readonly string[]; columnCount?: number };

/** What something has or includes. */
export function CheckList({ items, columnCount = 1 }: CheckListProps): ReactElement {
  const lineHeight = typography.body.lineHeight * useFontScale();

  return (
    <Grid columnCount={columnCount}>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <View style={[styles.icon, { height: lineHeight }]}>
            <Icon icon={Check} color="success" />
          </View>
          <Text style={layout.fill}>{item}</Text>
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: spacing.sm },
  icon: { justifyContent: "center" },
});
