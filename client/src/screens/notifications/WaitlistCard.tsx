import type { Photo, WaitlistEntry } from "@meltem/api-client";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinFacts } from "@/domain/joinFacts";
import { useEventsQuery, useVenuesQuery } from "@/hooks/catalogue";
import { useFormatters } from "@/hooks/formatters";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { useLeaveWaitlistMutation } from "@/hooks/waitlist";
import { Card } from "@/ui/components/Card";
import { IconButton } from "@/ui/components/IconButton";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { layout, radii, spacing } from "@/ui/tokens";
import { useOpenTarget } from "./useOpenTarget";

const PICTURE_SIZE = 72;

function useEntryPhoto(entry: WaitlistEntry): Photo | undefined {
  const events = useEventsQuery().data;
  const venues = useVenuesQuery().data;
  if (entry.kind === "session") return events?.find(({ id }) => id === entry.eventId)?.photos[0];
  return venues?.find(({ id }) => id === entry.venueId)?.photos[0];
}

export function WaitlistCard({ entry }: { entry: WaitlistEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const isOffline = useIsOffline();
  const openTarget = useOpenTarget();
  const resolvePhoto = useResolvePhoto();
  const photo = useEntryPhoto(entry);
  const leaveMutation = useLeaveWaitlistMutation();

  const isSession = entry.kind === "session";
  const party = t("common.guestCount", { count: isSession ? entry.quantity : entry.partySize });
  const date = isSession ? formatDateTime(entry.startsAt) : formatDate(entry.date);
  const meal = isSession ? undefined : t(`catalogue.meals.${entry.meal}`);
  const schedule = joinFacts(date, meal);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinLabels(entry.title, schedule, party)}
        onPress={() => openTarget(entry)}
        style={[layout.row, layout.fill]}
      >
        <Picture {...resolvePhoto(photo)} style={styles.picture} />
        <View style={layout.fill}>
          <Text variant="subheading" numberOfLines={2}>
            {entry.title}
          </Text>
          <Text variant="caption">{date}</Text>
          <Text variant="caption" color="textSecondary">
            {joinFacts(meal, party)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={BellOff}
        aria-label={joinLabels(t("notifications.waitlist.leave"), entry.title, schedule)}
        disabled={isOffline || leaveMutation.isPending}
        onPress={() => leaveMutation.mutate(entry.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, padding: spacing.md },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.control },
});
