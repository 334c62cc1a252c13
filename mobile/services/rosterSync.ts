import {
  addDays,
  datesAlteredBy,
  jstDate,
  monthOf,
  monthsIn,
  withChanges,
  type CodeDefinition,
  type CrewUser,
  type DateRange,
  type DutyDay,
  type Flight,
  type Holiday,
  type Place,
  type ScheduleChange,
} from '@crewsched/core';
import isEqual from 'fast-deep-equal';
import { failureKind } from '@/lib/apiError';
import { blockOf, blockRange } from '@/lib/blocks';
import { trackUpdates } from '@/lib/unseenUpdates';
import { trueNow } from '@/stores/clock';
import { useRoster, useSync, type Months, type RosterState, type Tagged } from '@/stores/roster';
import { currentSession } from '@/stores/session';
import { requestIfChanged } from './api';
import { readMonths, saveRoster } from './rosterDisk';

export const HISTORY_KEPT = 20;
const FLIGHT_DAYS_BACK = 2;
const FLIGHT_DAYS_AHEAD = 14;

// Each refresh takes a ticket as it starts. One that ends after a later ticket has been applied is dropped.
let lastIssued = 0;
let lastApplied = 0;
const blocksInFlight = new Set<string>();

/** Keeps the old data's identity when it is equal, so that nothing is redrawn. */
const sharing = <Fresh extends Tagged<unknown>>(held: Fresh | undefined, fresh: Fresh | undefined) =>
  fresh && held && isEqual(held.data, fresh.data) ? { ...fresh, data: held.data } : (fresh ?? held);

function withMonths(fresh: Months): Pick<RosterState, 'months' | 'failedMonths'> {
  const { months, failedMonths } = useRoster.getState();
  const merged = Object.entries(fresh).map(([month, row]) => [month, sharing(months[month], row)]);
  return {
    months: merged.length ? { ...months, ...Object.fromEntries(merged) } : months,
    failedMonths: failedMonths.some((month) => fresh[month])
      ? failedMonths.filter((month) => !fresh[month])
      : failedMonths,
  };
}

function markFailed(months: string[]) {
  const state = useRoster.getState();
  const newlyFailed = months.filter((month) => !state.months[month] && !state.failedMonths.includes(month));
  if (newlyFailed.length) useRoster.setState({ failedMonths: [...state.failedMonths, ...newlyFailed] });
}

/** The ETag that every month of the range holds, if they all hold the same one. */
function heldEtag(range: DateRange) {
  const etags = new Set(monthsIn(range).map((month) => useRoster.getState().months[month]?.etag));
  return etags.size === 1 ? [...etags][0] : undefined;
}

async function restoreMonths(wanted: string[]) {
  const session = currentSession();
  const missing = wanted.filter((month) => !useRoster.getState().months[month]);
  if (!session || !missing.length) return;
  const stored = await readMonths(session.userId, missing);
  if (currentSession() !== session || !Object.keys(stored).length) return;
  useRoster.setState(({ months }) => ({ months: { ...stored, ...months } }));
}

/** Every month of the range is replaced whole, which is what removes deleted days. */
async function fetchMonths(range: DateRange): Promise<{ etag?: string | null; months: Months }> {
  const held = heldEtag(range);
  const reply = await requestIfChanged<DutyDay[]>(`/schedule?from=${range.from}&to=${range.to}`, held);
  if (!reply) return { etag: held, months: {} };
  const rows = monthsIn(range).map((month) => [
    month,
    { etag: reply.etag, data: reply.data.filter((day) => monthOf(day.date) === month) },
  ]);
  return { etag: reply.etag, months: Object.fromEntries(rows) };
}

/** From three months back to the end of what is published. */
function keptBlocks(me: Tagged<CrewUser> | undefined, today: string): DateRange[] {
  const lastBlock = blockOf(me?.data.publishedThrough ?? today, today);
  return Array.from({ length: Math.max(lastBlock, 0) + 1 }, (_, block) => blockRange(block, today));
}

const keptMonths = (today: string) => keptBlocks(useRoster.getState().me, today).flatMap(monthsIn);

async function fetchEverything(today: string) {
  await restoreMonths(keptMonths(today));
  const held = useRoster.getState();
  const flightsFrom = addDays(today, -FLIGHT_DAYS_BACK);
  const [me, codes, places, holidays, changes, flights, near] = await Promise.all([
    requestIfChanged<CrewUser>('/me', held.me?.etag),
    requestIfChanged<CodeDefinition[]>('/codes', held.codes?.etag),
    requestIfChanged<Place[]>('/places', held.places?.etag),
    requestIfChanged<Holiday[]>('/holidays', held.holidays?.etag),
    requestIfChanged<ScheduleChange[]>(`/changes?limit=${HISTORY_KEPT}`, held.changes?.etag),
    requestIfChanged<Flight[]>(
      `/flights?from=${flightsFrom}&to=${addDays(today, FLIGHT_DAYS_AHEAD)}`,
      held.flights?.from === flightsFrom ? held.flights.etag : null,
    ),
    fetchMonths(blockRange(0, today)),
  ]);
  // Days older than the list of changes could show an old time with no "Change pending" beside it.
  const agree = near.etag === (changes ?? held.changes)?.etag;
  const rest = await Promise.all(
    keptBlocks(me ?? held.me, today)
      .slice(agree ? 1 : 0)
      .map(fetchMonths),
  );
  const months: Months = Object.assign({}, near.months, ...rest.map((block) => block.months));
  return { me, codes, places, holidays, changes, flights: flights && { ...flights, from: flightsFrom }, months };
}

