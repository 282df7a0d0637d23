import type { Event, Venue } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatAgeRange, formatEventType } from "@/domain/events/eventLabels";
import { joinFacts } from "@/domain/joinFacts";
import { Badge } from "@/ui/components/Badge";
import { Text } from "@/ui/components/Text";
import { layout, spacing } from "@/ui/tokens";

type EventHeadingProps = { event: Event; venue: Venue };

export function EventHeading({ event, venue }: EventHeadingProps): ReactElement {
  const { t } = useTranslation();
  const rangeLabel = formatAgeRange(event, t);

  return (
    <View style={styles.heading}>
      <View style={layout.wrap}>
        <Badge label={formatEventType(event, venue, t)} tone="info" />
        {rangeLabel && <Badge label={rangeLabel} tone="warning" />}
      </View>
      <View>
        <Text role="heading" variant="title">
          {event.title}
        </Text>
        <Text color="textSecondary">{joinFacts(venue.name, event.priceNote)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
