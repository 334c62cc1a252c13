// One person's roster is a list of one. A list is read and written in a few statements, and names nobody twice.
import type { RosterInput, RosterOutcome, RosterPreview } from '@crewsched/core';
import type { PersonRosterInput } from '@crewsched/core/contract';
import { setImmediate } from 'node:timers/promises';
import { onlyItem } from '../../platform/database/batches';
import type { Queries, Trx } from '../../platform/database/database';
import { readPlaces, type FindPlace } from '../../platform/places/directory';
import { getPeople, lockPeople, type WithPerson } from '../accounts/people';
import { raiseAlert } from '../push/alerts';
import { issueChange } from './changes/issue';
import { updateChange } from './changes/store';
import { flightKeysOf, type PlainDay } from './derived';
import { lockNewFlights } from './flights/locks';
import { readRoster } from './intake';
import { planRoster, type RosterPlan, type RosterState } from './plan';
import { deriveDays, readFlightNews } from './refresh';
import { readStates } from './state';
import { noteSent, replaceDaysOfEach } from './store';
import { noteOffsetsWritten } from './zone-version';

type CheckedRoster = WithPerson<PersonRosterInput> & { sent: PlainDay[]; findPlace: FindPlace };

function newFlightKeys({ approved, pending }: RosterState, sent: PlainDay[]): string[] {
  const held = approved.concat(pending.flatMap(({ before, after }) => [...before, ...after]));
  const known = new Set(held.flatMap(flightKeysOf));
  return sent.flatMap(flightKeysOf).filter((key) => !known.has(key));
}

/** This needs no lock, so a list can be checked while another is being committed, with reads served in between. */
export async function checkRosters(db: Queries, rosters: PersonRosterInput[]): Promise<CheckedRoster[]> {
  const findPlace = await readPlaces(db);
  const checked = [];
  for (const roster of await getPeople(db, rosters)) {
    if (checked.length > 0) await setImmediate();
    checked.push({ ...roster, findPlace, sent: readRoster(roster, roster.person.id, findPlace) });
  }
  return checked;
}

async function makePlans(
  db: Queries,
  rosters: CheckedRoster[],
  now: number,
  holdFlights?: (keys: string[]) => Promise<void>,
) {
  const sends = await readStates(db, rosters);
  await holdFlights?.(sends.flatMap(({ state, sent }) => newFlightKeys(state, sent)));
  const news = await readFlightNews(
    db,
    sends.flatMap(({ sent }) => sent),
  );
  return sends.map(({ person, state, sent, findPlace, ...roster }) => {
    const days = deriveDays(person, sent, findPlace, news);
    return { person, roster, days, state, plan: planRoster(state, roster, days, now) };
  });
}

const summarize = ({ firstPublished, corrected, superseded }: RosterPlan) => ({
  published: [...firstPublished.values()].flat().length + corrected.size,
  superseded: superseded.map(({ id }) => id),
});

const altersAnything = ({ firstPublished, corrected, superseded, change }: RosterPlan) =>
  firstPublished.size > 0 || corrected.size > 0 || superseded.length > 0 || change !== null;

/** The live change goes last, since a phone that was in flight may get only its last push. */
function announce(trx: Trx, accountId: string, plan: RosterPlan, changeId: string | null): void {
  const withdrawn = plan.superseded.filter((old) => !plan.replaced.includes(old));
  const targets: (string | null)[] = withdrawn.map(({ id }) => id).concat(changeId ?? []);
  if (plan.firstPublished.size > 0) targets.unshift(null);
  for (const targetId of targets) raiseAlert(trx, { accountId }, { type: 'schedule_change', targetId });
}

/** Stores what needs no approval. */
async function storeDirect(trx: Trx, plans: Awaited<ReturnType<typeof makePlans>>): Promise<void> {
  const altering = plans.filter(({ plan }) => altersAnything(plan));
  if (altering.length === 0) return;
  await noteOffsetsWritten(trx);
  const direct = altering.map(({ person, plan: { firstPublished, corrected } }) => ({
    accountId: person.id,
    dates: [...corrected.keys()],
    days: [...firstPublished.values(), ...corrected.values()].flat(),
  }));
  await replaceDaysOfEach(trx, direct);
  await noteSent(trx, altering);
}

/** Gives the id of the new change, if there is one. */
async function storeChanges(trx: Trx, accountId: string, plan: RosterPlan, roster: RosterInput) {
  // The new one first, so that the flights it carries on from the old ones do not count as new.
  const changeId = plan.change && (await issueChange(trx, accountId, plan.change, plan, roster));
  for (const old of plan.superseded) {
    const supersededBy = plan.replaced.includes(old) ? changeId : null;
    await updateChange(trx, { ...old, status: 'SUPERSEDED', supersededBy });
  }
  return changeId;
}

export async function publishRosters(trx: Trx, rosters: CheckedRoster[]) {
  const plans = await makePlans(trx, await lockPeople(trx, rosters), trx.now, (keys) => lockNewFlights(trx, keys));
  await storeDirect(trx, plans);
  const outcomes: (RosterOutcome & { accountId: string })[] = [];
  for (const { person, roster, plan } of plans) {
    const changeId = await storeChanges(trx, person.id, plan, roster);
    announce(trx, person.id, plan, changeId);
    outcomes.push({ accountId: roster.accountId, ...summarize(plan), changeId });
  }
  return outcomes;
}

const previewOf = (state: RosterState, plan: RosterPlan): RosterPreview => ({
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
});

export async function publishRoster(trx: Trx, accountId: string, roster: RosterInput): Promise<RosterOutcome> {
  const checked = await checkRosters(trx, [{ ...roster, accountId }]);
  const { accountId: _accountId, ...outcome } = onlyItem(await publishRosters(trx, checked));
  return outcome;
}

/** It takes no lock, so give it a snapshot. */
export async function previewRoster(db: Queries, roster: PersonRosterInput, now: number): Promise<RosterPreview> {
  const { state, plan } = onlyItem(await makePlans(db, await checkRosters(db, [roster]), now));
  return previewOf(state, plan);
}
