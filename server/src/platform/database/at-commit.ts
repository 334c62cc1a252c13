import type { Trx } from './database';

/** Gives a way to note items in a transaction. As it ends, `save` gets them all at once, in order. */
export function savedAtCommit<Item>(save: (trx: Trx, items: Item[]) => Promise<void>) {
  const noted = new WeakMap<Trx, Item[]>();
  return (trx: Trx, item: Item): void => {
    if (noted.get(trx)?.push(item)) return;
    const items = [item];
    noted.set(trx, items);
    trx.beforeCommit.push(() => save(trx, items));
  };
}
