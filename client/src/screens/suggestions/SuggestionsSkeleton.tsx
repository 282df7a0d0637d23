import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Skeleton } from "@/ui/components/Skeleton";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { layout, radii } from "@/ui/tokens";

const COVER_HEIGHT = 200;

export function SuggestionsSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={layout.content}>
      <Skeleton height={COVER_HEIGHT} radius={radii.card} />
      <SkeletonList aria-label={t("common.loading")} variant="thumbnail" count={3} />
    </View>
  );
}
