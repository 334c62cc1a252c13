/** Hermes has no `Map.groupBy`. Items keep their order. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The first of the items that have the lowest value. */
export const leastBy = <Item>(items: Item[], valueOf: (item: Item) => number): Item | undefined =>
  items.length ? items.reduce((least, item) => (valueOf(item) < valueOf(least) ? item : least)) : undefined;

/** By code unit, which is the order of dates too. No locale plays a part. */
export const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);
