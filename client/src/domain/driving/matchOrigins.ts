import type { Origin } from "@meltem/api-client";
import { listSearchWords } from "../search/searchText";

const MIN_PREFIX_LENGTH = 3;
/** Streets are often named after other towns: "İzmir Caddesi" is not in İzmir. */
const STREET_WORD =
  /^(cd|cad|cadde|caddesi|sk|sok|sokak|sokagi|blv|bulvar|bulvari|yolu|street|road|avenue)$/;
const AIRPORT_WORDS = /\bhava ?(limani|alani)\b/g;

function listWords(text: string): string[] {
  return listSearchWords(text).join(" ").replace(AIRPORT_WORDS, "airport").split(" ");
}

function containsName(words: string[], origin: Origin): boolean {
  return listWords(origin.name).every(word => words.includes(word));
}

/** The origins that `address` may refer to. If there are several, the visitor must choose. */
export function matchOrigins(address: string, origins: Origin[]): Origin[] {
  const words = listWords(address).filter(
    (_word, index, all) => !STREET_WORD.test(all[index + 1] ?? ""),
  );
  if (words.join("").length < MIN_PREFIX_LENGTH)
    return origins.filter(origin => containsName(words, origin));

  // The whole text is part of a name, as in "bodrum airport" or "marm".
  const partialMatches = origins.filter(origin =>
    words.every(word => listWords(origin.name).some(nameWord => nameWord.startsWith(word))),
  );
  const exactMatches = partialMatches.filter(origin => containsName(words, origin));
  if (exactMatches.length > 0) return exactMatches;
  if (partialMatches.length > 0) return partialMatches;
  return origins.filter(origin => containsName(words, origin));
}
