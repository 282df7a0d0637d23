import type { Venue } from "@meltem/api-client";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeLocation } from "@/domain/map/poiLabels";
import { FactRow } from "@/ui/components/FactRow";
import { spacing } from "@/ui/tokens";
import { MiniMap } from "../map/MiniMap";

export function VenueLocation({ venue }: { venue: Venue }): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <FactRow icon={MapPin} label={t("venue.location")} value={describeLocation(venue, t)} />
      <MiniMap venue={venue} style={styles.map} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { marginTop: spacing.sm },
});
