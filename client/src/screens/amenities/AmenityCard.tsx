import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Clock from "lucide-react-native/icons/clock";
import Footprints from "lucide-react-native/icons/footprints";
import Navigation from "lucide-react-native/icons/navigation";
import RouteOff from "lucide-react-native/icons/route-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AMENITY_ICONS } from "@/components/poiStyles";
import { joinFacts } from "@/domain/joinFacts";
import { describeLocation } from "@/domain/map/poiLabels";
import { getWalkingMinutes } from "@/domain/routing/route";
import { useAmenityStatus } from "@/hooks/closureLabels";
import { useFormatters } from "@/hooks/formatters";
import { stepFreeAtom } from "@/state/stepFree";
import { Badge } from "@/ui/components/Badge";
import { Card } from "@/ui/components/Card";
import { IconButton } from "@/ui/components/IconButton";
import { IconTile } from "@/ui/components/IconTile";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { layout, sizes, spacing } from "@/ui/tokens";
import type { AmenityItem } from "./useAmenityList";

type AmenityCardProps = AmenityItem & { fromId: string | undefined };

export function AmenityCard({ amenity, meters, fromId }: AmenityCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatDuration } = useFormatters();
  const stepFree = useAtomValue(stepFreeAtom);
  const { id, kind, title } = amenity;
  const { isClosed, hours, note } = useAmenityStatus(amenity);
  const location = describeLocation(amenity, t);

  function describeWalk(): string | undefined {
    if (meters === undefined) return undefined;
    if (meters === null)
      return t(stepFree ? "directions.detour.impossible" : "directions.noRoute.title");
    if (meters === 0) return t("amenities.rightHere");
    return joinFacts(formatDuration(getWalkingMinutes(meters)), formatDistance(meters));
  }
  const walk = describeWalk();

  return (
    <Card padded={false}>
      <Touchable
        aria-label={joinLabels(title, walk, location, hours, note)}
        accessibilityHint={t("amenities.showOnMap")}
        onPress={() => navigation.navigate("FocusedMap", { poiId: id })}
        style={styles.content}
      >
        <View style={styles.heading}>
          <IconTile icon={AMENITY_ICONS[kind]} size={sizes.touchTarget} />
          <View style={styles.titles}>
            <Text variant="subheading">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {location}
            </Text>
          </View>
        </View>
        <View style={layout.wrap}>
          {walk ? (
            <Badge
              label={walk}
              icon={meters === null ? RouteOff : Footprints}
              tone={meters === null ? "warning" : "info"}
            />
          ) : null}
          {hours ? (
            <Badge label={hours} icon={Clock} tone={isClosed ? "danger" : "neutral"} />
          ) : null}
        </View>
        {note ? (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        ) : null}
      </Touchable>
      <IconButton
        icon={Navigation}
        aria-label={t("amenities.directionsTo", { name: title })}
        onPress={() => navigation.navigate("Directions", { fromId, toId: id })}
        style={styles.directions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  heading: { flexDirection: "row", gap: spacing.md, paddingRight: sizes.field },
  titles: { flex: 1 },

  directions: { position: "absolute", top: spacing.lg + 2, right: spacing.lg },
});
