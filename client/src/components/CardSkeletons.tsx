import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/ui/components/Card";
import { Skeleton } from "@/ui/components/Skeleton";
import { layout, radii, sizes, spacing } from "@/ui/tokens";

/** The loading state of a screen of stacked cards. The `rowCounts` must be distinct. */
export function CardSkeletons({ rowCounts }: { rowCounts: number[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={layout.content}>
      {rowCounts.map(rowCount => (
        <CardSkeleton key={rowCount} rowCount={rowCount} />
      ))}
    </View>
  );
}

export function CardSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  const keys = Array.from({ length: rowCount }, (_, index) => index);

  return (
    <Card style={styles.card}>
      {keys.map(key => (
        <View key={key} style={layout.row}>
          <Skeleton width={sizes.iconTile} height={sizes.iconTile} radius={radii.control} />
          <View style={styles.lines}>
            <Skeleton width="40%" height={12} />
            <Skeleton width="75%" />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  lines: { flex: 1, gap: spacing.sm },
});
