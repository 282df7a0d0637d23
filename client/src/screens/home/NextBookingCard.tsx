import { useNavigation } from "@react-navigation/native";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { findNextBooking } from "@/domain/home/nextBooking";
import { joinFacts } from "@/domain/joinFacts";
import { useUpcomingBookingsQuery } from "@/hooks/bookings";
import { useBookingFormatters, useFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Card } from "@/ui/components/Card";
import { IconTile } from "@/ui/components/IconTile";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { joinLabels } from "@/ui/joinLabels";
import { layout, radii, sizes, spacing } from "@/ui/tokens";

const PICTURE_SIZE = 64;

export function NextBookingCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resolvePhoto = useResolvePhoto();
  const { formatRelativeDateTime } = useFormatters();
  const { formatSchedule } = useBookingFormatters();
  const now = useNow();
  const booking = findNextBooking(useUpcomingBookingsQuery().data ?? [], now);
  if (!booking) return null;

  const schedule =
    booking.kind === "room"
      ? formatSchedule(booking)
      : formatRelativeDateTime(booking.startAt, now);
  const status = booking.status === "pending" ? t("bookings.statuses.pending") : undefined;

  return (
    <Card
      aria-label={joinLabels(
        t("home.nextBooking"),
        booking.title,
        schedule,
        status,
        t("home.showQrCode"),
      )}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
      style={styles.card}
    >
      <Picture {...resolvePhoto(booking.photo ?? undefined)} style={styles.picture} />
      <View style={layout.fill}>
        <Text variant="labelTiny" color="accent">
          {t("home.nextBooking")}
        </Text>
        <Text variant="subheading" numberOfLines={2}>
          {booking.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinFacts(schedule, status)}
        </Text>
      </View>
      <IconTile icon={QrCode} size={sizes.field} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, padding: spacing.md },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.control },
});
