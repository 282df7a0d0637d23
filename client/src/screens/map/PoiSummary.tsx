import type { Amenity, Venue } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AMENITY_ICONS } from "@/components/poiStyles";
import { OpeningBadge } from "@/components/venue/OpeningBadge";
import type { Poi } from "@/domain/map/poi";
import { describePoi } from "@/domain/map/poiLabels";
import { useAmenityStatus } from "@/hooks/closureLabels";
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

  function openDetails(): void {
    if (poi.type === "amenity") navigation.navigate("Amenities", { kind: poi.kind });
    else openVenue(poi);
  }

  return (
    <>
      {poi.type === "amenity" ? (
        <AmenityHeading poi={poi} onClose={onClose} />
      ) : (
        <VenueHeading poi={poi} onClose={onClose} />
      )}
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

function AmenityHeading({ poi, onClose }: PoiSummaryProps & { poi: Amenity }): ReactElement {
  const { t } = useTranslation();
  const { isClosed, hours, note } = useAmenityStatus(poi);

  return (
    <>
      <PinHeading
        title={poi.name}
        onClose={onClose}
        leading={<IconTile icon={AMENITY_ICONS[poi.kind]} size={56} />}
      >
        <Text variant="caption" color="textSecondary">
          {describePoi(poi, t)}
        </Text>
        <Text variant="labelSmall" color={isClosed ? "danger" : "text"}>
          {hours}
        </Text>
      </PinHeading>
      {note !== "" && <Text color="textSecondary">{note}</Text>}
    </>
  );
}

function VenueHeading({ poi, onClose }: PoiSummaryProps & { poi: Venue }): ReactElement {
  const { t } = useTranslation();
  const resolvePhoto = useResolvePhoto();
  const opening = useOpeningLabels(poi);

  return (
    <PinHeading
      title={poi.name}
      onClose={onClose}
      leading={<Picture {...resolvePhoto(poi.photos[0])} style={styles.thumbnail} />}
    >
      <Text variant="caption" color="textSecondary">
        {describePoi(poi, t)}
      </Text>
      {opening && (
        <View style={layout.wrap}>
          <OpeningBadge opening={opening} />
          <Text variant="caption" color="textSecondary">
            {opening.detail}
          </Text>
        </View>
      )}
    </PinHeading>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
});
