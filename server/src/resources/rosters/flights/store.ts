import { flightKey, type Flight } from '@crewsched/core';
import type { FlightInput } from '@crewsched/core/contract';
import type { z } from 'zod';
import type { Trx } from '../../../platform/database/database';
import { invalidField } from '../../../platform/errors';
import { requirePlace, type FindPlace } from '../../../platform/places/directory';
import { offsetAt } from '../../../platform/zones/offsets';
import { lockPerson } from '../../accounts/crew';
import { raiseAlert } from '../../push/alerts';
import { noteAlteration } from '../../sync/alterations';
import { toUtc } from '../intake';
import { refreshDerived } from '../refresh';
import { noteOffsetsWritten } from '../zone-version';
import { currentLinks } from './links';

export function toFlight(id: string, input: z.output<typeof FlightInput>, findPlace: FindPlace): Flight {
  const stdUtc = toUtc(input.stdUtc);
  const staUtc = toUtc(input.staUtc);
  if (staUtc < stdUtc) throw invalidField('staUtc', 'is before stdUtc');
  const from = requirePlace(findPlace, input.depAirport, 'depAirport');
  const to = requirePlace(findPlace, input.arrAirport, 'arrAirport');
  return {
    id,
    ...input,
    depAirport: from.code,
    arrAirport: to.code,
    stdUtc,
    staUtc,
    memo: input.memo?.trim() || null,
    stdOffsetMin: offsetAt(from.zone, stdUtc),
    staOffsetMin: offsetAt(to.zone, staUtc),
  };
}

export const parseFlight = ({ json }: { json: string }) => JSON.parse(json) as Flight;

/** Call it before reading a flight in order to write it. Every roster holds still until the transaction ends. */
export const lockFlights = (trx: Trx) => trx.lock('flights', 'exclusive');

/**
 * Stores the flight in place of any with the same `identity`, and tells everybody who has it on their roster or in a
 * pending change.
 */
export async function saveFlight(trx: Trx, flight: Flight, identity: 'flight_key' | 'id'): Promise<void> {
  const { id, memo } = flight;
  const key = flightKey(id);
  const row = {
    id,
    flight_key: key,
    has_memo: Number(memo !== null),
    arrives_at: flight.staUtc,
    json: JSON.stringify(flight),
  };
  await lockFlights(trx);
  const stored = await trx.selectFrom('flights').select('json').where(identity, '=', row[identity]).executeTakeFirst();
  if (stored?.json === row.json) return;
  await noteOffsetsWritten(trx);
  await trx.deleteFrom('flights').where(identity, '=', row[identity]).execute();
  await trx.insertInto('flights').values(row).execute();

  const oldMemo = stored ? parseFlight(stored).memo : null;
  const people = await currentLinks(trx)
    .select(({ fn }) => ['flight_links.account_id as accountId', fn.min('date').as('from'), fn.max('date').as('to')])
    .where('flight_key', '=', key)
    .groupBy('flight_links.account_id')
    .execute();
  for (const { accountId, ...dates } of people) {
    noteAlteration(trx, accountId, { flightKeys: [key] });
    if (Boolean(memo) !== Boolean(oldMemo)) await refreshDerived(trx, await lockPerson(trx, accountId), dates);
    if (memo && memo !== oldMemo) await raiseAlert(trx, { accountId }, { type: 'flight_memo', targetId: id });
  }
}
