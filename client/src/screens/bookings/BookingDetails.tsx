import type { Booking } from "@meltem/api-client";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { MiniMap } from "@/components/map/MiniMap";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { ChangeRequestPanel } from "@/components/stay/ChangeRequestPanel";
import { StayPanel } from "@/components/stay/StayPanel";
import { isUpcoming } from "@/domain/bookings/bookingRules";
import { useVenueQuery } from "@/hooks/catalogue";
import { useNow } from "@/hooks/useNow";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { Button } from "@/ui/components/Button";
import { Footer } from "@/ui/components/Footer";
import { layout, spacing } from "@/ui/tokens";
import { BookingFacts } from "./BookingFacts";
import { BookingShortcuts } from "./BookingShortcuts";
import { BookingTicket } from "./BookingTicket";
import { ChangeDeadlineNotice } from "./ChangeDeadlineNotice";
import { ChangeFooter } from "./ChangeFooter";
import { StatusNotice } from "./StatusNotice";
import { useOpenBookingForm } from "./useOpenBookingForm";

type BookingDetailsProps = { booking: Booking; query: UseQueryResult<Booking> };

export function BookingDetails({ booking, query }: BookingDetailsProps): ReactElement {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh(query);
  const openBookingForm = useOpenBookingForm(booking);
  const venue = useVenueQuery(booking.venueId).data;
  const isActive = isUpcoming(booking, useNow());

  return (
    <>
      <ScrollView
        // A new status returns to the top, where the ticket shows it.
        key={booking.status}
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...pullToRefresh} />}
      >
        <StaleDataBanner
          query={query}
          offlineMessage={isActive ? t("bookings.offline") : undefined}
        />
        <StatusNotice booking={booking} />
        <ChangeRequestPanel booking={booking} />
        <BookingTicket booking={booking} />
        {isActive && <BookingShortcuts booking={booking} />}
        {isActive && <ChangeDeadlineNotice booking={booking} />}
        <StayPanel booking={booking} />
        <BookingFacts booking={booking} />
        {isActive && venue && <MiniMap venue={venue} />}
      </ScrollView>
      {isActive ? (
        <ChangeFooter booking={booking} />
      ) : (
        <Footer>
          <Button
            label={t("bookings.detail.bookAgain")}
            onPress={() => openBookingForm("create")}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.md, paddingTop: spacing.xs },
});
