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

export function unique<T>(items: readonly T[]): T[] {
  return [...new Set(items)];
}

export function chunk<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );
}

export function keysOf<T extends object>(object: T): (keyof T & string)[] {
  return Object.keys(object) as (keyof T & string)[];
}

/** By bisection, for a test that stays true once it holds. The length if it never does. */
export function firstIndexWhere<T>(items: readonly T[], holds: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(items[middle] as T)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function mapValues<Key extends string, From, To>(
  record: Record<Key, From>,
  map: (value: From, key: Key) => To,
): Record<Key, To> {
  return Object.fromEntries(keysOf(record).map((key) => [key, map(record[key], key)])) as Record<
    Key,
    To
  >;
}

export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
