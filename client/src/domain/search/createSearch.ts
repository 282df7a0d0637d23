import MiniSearch, { type Query } from "minisearch";
import { listSearchWords } from "./searchText";
import { omitStopWords } from "./stopWords";

/** A shorter word begins too many keywords, so it is a prefix in titles only. */
const MIN_PREFIX_LENGTH = 3;
const FIELD_BOOSTS = { title: 8, keywords: 4, subtitle: 1, description: 0.5 };

/** In a shorter word, one edit often gives another word, as from "wine" to "fine". */
const MIN_ONE_EDIT_LENGTH = 5;
const MIN_TWO_EDITS_LENGTH = 7;

export interface SearchDocument {
  id: string;
  title: string;
  subtitle?: string;
  /** Labels and synonyms that find the document without being part of its text. */
  keywords: string;
  description?: string;
}

function createStrictQuery(word: string): Query {
  const isPrefix = word.length >= MIN_PREFIX_LENGTH;
  const fuzzy = word.length >= MIN_ONE_EDIT_LENGTH ? 1 : 0;
  return {
    combineWith: "OR",
    queries: [
      { queries: [word], fields: ["title"], prefix: true, fuzzy },
      { queries: [word], fields: ["keywords"], prefix: isPrefix, fuzzy },
      { queries: isPrefix ? [word] : [], fields: ["subtitle", "description"], prefix: true },
    ],
  };
}

/** `word` with each pair of adjacent letters swapped, which MiniSearch would count as two edits. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function createLenientQuery(word: string): Query {
  const fields = ["title", "keywords"];
  return {
    combineWith: "OR",
    queries: [
      createStrictQuery(word),
      { queries: [word], fields, fuzzy: word.length >= MIN_TWO_EDITS_LENGTH ? 2 : 1 },
      { queries: listTranspositions(word), fields },
    ],
  };
}

/** Indexes `documents`, and returns a function that lists the matches of a query, best first. */
export function createSearch<Document extends SearchDocument>(
  documents: Document[],
): (query: string) => Document[] {
  const documentsById = new Map(documents.map(document => [document.id, document]));
  const index = new MiniSearch<Document>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: listSearchWords,
    searchOptions: { boost: FIELD_BOOSTS },
  });
  index.addAll(documents);

  function findDocuments(queries: Query[]): Document[] {
    return index
      .search({ combineWith: "AND", queries })
      .flatMap(({ id }) => documentsById.get(id) ?? []);
  }

  return query => {
    const allWords = listSearchWords(query);
    const words = omitStopWords(allWords);
    const strictMatches = findDocuments(words.map(createStrictQuery));
    if (strictMatches.length > 0) return strictMatches;

    // A compound name may be typed as separate words: "gün batımı" for "Günbatımı".
    const compoundMatches =
      allWords.length > 1 ? findDocuments([createStrictQuery(allWords.join(""))]) : [];
    if (compoundMatches.length > 0) return compoundMatches;

    // Without its short words, "sea v" keeps its results until it has become "sea view".
    const lenientQueries = words
      .filter(word => word.length >= MIN_PREFIX_LENGTH)
      .map(createLenientQuery);
    if (lenientQueries.length <= 1) return findDocuments(lenientQueries);

    // A word that matches no document is ignored, as "cheap" is in "cheap pizza".
    return findDocuments(lenientQueries.filter(wordQuery => index.search(wordQuery).length > 0));
  };
}
