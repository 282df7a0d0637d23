import Construction from "lucide-react-native/icons/construction";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { getClosedEdgeIds } from "@/domain/routing/closures";
import { useActiveClosures, useMapGraphQuery } from "@/hooks/map";
import { Notice } from "@/ui/components/Notice";
import { joinLabels } from "@/ui/joinLabels";

/** Explains a map that has pins but no paths, or names the paths and lifts that it marks in red. */
export function MapNotice({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const edges = useMapGraphQuery().data?.edges ?? [];
  const closedEdgeIds = getClosedEdgeIds(useActiveClosures());

  if (edges.length === 0) return <Notice icon={MapIcon} message={t("map.noPaths")} style={style} />;

  const closedNames = edges
    .filter(edge => closedEdgeIds.has(edge.id))
    .map(edge => edge.name ?? t(`directions.closure.unnamed.${edge.kind}`));
  if (closedNames.length === 0) return null;

  const message = t("map.closures", { names: joinLabels(...new Set(closedNames)) });
  return <Notice tone="warning" icon={Construction} message={message} style={style} />;
}
