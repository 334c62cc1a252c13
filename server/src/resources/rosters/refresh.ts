import { baseOn, type DateRange, type DutyDay } from '@crewsched/core';
import { isDeepStrictEqual } from 'node:util';
import type { Queries, Trx } from '../../platform/database/database';
import { readPlaces, requirePlace, type FindPlace } from '../../platform/places/directory';
import { toCrewRecord, type Person } from '../accounts/crew';
import { readPending, updateChange } from './changes/store';
import { flightKeysOf, withDerivedFields, withStatuses, withoutStatuses, type PlainDay } from './derived';
import { flightsWithMemo } from './flights/links';
import { readStatuses } from './flights/status-store';
import { readDays, replaceDays } from './store';

/** Which of these days' flights have a memo, and their statuses. */
export async function readFlightNews(db: Queries, days: PlainDay[]) {
  const keys = [...new Set(days.flatMap(flightKeysOf))];
  return { memos: await flightsWithMemo(db, keys), statuses: await readStatuses(db, keys) };
}

export function deriveDays(
  person: Person,
  days: PlainDay[],
  findPlace: FindPlace,
  { memos, statuses }: Awaited<ReturnType<typeof readFlightNews>>,
): DutyDay[] {
  const record = toCrewRecord(person);
  // Looked up only if a day needs it: a base that has closed leaves the data set.
  const baseZone = (date: string) => () => requirePlace(findPlace, baseOn(record, date), 'baseAirport').zone;
  const derived = days.map((day) => withDerivedFields(day, baseZone(day.date), memos));
  return statuses.size > 0 ? derived.map((day) => withStatuses(day, statuses)) : derived;
}

/** Brings offsets, memo marks and statuses up to date, in the range and in pending changes. */
export async function refreshDerived(trx: Trx, person: Person, range: DateRange): Promise<void> {
  const findPlace = await readPlaces(trx);
  const refresh = async (days: DutyDay[]) => deriveDays(person, days, findPlace, await readFlightNews(trx, days));
  const stored = await readDays(trx, [{ accountId: person.id, ...range }]);
  const days = await refresh(stored);
  const dates = new Set(days.filter((day, index) => !isDeepStrictEqual(day, stored[index])).map(({ date }) => date));
  await replaceDays(
    trx,
    person.id,
    [...dates],
    days.filter(({ date }) => dates.has(date)),
  );

  for (const change of await readPending(trx, [person.id])) {
    const { before, after, lastRead } = change;
    const refreshed = {
      ...change,
      before: await refresh(before),
      after: await refresh(after),
      lastRead: lastRead && { ...lastRead, days: (await refresh(lastRead.days)).map(withoutStatuses) },
    };
    if (!isDeepStrictEqual(refreshed, change)) await updateChange(trx, refreshed);
  }
}

/** Works out the offsets again from a date on. */
export const refreshOffsets = (trx: Trx, person: Person, from = '0000-01-01') =>
  refreshDerived(trx, person, { from, to: '9999-12-31' });
