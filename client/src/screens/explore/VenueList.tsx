import type { Venue } from "@meltem/api-client";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CardList } from "@/components/CardList";
import { NoMatches } from "@/components/filters/NoMatches";
import { ResultCount } from "@/components/filters/ResultCount";
import { QueryState } from "@/components/QueryState";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { VenueCard } from "@/components/venue/VenueCard";
import type { ExploreSection } from "@/domain/exploreSections";
import { useVenuesQuery } from "@/hooks/catalogue";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { spacing } from "@/ui/tokens";
import { EmptySection } from "./EmptySection";

type VenueListProps = {
  section: ExploreSection;
  /** Already filtered and sorted. */
  venues: Venue[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  /** Pass it while a filter is set. */
  onReset: (() => void) | undefined;
  /** Refetched with the venues on a pull. */
  relatedQueries?: UseQueryResult[];
  notice?: ReactNode;
  offlineMessage?: string;
  renderCardFooter(venue: Venue): ReactNode;
};

export function VenueList({
  section,
  venues,
  filterKey,
  onReset,
  relatedQueries = [],
  notice,
  offlineMessage,
  renderCardFooter,
}: VenueListProps): ReactElement {
  const { t } = useTranslation();
  const venuesQuery = useVenuesQuery();
  const pullToRefresh = usePullToRefresh(venuesQuery, ...relatedQueries);

  return (
    <QueryState
      query={venuesQuery}
      skeleton={<SkeletonList aria-label={t("common.loading")} style={styles.inset} />}
    >
      {() => (
        <>
          <StaleDataBanner
            query={venuesQuery}
            offlineMessage={offlineMessage}
            style={styles.inset}
          />
          <CardList
            {...pullToRefresh}
            key={filterKey}
            data={venues}
            renderItem={({ item }) => <VenueCard venue={item}>{renderCardFooter(item)}</VenueCard>}
            ListHeaderComponent={
              <>
                {notice}
                <ResultCount count={venues.length} onReset={onReset} />
              </>
            }
            ListEmptyComponent={
              onReset ? (
                <NoMatches onReset={onReset} />
              ) : (
                <EmptySection section={section} onRefresh={pullToRefresh.onRefresh} />
              )
            }
          />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
