import type { Destination } from "@meltem/api-client";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createPoiPin } from "@/components/map/pins";
import { SiteMap } from "@/components/map/SiteMap";
import { usePois } from "@/hooks/map";
import { Card } from "@/ui/components/Card";
import { Text } from "@/ui/components/Text";
import { useIsWindowShort } from "@/ui/hooks/useIsWindowShort";
import { spacing } from "@/ui/tokens";
import { ARRIVAL_KINDS } from "./arrivalKinds";

const ARRIVAL_AMENITY_KINDS = Object.values(ARRIVAL_KINDS).map(({ amenityKind }) => amenityKind);

/** The address, under a map of the car parks and piers. */
export function AddressCard({ destination }: { destination: Destination }): ReactElement {
  const { t } = useTranslation();
  const isWindowShort = useIsWindowShort();
  const pois = usePois();
  const pins = useMemo(
    () =>
      pois
        .filter(poi => poi.type === "amenity" && ARRIVAL_AMENITY_KINDS.includes(poi.kind))
        .map(poi => createPoiPin(poi)),
    [pois],
  );

  return (
    <Card padded={false}>
      {pins.length > 0 && (
        <SiteMap
          pins={pins}
          focus={{ key: pins.map(pin => pin.id).join(), positions: pins.map(pin => pin.position) }}
          style={isWindowShort ? styles.shortMap : styles.map}
        />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="titleSmall">
          {destination.name ?? t("common.appName")}
        </Text>
        {destination.address ? (
          <Text selectable color="textSecondary">
            {destination.address}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
  shortMap: { height: 180 },
  text: { padding: spacing.lg },
});
