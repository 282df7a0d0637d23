import type { Locale } from "@meltem/api-client";

/** In the alphabet of `locale`, where Turkish has Ç after C and I before İ. */
export function sortByName<Row>(
  rows: Row[],
  getName: (row: Row) => Record<Locale, string>,
  locale: Locale,
): Row[] {
  const { compare } = new Intl.Collator(locale);
  return rows.toSorted((first, second) => compare(getName(first)[locale], getName(second)[locale]));
}
