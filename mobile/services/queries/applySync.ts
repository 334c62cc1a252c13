// Puts a sync reply into the cache. Days and pending changes alter in one step, so no screen sees one without the other.
import {
  SETTLED_CHANGES_KEPT,
  addMonths,
  compareText,
  flightKey,
  groupBy,
  inRange,
  jstDate,
  keptFlightDates,
  monthOf,
  monthsIn,
  type DateRange,
  type DutyDay,
  type Flight,
  type ScheduleChange,
  type SyncReply,
} from '@crewsched/core';
import { notifyManager } from '@tanstack/react-query';
import { findDoubts, settleDoubts } from '@/lib/rollback';
import { isKnownEmpty, withMonthsFilled, type Documents, type Months } from '@/lib/roster';
import { trackUpdates, type Copy, type LastSeen } from '@/lib/unseenUpdates';
import { trueNow } from '@/stores/clock';
import { restoreQueries, rowNameOf } from '../session/cache';
import type { Session } from '../session/session';
import { DEVICE_KEY } from './device';
import { awaitsRoster, heldRecovery, type Recovery } from './recovery';
import { MONTHS_KEY, documentKey, heldMonth, monthKey } from './roster';

type Kept = Documents & { recovery: Recovery };

/** Newest first. One that has just been settled stays, however old, since its screen may be open. */
function mergeChanges(held: ScheduleChange[], fresh: ScheduleChange[]): ScheduleChange[] {
  const freshById = new Map(fresh.map((change) => [change.id, change]));
  const all = [
    ...fresh.filter(({ id }) => !held.some((change) => change.id === id)),
    ...held.map((change) => freshById.get(change.id) ?? change),
  ].sort((a, b) => compareText(b.issuedAt, a.issuedAt));
  const older = new Set(all.filter(({ status }) => status !== 'PENDING').slice(SETTLED_CHANGES_KEPT));
  return all.filter((change) => !older.has(change) || freshById.has(change.id));
}

function mergeFlights(held: Flight[], fresh: Flight[]): Flight[] {
  const { from } = keptFlightDates(jstDate(trueNow()));
  const freshKeys = new Set(fresh.map(({ id }) => flightKey(id)));
  return [...held.filter(({ id, staUtc }) => !freshKeys.has(flightKey(id)) && jstDate(staUtc) >= from), ...fresh];
}

export const replaceDays = (held: DutyDay[], ranges: DateRange[], fresh: DutyDay[]) =>
  [...held.filter(({ date }) => !ranges.some((range) => inRange(date, range))), ...fresh].sort((a, b) =>
    compareText(a.date, b.date),
  );

/** Doubts arise in the first sync after a restore, if the server does not know the phone's cursor. Any sync may end them. */
function reviewDoubts(recovery: Recovery, isWhole: boolean, held: Copy & { lastSeen: LastSeen }, fresh: Copy) {
  const areNew = awaitsRoster(recovery) && isWhole;
  const found = areNew ? findDoubts(recovery.doubts, held, fresh) : recovery.doubts;
  const { left: doubts, updates } = settleDoubts(found, fresh, trueNow());
  if (awaitsRoster(recovery)) {
    return { updates, recovery: { ...recovery, step: 'messaging', doubts, areDoubtsChecked: false } as const };
  }
  const hasAltered = Object.keys(doubts).length !== Object.keys(found).length;
  return { updates, recovery: hasAltered ? { ...recovery, doubts } : undefined };
}