function lastSeenAfter(held: RosterState, months: Months, changes = held.changes) {
  const known = {
    months: held.months,
    changes: held.changes?.data ?? [],
    lastSeen: held.lastSeen ?? {},
    published: held.me?.data.publishedRanges ?? [],
  };
  const lastSeen = trackUpdates(known, { months, changes: changes?.data ?? [] }, trueNow());
  return isEqual(lastSeen, known.lastSeen) ? held.lastSeen : lastSeen;
}

const lastSeenWithout = (dates: string[]) =>
  Object.fromEntries(Object.entries(useRoster.getState().lastSeen ?? {}).filter(([date]) => !dates.includes(date)));

export function markUpdateSeen(date: string): void {
  useRoster.setState({ lastSeen: lastSeenWithout([date]) });
  void saveRoster();
}

/** Brings all that is kept offline up to date, in one step or not at all. Never rejects: `useSync` tells how it went. */
export async function refreshRoster(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  const ticket = ++lastIssued;
  const today = jstDate(trueNow());
  const isCurrent = () => currentSession() === session && ticket > lastApplied;
  useSync.setState({ refreshing: true });
  try {
    const fresh = await fetchEverything(today);
    if (!isCurrent()) return;
    lastApplied = ticket;
    useRoster.setState((held) => ({
      me: sharing(held.me, fresh.me),
      codes: sharing(held.codes, fresh.codes),
      places: sharing(held.places, fresh.places),
      holidays: sharing(held.holidays, fresh.holidays),
      changes: sharing(held.changes, fresh.changes),
      flights: sharing(held.flights, fresh.flights),
      ...withMonths(fresh.months),
      lastSeen: lastSeenAfter(held, fresh.months, fresh.changes),
      updatedAt: trueNow(),
    }));
    useSync.setState({ failure: null });
    void saveRoster();
    // The reply corrected a phone clock that was on the wrong date.
    if (jstDate(trueNow()) !== today) await refreshRoster();
  } catch (error) {
    if (!isCurrent()) return;
    useSync.setState({ failure: failureKind(error) });
    markFailed(keptMonths(today));
  } finally {
    if (ticket === lastIssued) useSync.setState({ refreshing: false });
  }
}

async function loadKeptMonths(months: string[]) {
  await restoreMonths(months);
  if (useSync.getState().failure) markFailed(months);
}

async function loadPastBlock(range: DateRange): Promise<void> {
  const session = currentSession();
  await restoreMonths(monthsIn(range));
  const revision = useRoster.getState().changes?.etag;
  if (revision && heldEtag(range) === revision) return;
  const applied = lastApplied;
  try {
    const { months } = await fetchMonths(range);
    if (lastApplied !== applied && useRoster.getState().changes?.etag !== revision) return await loadPastBlock(range);
    useRoster.setState(withMonths(months));
    void saveRoster();
  } catch {
    if (currentSession() === session) markFailed(monthsIn(range));
  }
}

/** Makes months readable, from the disk first. Past ones are fetched here; `refreshRoster` fetches the rest. */
export function loadMonths(months: string[]): void {
  const today = jstDate(trueNow());
  void loadKeptMonths(months.filter((month) => blockOf(month, today) >= 0));
  for (const block of new Set(months.map((month) => blockOf(month, today)))) {
    const range = blockRange(block, today);
    if (block >= 0 || blocksInFlight.has(range.from)) continue;
    blocksInFlight.add(range.from);
    void loadPastBlock(range).finally(() => blocksInFlight.delete(range.from));
  }
}

/** Shows what the server has just said of a change, without waiting for a refresh that may never get through. */
export async function applySettledChange(change: ScheduleChange): Promise<void> {
  const touched = change.status === 'APPROVED' ? monthsIn({ from: change.fromDate, to: change.toDate }) : [];
  await restoreMonths(touched);
  const { changes, months } = useRoster.getState();
  if (changes?.data.some(({ id, status }) => id === change.id && status === 'PENDING')) {
    lastApplied = ++lastIssued;
    const rows = touched.flatMap((month) => {
      const days = months[month]?.data;
      return days
        ? [[month, { etag: null, data: withChanges(days, [change]).filter((day) => monthOf(day.date) === month) }]]
        : [];
    });
    useRoster.setState({
      ...withMonths(Object.fromEntries(rows)),
      lastSeen: lastSeenWithout(change.status === 'APPROVED' ? datesAlteredBy(change) : []),
      changes: { etag: null, data: changes.data.map((held) => (held.id === change.id ? change : held)) },
    });
    await saveRoster();
  }
  void refreshRoster();
}
