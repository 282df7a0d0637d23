import { listSearchWords } from "./searchText";

const ENGLISH_STOP_WORDS =
  "a an and any are at can do find for how i in is me my near nearest of on the there to what where with";
const TURKISH_STOP_WORDS = "bir en için ile mı mu nasıl ne nerde nerede var ve yakın";
const STOP_WORDS = new Set([ENGLISH_STOP_WORDS, TURKISH_STOP_WORDS].flatMap(listSearchWords));

/** "where is the toilet" gives "toilet". A query of stop words alone is kept: it may start a name. */
export function omitStopWords(words: string[]): string[] {
  const otherWords = words.filter(word => !STOP_WORDS.has(word));
  return otherWords.length > 0 ? otherWords : words;
}
