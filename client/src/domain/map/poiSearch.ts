import { createSearch } from "../search/createSearch";
import { listSearchWords } from "../search/searchText";
import type { Poi } from "./poi";

/** Returns a search function. A blank query lists every POI alphabetically. */
export function createPoiSearch(
  pois: Poi[],
  getKeywords: (poi: Poi) => string,
): (query: string) => Poi[] {
  const sortedPois = pois
    .map(poi => ({ poi, sortKey: listSearchWords(poi.name).join(" ") }))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({ poi }) => poi);

  const search = createSearch(
    sortedPois.map(poi => ({ poi, id: poi.id, title: poi.name, keywords: getKeywords(poi) })),
  );

  return query => (query.trim() === "" ? sortedPois : search(query).map(({ poi }) => poi));
}
