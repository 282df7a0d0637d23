import type { Venue } from "@meltem/api-client";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { joinFacts } from "@/domain/joinFacts";
import {
  formatPriceLevel,
  hasListedOpeningStatus,
  listVenueTags,
} from "@/domain/venues/venueLabels";
import { useOpenVenue } from "@/hooks/navigation";
import { useOpeningLabels } from "@/hooks/useOpeningLabels";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Card } from "@/ui/components/Card";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { layout, sizes, spacing } from "@/ui/tokens";
import { OpeningBadge } from "./OpeningBadge";
import { SaveVenueButton } from "./SaveVenueButton";

type VenueCardProps = {
  venue: Venue;
  /** Leaves out the closing time, for a narrow card. */
  compact?: boolean;
  /** Below the text and outside the pressable area, so it may hold controls. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function VenueCard({ venue, compact, children, style }: VenueCardProps): ReactElement {
  const { t } = useTranslation();
  const openVenue = useOpenVenue();
  const resolvePhoto = useResolvePhoto();
  const opening = useOpeningLabels(hasListedOpeningStatus(venue) ? venue : undefined);
  const openingDetail = compact ? undefined : opening?.detail;
  const facts = [listVenueTags(venue, t)[0], venue.locationName, openingDetail];
  const priceLabel = venue.priceLevel
    ? t("venue.priceLevel", { level: venue.priceLevel })
    : undefined;

  return (
    <Card padded={false} style={style}>
      <Touchable
        aria-label={joinLabels(venue.name, opening?.label, ...facts, priceLabel)}
        onPress={() => openVenue(venue)}
      >
        <Picture {...resolvePhoto(venue.photos[0])} style={styles.cover}>
          <OpeningBadge opening={opening} variant="surface" />
        </Picture>
        <View style={styles.text}>
          <View style={layout.row}>
            <Text variant="subheading" style={layout.fill}>
              {venue.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatPriceLevel(venue.priceLevel)}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {joinFacts(...facts)}
          </Text>
        </View>
      </Touchable>
      <SaveVenueButton venue={venue} style={styles.saveButton} />
      {children ? <View style={styles.footer}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: "100%",
    aspectRatio: 2.15,
    padding: spacing.md,
    paddingRight: sizes.touchTarget + spacing.md,
  },
  saveButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
