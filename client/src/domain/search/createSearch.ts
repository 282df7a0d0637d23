import MiniSearch, { type Query } from "minisearch";
import { listSearchWords } from "../searchText";
import type { SearchEntry } from "./searchEntries";

/** A shorter word begins too many keywords, so it is a prefix in titles only. */
const MIN_PREFIX_LENGTH = 3;
const FIELD_BOOSTS = { title: 8, keywords: 4, subtitle: 1, description: 0.5 };

type GetTypoLimit = (word: string) => number;

// Typos in four-letter words wait for the second pass, since "wine" is one edit from "fine".
function getStrictTypoLimit(word: string): number {
  return word.length >= 5 ? 1 : 0;
}

// Two swapped letters count as two edits.
function getLenientTypoLimit(word: string): number {
  if (word.length >= 5) return 2;
  return word.length >= 3 ? 1 : 0;
}

function createWordQuery(word: string, typoLimit: number): Query {
  const isPrefix = word.length >= MIN_PREFIX_LENGTH;
  return {
    combineWith: "OR",
    queries: [
      { queries: [word], fields: ["title"], prefix: true, fuzzy: typoLimit },
      { queries: [word], fields: ["keywords"], prefix: isPrefix, fuzzy: typoLimit },
      { queries: isPrefix ? [word] : [], fields: ["subtitle", "description"], prefix: true },
    ],
  };
}

/** Indexes `entries`, and returns a function that lists those matching every word, best first. */
export function createSearch(entries: SearchEntry[]): (query: string) => SearchEntry[] {
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));
  const index = new MiniSearch<SearchEntry>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: listSearchWords,
    searchOptions: { boost: FIELD_BOOSTS },
  });
  index.addAll(entries);

  function findEntries(words: string[], getTypoLimit: GetTypoLimit): SearchEntry[] {
    const queries = words.map(word => createWordQuery(word, getTypoLimit(word)));
    return index
      .search({ combineWith: "AND", queries })
      .flatMap(({ id }) => entriesById.get(id) ?? []);
  }

  return query => {
    const words = listSearchWords(query);
    const strictMatches = findEntries(words, getStrictTypoLimit);
    if (strictMatches.length > 0) return strictMatches;

    // Without its short words, "sea v" keeps its results until it has become "sea view".
    return findEntries(
      words.filter(word => word.length >= MIN_PREFIX_LENGTH),
      getLenientTypoLimit,
    );
  };
}
