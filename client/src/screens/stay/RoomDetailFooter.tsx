import type { RoomAvailability, RoomType } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { MutationNotice } from "@/components/MutationNotice";
import { StaySheet, type StaySheetName } from "@/components/stay/StaySheet";
import { useFormatters, useStayFormatters } from "@/hooks/formatters";
import { Button } from "@/ui/components/Button";
import { Footer } from "@/ui/components/Footer";
import { Notice } from "@/ui/components/Notice";
import { useChooseRoom } from "./useChooseRoom";
import type { RouteStaySearch } from "./useRouteStaySearch";

type RoomDetailFooterProps = {
  roomType: RoomType;
  /** Undefined unless `search` found the room type free. */
  room: RoomAvailability | undefined;
  search: RouteStaySearch;
};

/** Offers the next step towards booking: choose dates, correct the search, or choose the room. */
export function RoomDetailFooter({ roomType, room, search }: RoomDetailFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { formatStayDates } = useStayFormatters();
  const chooseRoom = useChooseRoom(search.params);
  const [openSheet, setOpenSheet] = useState<StaySheetName>();
  const { dates, datesError, party, query } = search;
  const baseRate = {
    title: t("stay.fromPrice", { price: formatPrice(roomType.nightlyRate) }),
    subtitle: t("stay.perNight"),
  };

  function renderCorrection(message: string, sheetName: StaySheetName): ReactElement {
    return (
      <Footer notice={<Notice tone="warning" message={message} />}>
        <Button label={t(`stay.${sheetName}.change`)} onPress={() => setOpenSheet(sheetName)} />
      </Footer>
    );
  }

  function renderFooter(): ReactElement {
    if (!dates) {
      return (
        <Footer summary={baseRate}>
          <Button label={t("stay.room.checkAvailability")} onPress={() => setOpenSheet("dates")} />
        </Footer>
      );
    }
    if (datesError) return renderCorrection(datesError, "dates");
    if (party.adults + party.children > roomType.maxGuests) {
      return renderCorrection(t("stay.room.tooSmall", { max: roomType.maxGuests }), "guests");
    }
    if (query.data && !room) return renderCorrection(t("stay.room.unavailable"), "dates");

    const total = room && { title: formatPrice(room.totalPrice), subtitle: formatStayDates(dates) };
    return (
      <Footer
        summary={total ?? baseRate}
        notice={!room && <MutationNotice error={query.error} onRetry={query.refetch} />}
      >
        <Button
          label={t("stay.choose")}
          aria-label={t("stay.chooseRoom", { room: roomType.name })}
          loading={query.isLoading}
          disabled={!room}
          onPress={() => chooseRoom(roomType.id)}
        />
      </Footer>
    );
  }

  return (
    <>
      {renderFooter()}
      <StaySheet
        name={openSheet}
        search={search}
        onChange={search.updateCriteria}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}
