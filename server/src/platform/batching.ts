interface Limit<Item> {
  most: number;
  /** Without it, each item counts as one. */
  sizeOf?: (item: Item) => number;
}

/** Cuts the items, in order, into runs that stay within every limit. An item that is over one by itself goes alone. */
export function batchesWithin<Item>(
  items: Item[],
  limits: Limit<Item>[],
  mustPart?: (a: Item, b: Item) => boolean,
): Item[][] {
  const batches: Item[][] = [];
  let used: number[] = [];
  for (const item of items) {
    const batch = batches.at(-1);
    const sizes = limits.map(({ sizeOf }) => sizeOf?.(item) ?? 1);
    used = sizes.map((size, index) => size + (used[index] ?? 0));
    const fits = limits.every(({ most }, index) => (used[index] ?? 0) <= most);
    if (batch && fits && !(mustPart && batch.some((other) => mustPart(other, item)))) {
      batch.push(item);
    } else {
      batches.push([item]);
      used = sizes;
    }
  }
  return batches;
}
