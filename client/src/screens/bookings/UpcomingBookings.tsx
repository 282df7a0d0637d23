import type { Booking } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getBookingPeriod } from "@/domain/bookings/bookingPeriods";
import { isUpcoming } from "@/domain/bookings/bookingRules";
import { getIstanbulDate } from "@/domain/time";
import { useUpcomingBookingsQuery } from "@/hooks/bookings";
import { useFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";
import { EmptyState } from "@/ui/components/EmptyState";
import { illustrations } from "@/ui/tokens";
import { type BookingGroup, BookingList } from "./BookingList";

export function UpcomingBookings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const now = useNow();
  const query = useUpcomingBookingsQuery();

  function getGroup({ serviceDate }: Booking): BookingGroup {
    const period = getBookingPeriod(serviceDate, getIstanbulDate(now));
    if (period === "later") return { title: formatMonth(serviceDate) };
    return {
      title: t(`bookings.list.periods.${period}`),
      isSingleDay: period === "today" || period === "tomorrow",
    };
  }

  return (
    <BookingList
      query={query}
      bookings={query.data?.filter(booking => isUpcoming(booking, now)) ?? []}
      getGroup={getGroup}
      ListEmptyComponent={
        <EmptyState
          picture={illustrations.emptyBookings}
          title={t("bookings.list.emptyTitle")}
          message={t("bookings.list.emptyMessage")}
          action={{
            label: t("bookings.list.explore"),
            onPress: () => navigation.navigate("Tabs", { screen: "Explore" }),
          }}
        />
      }
    />
  );
}
