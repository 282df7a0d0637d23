import type { Booking } from "@meltem/api-client";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BookingQueryState } from "@/components/booking/BookingQueryState";
import { ScreenHeader } from "@/components/ScreenHeader";
import { getBookedStayParams, type StayParams } from "@/domain/stay/stayRules";
import { useBookingQuery } from "@/hooks/bookings";
import { useVenuesQuery } from "@/hooks/catalogue";
import { Screen } from "@/ui/components/Screen";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { layout } from "@/ui/tokens";
import { RoomList } from "./RoomList";
import { StayFields } from "./StayFields";
import { StaySearchState } from "./StaySearchState";
import { useRouteStaySearch } from "./useRouteStaySearch";

export function RoomResultsScreen({
  route: { params = {} },
}: StaticScreenProps<StayParams | undefined>): ReactElement {
  const booking = useBookingQuery(params.bookingId).data;

  if (!params.bookingId) return <RoomResults params={params} />;
  if (booking) {
    return (
      <RoomResults params={{ ...getBookedStayParams(booking), ...params }} booking={booking} />
    );
  }
  return (
    <Screen>
      <ResultsHeader params={params} />
      <BookingQueryState bookingId={params.bookingId} skeleton={<ResultsSkeleton />}>
        {() => null}
      </BookingQueryState>
    </Screen>
  );
}

function RoomResults({ params, booking }: { params: StayParams; booking?: Booking }): ReactElement {
  const search = useRouteStaySearch(params);

  return (
    <Screen>
      <ResultsHeader params={params}>
        <StayFields search={search} initialSheet={search.dates ? undefined : "dates"} />
      </ResultsHeader>
      <StaySearchState search={search} skeleton={<ResultsSkeleton />}>
        {rooms => <RoomList rooms={rooms} search={search} bookedRoomTypeId={booking?.refId} />}
      </StaySearchState>
    </Screen>
  );
}

type ResultsHeaderProps = { params: StayParams; children?: ReactNode };

function ResultsHeader({ params, children }: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const hotel = useVenuesQuery().data?.find(venue => venue.id === params.venueId);
  const isOneHotel = Boolean(params.venueId ?? params.bookingId);

  return (
    <ScreenHeader
      title={t(params.bookingId ? "stay.results.changeTitle" : "stay.results.title")}
      subtitle={isOneHotel ? hotel?.name : t("stay.results.allHotels")}
    >
      {children}
    </ScreenHeader>
  );
}

function ResultsSkeleton(): ReactElement {
  const { t } = useTranslation();
  return <SkeletonList aria-label={t("common.loading")} style={layout.content} />;
}
