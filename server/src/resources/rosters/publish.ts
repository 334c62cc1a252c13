import {
  inRange,
  type DateRange,
  type DutyDay,
  type RosterInput,
  type RosterOutcome,
  type RosterPreview,
} from '@crewsched/core';
import type { Trx } from '../../platform/database/database';
import { readPlaces } from '../../platform/places/directory';
import { publishedRanges, type Person } from '../accounts/crew';
import { raiseAlert } from '../push/alerts';
import { issueChange } from './changes/issue';
import { readPending, updateChange } from './changes/store';
import { readRoster } from './intake';
import { lastSentDays, planRoster, type RosterPlan, type RosterState } from './plan';
import { spanOf } from './ranges';
import { deriveDays } from './refresh';
import { lockRoster, noteSent, readDays, replaceDays } from './store';
import { noteOffsetsWritten } from './zone-version';

async function readState(trx: Trx, person: Person, range: DateRange): Promise<RosterState> {
  const pending = await readPending(trx, person.id);
  const span = spanOf([range.from, range.to, ...pending.flatMap(({ fromDate, toDate }) => [fromDate, toDate])]);
  return { approved: await readDays(trx, person.id, span ?? range), pending, published: publishedRanges(person) };
}

async function makePlan(trx: Trx, accountId: string, roster: RosterInput) {
  const person = await lockRoster(trx, accountId);
  const findPlace = await readPlaces(trx);
  const days = await deriveDays(trx, person, readRoster(roster, person.id, findPlace), findPlace);
  const state = await readState(trx, person, roster);
  return { person, days, state, plan: planRoster(state, roster, days, trx.now) };
}

const summarize = ({ firstPublished, corrected, superseded }: RosterPlan) => ({
  published: [...firstPublished.values()].flat().length + corrected.size,
  superseded: superseded.map(({ id }) => id),
});

/** The live change goes last, since a phone that was in flight may get only its last push. */
async function announce(trx: Trx, accountId: string, plan: RosterPlan, changeId: string | null): Promise<void> {
  const withdrawn = plan.superseded.filter((old) => !plan.replaced.includes(old));
  const targets: (string | null)[] = withdrawn.map(({ id }) => id).concat(changeId ?? []);
  if (plan.firstPublished.size > 0) targets.unshift(null);
  for (const targetId of targets) await raiseAlert(trx, { accountId }, { type: 'schedule_change', targetId });
}

export async function publishRoster(trx: Trx, accountId: string, roster: RosterInput): Promise<RosterOutcome> {
  const { person, days, plan } = await makePlan(trx, accountId, roster);
  const direct = new Map([...plan.firstPublished, ...plan.corrected]);
  if (direct.size === 0 && plan.superseded.length === 0 && !plan.change) return { ...summarize(plan), changeId: null };

  await noteOffsetsWritten(trx);
  await replaceDays(trx, person.id, [...plan.corrected.keys()], [...direct.values()].flat());
  await noteSent(trx, person, roster, days);
  // The new one first, so that the flights it carries on from the old ones do not count as new.
  const changeId = plan.change && (await issueChange(trx, person.id, plan.change, plan, roster));
  for (const old of plan.superseded) {
    const supersededBy = plan.replaced.includes(old) ? changeId : null;
    await updateChange(trx, { ...old, status: 'SUPERSEDED', supersededBy });
  }
  await announce(trx, person.id, plan, changeId);
  return { ...summarize(plan), changeId };
}

export async function previewRoster(trx: Trx, accountId: string, roster: RosterInput): Promise<RosterPreview> {
  const { state, plan } = await makePlan(trx, accountId, roster);
  return {
    ...summarize(plan),
    changeId: null,
    publishedDays: [...plan.firstPublished.values()].flat(),
    corrections: [...plan.corrected].flatMap(([date, after]) => {
      const before = state.approved.filter((day) => day.date === date);
      const length = Math.max(before.length, after.length);
      return Array.from({ length }, (_, index) => ({
        date,
        before: before[index] ?? null,
        after: after[index] ?? null,
      }));
    }),
    change: plan.change,
  };
}

export async function readLastSent(trx: Trx, accountId: string, range: DateRange): Promise<DutyDay[]> {
  const state = await readState(trx, await lockRoster(trx, accountId), range);
  return lastSentDays(state).filter(({ date }) => inRange(date, range));
}
