import { useNavigation } from "@react-navigation/native";
import Banknote from "lucide-react-native/icons/banknote";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatEventType } from "@/domain/events/eventLabels";
import { findDefaultSession } from "@/domain/events/sessions";
import { joinFacts } from "@/domain/joinFacts";
import { getMinutesBetween } from "@/domain/time";
import { useFormatters } from "@/hooks/formatters";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Badge } from "@/ui/components/Badge";
import { Card } from "@/ui/components/Card";
import { Picture } from "@/ui/components/Picture";
import { TextPair } from "@/ui/components/TextPair";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { spacing, type Tone } from "@/ui/tokens";
import { CardNote } from "./CardNote";
import { NextSessions, type NextSessionsProps } from "./NextSessions";

type ActivityCardProps = NextSessionsProps & {
  /** Shown on the picture. */
  badge?: { label: string; tone: Tone };
  /** `CardNote` rows, above the price note. */
  children?: ReactNode;
};

/** A family activity or a boat, with its next sessions one tap away. */
export function ActivityCard({
  badge,
  children,
  ...sessionProps
}: ActivityCardProps): ReactElement {
  const { event, venue, sessions } = sessionProps.listing;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resolvePhoto = useResolvePhoto();
  const { formatDuration } = useFormatters();
  const session = findDefaultSession(sessions, sessionProps.guestCount);
  const duration = session && formatDuration(getMinutesBetween(session.startsAt, session.endsAt));
  const facts = [formatEventType(event, venue, t), venue.name, duration];

  return (
    <Card padded={false}>
      <Touchable
        aria-label={joinLabels(event.title, badge?.label, ...facts)}
        onPress={() =>
          navigation.navigate("EventDetail", { eventId: event.id, sessionId: session?.id })
        }
      >
        <Picture {...resolvePhoto(event.photos[0])} style={styles.cover}>
          {badge && <Badge {...badge} variant="surface" />}
        </Picture>
        <View style={styles.heading}>
          <TextPair title={event.title} subtitle={joinFacts(...facts)} />
        </View>
      </Touchable>
      <View style={styles.details}>
        <View style={styles.notes}>
          {children}
          <CardNote icon={Banknote} color="textSecondary" text={event.priceNote} />
        </View>
        <NextSessions {...sessionProps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 2.15, padding: spacing.md },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  notes: { gap: spacing.xs },
});
