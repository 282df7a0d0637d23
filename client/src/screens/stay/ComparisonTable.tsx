import type { RoomAvailability } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { listComparedAmenities } from "@/domain/stay/roomTypes";
import { useVenuesQuery } from "@/hooks/catalogue";
import { useFormatters, useStayFormatters } from "@/hooks/formatters";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Picture } from "@/ui/components/Picture";
import { Skeleton } from "@/ui/components/Skeleton";
import { Text } from "@/ui/components/Text";
import { CELL_MAX_FONT_SCALE, colors, layout, radii, spacing } from "@/ui/tokens";
import { AmenityRow, ComparisonRow } from "./ComparisonRow";

const PHOTO_HEIGHT = 112;

type ComparisonTableProps = { rooms: RoomAvailability[]; showsHotel: boolean };

export function ComparisonTable({ rooms, showsHotel }: ComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  const resolvePhoto = useResolvePhoto();
  const { formatPrice } = useFormatters();
  const { formatRateRange } = useStayFormatters();
  const venues = useVenuesQuery().data;
  const roomTypes = rooms.map(room => room.roomType);

  return (
    <ScrollView stickyHeaderIndices={[1]} contentContainerStyle={styles.content}>
      <View style={styles.columns}>
        {roomTypes.map(({ id, photos }) => (
          <Picture key={id} {...resolvePhoto(photos[0])} style={styles.photo} />
        ))}
      </View>
      {/* ScrollView moves a sticky child's style to a wrapper, so the row is one level deeper. */}
      <View>
        <View style={[styles.columns, styles.names]}>
          {roomTypes.map(({ id, name }) => (
            <Text
              key={id}
              variant="label"
              maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
              style={layout.fill}
            >
              {name}
            </Text>
          ))}
        </View>
      </View>
      <ComparisonRow
        rooms={rooms}
        label={t("stay.totalFor", { count: rooms[0]?.nights.length ?? 0 })}
        getValue={room => formatPrice(room.totalPrice)}
        variant="subheading"
      />
      <ComparisonRow
        rooms={rooms}
        label={t("stay.compare.nightlyRate")}
        getValue={room => formatRateRange(room.nights)}
      />
      {showsHotel && (
        <ComparisonRow
          rooms={rooms}
          label={t("catalogue.venueTypes.hotel")}
          getValue={room => venues?.find(({ id }) => id === room.roomType.venueId)?.name}
        />
      )}
      <ComparisonRow
        rooms={rooms}
        label={t("stay.room.size")}
        getValue={room => t("common.area", { size: room.roomType.sizeM2 })}
      />
      <ComparisonRow
        rooms={rooms}
        label={t("stay.guests.label")}
        getValue={room => t("stay.room.upTo", { max: room.roomType.maxGuests })}
      />
      <ComparisonRow
        rooms={rooms}
        label={t("stay.room.view")}
        getValue={room => room.roomType.view}
      />
      {listComparedAmenities(roomTypes).map(amenity => (
        <AmenityRow key={amenity} rooms={rooms} amenity={amenity} />
      ))}
    </ScrollView>
  );
}

export function ComparisonSkeleton({ roomTypeIds }: { roomTypeIds: string[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.content, styles.columns]}
    >
      {roomTypeIds.map(id => (
        <View key={id} style={styles.skeletonColumn}>
          <Skeleton height={PHOTO_HEIGHT} radius={radii.control} />
          <Skeleton width="85%" />
          <Skeleton width="60%" />
          <Skeleton width="70%" />
          <Skeleton width="50%" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  columns: { flexDirection: "row", gap: spacing.sm },
  photo: { flex: 1, height: PHOTO_HEIGHT, borderRadius: radii.control },
  names: {
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  skeletonColumn: { flex: 1, gap: spacing.xl },
});
