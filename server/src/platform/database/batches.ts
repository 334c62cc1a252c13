/** SQLite takes under 1,000 conditions joined by `or`. */
const BATCH_SIZE = 500;

/** Both databases limit the values in one statement, and neither takes an empty list. */
export function* inBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) yield items.slice(start, start + BATCH_SIZE);
}

/** The answer to a batch of one. */
export function onlyItem<Item>(items: Item[]): Item {
  const [item] = items;
  if (item === undefined || items.length > 1) throw new Error(`Expected one item, and got ${items.length}`);
  return item;
}
