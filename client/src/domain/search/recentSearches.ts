import { listSearchWords } from "./searchText";

const MAX_RECENT_SEARCHES = 5;

function normalizeQuery(query: string): string {
  return listSearchWords(query).join(" ");
}

/** Puts `query` first, replacing an entry that differs only in case, accents or spacing. */
export function addRecentSearch(recentSearches: string[], query: string): string[] {
  const normalizedQuery = normalizeQuery(query);
  if (normalizedQuery === "") return recentSearches;

  const otherSearches = recentSearches.filter(other => normalizeQuery(other) !== normalizedQuery);
  return [query.trim(), ...otherSearches].slice(0, MAX_RECENT_SEARCHES);
}
