import type { Venue } from "@meltem/api-client";
import DoorOpen from "lucide-react-native/icons/door-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { VENUE_FEATURE_ICONS } from "@/components/categoryIcons";
import { OpeningBadge } from "@/components/venue/OpeningBadge";
import { joinFacts } from "@/domain/joinFacts";
import { isWalkInOnly } from "@/domain/venues/venueFilters";
import { formatPriceLevel, listVenueTags } from "@/domain/venues/venueLabels";
import { useOpeningLabels } from "@/hooks/useOpeningLabels";
import { Badge } from "@/ui/components/Badge";
import { Notice } from "@/ui/components/Notice";
import { Text } from "@/ui/components/Text";
import { layout, spacing } from "@/ui/tokens";

export function VenueSummary({ venue }: { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const opening = useOpeningLabels(venue);

  return (
    <>
      <View>
        <View style={styles.line}>
          <Text role="heading" variant="title" style={styles.lineText}>
            {venue.name}
          </Text>
          <OpeningBadge opening={opening} />
        </View>
        <Text color="textSecondary">
          {joinFacts(
            ...listVenueTags(venue, t),
            formatPriceLevel(venue.priceLevel),
            opening?.detail,
          )}
        </Text>
      </View>
      <Text>{venue.description}</Text>
      {venue.features.length > 0 && (
        <View style={styles.features}>
          {venue.features.map(feature => (
            <Badge
              key={feature}
              icon={VENUE_FEATURE_ICONS[feature]}
              label={t(`catalogue.features.${feature}`)}
            />
          ))}
        </View>
      )}
      {isWalkInOnly(venue) && (
        <Notice
          tone="success"
          icon={DoorOpen}
          title={t("venue.walkIns")}
          message={t("venue.walkInsHint")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { ...layout.wrap, justifyContent: "space-between" },
  lineText: { flexShrink: 1 },
  features: { ...layout.wrap, rowGap: spacing.sm },
});
