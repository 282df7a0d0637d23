import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard } from "react-native";
import { match } from "ts-pattern";
import { joinFacts } from "@/domain/joinFacts";
import type { SearchEntry } from "@/domain/search/searchEntries";
import { useOpenVenue } from "@/hooks/navigation";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";
import { useBottomPadding } from "@/ui/hooks/useBottomPadding";
import { useScreenAnnouncement } from "@/ui/hooks/useScreenAnnouncement";
import { SearchResultRow } from "./SearchResultRow";

type SearchResultsProps = { results: SearchEntry[]; onOpenResult(): void };

const KINDS: SearchEntry["kind"][] = [
  "venue",
  "event",
  "programme",
  "amenity",
  "arrival",
  "article",
];

type Scope = "all" | SearchEntry["kind"];

function filterByScope(results: SearchEntry[], scope: Scope): SearchEntry[] {
  return scope === "all" ? results : results.filter(entry => entry.kind === scope);
}

/** The scopes that have results. "all" is offered only when there are several kinds. */
function listScopes(results: SearchEntry[]): Scope[] {
  const kinds = KINDS.filter(kind => results.some(entry => entry.kind === kind));
  return kinds.length > 1 ? ["all", ...kinds] : kinds;
}

export function SearchResults({ results, onOpenResult }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openVenue = useOpenVenue();
  const bottomPadding = useBottomPadding();
  const listRef = useRef<FlatList<SearchEntry>>(null);
  const [chosenScope, setChosenScope] = useState<Scope>("all");

  const scopes = listScopes(results);
  const activeScope = scopes.find(scope => scope === chosenScope) ?? scopes[0] ?? "all";
  const entries = filterByScope(results, activeScope);
  const bestEntry = entries[0];
  useScreenAnnouncement(t("explore.filters.resultCount", { count: entries.length }));

  useEffect(() => {
    if (bestEntry) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [bestEntry]);

  function openResult(entry: SearchEntry): void {
    Keyboard.dismiss();
    onOpenResult();
    match(entry)
      .with({ kind: "venue" }, ({ venue }) => openVenue(venue))
      .with({ kind: "event" }, ({ id }) => navigation.navigate("EventDetail", { eventId: id }))
      .with({ kind: "programme" }, ({ id }) =>
        navigation.navigate("Programme", { programmeId: id }),
      )
      .with({ kind: "arrival" }, () => navigation.navigate("GettingHere"))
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
        contentContainerStyle={bottomPadding}
      />
    </>
  );
}
