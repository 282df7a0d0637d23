import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePastBookingsQuery } from "@/hooks/bookings";
import { useFormatters } from "@/hooks/formatters";
import { getErrorMessage } from "@/services/getErrorMessage";
import { EmptyState } from "@/ui/components/EmptyState";
import { Notice } from "@/ui/components/Notice";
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
            <Notice
              tone="danger"
              message={getErrorMessage(query.error, t)}
              action={{ label: t("common.retry"), onPress: fetchNextPage }}
            />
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
