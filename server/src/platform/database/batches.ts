const BATCH_SIZE = 1000;

/** Both databases limit the values in one statement, and neither takes an empty list. */
export function* inBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) yield items.slice(start, start + BATCH_SIZE);
}
