import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { joinLabels } from "../joinLabels";
import { colors, radii, spacing } from "../tokens";
import { Grid } from "./Grid";
import { Icon } from "./Icon";
import { Text } from "./Text";

type StatRowProps = {
  stats: readonly { icon: LucideIcon; label: string; value: string }[];
};

/** A few key figures, side by side on grey tiles. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <Grid columnCount={stats.length}>
      {stats.map(({ icon, label, value }) => (
        <View key={label} accessible aria-label={joinLabels(label, value)} style={styles.tile}>
          <Icon icon={icon} color="accent" />
          <Text variant="captionSmall" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "flex-start",
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  label: { marginTop: spacing.sm },
});
