import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { match } from "ts-pattern";
import { joinFacts } from "@/domain/joinFacts";
import type { SearchEntry } from "@/domain/search/searchEntries";
import { useOpenVenue } from "@/hooks/useOpenVenue";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";
import { spacing } from "@/ui/tokens";
import { SearchResultRow } from "./SearchResultRow";

type SearchResultsProps = { results: SearchEntry[]; onOpenResult(): void };

const SCOPES = ["all", "venue", "event", "amenity", "article"] as const;

type Scope = (typeof SCOPES)[number];

function filterByScope(results: SearchEntry[], scope: Scope): SearchEntry[] {
  return scope === "all" ? results : results.filter(entry => entry.kind === scope);
}

export function SearchResults({ results, onOpenResult }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openVenue = useOpenVenue();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<SearchEntry>>(null);
  const [chosenScope, setChosenScope] = useState<Scope>("all");

  const scopes = SCOPES.filter(scope => filterByScope(results, scope).length > 0);
  const activeScope = scopes.includes(chosenScope) ? chosenScope : "all";
  const entries = filterByScope(results, activeScope);
  const bestEntry = entries[0];

  useEffect(() => {
    if (bestEntry) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [bestEntry]);

  function openResult(entry: SearchEntry): void {
    Keyboard.dismiss();
    onOpenResult();
    match(entry)
      .with({ kind: "venue" }, ({ venue }) => openVenue(venue))
      .with({ kind: "event" }, ({ id }) => navigation.navigate("EventDetail", { eventId: id }))
      .with({ kind: "amenity" }, ({ id }) => navigation.navigate("FocusedMap", { poiId: id }))
      .with({ kind: "article" }, ({ id }) => navigation.navigate("Article", { articleId: id }))
      .exhaustive();
  }

  return (
    <>
      <ChipRow>
        {scopes.map(scope => (
          <Chip
            key={scope}
            role="radio"
            variant="field"
            label={joinFacts(
              t(`search.scopes.${scope}`),
              String(filterByScope(results, scope).length),
            )}
            selected={scope === activeScope}
            onPress={() => setChosenScope(scope)}
          />
        ))}
      </ChipRow>
      <FlatList
        ref={listRef}
        data={entries}
        renderItem={({ item }) => <SearchResultRow entry={item} onPress={() => openResult(item)} />}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      />
    </>
  );
}
