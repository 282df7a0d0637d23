export function getFirstItem<Item>(items: readonly Item[]): Item {
  const [item] = items;
  if (item === undefined) throw new Error("items must not be empty");
  return item;
}
