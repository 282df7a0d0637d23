import type { RoomAmenity, RoomAvailability } from "@meltem/api-client";
import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/components/Icon";
import { Text } from "@/ui/components/Text";
import { joinLabels } from "@/ui/joinLabels";
import { CELL_MAX_FONT_SCALE, colors, spacing, type TextVariant } from "@/ui/tokens";

type ComparisonRowProps = {
  rooms: RoomAvailability[];
  label: string;
  getValue(room: RoomAvailability): string | undefined;
  variant?: TextVariant;
  /** Replaces the value's text on screen. Screen readers still read the text. */
  renderIcon?(room: RoomAvailability): ReactElement;
};

export function ComparisonRow({
  rooms,
  label,
  getValue,
  variant = "label",
  renderIcon,
}: ComparisonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text
        aria-hidden
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
      >
        {label}
      </Text>
      <View style={styles.cells}>
        {rooms.map(room => (
          <View
            key={room.roomType.id}
            accessible
            aria-label={joinLabels(room.roomType.name, label, getValue(room))}
            style={styles.cell}
          >
            {renderIcon?.(room) ?? (
              <Text variant={variant} maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}>
                {getValue(room)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

type AmenityRowProps = { rooms: RoomAvailability[]; amenity: RoomAmenity };

export function AmenityRow({ rooms, amenity }: AmenityRowProps): ReactElement {
  const { t } = useTranslation();
  const hasAmenity = (room: RoomAvailability): boolean => room.roomType.amenities.includes(amenity);

  return (
    <ComparisonRow
      rooms={rooms}
      label={t(`catalogue.roomAmenities.${amenity}`)}
      getValue={room => t(hasAmenity(room) ? "stay.compare.yes" : "stay.compare.no")}
      renderIcon={room =>
        hasAmenity(room) ? (
          <Icon icon={Check} color="success" />
        ) : (
          <Icon icon={Minus} color="textDisabled" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 9, borderBottomWidth: 1, borderBottomColor: colors.divider },
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1, alignItems: "flex-start" },
});
