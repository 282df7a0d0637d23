import type { RoomAvailability, Venue } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinFacts } from "@/domain/joinFacts";
import { useFormatters } from "@/hooks/formatters";
import type { StaySearch } from "@/hooks/useStaySearch";
import { Button } from "@/ui/components/Button";
import { Skeleton } from "@/ui/components/Skeleton";
import { TextPair } from "@/ui/components/TextPair";
import { layout, spacing } from "@/ui/tokens";

type HotelOfferProps = {
  venue: Venue;
  lowestRate: string;
  /** The hotel's free room types, cheapest first. Undefined until `search` has a result. */
  rooms: RoomAvailability[] | undefined;
  search: StaySearch;
};

/** The footer of a hotel's card: its lowest price, and the button to its rooms. */
export function HotelOffer({ venue, lowestRate, rooms, search }: HotelOfferProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={layout.wrap}>
      {search.query.isLoading ? (
        <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.lines}>
          <Skeleton width="55%" />
          <Skeleton width="75%" height={12} />
        </View>
      ) : (
        <LowestPrice lowestRate={lowestRate} rooms={rooms} />
      )}
      <Button
        compact
        label={t("stay.section.seeRooms")}
        aria-label={t("stay.section.seeRoomsAt", { hotel: venue.name })}
        onPress={() => navigation.navigate("RoomResults", { ...search.params, venueId: venue.id })}
      />
    </View>
  );
}

type LowestPriceProps = Pick<HotelOfferProps, "lowestRate" | "rooms">;

function LowestPrice({ lowestRate, rooms = [] }: LowestPriceProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [cheapestRoom] = rooms;
  const title = t("stay.fromPrice", { price: formatPrice(cheapestRoom?.totalPrice ?? lowestRate) });
  if (!cheapestRoom) return <TextPair title={title} subtitle={t("stay.perNight")} />;

  const nights = t("common.nightCount", { count: cheapestRoom.nights.length });
  const roomTypes = t("stay.section.roomTypeCount", { count: rooms.length });
  return <TextPair title={title} subtitle={joinFacts(nights, roomTypes)} />;
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm },
});
