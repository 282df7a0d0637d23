import { type ComboboxParsedItem, isOptionsGroup } from "@mantine/core";
import { matchesSearch } from "@/domain/search";

/** The `filter` of a searchable select. Mantine's own misses "İskele" for "isk". */
export function filterOptions({
  options,
  search,
}: {
  options: ComboboxParsedItem[];
  search: string;
}): ComboboxParsedItem[] {
  return options.flatMap((option): ComboboxParsedItem[] => {
    if (!isOptionsGroup(option)) return matchesSearch(option.label, search) ? [option] : [];
    const items = option.items.filter(item => matchesSearch(item.label, search));
    return items.length > 0 ? [{ ...option, items }] : [];
  });
}
