import { groupBy, inRange, spanOf, type DateRange } from '@crewsched/core';
import type { PersonDays, PersonRange } from '@crewsched/core/contract';
import type { Queries } from '../../platform/database/database';
import { publishedRanges } from '../accounts/crew';
import type { WithPerson } from '../accounts/people';
import { readPending } from './changes/store';
import { lastSentDays, type RosterState } from './plan';
import { readDays } from './store';

const byPerson = <Item extends { userId: string }>(items: Item[]) => groupBy(items, ({ userId }) => userId);

/** Gives each of the ranges with its person's state. */
export async function readStates<Range extends WithPerson<DateRange>>(db: Queries, ranges: Range[]) {
  const accountIds = ranges.map(({ person }) => person.id);
  const pending = byPerson(await readPending(db, accountIds));
  const spans = ranges.map(({ person, from, to }) => {
    const proposed = pending.get(person.id)?.flatMap(({ fromDate, toDate }) => [fromDate, toDate]) ?? [];
    return { accountId: person.id, from, to, ...spanOf([from, to, ...proposed]) };
  });
  const approved = byPerson(await readDays(db, spans));
  return ranges.map((range) => {
    const { id } = range.person;
    const published = publishedRanges(range.person);
    const state: RosterState = { approved: approved.get(id) ?? [], pending: pending.get(id) ?? [], published };
    return { ...range, state };
  });
}

/** It takes no lock, so give it a snapshot. */
export async function readLastSent(db: Queries, ranges: WithPerson<PersonRange>[]): Promise<PersonDays[]> {
  return (await readStates(db, ranges)).map(({ accountId, state, ...range }) => ({
    accountId,
    days: lastSentDays(state).filter(({ date }) => inRange(date, range)),
  }));
}
