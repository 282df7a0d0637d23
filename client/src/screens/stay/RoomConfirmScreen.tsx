import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BookingQueryState } from "@/components/booking/BookingQueryState";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useRoomTypeQuery } from "@/hooks/catalogue";
import { Screen } from "@/ui/components/Screen";
import { RoomConfirmForm, type RoomConfirmParams } from "./RoomConfirmForm";
import { StayReviewSkeleton } from "./StayReview";

export function RoomConfirmScreen({
  route: { params },
}: StaticScreenProps<RoomConfirmParams>): ReactElement {
  const { t } = useTranslation();
  const venue = useRoomTypeQuery(params.roomTypeId).data?.venue;

  return (
    <Screen background="surface">
      <ScreenHeader
        title={t(params.bookingId ? "stay.confirm.changeTitle" : "stay.confirm.title")}
        subtitle={venue?.name}
      />
      {params.bookingId ? (
        <BookingQueryState bookingId={params.bookingId} skeleton={<StayReviewSkeleton />}>
          {booking => <RoomConfirmForm params={params} booking={booking} />}
        </BookingQueryState>
      ) : (
        <RoomConfirmForm params={params} />
      )}
    </Screen>
  );
}
