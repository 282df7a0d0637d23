import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { QueryState } from "@/components/QueryState";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { addRecentSearch } from "@/domain/search/recentSearches";
import { useVenuesQuery } from "@/hooks/catalogue";
import { recentSearchesAtom } from "@/state/recentSearches";
import { IconButton } from "@/ui/components/IconButton";
import { Screen } from "@/ui/components/Screen";
import { SearchField } from "@/ui/components/SearchField";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { layout, spacing } from "@/ui/tokens";
import { SearchResults } from "./SearchResults";
import { SearchSuggestions } from "./SearchSuggestions";
import { useCatalogueSearch } from "./useCatalogueSearch";

const MAX_QUERY_LENGTH = 80;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const venuesQuery = useVenuesQuery();
  const [recentSearches, setRecentSearches] = useAtom(recentSearchesAtom);
  const [text, setText] = useState("");
  // Typing stays responsive while the results render.
  const query = useDeferredValue(text.trim());
  const search = useCatalogueSearch();
  const results = useMemo(() => search(query), [search, query]);

  function recordSearch(): void {
    setRecentSearches(addRecentSearch(recentSearches, text));
  }

  return (
    <Screen background="surface">
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <IconButton icon={ChevronLeft} aria-label={t("common.back")} onPress={navigation.goBack} />
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={recordSearch}
          maxLength={MAX_QUERY_LENGTH}
          placeholder={t("search.placeholder")}
          clearLabel={t("search.clearQuery")}
          style={layout.fill}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <QueryState
          query={venuesQuery}
          skeleton={
            <SkeletonList
              variant="thumbnail"
              count={5}
              aria-label={t("common.loading")}
              style={layout.content}
            />
          }
        >
          {() => (
            <>
              <StaleDataBanner query={venuesQuery} style={styles.banner} />
              {results.length > 0 ? (
                <SearchResults results={results} onOpenResult={recordSearch} />
              ) : (
                <SearchSuggestions query={query} search={search} onSelect={setText} />
              )}
            </>
          )}
        </QueryState>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
});
