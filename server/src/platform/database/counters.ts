import type { Trx } from './database';

/**
 * The counter's row stays locked until the transaction ends, so numbers commit in order and with no gaps, which a
 * PostgreSQL sequence does not promise. Take one late in a transaction, since other writers wait for it.
 */
export async function nextNumber(trx: Trx, name: string): Promise<number> {
  const { value } = await trx
    .insertInto('counters')
    .values({ name, value: 1 })
    .onConflict((conflict) => conflict.column('name').doUpdateSet((eb) => ({ value: eb('counters.value', '+', 1) })))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
