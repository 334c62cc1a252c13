import { baseOn, type DateRange, type DutyDay } from '@crewsched/core';
import { isDeepStrictEqual } from 'node:util';
import { toCrewRecord, type Person } from '../accounts/crew';
import { readPending, updateChange } from '../changes/store';
import type { Trx } from '../database/database';
import { flightsWithMemo } from '../flights/links';
import { readPlaces, requirePlace, type FindPlace } from '../places/directory';
import { sendFrame } from '../realtime/broadcasts';
import { derive, type PlainDay } from './derived';
import { readDays, replaceDays, replaceRevision } from './store';

export async function deriveDays(trx: Trx, person: Person, days: PlainDay[], findPlace: FindPlace): Promise<DutyDay[]> {
  const record = toCrewRecord(person);
  // Looked up only if a day needs it: a base that has closed leaves the data set.
  const baseZone = (date: string) => () => requirePlace(findPlace, baseOn(record, date), 'baseAirport').zone;
  const memos = await flightsWithMemo(trx, days);
  return days.map((day) => derive(day, baseZone(day.date), memos));
}

/** Brings offsets and memo marks up to date, in the range and in pending changes. Says whether any differed. */
export async function refreshDerived(trx: Trx, person: Person, range: DateRange): Promise<boolean> {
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

  let differed = dates.size > 0;
  for (const change of await readPending(trx, person.id)) {
    const refreshed = { ...change, before: await refresh(change.before), after: await refresh(change.after) };
    if (isDeepStrictEqual(refreshed, change)) continue;
    await updateChange(trx, refreshed);
    differed = true;
  }
  return differed;
}

/** Works out the offsets again from a date on, and tells the person's phones if any differed. */
export async function refreshOffsets(trx: Trx, person: Person, from = '0000-01-01'): Promise<void> {
  if (!(await refreshDerived(trx, person, { from, to: '9999-12-31' }))) return;
  await replaceRevision(trx, person.id);
  sendFrame(trx, { accountId: person.id }, { type: 'roster_updated' });
}
