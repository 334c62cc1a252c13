import type { DateRange, DutyDay } from '@crewsched/core';
import { isDeepStrictEqual } from 'node:util';
import type { Person } from '../accounts/crew';
import { readPending, updateChange } from '../changes/store';
import type { Trx } from '../database/database';
import { flightsWithMemo } from '../flights/links';
import { loadAirportZones, zoneOfAirport } from '../zones/airports';
import { derive, type PlainDay } from './derived';
import { readDays, replaceDays } from './store';

export async function deriveDays(trx: Trx, person: Person, days: PlainDay[]): Promise<DutyDay[]> {
  const baseZone = zoneOfAirport(await loadAirportZones(), person.base_airport, 'baseAirport');
  const memos = await flightsWithMemo(trx, days);
  return days.map((day) => derive(day, baseZone, memos));
}

/** Brings offsets and memo marks up to date, in the range and in pending changes. Says whether any differed. */
export async function refreshDerived(trx: Trx, person: Person, range: DateRange): Promise<boolean> {
  const stored = await readDays(trx, person.id, range);
  const days = (await deriveDays(trx, person, stored)).filter((day, index) => !isDeepStrictEqual(day, stored[index]));
  const dates = days.map(({ date }) => date);
  await replaceDays(trx, person.id, dates, days);

  let differed = days.length > 0;
  for (const change of await readPending(trx, person.id)) {
    const before = await deriveDays(trx, person, change.before);
    const refreshed = { ...change, before, after: await deriveDays(trx, person, change.after) };
    if (isDeepStrictEqual(refreshed, change)) continue;
    await updateChange(trx, refreshed);
    differed = true;
  }
  return differed;
}
