// Puts a sync reply into the cache. Days and pending changes alter in one step, so no screen sees one without the other.
import {
  SETTLED_CHANGES_KEPT,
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
import { isKnownEmpty, withMonthsFilled, type Documents, type Months } from '@/lib/roster';
import { trackUpdates } from '@/lib/unseenUpdates';
import { trueNow } from '@/stores/clock';
import { restoreQueries, rowNameOf } from '../session/cache';
import type { Session } from '../session/session';
import { DEVICE_KEY } from './device';
import { MONTHS_KEY, documentKey, heldMonth, monthKey } from './roster';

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

function freshDocuments(
  { cache }: Session,
  reply: SyncReply,
  months: Record<'held' | 'fresh', Months>,
): Partial<Documents> {
  const held = <Name extends keyof Documents>(name: Name) => cache.getQueryData<Documents[Name]>(documentKey(name));
  const { whole, me, codes, places, holidays, contacts } = reply;
  const changes = reply.changes && mergeChanges((!whole && held('changes')) || [], reply.changes);
  const flights = reply.flights && mergeFlights((!whole && held('flights')) || [], reply.flights);
  const known = {
    months: months.held,
    changes: held('changes') ?? [],
    lastSeen: held('lastSeen') ?? {},
    published: held('me')?.publishedRanges ?? [],
  };
  const lastSeen = trackUpdates(known, { months: months.fresh, changes: changes ?? known.changes }, trueNow());
  const hasUpdates = Object.keys({ ...known.lastSeen, ...lastSeen }).length > 0;
  return { me, codes, places, holidays, contacts, changes, flights, lastSeen: hasUpdates ? lastSeen : undefined };
}

export async function applySync(session: Session, reply: SyncReply, cancelled: AbortSignal): Promise<void> {
  const { cache, disk } = session;
  const { whole, ranges = [] } = reply;
  const extent = () => cache.getQueryData(documentKey('extent'));
  const touched = [...new Set(ranges.flatMap(monthsIn))].sort();
  const sent = groupBy(reply.days ?? [], ({ date }) => monthOf(date));
  const rowsOf = (months: Iterable<string>) => [...months].map((month) => rowNameOf(monthKey(month)));

  await restoreQueries(session, touched.filter((month) => !isKnownEmpty(extent(), month)).map(monthKey));
  // A month that this reply cannot bring up to date must not be read from the disk later, as if it were current.
  const unreadRows = rowsOf(touched.filter((month) => !heldMonth(session, month)));
  const sentRows = rowsOf(sent.keys());
  const isDoubtful = (row: string) =>
    whole ? row.startsWith(`${rowNameOf(MONTHS_KEY)}/`) && !sentRows.includes(row) : unreadRows.includes(row);
  if (whole || unreadRows.length) await disk.remove(isDoubtful);
  if (cancelled.aborted) return;

  const held: Months = {};
  const fresh: Months = {};
  for (const month of touched) {
    held[month] = heldMonth(session, month);
    const base = whole ? [] : held[month];
    fresh[month] = base && replaceDays(base, ranges, sent.get(month) ?? []);
  }
  const filledMonths = [...sent.keys()];
  const documents = {
    ...freshDocuments(session, reply, { held, fresh }),
    extent: whole && touched[0] ? { keptFrom: touched[0], filledMonths } : withMonthsFilled(extent(), filledMonths),
  } satisfies Partial<Documents>;
  // A restored server may have lost the push token too.
  const registeredToken = cache.getQueryData(DEVICE_KEY)?.token;
  const hasLostToken = whole && registeredToken && registeredToken !== reply.me?.pushToken;

  notifyManager.batch(() => {
    for (const [name, data] of Object.entries(documents)) cache.setQueryData([name], data);
    for (const month of whole ? filledMonths : touched) {
      // A read of the month that is under way may be older than this.
      if (fresh[month]) void cache.cancelQueries({ queryKey: monthKey(month) });
      cache.setQueryData(monthKey(month), fresh[month]);
    }
    void cache.resetQueries({ predicate: ({ queryHash }) => isDoubtful(queryHash) });
    if (hasLostToken) cache.setQueryData(DEVICE_KEY, null);
  });
}
