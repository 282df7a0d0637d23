import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Maximize from "lucide-react-native/icons/maximize";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SiteLocation } from "@/domain/map/location";
import { spacing } from "@/ui/tokens";
import { MapButton } from "./MapButton";

type MapControlsProps = {
  bottomInset: number;
  locationStatus: SiteLocation["status"];
  onShowAll: () => void;
  onShowLocation: () => void;
};

export function MapControls({
  bottomInset,
  locationStatus,
  onShowAll,
  onShowLocation,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={[styles.controls, { bottom: bottomInset + spacing.lg }]}>
      <MapButton icon={Maximize} label={t("map.showAll")} onPress={onShowAll} />
      <MapButton
        icon={LocateFixed}
        label={t("map.myLocation")}
        color={locationStatus === "onSite" ? "accent" : "text"}
        loading={locationStatus === "locating"}
        onPress={onShowLocation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: "absolute", right: spacing.gutter, gap: spacing.md },
});
