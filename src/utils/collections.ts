type SortKey = number | string;

/** A sorted copy, smallest key first; equal keys keep their order. */
export function sortBy<T>(items: readonly T[], keyOf: (item: T) => SortKey): T[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** The first item with the smallest key. */
export function minBy<T>(items: readonly T[], keyOf: (item: T) => SortKey): T | undefined {
  return items.length === 0 ? undefined : items.reduce((a, b) => (keyOf(b) < keyOf(a) ? b : a));
}

/** The first item with the largest key. */
export function maxBy<T>(items: readonly T[], keyOf: (item: T) => SortKey): T | undefined {
  return items.length === 0 ? undefined : items.reduce((a, b) => (keyOf(b) > keyOf(a) ? b : a));
}
