import type { RoomAvailability } from "@meltem/api-client";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { ScreenHeader } from "@/components/ScreenHeader";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { joinFacts } from "@/domain/joinFacts";
import { MAX_COMPARED_ROOMS } from "@/domain/stay/roomTypes";
import type { StayParams } from "@/domain/stay/stayRules";
import { useStayFormatters } from "@/hooks/formatters";
import { Button } from "@/ui/components/Button";
import { Footer } from "@/ui/components/Footer";
import { Notice } from "@/ui/components/Notice";
import { Screen } from "@/ui/components/Screen";
import { layout, spacing } from "@/ui/tokens";
import { ChangeDatesPrompt } from "./ChangeDatesPrompt";
import { ComparisonSkeleton, ComparisonTable } from "./ComparisonTable";
import { StaySearchState } from "./StaySearchState";
import { useChooseRoom } from "./useChooseRoom";
import { useRouteStaySearch } from "./useRouteStaySearch";

/** `roomTypeIds` is a comma-separated list. */
type RoomCompareScreenProps = StaticScreenProps<StayParams & { roomTypeIds: string }>;

export function RoomCompareScreen({ route }: RoomCompareScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatStayDates, formatPartySize } = useStayFormatters();
  const search = useRouteStaySearch(route.params);
  const chooseRoom = useChooseRoom(search.params);
  const roomTypeIds = route.params.roomTypeIds.split(",", MAX_COMPARED_ROOMS);

  function renderComparison(freeRooms: RoomAvailability[]): ReactElement {
    const rooms = freeRooms.filter(room => roomTypeIds.includes(room.roomType.id));
    if (rooms.length === 0) {
      return (
        <ScrollView contentContainerStyle={layout.content}>
          <ChangeDatesPrompt
            search={search}
            title={t("stay.compare.emptyTitle")}
            message={t("stay.compare.emptyMessage")}
          />
        </ScrollView>
      );
    }

    const isIncomplete = rooms.length < roomTypeIds.length;
    return (
      <>
        <StaleDataBanner query={search.query} style={styles.banner} />
        <ComparisonTable rooms={rooms} showsHotel={!search.params.venueId} />
        <Footer notice={isIncomplete && <Notice message={t("stay.compare.incomplete")} />}>
          {rooms.map(({ roomType }) => (
            <Button
              key={roomType.id}
              label={t("stay.choose")}
              aria-label={t("stay.chooseRoom", { room: roomType.name })}
              onPress={() => chooseRoom(roomType.id)}
              style={styles.chooseButton}
            />
          ))}
        </Footer>
      </>
    );
  }

  return (
    <Screen background="surface">
      <ScreenHeader
        title={t("stay.compare.title")}
        subtitle={joinFacts(
          search.dates && formatStayDates(search.dates),
          formatPartySize(search.party),
        )}
      />
      <StaySearchState search={search} skeleton={<ComparisonSkeleton roomTypeIds={roomTypeIds} />}>
        {renderComparison}
      </StaySearchState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  // Equal widths keep each button under its column.
  chooseButton: { flexBasis: 0, paddingHorizontal: spacing.xs },
});
