import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { EventListing } from "@/domain/events/listings";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Card } from "@/ui/components/Card";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { TextPair } from "@/ui/components/TextPair";
import { joinLabels } from "@/ui/joinLabels";
import { spacing } from "@/ui/tokens";
import { useNextSessionLabel } from "./useNextSessionLabel";

type EventCardProps = { listing: EventListing; style?: StyleProp<ViewStyle> };

/** A cover picture over the event's next start, title and venue. */
export function EventCard({ listing, style }: EventCardProps): ReactElement {
  const { event, venue, sessions } = listing;
  const navigation = useNavigation();
  const resolvePhoto = useResolvePhoto();
  const timeLabel = useNextSessionLabel(sessions);

  return (
    <Card
      padded={false}
      aria-label={joinLabels(event.title, timeLabel, venue.name)}
      onPress={() =>
        navigation.navigate("EventDetail", { eventId: event.id, sessionId: sessions[0]?.id })
      }
      style={style}
    >
      <Picture {...resolvePhoto(event.photos[0])} style={styles.cover} />
      <View style={styles.text}>
        <Text variant="labelSmall" color="accent">
          {timeLabel}
        </Text>
        <TextPair title={event.title} subtitle={venue.name} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 1.9 },
  text: { paddingHorizontal: spacing.md, paddingTop: 10, paddingBottom: spacing.md },
});
