import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { formatCapacity, formatEventType } from "@/domain/events/eventLabels";
import type { EventListing } from "@/domain/events/listings";
import { findDefaultSession, getLowCapacity } from "@/domain/events/sessions";
import { joinFacts } from "@/domain/joinFacts";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { TextPair } from "@/ui/components/TextPair";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { layout, radii } from "@/ui/tokens";
import { CapacityBadge } from "./CapacityBadge";
import { useNextSessionLabel } from "./useNextSessionLabel";

type EventRowProps = {
  listing: EventListing;
  /** Defaults to the next session's date and time. */
  timeLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const THUMBNAIL_SIZE = 76;

/** A thumbnail beside the event's time, title and venue. It has no background or padding. */
export function EventRow({ listing, timeLabel, style }: EventRowProps): ReactElement {
  const { event, venue, sessions } = listing;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resolvePhoto = useResolvePhoto();
  const nextSessionLabel = useNextSessionLabel(sessions);
  const time = timeLabel ?? nextSessionLabel;
  const facts = [formatEventType(event, venue, t), venue.name];
  const lowCapacity = getLowCapacity(sessions);
  const sessionId = findDefaultSession(sessions)?.id;

  return (
    <Touchable
      aria-label={joinLabels(event.title, time, ...facts, formatCapacity(lowCapacity, t))}
      onPress={() => navigation.navigate("EventDetail", { eventId: event.id, sessionId })}
      style={[layout.row, style]}
    >
      <Picture {...resolvePhoto(event.photos[0])} style={styles.thumbnail} />
      <View style={layout.fill}>
        <View style={styles.timeRow}>
          <Text variant="labelSmall" color="accent" style={styles.time}>
            {time}
          </Text>
          <CapacityBadge remainingCapacity={lowCapacity} />
        </View>
        <TextPair title={event.title} subtitle={joinFacts(...facts)} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
  timeRow: { ...layout.wrap, justifyContent: "space-between" },
  time: { flexShrink: 1 },
});
