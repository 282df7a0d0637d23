import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QueryErrorNotice } from "@/components/QueryErrorNotice";
import { usePastBookingsQuery } from "@/hooks/bookings";
import { useFormatters } from "@/hooks/formatters";
import { EmptyState } from "@/ui/components/EmptyState";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { spacing } from "@/ui/tokens";
import { BookingList } from "./BookingList";

export function PastBookings(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const query = usePastBookingsQuery();

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <BookingList
      query={query}
      bookings={query.data ?? []}
      getGroup={booking => ({ title: formatMonth(booking.serviceDate) })}
      onEndReached={fetchNextPage}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && (
            <SkeletonList aria-label={t("common.loading")} variant="thumbnail" count={1} />
          )}
          {query.isFetchNextPageError && !query.isFetching && (
            <QueryErrorNotice error={query.error} onRetry={fetchNextPage} />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={History}
          title={t("bookings.list.noPastTitle")}
          message={t("bookings.list.noPastMessage")}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
