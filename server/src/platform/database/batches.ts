import { batchesWithin } from '../batching';

/** SQLite takes under 1,000 conditions joined by `or`. */
const BATCH_SIZE = 500;

/** Both databases limit the values in one statement, and neither takes an empty list. */
export const inBatches = <Item>(items: Item[]) => batchesWithin(items, [{ most: BATCH_SIZE }]);

/** The answer to a batch of one. */
export function onlyItem<Item>(items: Item[]): Item {
  const [item] = items;
  if (item === undefined || items.length > 1) throw new Error(`Expected one item, and got ${items.length}`);
  return item;
}
