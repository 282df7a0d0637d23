import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout, spacing } from "../tokens";
import { Grid } from "./Grid";
import { Icon } from "./Icon";
import { Text } from "./Text";

type CheckListProps = { items: readonly string[]; columnCount?: number };

/** What something has or includes. */
export function CheckList({ items, columnCount = 1 }: CheckListProps): ReactElement {
  return (
    <Grid columnCount={columnCount}>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <Icon icon={Check} color="success" />
          <Text style={layout.fill}>{item}</Text>
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: spacing.sm },
});
