import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CapacityErrorBanner } from "@/components/event/CapacityErrorBanner";
import { QueryState } from "@/components/QueryState";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import type { LiveEventListingsResult } from "@/hooks/eventSchedule";
import { useIsOffline } from "@/hooks/useIsOffline";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { spacing } from "@/ui/tokens";

type ListingsStateProps = {
  result: LiveEventListingsResult;
  skeletonVariant?: "cover" | "thumbnail";
  children: ReactNode;
};

/** The loading, error and offline states of the Events, Family and Discover lists. */
export function ListingsState({
  result: { query, capacityQuery },
  skeletonVariant,
  children,
}: ListingsStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasCapacityFailed =
    capacityQuery.isError && !capacityQuery.isFetching && !query.isError && !isOffline;

  return (
    <QueryState
      query={query}
      skeleton={
        <SkeletonList
          aria-label={t("common.loading")}
          variant={skeletonVariant}
          count={5}
          style={styles.inset}
        />
      }
    >
      {() => (
        <>
          <StaleDataBanner
            query={query}
            offlineMessage={t("events.sessions.offline")}
            style={styles.inset}
          />
          {hasCapacityFailed && (
            <CapacityErrorBanner onRetry={capacityQuery.refetch} style={styles.inset} />
          )}
          {children}
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
