import { useAtom } from "jotai";
import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left";
import History from "lucide-react-native/icons/history";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SECTION_ICONS } from "@/components/categoryIcons";
import { EXPLORE_SECTIONS } from "@/domain/exploreSections";
import type { SearchEntry } from "@/domain/search/searchEntries";
import { useOpenExplore } from "@/hooks/navigation";
import { recentSearchesAtom } from "@/state/recentSearches";
import { Chip } from "@/ui/components/Chip";
import { Icon } from "@/ui/components/Icon";
import { IconTile } from "@/ui/components/IconTile";
import { ListRow } from "@/ui/components/ListRow";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { TextPair } from "@/ui/components/TextPair";
import { useBottomPadding } from "@/ui/hooks/useBottomPadding";
import { useScreenAnnouncement } from "@/ui/hooks/useScreenAnnouncement";
import { layout, sizes, spacing } from "@/ui/tokens";

type SearchSuggestionsProps = {
  /** A query that found nothing, or empty before the visitor has typed. */
  query: string;
  search(query: string): SearchEntry[];
  onSelect(query: string): void;
};

const SUGGESTION_KEYS = [
  "catalogue.cuisines.seafood",
  "catalogue.meals.breakfast",
  "catalogue.venueCategories.coffee",
  "catalogue.features.seaView",
  "catalogue.eventCategories.concert",
  "catalogue.eventCategories.kids",
  "catalogue.boatTypes.trip",
  "catalogue.amenityKinds.parking",
  "catalogue.amenityKinds.toilets",
] as const;

export function SearchSuggestions({
  query,
  search,
  onSelect,
}: SearchSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const bottomPadding = useBottomPadding();
  const suggestions = useMemo(
    () => SUGGESTION_KEYS.map(key => t(key)).filter(text => search(text).length > 0),
    [search, t],
  );

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.content, bottomPadding]}
    >
      {query === "" ? <RecentSearches onSelect={onSelect} /> : <NoResults query={query} />}
      {suggestions.length > 0 && (
        <View style={styles.group}>
          <SectionHeader variant="subheading" title={t("search.suggestionsTitle")} />
          <View style={styles.chips}>
            {suggestions.map(text => (
              <Chip key={text} variant="field" label={text} onPress={() => onSelect(text)} />
            ))}
          </View>
        </View>
      )}
      <View>
        <SectionHeader variant="subheading" title={t("search.browse")} />
        {EXPLORE_SECTIONS.map(section => (
          <ListRow
            key={section}
            icon={SECTION_ICONS[section]}
            iconColor={section}
            title={t(`catalogue.sections.${section}`)}
            onPress={() => openExplore(section)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

function NoResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const title = t("search.noResults", { query });
  useScreenAnnouncement(title);

  return (
    <View accessible style={styles.noResults}>
      <IconTile icon={SearchX} color="textSecondary" size={sizes.field} />
      <TextPair title={title} subtitle={t("search.noResultsHint")} />
    </View>
  );
}

function RecentSearches({
  onSelect,
}: Pick<SearchSuggestionsProps, "onSelect">): ReactElement | null {
  const { t } = useTranslation();
  const [recentSearches, setRecentSearches] = useAtom(recentSearchesAtom);
  if (recentSearches.length === 0) return null;

  return (
    <View>
      <SectionHeader
        variant="subheading"
        title={t("search.recent")}
        action={{
          label: t("explore.filters.clear"),
          "aria-label": t("search.clearRecent"),
          onPress: () => setRecentSearches([]),
        }}
      />
      {recentSearches.map(query => (
        <ListRow
          key={query}
          icon={History}
          iconColor="textSecondary"
          title={query}
          trailing={<Icon icon={ArrowUpLeft} color="textSecondary" />}
          onPress={() => onSelect(query)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  chips: { ...layout.wrap, rowGap: 0 },
  noResults: { ...layout.row, paddingVertical: spacing.md },
});
