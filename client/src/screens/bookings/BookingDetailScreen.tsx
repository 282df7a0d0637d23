import type { Booking } from "@meltem/api-client";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BookingQueryState } from "@/components/booking/BookingQueryState";
import { ScreenHeader } from "@/components/ScreenHeader";
import { getBookingCategory } from "@/domain/bookings/bookingFormatters";
import { joinFacts } from "@/domain/joinFacts";
import { useBookingQuery } from "@/hooks/bookings";
import { Screen } from "@/ui/components/Screen";
import { BookingDetails } from "./BookingDetails";
import { BookingDetailsSkeleton } from "./BookingDetailsSkeleton";
import { ShareBookingButton } from "./ShareBookingButton";

type BookingDetailScreenProps = StaticScreenProps<{ bookingId: string }>;

export function BookingDetailScreen({ route }: BookingDetailScreenProps): ReactElement {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const query = useBookingQuery(bookingId);

  function formatSubtitle(booking: Booking): string {
    const category = t(`bookings.categories.${getBookingCategory(booking)}`);
    return booking.kind === "table" ? category : joinFacts(category, booking.venueName);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("bookings.detail.title")}
        subtitle={query.data && formatSubtitle(query.data)}
        actions={query.data && <ShareBookingButton booking={query.data} />}
      />
      <BookingQueryState bookingId={bookingId} skeleton={<BookingDetailsSkeleton />}>
        {booking => <BookingDetails booking={booking} query={query} />}
      </BookingQueryState>
    </Screen>
  );
}
