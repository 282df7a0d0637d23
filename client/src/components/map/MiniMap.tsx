import type { Venue } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { usePois } from "@/hooks/map";
import { Touchable } from "@/ui/components/Touchable";
import { layout, radii } from "@/ui/tokens";
import { createPoiPin } from "./pins";
import { SiteMap } from "./SiteMap";

type MiniMapProps = { venue: Venue; style?: StyleProp<ViewStyle> };

/** The venue among its neighbours. A tap opens the full map. */
export function MiniMap({ venue, style }: MiniMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pois = usePois();
  const pins = useMemo(() => {
    const neighbours = pois.filter(poi => poi.id !== venue.id && poi.type !== "amenity");
    return [
      createPoiPin(venue, "highlighted"),
      ...neighbours.map(poi => createPoiPin(poi, "landmark")),
    ];
  }, [venue, pois]);

  return (
    <Touchable
      aria-label={t("map.showOnMap", { name: venue.name })}
      onPress={() => navigation.navigate("FocusedMap", { poiId: venue.id })}
      style={[styles.frame, style]}
    >
      <SiteMap
        pins={pins}
        focus={{ key: [venue.lat, venue.lon].join(), positions: [venue] }}
        style={layout.fill}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { height: 160, overflow: "hidden", borderRadius: radii.card },
});
