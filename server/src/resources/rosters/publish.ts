import {
  compareText,
  inRange,
  toInstant,
  type ChangeContent,
  type DateRange,
  type DutyDay,
  type RosterInput,
  type RosterOutcome,
  type RosterPreview,
  type ScheduleChange,
} from '@crewsched/core';
import type { Trx } from '../../platform/database/database';
import { readPlaces } from '../../platform/places/directory';
import { publishedRanges, type Person } from '../accounts/crew';
import { raiseAlert } from '../push/alerts';
import { lastReadOf } from './changes/last-read';
import { insertChange, newChangeId, readPending, updateChange } from './changes/store';
import { readRoster, toUtc } from './intake';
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

function draftChange(
  content: ChangeContent,
  { superseded: replaced, onlyCarries }: RosterPlan,
  roster: RosterInput,
  userId: string,
  now: number,
): ScheduleChange {
  const deadlines = [roster, ...replaced].flatMap(({ respondBy }) => (respondBy ? toUtc(respondBy) : []));
  // An older reason would mislead if it were shown beside days that it was not given for.
  const carriedReason = onlyCarries && replaced.length === 1 ? replaced[0]?.reason : null;
  return {
    id: newChangeId(),
    userId,
    issuedBy: roster.issuedBy,
    issuedAt: toInstant(now),
    desk: roster.desk ?? replaced.findLast(({ desk }) => desk)?.desk ?? null,
    reason: roster.reason || carriedReason || null,
    reasons: [
      ...replaced.flatMap(({ reasons }) => reasons).sort((a, b) => compareText(a.issuedAt, b.issuedAt)),
      { issuedAt: toInstant(now), issuedBy: roster.issuedBy, reason: roster.reason || null },
    ],
    respondBy: deadlines.sort()[0] ?? null,
    ...content,
    status: 'PENDING',
    approvedAt: null,
    supersededBy: null,
    seenAt: null,
    recordedAt: null,
    lastRead: lastReadOf(replaced),
  };
}

async function announce(trx: Trx, accountId: string, plan: RosterPlan, changeId: string | null): Promise<void> {
  const targets: (string | null)[] = changeId ? [changeId] : plan.superseded.map(({ id }) => id);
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
  const change = plan.change && draftChange(plan.change, plan, roster, person.id, trx.now);
  const changeId = change?.id ?? null;
  // The new one first, so that the flights it carries on from the old ones do not count as new.
  if (change) await insertChange(trx, change);
  for (const old of plan.superseded) await updateChange(trx, { ...old, status: 'SUPERSEDED', supersededBy: changeId });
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
