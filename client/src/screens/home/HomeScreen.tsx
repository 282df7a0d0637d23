import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CarouselSkeleton } from "@/components/Carousel";
import { QueryState } from "@/components/QueryState";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { useEventListings } from "@/hooks/eventSchedule";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { FocusedStatusBar } from "@/ui/components/FocusedStatusBar";
import { PromoCard } from "@/ui/components/PromoCard";
import { Screen } from "@/ui/components/Screen";
import { SearchButton } from "@/ui/components/SearchButton";
import { colors, spacing } from "@/ui/tokens";
import { EventHighlights } from "./EventHighlights";
import { HomeHero } from "./HomeHero";
import { NextBookingCard } from "./NextBookingCard";
import { Shortcuts } from "./Shortcuts";
import { VenueCarousels } from "./VenueCarousels";
import { VisitSection } from "./VisitSection";

/** How far the search button reaches into the hero. */
const SEARCH_OVERLAP = 26;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const { listings, query } = useEventListings();
  const pullToRefresh = usePullToRefresh({
    refetch: () => queryClient.refetchQueries({ type: "active" }),
  });
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <FocusedStatusBar style={isScrolled ? "dark" : "light"} />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={<RefreshControl {...pullToRefresh} progressViewOffset={insets.top} />}
        scrollEventThrottle={16}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.lg)}
      >
        <HomeHero bottomInset={SEARCH_OVERLAP} />
        <View style={styles.actions}>
          <SearchButton label={t("search.open")} onPress={() => navigation.navigate("Search")} />
          {query.data !== undefined && <StaleDataBanner query={query} />}
          <Shortcuts />
          <NextBookingCard />
          <PromoCard
            title={t("home.planTitle")}
            message={t("home.planMessage")}
            onPress={() => navigation.navigate("SuggestDay")}
          />
        </View>
        <View style={styles.sections}>
          <QueryState
            inline
            query={query}
            onRetry={pullToRefresh.onRefresh}
            skeleton={<CarouselSkeleton />}
          >
            {() => <EventHighlights listings={listings} />}
          </QueryState>
          <VenueCarousels />
          <VisitSection />
        </View>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.lg, marginTop: -SEARCH_OVERLAP, paddingHorizontal: spacing.gutter },
  sections: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xl },
  statusBarBackground: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.page,
  },
});
