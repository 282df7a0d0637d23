import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { radii, spacing } from "../tokens";
import { Card } from "./Card";
import { Skeleton } from "./Skeleton";

type SkeletonListProps = {
  "aria-label": string;
  /** `cover` has a picture above the text; `thumbnail` has one beside it. */
  variant?: "cover" | "thumbnail";
  count?: number;
  style?: StyleProp<ViewStyle>;
};

export function SkeletonList({
  "aria-label": accessibleName,
  variant = "cover",
  count = 3,
  style,
}: SkeletonListProps): ReactElement {
  const keys = Array.from({ length: count }, (_, index) => index);
  const isCover = variant === "cover";

  return (
    <View accessible role="progressbar" aria-label={accessibleName} style={[styles.list, style]}>
      {keys.map(key => (
        <Card key={key} padded={false} style={!isCover && styles.thumbnailCard}>
          {isCover ? (
            <Skeleton height={164} radius={0} />
          ) : (
            <Skeleton width={72} height={72} radius={radii.control} />
          )}
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="80%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  thumbnailCard: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  lines: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
