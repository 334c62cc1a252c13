/** Cuts the items into runs that stay within every limit. An item that is over a limit by itself goes alone. */
export function* inBatches<Item>(
  items: Iterable<Item>,
  limits: { most: number; sizeOf: (item: Item) => number }[],
): Generator<Item[]> {
  let batch: Item[] = [];
  let used: number[] = [];
  for (const item of items) {
    const sizes = limits.map(({ sizeOf }) => sizeOf(item));
    used = sizes.map((size, index) => size + (used[index] ?? 0));
    if (batch.length > 0 && limits.some(({ most }, index) => (used[index] ?? 0) > most)) {
      yield batch;
      batch = [];
      used = sizes;
    }
    batch.push(item);
  }
  if (batch.length > 0) yield batch;
}
