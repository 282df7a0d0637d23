import { useNavigation } from "@react-navigation/native";
import { useAtom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CardList } from "@/components/CardList";
import { NoMatches } from "@/components/filters/NoMatches";
import { ResultCount } from "@/components/filters/ResultCount";
import {
  DEFAULT_FAMILY_FILTERS,
  type FamilyFilters,
  filterFamilyListings,
} from "@/domain/events/familyFilters";
import { FAMILY_ACTIVITY_TYPES } from "@/domain/events/listings";
import { getIstanbulDate } from "@/domain/time";
import { useLiveEventListings } from "@/hooks/eventSchedule";
import { useNow } from "@/hooks/useNow";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { childAgesAtom } from "@/state/childAges";
import { familyFiltersAtom } from "@/state/eventFilters";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";
import { PromoCard } from "@/ui/components/PromoCard";
import { toggleItem } from "@/ui/toggleItem";
import { spacing } from "@/ui/tokens";
import { EmptySection } from "../EmptySection";
import { ListingsState } from "../ListingsState";
import { AgesChip } from "./AgesChip";
import { DayChip } from "./DayChip";
import { FamilyCard } from "./FamilyCard";

export function FamilySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = getIstanbulDate(useNow());
  const [storedFilters, setFilters] = useAtom(familyFiltersAtom);
  const savedAges = useAtomValue(childAgesAtom);
  // The chosen day may have passed while the app was in the background.
  const date = storedFilters.date && storedFilters.date >= today ? storedFilters.date : undefined;
  const filters = { ...storedFilters, date };
  const result = useLiveEventListings(date ?? today);
  const pullToRefresh = usePullToRefresh(result.query, result.capacityQuery);

  const childAges = filters.ageMatch === "ignored" ? [] : savedAges;
  const listings = filterFamilyListings(result.listings, filters, childAges);
  const undatedListings = filterFamilyListings(
    result.listings,
    { ...filters, date: undefined },
    childAges,
  );
  const hasFilter = date !== undefined || filters.types.length > 0 || childAges.length > 0;
  const resetFilters = hasFilter
    ? () => setFilters({ ...DEFAULT_FAMILY_FILTERS, ageMatch: "ignored" })
    : undefined;
  const partialFilters: FamilyFilters = { ...filters, ageMatch: "some" };
  const hasPartialMatches =
    filterFamilyListings(result.listings, partialFilters, childAges).length > 0;
  const partialMatchesAction = {
    label: t("family.filters.showPartialMatches"),
    onPress: () => setFilters(partialFilters),
  };

  return (
    <>
      <ChipRow>
        <DayChip
          value={date}
          today={today}
          listings={undatedListings}
          resultCount={listings.length}
          onChange={value => setFilters({ ...filters, date: value })}
        />
        <AgesChip
          ageMatch={filters.ageMatch}
          resultCount={listings.length}
          onChange={ageMatch => setFilters({ ...filters, ageMatch })}
        />
        {FAMILY_ACTIVITY_TYPES.map(type => (
          <Chip
            key={type}
            label={t(`family.filters.types.${type}`)}
            selected={filters.types.includes(type)}
            onPress={() => setFilters({ ...filters, types: toggleItem(filters.types, type) })}
          />
        ))}
      </ChipRow>
      <ListingsState result={result}>
        <CardList
          {...pullToRefresh}
          key={JSON.stringify([filters, childAges])}
          data={listings}
          renderItem={({ item }) => (
            <FamilyCard
              listing={item}
              childAges={childAges}
              isCapacityLoading={result.capacityQuery.isLoading}
            />
          )}
          ListHeaderComponent={
            <>
              <PromoCard
                title={t("suggestions.title")}
                message={t("family.suggestDay")}
                onPress={() => navigation.navigate("SuggestDay", { date })}
                style={styles.suggestDay}
              />
              <ResultCount count={listings.length} onReset={resetFilters} />
            </>
          }
          ListEmptyComponent={
            resetFilters ? (
              <NoMatches
                message={t(
                  hasPartialMatches
                    ? "family.filters.noSharedMatches"
                    : "family.filters.noMatchesHint",
                )}
                onReset={resetFilters}
                secondaryAction={hasPartialMatches ? partialMatchesAction : undefined}
              />
            ) : (
              <EmptySection section="family" onRefresh={pullToRefresh.onRefresh} />
            )
          }
        />
      </ListingsState>
    </>
  );
}

const styles = StyleSheet.create({
  suggestDay: { marginBottom: spacing.lg },
});