function freshDocuments(session: Session, reply: SyncReply, months: Record<'held' | 'fresh', Months>): Partial<Kept> {
  const held = <Name extends keyof Documents>(name: Name) =>
    session.cache.getQueryData<Documents[Name]>(documentKey(name));
  const { whole = false, me, codes, places, holidays, contacts } = reply;
  const changes = reply.changes && mergeChanges((!whole && held('changes')) || [], reply.changes);
  const flights = reply.flights && mergeFlights((!whole && held('flights')) || [], reply.flights);
  const known = {
    months: months.held,
    changes: held('changes') ?? [],
    lastSeen: held('lastSeen') ?? {},
    published: held('me')?.publishedRanges ?? [],
  };
  const fresh = {
    months: months.fresh,
    changes: changes ?? known.changes,
    published: me?.publishedRanges ?? known.published,
  };
  const { recovery, updates } = reviewDoubts(heldRecovery(session), whole, known, fresh);
  const unseen = { ...trackUpdates(known, fresh, trueNow()), ...updates };
  const lastSeen = Object.keys({ ...known.lastSeen, ...unseen }).length > 0 ? unseen : undefined;
  return { me, codes, places, holidays, contacts, changes, flights, lastSeen, recovery };
}

/** Coming months that a restore may have taken from the server, and of which a reply would then say nothing. */
function monthsAtStake(session: Session): string[] {
  const recovery = heldRecovery(session);
  const published = (awaitsRoster(recovery) && session.cache.getQueryData(documentKey('me'))?.publishedRanges) || [];
  const lastMonth = addMonths(monthOf(jstDate(trueNow())), -1);
  const coming = published.flatMap(monthsIn).filter((month) => month >= lastMonth);
  return [...coming, ...Object.keys(recovery.doubts).map(monthOf)];
}

export async function applySync(session: Session, reply: SyncReply, cancelled: AbortSignal): Promise<void> {
  const { cache, disk } = session;
  const { whole, ranges = [] } = reply;
  const extent = () => cache.getQueryData(documentKey('extent'));
  const touched = [...new Set(ranges.flatMap(monthsIn))].sort();
  const atStake = monthsAtStake(session);
  const compared = [...new Set([...touched, ...atStake])];
  const sent = groupBy(reply.days ?? [], ({ date }) => monthOf(date));
  const rowsOf = (months: Iterable<string>) => [...months].map((month) => rowNameOf(monthKey(month)));

  await restoreQueries(session, compared.filter((month) => !isKnownEmpty(extent(), month)).map(monthKey));
  // A month that this reply cannot bring up to date must not be read from the disk later, as if it were current.
  const unreadRows = rowsOf(touched.filter((month) => !heldMonth(session, month)));
  // One at stake is emptied instead, which the disk does only after it has saved what the month held.
  const rewritten = [...new Set([...sent.keys(), ...atStake.filter((month) => heldMonth(session, month)?.length)])];
  const rewrittenRows = rowsOf(rewritten);
  const isDoubtful = (row: string) =>
    whole ? row.startsWith(`${rowNameOf(MONTHS_KEY)}/`) && !rewrittenRows.includes(row) : unreadRows.includes(row);
  if (whole || unreadRows.length) await disk.remove(isDoubtful);
  if (cancelled.aborted) return;

  const held: Months = {};
  const fresh: Months = {};
  for (const month of compared) {
    held[month] = heldMonth(session, month);
    const base = whole ? [] : held[month];
    fresh[month] = base && replaceDays(base, ranges, sent.get(month) ?? []);
  }
  const filledMonths = [...sent.keys()];
  const documents = {
    ...freshDocuments(session, reply, { held, fresh }),
    extent: whole && touched[0] ? { keptFrom: touched[0], filledMonths } : withMonthsFilled(extent(), filledMonths),
  } satisfies Partial<Kept>;
  // A restored server may have lost the push token too.
  const registeredToken = cache.getQueryData(DEVICE_KEY)?.token;
  const hasLostToken =
    (whole || awaitsRoster(heldRecovery(session))) && registeredToken && registeredToken !== reply.me?.pushToken;

  notifyManager.batch(() => {
    for (const [name, data] of Object.entries(documents)) cache.setQueryData([name], data);
    for (const month of whole ? rewritten : touched) {
      // A read of the month that is under way may be older than this.
      if (fresh[month]) void cache.cancelQueries({ queryKey: monthKey(month) });
      cache.setQueryData(monthKey(month), fresh[month]);
    }
    void cache.resetQueries({ predicate: ({ queryHash }) => isDoubtful(queryHash) });
    if (hasLostToken) cache.setQueryData(DEVICE_KEY, null);
  });
}
