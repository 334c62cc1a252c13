import { baseOn, type DateRange, type DutyDay } from '@crewsched/core';
import { isDeepStrictEqual } from 'node:util';
import type { Trx } from '../../platform/database/database';
import { readPlaces, requirePlace, type FindPlace } from '../../platform/places/directory';
import { toCrewRecord, type Person } from '../accounts/crew';
import { readPending, updateChange } from './changes/store';
import { withDerivedFields, type PlainDay } from './derived';
import { flightsWithMemo } from './flights/links';
import { readDays, replaceDays } from './store';

export async function deriveDays(trx: Trx, person: Person, days: PlainDay[], findPlace: FindPlace): Promise<DutyDay[]> {
  const record = toCrewRecord(person);
  // Looked up only if a day needs it: a base that has closed leaves the data set.
  const baseZone = (date: string) => () => requirePlace(findPlace, baseOn(record, date), 'baseAirport').zone;
  const memos = await flightsWithMemo(trx, days);
  return days.map((day) => withDerivedFields(day, baseZone(day.date), memos));
}

/** Brings offsets and memo marks up to date, in the range and in pending changes. */
export async function refreshDerived(trx: Trx, person: Person, range: DateRange): Promise<void> {
  const findPlace = await readPlaces(trx);
  const refresh = (days: DutyDay[]) => deriveDays(trx, person, days, findPlace);
  const stored = await readDays(trx, person.id, range);
  const days = await refresh(stored);
  const dates = new Set(days.filter((day, index) => !isDeepStrictEqual(day, stored[index])).map(({ date }) => date));
  await replaceDays(
    trx,
    person.id,
    [...dates],
    days.filter(({ date }) => dates.has(date)),
  );

  for (const change of await readPending(trx, person.id)) {
    const refreshed = { ...change, before: await refresh(change.before), after: await refresh(change.after) };
    if (!isDeepStrictEqual(refreshed, change)) await updateChange(trx, refreshed);
  }
}

/** Works out the offsets again from a date on. */
export const refreshOffsets = (trx: Trx, person: Person, from = '0000-01-01') =>
  refreshDerived(trx, person, { from, to: '9999-12-31' });
