import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Skeleton } from "@/ui/components/Skeleton";
import { layout, radii } from "@/ui/tokens";

/** The loading state of a screen of stacked cards. The `heights` must be distinct. */
export function CardSkeletons({ heights }: { heights: number[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={layout.content}>
      {heights.map(height => (
        <Skeleton key={height} height={height} radius={radii.card} />
      ))}
    </View>
  );
}
