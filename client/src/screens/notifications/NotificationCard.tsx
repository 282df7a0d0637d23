import type { InboxNotification, NotificationType } from "@meltem/api-client";
import type { LucideIcon } from "lucide-react-native";
import BellRing from "lucide-react-native/icons/bell-ring";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinFacts } from "@/domain/joinFacts";
import { getIstanbulDate, getIstanbulTime } from "@/domain/time";
import { useFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";
import { Card } from "@/ui/components/Card";
import { IconTile } from "@/ui/components/IconTile";
import { Text } from "@/ui/components/Text";
import { joinLabels } from "@/ui/joinLabels";
import { type ColorName, colors, radii, sizes, spacing } from "@/ui/tokens";

type NotificationCardProps = { notification: InboxNotification; onPress(): void };

const TYPE_ICONS: Record<NotificationType, { icon: LucideIcon; color: ColorName }> = {
  bookingReceived: { icon: CalendarClock, color: "accent" },
  bookingConfirmed: { icon: CalendarCheck, color: "success" },
  bookingDeclined: { icon: CalendarX, color: "danger" },
  bookingChanged: { icon: CalendarClock, color: "accent" },
  bookingCancelled: { icon: CalendarX, color: "danger" },
  bookingNoShow: { icon: CalendarX, color: "warning" },
  changeRequested: { icon: CalendarClock, color: "accent" },
  changeWithdrawn: { icon: CalendarClock, color: "accent" },
  changeAccepted: { icon: CalendarCheck, color: "success" },
  changeDeclined: { icon: CalendarClock, color: "warning" },
  waitlistAvailable: { icon: BellRing, color: "events" },
  enquiryAnswered: { icon: MessageSquareText, color: "discover" },
};

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, body, type, readAt, createdAt } = notification;
  const date = useFormatters().formatRelativeDate(getIstanbulDate(createdAt), useNow());
  const time = joinFacts(date, getIstanbulTime(createdAt));
  const factLines = body.replaceAll(" · ", "\n");

  return (
    <Card
      aria-label={joinLabels(readAt ? undefined : t("notifications.unread"), title, body, time)}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile {...TYPE_ICONS[type]} size={sizes.touchTarget} />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text color={readAt ? "textSecondary" : "text"}>{factLines}</Text>
        <Text variant="captionSmall" color="textSecondary">
          {time}
        </Text>
      </View>
      <View style={[styles.dot, !readAt && styles.unreadDot]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.accent },
});
