import type { Booking } from "@meltem/api-client";
import type { FlashListProps } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BookingCard } from "@/components/booking/BookingCard";
import { CardList } from "@/components/CardList";
import { QueryState } from "@/components/QueryState";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { layout, spacing } from "@/ui/tokens";

export interface BookingGroup {
  title: string;
  /** The title names one day, so its cards need only a time. */
  isSingleDay?: boolean;
}

type BookingListProps = Pick<
  FlashListProps<Booking>,
  "ListEmptyComponent" | "ListFooterComponent" | "onEndReached"
> & {
  query: UseQueryResult<Booking[]>;
  /** Ordered so that the bookings of a group are adjacent. */
  bookings: Booking[];
  getGroup(booking: Booking): BookingGroup;
};

export function BookingList({
  query,
  bookings,
  getGroup,
  ...listProps
}: BookingListProps): ReactElement {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh(query);
  useRefetchOnFocus(query);

  function renderBooking({ item, index }: { item: Booking; index: number }): ReactElement {
    const { title, isSingleDay } = getGroup(item);
    const previousBooking = bookings[index - 1];
    const isFirstOfGroup = !previousBooking || getGroup(previousBooking).title !== title;

    return (
      <>
        {isFirstOfGroup && (
          <SectionHeader variant="subheading" title={title} style={styles.groupTitle} />
        )}
        <BookingCard booking={item} hideDate={isSingleDay} />
      </>
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={
        <SkeletonList aria-label={t("common.loading")} variant="thumbnail" style={layout.content} />
      }
    >
      {() => (
        <>
          <StaleDataBanner
            query={query}
            offlineMessage={t("bookings.offline")}
            style={styles.banner}
          />
          <CardList
            data={bookings}
            renderItem={renderBooking}
            contentContainerStyle={styles.content}
            {...pullToRefresh}
            {...listProps}
          />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md, marginBottom: spacing.xs, marginHorizontal: spacing.gutter },
  content: { flexGrow: 1, paddingTop: spacing.sm },
  groupTitle: { marginTop: spacing.xs, marginBottom: spacing.md },
});
