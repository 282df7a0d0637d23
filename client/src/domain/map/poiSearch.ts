import MiniSearch from "minisearch";
import { listSearchWords } from "../search/searchText";
import type { Poi } from "./poi";

const MIN_FUZZY_WORD_LENGTH = 5;

/** Returns a search function. A blank query lists every POI alphabetically. */
export function createPoiSearch(
  pois: Poi[],
  getKeywords: (poi: Poi) => string,
): (query: string) => Poi[] {
  const sortedPois = pois
    .map(poi => ({ poi, sortKey: listSearchWords(poi.name).join(" ") }))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({ poi }) => poi);

  const index = new MiniSearch({
    fields: ["name", "keywords"],
    tokenize: listSearchWords,
    searchOptions: {
      boost: { name: 3 },
      combineWith: "AND",
      prefix: true,
      fuzzy: word => word.length >= MIN_FUZZY_WORD_LENGTH && 1,
    },
  });
  index.addAll(sortedPois.map((poi, id) => ({ id, name: poi.name, keywords: getKeywords(poi) })));

  return query =>
    query.trim() === ""
      ? sortedPois
      : index.search(query).flatMap(({ id }) => sortedPois[id] ?? []);
}
