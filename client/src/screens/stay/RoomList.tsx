import type { RoomAvailability } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import Columns3 from "lucide-react-native/icons/columns-3";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CardList } from "@/components/CardList";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { MAX_COMPARED_ROOMS, MIN_COMPARED_ROOMS } from "@/domain/stay/roomTypes";
import type { StayParams } from "@/domain/stay/stayRules";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { Button } from "@/ui/components/Button";
import { Footer } from "@/ui/components/Footer";
import { useBottomPadding } from "@/ui/hooks/useBottomPadding";
import { useScreenAnnouncement } from "@/ui/hooks/useScreenAnnouncement";
import { showToast } from "@/ui/showToast";
import { toggleItem } from "@/ui/toggleItem";
import { spacing } from "@/ui/tokens";
import { NoRooms } from "./NoRooms";
import { RoomCard } from "./RoomCard";
import { useChooseRoom } from "./useChooseRoom";
import type { RouteStaySearch } from "./useRouteStaySearch";

type RoomListProps = {
  rooms: RoomAvailability[];
  search: RouteStaySearch;
  /** The room type of the stay that is being changed. */
  bookedRoomTypeId: string | undefined;
};

export function RoomList({ rooms, search, bookedRoomTypeId }: RoomListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomPadding = useBottomPadding();
  const { params, query } = search;
  const pullToRefresh = usePullToRefresh(query);
  const chooseRoom = useChooseRoom(params);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const items = rooms.map(room => ({ id: room.roomType.id, room }));
  // A refresh can remove a selected room type.
  const comparedIds = items.map(item => item.id).filter(id => selectedIds.includes(id));
  const count = rooms.length;
  useScreenAnnouncement(count > 0 ? t("stay.section.availableCount", { count }) : undefined);

  function toggleCompared(id: string): void {
    const nextIds = toggleItem(comparedIds, id);
    if (nextIds.length <= MAX_COMPARED_ROOMS) {
      setSelectedIds(nextIds);
    } else {
      showToast({ type: "error", message: t("stay.compare.limit", { max: MAX_COMPARED_ROOMS }) });
    }
  }

  return (
    <>
      <StaleDataBanner query={query} style={styles.banner} />
      <CardList
        {...pullToRefresh}
        data={items}
        renderItem={({ item: { id, room } }) => (
          <RoomCard
            room={room}
            showsHotel={!params.venueId}
            isBooked={id === bookedRoomTypeId}
            isCompared={comparedIds.includes(id)}
            onCompare={rooms.length >= MIN_COMPARED_ROOMS ? () => toggleCompared(id) : undefined}
            onOpen={() => navigation.navigate("RoomDetail", { ...params, roomTypeId: id })}
            onChoose={() => chooseRoom(id)}
          />
        )}
        ListEmptyComponent={<NoRooms search={search} />}
        contentContainerStyle={{ paddingTop: spacing.md, ...bottomPadding }}
      />
      {comparedIds.length > 0 && <CompareFooter comparedIds={comparedIds} params={params} />}
    </>
  );
}

type CompareFooterProps = { comparedIds: string[]; params: StayParams };

function CompareFooter({ comparedIds, params }: CompareFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Footer>
      <Button
        icon={Columns3}
        label={t("stay.compare.open", { count: comparedIds.length })}
        disabled={comparedIds.length < MIN_COMPARED_ROOMS}
        onPress={() =>
          navigation.navigate("RoomCompare", { ...params, roomTypeIds: comparedIds.join(",") })
        }
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
});
