import type { RoomAvailability } from "@meltem/api-client";
import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { RoomRow } from "@/components/stay/RoomRow";
import { joinFacts } from "@/domain/joinFacts";
import { useVenuesQuery } from "@/hooks/catalogue";
import { useFormatters } from "@/hooks/formatters";
import { TextPair } from "@/ui/components/TextPair";
import { layout } from "@/ui/tokens";
import { StayFields } from "./StayFields";
import type { RouteStaySearch } from "./useRouteStaySearch";

type RoomAlternativesProps = { rooms: RoomAvailability[]; search: RouteStaySearch };

/** Replaces a room that is no longer free without leaving the confirm step, so the note is kept. */
export function RoomAlternatives({ rooms, search }: RoomAlternativesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const venues = useVenuesQuery().data;

  function formatPriceLabel({ roomType, totalPrice }: RoomAvailability): string {
    const total = `${formatPrice(totalPrice)} ${t("stay.total")}`;
    if (search.params.venueId) return total;
    return joinFacts(total, venues?.find(({ id }) => id === roomType.venueId)?.name);
  }

  return (
    <ScrollView contentContainerStyle={layout.content}>
      <TextPair
        variant="heading"
        title={t("stay.room.unavailable")}
        subtitle={t(rooms.length > 0 ? "stay.confirm.pickAnother" : "stay.results.emptyMessage")}
      />
      <StayFields search={search} />
      {rooms.map(room => (
        <RoomRow
          key={room.roomType.id}
          roomType={room.roomType}
          priceLabel={formatPriceLabel(room)}
          onPress={() =>
            navigation.dispatch(CommonActions.setParams({ roomTypeId: room.roomType.id }))
          }
        />
      ))}
    </ScrollView>
  );
}
