import { CommonActions, useNavigation } from "@react-navigation/native";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StayGuestsSheet } from "@/components/stay/StayGuestsSheet";
import { listRoomTypes } from "@/domain/stay/roomTypes";
import { useVenuesQuery } from "@/hooks/catalogue";
import type { Action } from "@/ui/components/Button";
import { EmptyState } from "@/ui/components/EmptyState";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { ChangeDatesPrompt } from "./ChangeDatesPrompt";
import type { RouteStaySearch } from "./useRouteStaySearch";

/** Offers other dates, unless the party is too large for every room. */
export function NoRooms({ search }: { search: RouteStaySearch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: venues = [] } = useVenuesQuery();
  const { venueId, bookingId } = search.params;
  const roomTypes = listRoomTypes(venues.filter(venue => !venueId || venue.id === venueId));
  const maxGuests = Math.max(0, ...roomTypes.map(roomType => roomType.maxGuests));
  const searchAllHotelsAction = {
    label: t("stay.results.searchAllHotels"),
    onPress: () => navigation.dispatch(CommonActions.setParams({ venueId: undefined })),
  };
  const secondaryAction = venueId && !bookingId ? searchAllHotelsAction : undefined;

  if (maxGuests > 0 && search.party.adults + search.party.children > maxGuests) {
    return (
      <PartyTooLarge search={search} maxGuests={maxGuests} secondaryAction={secondaryAction} />
    );
  }
  return (
    <ChangeDatesPrompt
      search={search}
      title={t("stay.results.emptyTitle")}
      message={t("stay.results.emptyMessage")}
      secondaryAction={secondaryAction}
    />
  );
}

type PartyTooLargeProps = { search: RouteStaySearch; maxGuests: number; secondaryAction?: Action };

function PartyTooLarge({ search, maxGuests, secondaryAction }: PartyTooLargeProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useAnnouncement(t("stay.results.tooLargeTitle"));

  return (
    <>
      <EmptyState
        icon={Users}
        iconColor="stay"
        title={t("stay.results.tooLargeTitle")}
        message={t("stay.guests.limit", { maxGuests })}
        action={{ label: t("stay.guests.change"), onPress: () => setIsSheetOpen(true) }}
        secondaryAction={secondaryAction}
      />
      {isSheetOpen && (
        <StayGuestsSheet
          value={search.party}
          onChange={search.updateCriteria}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
