import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/ui/components/Card";
import { Skeleton } from "@/ui/components/Skeleton";
import { layout, spacing } from "@/ui/tokens";

export function BookingDetailsSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={layout.content}>
      <Card padded={false}>
        <Skeleton height={124} radius={0} />
        <View style={styles.body}>
          <Skeleton height={40} />
          <Skeleton width={148} height={148} />
          <Skeleton width="60%" />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: "center", gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xxl },
});
