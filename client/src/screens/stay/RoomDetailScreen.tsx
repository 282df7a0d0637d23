import type { StaticScreenProps } from "@react-navigation/native";
import BedDouble from "lucide-react-native/icons/bed-double";
import Clock from "lucide-react-native/icons/clock";
import Hotel from "lucide-react-native/icons/hotel";
import Scaling from "lucide-react-native/icons/scaling";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DetailQueryState } from "@/components/DetailQueryState";
import { DetailScreen } from "@/components/DetailScreen";
import { ShareButton } from "@/components/ShareButton";
import { NightlyRates } from "@/components/stay/NightlyRates";
import { joinFacts } from "@/domain/joinFacts";
import type { HotelRoomType } from "@/domain/stay/roomTypes";
import type { StayParams } from "@/domain/stay/stayRules";
import { useRoomTypeQuery } from "@/hooks/catalogue";
import { useOpenVenue } from "@/hooks/navigation";
import { CheckList } from "@/ui/components/CheckList";
import { FactRow } from "@/ui/components/FactRow";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { StatRow } from "@/ui/components/StatRow";
import { Text } from "@/ui/components/Text";
import { layout } from "@/ui/tokens";
import { RoomDetailFooter } from "./RoomDetailFooter";
import { RoomsLeftBadge } from "./RoomsLeftBadge";
import { StayFields } from "./StayFields";
import { useRouteStaySearch } from "./useRouteStaySearch";

type RoomDetailScreenProps = StaticScreenProps<StayParams & { roomTypeId: string }>;

export function RoomDetailScreen({ route }: RoomDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useRoomTypeQuery(route.params.roomTypeId);
  const search = useRouteStaySearch(route.params);

  function renderDetail({ roomType, venue, hotel }: HotelRoomType): ReactElement {
    const room = search.query.data?.find(candidate => candidate.roomType.id === roomType.id);
    const shareMessage = joinFacts(roomType.name, venue.name);

    return (
      <DetailScreen
        query={query}
        title={roomType.name}
        photos={roomType.photos}
        actions={<ShareButton message={shareMessage} path={`room-types/${roomType.id}`} />}
        footer={
          venue.bookable && <RoomDetailFooter roomType={roomType} room={room} search={search} />
        }
      >
        <View>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" style={styles.title}>
              {roomType.name}
            </Text>
            {room && <RoomsLeftBadge count={room.availableCount} />}
          </View>
          <Text color="textSecondary">{roomType.view}</Text>
        </View>
        <Text>{roomType.description}</Text>
        <RoomFacts roomType={roomType} venue={venue} hotel={hotel} />
        {venue.bookable && (
          <>
            <SectionHeader title={t("stay.yourStay")} />
            <StayFields search={search} />
            {room && <NightlyRates nights={room.nights} totalPrice={room.totalPrice} />}
          </>
        )}
      </DetailScreen>
    );
  }

  return <DetailQueryState query={query}>{renderDetail}</DetailQueryState>;
}

function RoomFacts({ roomType, venue, hotel }: HotelRoomType): ReactElement {
  const { t } = useTranslation();
  const openVenue = useOpenVenue();
  const { kind, sizeM2, maxGuests, amenities } = roomType;
  const { checkInTime, checkOutTime } = hotel;

  return (
    <>
      <StatRow
        stats={[
          { icon: BedDouble, label: t("stay.room.kind"), value: t(`catalogue.roomKinds.${kind}`) },
          { icon: Scaling, label: t("stay.room.size"), value: t("common.area", { size: sizeM2 }) },
          {
            icon: Users,
            label: t("stay.guests.label"),
            value: t("stay.room.upTo", { max: maxGuests }),
          },
        ]}
      />
      <View>
        <FactRow
          icon={Hotel}
          label={t("catalogue.venueTypes.hotel")}
          value={joinFacts(venue.name, venue.locationName)}
          onPress={() => openVenue(venue)}
        />
        <FactRow
          icon={Clock}
          label={t("venue.checkTimes")}
          value={t("venue.checkTimesValue", { checkIn: checkInTime, checkOut: checkOutTime })}
        />
      </View>
      {amenities.length > 0 && (
        <>
          <SectionHeader title={t("stay.room.amenities")} />
          <CheckList
            columnCount={2}
            items={amenities.map(amenity => t(`catalogue.roomAmenities.${amenity}`))}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { ...layout.wrap, justifyContent: "space-between" },
  title: { flexShrink: 1 },
});
