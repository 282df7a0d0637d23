import type { ComboboxParsedItem } from "@mantine/core";
import { matchesSearch } from "@/domain/search";

/** The `filter` of a searchable select without groups. Mantine's own misses "İskele" for "isk". */
export function filterOptions({
  options,
  search,
}: {
  options: ComboboxParsedItem[];
  search: string;
}): ComboboxParsedItem[] {
  return options.filter(option => "label" in option && matchesSearch(option.label, search));
}
