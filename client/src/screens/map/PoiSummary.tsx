import type { Venue } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AMENITY_ICONS } from "@/components/poiStyles";
import { OpeningBadge } from "@/components/venue/OpeningBadge";
import type { Poi } from "@/domain/map/poi";
import { describePoi } from "@/domain/map/poiLabels";
import { useOpenVenue } from "@/hooks/navigation";
import { useOpeningLabels } from "@/hooks/useOpeningLabels";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Button } from "@/ui/components/Button";
import { ButtonRow } from "@/ui/components/ButtonRow";
import { IconTile } from "@/ui/components/IconTile";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { layout, radii } from "@/ui/tokens";
import { PinHeading } from "./PinHeading";

const THUMBNAIL_SIZE = 76;

type PoiSummaryProps = { poi: Poi; onClose: () => void };

export function PoiSummary({ poi, onClose }: PoiSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openVenue = useOpenVenue();
  const resolvePhoto = useResolvePhoto();
  const isAmenity = poi.type === "amenity";

  function openDetails(): void {
    if (poi.type === "amenity") navigation.navigate("Amenities", { kind: poi.kind });
    else openVenue(poi);
  }

  return (
    <>
      <PinHeading
        title={poi.name}
        onClose={onClose}
        leading={
          isAmenity ? (
            <IconTile icon={AMENITY_ICONS[poi.kind]} size={56} />
          ) : (
            <Picture {...resolvePhoto(poi.photos[0])} style={styles.thumbnail} />
          )
        }
      >
        <Text variant="caption" color="textSecondary">
          {describePoi(poi, t)}
        </Text>
        {isAmenity ? <Text variant="labelSmall">{poi.hours}</Text> : <VenueOpening venue={poi} />}
      </PinHeading>
      {isAmenity && poi.note !== "" && <Text color="textSecondary">{poi.note}</Text>}
      <ButtonRow>
        <Button variant="secondary" label={t("map.details")} onPress={openDetails} />
        <Button
          icon={Navigation}
          label={t("directions.title")}
          onPress={() => navigation.navigate("Directions", { toId: poi.id })}
        />
      </ButtonRow>
    </>
  );
}

function VenueOpening({ venue }: { venue: Venue }): ReactElement | null {
  const opening = useOpeningLabels(venue);
  if (!opening) return null;

  return (
    <View style={layout.wrap}>
      <OpeningBadge opening={opening} />
      <Text variant="caption" color="textSecondary">
        {opening.detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
});
