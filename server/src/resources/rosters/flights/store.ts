import { flightKey, spanOf, type Flight } from '@crewsched/core';
import type { FlightInput } from '@crewsched/core/contract';
import type { z } from 'zod';
import type { Queries, Trx } from '../../../platform/database/database';
import { invalidField } from '../../../platform/errors';
import { requirePlace, type FindPlace } from '../../../platform/places/directory';
import { offsetAt } from '../../../platform/zones/offsets';
import { raiseAlert } from '../../push/alerts';
import { noteAlteration } from '../../sync/alterations';
import { toUtc } from '../intake';
import { refreshDerived } from '../refresh';
import { noteOffsetsWritten } from '../zone-version';
import type { OnFlight } from './locks';
import { findStatus, statusBetween, type StoredStatus } from './status-store';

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

const withStatus = (flight: Flight, status: StoredStatus, findPlace: FindPlace): Flight => ({
  ...flight,
  status: statusBetween(status, findPlace(flight.depAirport)?.zone, findPlace(flight.arrAirport)?.zone),
});

export async function withStoredStatus(db: Queries, flight: Flight, findPlace: FindPlace): Promise<Flight> {
  const status = await findStatus(db, flightKey(flight.id));
  return status ? withStatus(flight, status, findPlace) : flight;
}

export async function showOnRecords(trx: Trx, key: string, status: StoredStatus, findPlace: FindPlace): Promise<void> {
  const rows = await trx.selectFrom('flights').select('json').where('flight_key', '=', key).execute();
  for (const flight of rows.map(parseFlight)) {
    const json = JSON.stringify(withStatus(flight, status, findPlace));
    await trx.updateTable('flights').set({ json }).where('id', '=', flight.id).execute();
  }
}

/** Stores the flight in place of any with the same `identity`, and tells its crew. Gives it as stored, with its status. */
export async function saveFlight(
  trx: Trx,
  crew: OnFlight[],
  details: Flight,
  identity: 'flight_key' | 'id',
  findPlace: FindPlace,
): Promise<Flight> {
  const { id, memo } = details;
  const key = flightKey(id);
  const flight = await withStoredStatus(trx, details, findPlace);
  const row = {
    id,
    flight_key: key,
    has_memo: Number(memo !== null),
    arrives_at: flight.staUtc,
    json: JSON.stringify(flight),
  };
  const stored = await trx.selectFrom('flights').select('json').where(identity, '=', row[identity]).executeTakeFirst();
  if (stored?.json === row.json) return flight;
  await noteOffsetsWritten(trx);
  await trx.deleteFrom('flights').where(identity, '=', row[identity]).execute();
  await trx.insertInto('flights').values(row).execute();

  const oldMemo = stored ? parseFlight(stored).memo : null;
  for (const { person, links } of crew) {
    const accountId = person.id;
    const dates = spanOf(links.map(({ date }) => date));
    noteAlteration(trx, accountId, { flightKeys: [key] });
    if (dates && Boolean(memo) !== Boolean(oldMemo)) await refreshDerived(trx, person, dates);
    if (memo && memo !== oldMemo) raiseAlert(trx, { accountId }, { type: 'flight_memo', targetId: id });
  }
  return flight;
}
