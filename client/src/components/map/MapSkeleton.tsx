import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Skeleton } from "@/ui/components/Skeleton";
import { layout, mapColors, radii } from "@/ui/tokens";

const PIN_SIZE = 28;
const PIN_POSITIONS = [
  { top: "14%", left: "46%" },
  { top: "22%", left: "16%" },
  { top: "26%", left: "76%" },
  { top: "38%", left: "52%" },
  { top: "46%", left: "22%" },
  { top: "72%", left: "10%" },
] as const;

/** Land, a bay and pins, in the map's colours. */
export function MapSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={layout.content}>
      <View style={styles.land}>
        <View style={styles.water} />
        {PIN_POSITIONS.map(position => (
          <View key={position.top} style={[styles.pin, position]}>
            <Skeleton width={PIN_SIZE} height={PIN_SIZE} radius={radii.pill} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  land: { flex: 1, overflow: "hidden", borderRadius: radii.card, backgroundColor: mapColors.land },
  water: {
    position: "absolute",
    top: "52%",
    right: 0,
    bottom: 0,
    left: "28%",
    borderTopLeftRadius: 200,
    backgroundColor: mapColors.water,
    opacity: 0.6,
  },
  pin: { position: "absolute" },
});
