import type { RoomType } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "@/hooks/formatters";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { spacing } from "@/ui/tokens";
import { RoomRow } from "./RoomRow";

/** A hotel's room types, under their own heading. */
export function RoomTypeList({ roomTypes }: { roomTypes: RoomType[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  if (roomTypes.length === 0) return null;

  return (
    <View style={styles.list}>
      <SectionHeader title={t("stay.roomTypes")} />
      {roomTypes.map(roomType => (
        <RoomRow
          key={roomType.id}
          roomType={roomType}
          priceLabel={t("stay.fromNightlyRate", { price: formatPrice(roomType.nightlyRate) })}
          onPress={() => navigation.navigate("RoomDetail", { roomTypeId: roomType.id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
