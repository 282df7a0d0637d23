import type { RoomAvailability } from "@meltem/api-client";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenueQuery } from "@/hooks/catalogue";
import { useFormatters, useStayFormatters } from "@/hooks/formatters";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Badge } from "@/ui/components/Badge";
import { Button } from "@/ui/components/Button";
import { Card } from "@/ui/components/Card";
import { Chip } from "@/ui/components/Chip";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { TextPair } from "@/ui/components/TextPair";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { layout, sizes, spacing } from "@/ui/tokens";
import { RoomsLeftBadge } from "./RoomsLeftBadge";

type RoomCardProps = {
  room: RoomAvailability;
  showsHotel: boolean;
  /** This is the room type of the stay that is being changed. */
  isBooked: boolean;
  isCompared: boolean;
  /** Undefined if there is nothing to compare with. */
  onCompare: (() => void) | undefined;
  onOpen(): void;
  onChoose(): void;
};

export function RoomCard({
  room,
  showsHotel,
  isBooked,
  isCompared,
  onCompare,
  onOpen,
  onChoose,
}: RoomCardProps): ReactElement {
  const { t } = useTranslation();
  const resolvePhoto = useResolvePhoto();
  const { roomType } = room;
  const facts = useStayFormatters().formatRoomFacts(roomType);
  const hotel = useVenueQuery(roomType.venueId).data;
  const hotelName = showsHotel ? hotel?.name : undefined;

  return (
    <Card padded={false}>
      <Touchable aria-label={joinLabels(roomType.name, hotelName, facts)} onPress={() => onOpen()}>
        <Picture {...resolvePhoto(roomType.photos[0])} style={styles.cover} />
        <View style={styles.text}>
          {hotelName && (
            <Text variant="labelSmall" color="stay">
              {hotelName}
            </Text>
          )}
          <TextPair title={roomType.name} subtitle={facts} />
        </View>
      </Touchable>
      <View style={styles.overlay}>
        {isBooked ? (
          <Badge tone="info" label={t("stay.results.bookedRoom")} />
        ) : (
          <RoomsLeftBadge count={room.availableCount} />
        )}
        {onCompare && (
          <Chip
            variant="floating"
            icon={isCompared ? Check : Plus}
            label={t("stay.compare.toggle")}
            aria-label={t("stay.compare.toggleRoom", { room: roomType.name })}
            selected={isCompared}
            onPress={onCompare}
            style={styles.compareChip}
          />
        )}
      </View>
      <View style={styles.footer}>
        <RoomPrice room={room} />
        <Button
          compact
          label={t("stay.choose")}
          aria-label={t("stay.chooseRoom", { room: roomType.name })}
          onPress={onChoose}
          style={styles.chooseButton}
        />
      </View>
    </Card>
  );
}

function RoomPrice({ room }: { room: RoomAvailability }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { formatRateRange } = useStayFormatters();

  return (
    <View accessible style={layout.wrapStart}>
      <Text variant="heading">
        {formatPrice(room.totalPrice)}
        <Text variant="caption" color="textSecondary">{` ${t("stay.total")}`}</Text>
      </Text>
      <Text variant="caption" color="textSecondary">
        {t("stay.nightlyRate", { price: formatRateRange(room.nights) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 2.15 },
  overlay: {
    ...layout.wrap,
    position: "absolute",
    top: spacing.xs,
    left: spacing.md,
    right: spacing.sm,
    minHeight: sizes.touchTarget,
    alignContent: "center",
    pointerEvents: "box-none",
  },
  compareChip: { marginLeft: "auto" },
  text: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { ...layout.wrap, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  chooseButton: { minWidth: 92 },
});
