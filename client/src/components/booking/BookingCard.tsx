import type { Booking } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type BookingCategory, getBookingCategory } from "@/domain/bookings/bookingFormatters";
import { joinFacts } from "@/domain/joinFacts";
import { getIstanbulTime } from "@/domain/time";
import { useBookingFormatters, useFormatters } from "@/hooks/formatters";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Card } from "@/ui/components/Card";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { joinLabels } from "@/ui/joinLabels";
import { type ColorName, layout, radii, spacing } from "@/ui/tokens";
import { BookingStatusBadge } from "./BookingStatusBadge";

type BookingCardProps = {
  booking: Booking;
  /** Shows only the time, under a heading that names the day. A stay always shows its dates. */
  hideDate?: boolean;
};

const PICTURE_SIZE = 84;

const CATEGORY_COLORS: Record<BookingCategory, ColorName> = {
  room: "stay",
  table: "dine",
  event: "events",
  workshop: "family",
  package: "family",
  boat: "discover",
};

export function BookingCard({ booking, hideDate = false }: BookingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resolvePhoto = useResolvePhoto();
  const { formatPrice } = useFormatters();
  const { formatOvernight, formatParty, formatSchedule } = useBookingFormatters();

  const category = getBookingCategory(booking);
  const categoryLabel = t(`bookings.categories.${category}`);
  const statusLabel = t(`bookings.statuses.${booking.status}`);
  const overnight = formatOvernight(booking.serviceDate, booking.startAt);
  const showsTimeOnly = hideDate && booking.kind !== "room";
  const schedule = showsTimeOnly ? getIstanbulTime(booking.startAt) : formatSchedule(booking);
  // A room type's name does not say which hotel it is in.
  const hotelName = booking.kind === "room" ? booking.venueName : undefined;
  const detail = booking.totalPrice ? formatPrice(booking.totalPrice) : formatParty(booking);

  return (
    <Card
      aria-label={joinLabels(
        booking.title,
        categoryLabel,
        hotelName,
        schedule,
        overnight,
        detail,
        statusLabel,
      )}
      onPress={() => navigation.navigate("BookingDetail", { bookingId: booking.id })}
      style={styles.card}
    >
      <Picture {...resolvePhoto(booking.photo ?? undefined)} style={styles.picture} />
      <View style={styles.text}>
        <View style={styles.header}>
          <Text variant="labelSmall" color={CATEGORY_COLORS[category]}>
            {categoryLabel}
          </Text>
          <BookingStatusBadge status={booking.status} />
        </View>
        <Text variant="subheading" numberOfLines={2}>
          {booking.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinFacts(hotelName, schedule, overnight, detail)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, padding: spacing.md },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.control },
  text: { flex: 1, gap: 2 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
