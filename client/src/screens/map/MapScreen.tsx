import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MapDataState } from "@/components/map/MapDataState";
import { ScreenHeader } from "@/components/ScreenHeader";
import { TitleHeader } from "@/ui/components/TitleHeader";
import { MapExplorer } from "./MapExplorer";
import type { MapParams } from "./useMapSelection";

type MapScreenProps = StaticScreenProps<MapParams | undefined>;

export function MapScreen({ route }: MapScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <MapDataState header={<TitleHeader title={t("common.tabs.map")} />}>
      <MapExplorer params={route.params} />
    </MapDataState>
  );
}

/** The same map pushed over another screen, so that Back returns there. */
export function FocusedMapScreen({ route }: MapScreenProps): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();

  return (
    <MapDataState header={<ScreenHeader title={t("common.tabs.map")} />}>
      <MapExplorer params={route.params} onBack={goBack} />
    </MapDataState>
  );
}
