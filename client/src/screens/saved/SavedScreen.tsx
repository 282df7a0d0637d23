import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CardList } from "@/components/CardList";
import { QueryState } from "@/components/QueryState";
import { ScreenHeader } from "@/components/ScreenHeader";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { VenueCard } from "@/components/venue/VenueCard";
import { useVenuesQuery } from "@/hooks/catalogue";
import { useOpenExplore } from "@/hooks/navigation";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useSavedVenues } from "@/hooks/useSavedVenues";
import { EmptyState } from "@/ui/components/EmptyState";
import { Screen } from "@/ui/components/Screen";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { illustrations, layout, spacing } from "@/ui/tokens";

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const query = useVenuesQuery();
  const savedVenues = useSavedVenues();
  const pullToRefresh = usePullToRefresh(query);

  return (
    <Screen>
      <ScreenHeader title={t("venue.saved.title")} />
      <QueryState
        query={query}
        skeleton={<SkeletonList aria-label={t("common.loading")} style={layout.content} />}
      >
        {() => (
          <CardList
            {...pullToRefresh}
            data={savedVenues}
            renderItem={({ item }) => <VenueCard venue={item} />}
            contentContainerStyle={styles.content}
            ListHeaderComponent={<StaleDataBanner query={query} style={styles.banner} />}
            ListEmptyComponent={
              <EmptyState
                picture={illustrations.emptySearch}
                title={t("venue.saved.empty")}
                message={t("venue.saved.emptyHint")}
                action={{ label: t("venue.saved.explore"), onPress: () => openExplore("dine") }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  banner: { marginBottom: spacing.md },
});
