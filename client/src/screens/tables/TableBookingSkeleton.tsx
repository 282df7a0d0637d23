import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Grid } from "@/ui/components/Grid";
import { Skeleton } from "@/ui/components/Skeleton";
import { layout, radii, sizes } from "@/ui/tokens";

const SLOT_KEYS = Array.from({ length: 8 }, (_, index) => index);

export function SlotsSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <Grid>
        {SLOT_KEYS.map(key => (
          <Skeleton key={key} height={sizes.field} radius={radii.control} />
        ))}
      </Grid>
    </View>
  );
}

export function TableBookingSkeleton(): ReactElement {
  return (
    <View style={layout.content}>
      <Skeleton width="35%" height={24} />
      <Skeleton height={68} radius={radii.control} />
      <Skeleton height={sizes.touchTarget} radius={radii.control} />
      <Skeleton height={sizes.touchTarget} radius={radii.control} />
      <SlotsSkeleton />
    </View>
  );
}
