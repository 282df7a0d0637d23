import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { match } from "ts-pattern";
import { ArticleCard } from "@/components/ArticleCard";
import { CardList } from "@/components/CardList";
import { NoMatches } from "@/components/filters/NoMatches";
import { ResultCount } from "@/components/filters/ResultCount";
import {
  DISCOVER_GROUPS,
  type DiscoverItem,
  listDiscoverItems,
} from "@/domain/events/discoverItems";
import { getIstanbulDate } from "@/domain/time";
import { useArticlesQuery } from "@/hooks/catalogue";
import { combineQueries } from "@/hooks/combineQueries";
import { useLiveEventListings } from "@/hooks/eventSchedule";
import { useNow } from "@/hooks/useNow";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { discoverGroupsAtom } from "@/state/eventFilters";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { toggleItem } from "@/ui/toggleItem";
import { spacing } from "@/ui/tokens";
import { EmptySection } from "../EmptySection";
import { ListingsState } from "../ListingsState";
import { BoatCard } from "./BoatCard";

export function DiscoverSection(): ReactElement {
  const { t } = useTranslation();
  const [groups, setGroups] = useAtom(discoverGroupsAtom);
  const result = useLiveEventListings(getIstanbulDate(useNow()));
  const articlesQuery = useArticlesQuery();
  const query = combineQueries([result.query, articlesQuery]);
  const pullToRefresh = usePullToRefresh(query, result.capacityQuery);

  const items = listDiscoverItems(result.listings, articlesQuery.data ?? [], groups);
  const resultCount = items.filter(item => item.type !== "heading").length;
  const resetFilters = groups.length > 0 ? () => setGroups([]) : undefined;

  function renderItem({ item }: { item: DiscoverItem }): ReactElement {
    return match(item)
      .with({ type: "heading" }, ({ id }) => (
        <SectionHeader
          title={t(`discover.headings.${id}`)}
          style={item !== items[0] && styles.laterHeading}
        />
      ))
      .with({ type: "boat" }, ({ listing }) => (
        <BoatCard listing={listing} isCapacityLoading={result.capacityQuery.isLoading} />
      ))
      .with({ type: "article" }, ({ article }) => <ArticleCard article={article} />)
      .exhaustive();
  }

  return (
    <>
      <ChipRow>
        {DISCOVER_GROUPS.map(group => (
          <Chip
            key={group}
            label={t(`discover.filters.${group}`)}
            selected={groups.includes(group)}
            onPress={() => setGroups(toggleItem(groups, group))}
          />
        ))}
      </ChipRow>
      <ListingsState result={{ ...result, query }}>
        <CardList
          {...pullToRefresh}
          key={groups.join()}
          data={items}
          getItemType={item => item.type}
          renderItem={renderItem}
          ListHeaderComponent={<ResultCount count={resultCount} onReset={resetFilters} />}
          ListEmptyComponent={
            resetFilters ? (
              <NoMatches onReset={resetFilters} />
            ) : (
              <EmptySection section="discover" onRefresh={pullToRefresh.onRefresh} />
            )
          }
        />
      </ListingsState>
    </>
  );
}

const styles = StyleSheet.create({
  laterHeading: { marginTop: spacing.md },
});
