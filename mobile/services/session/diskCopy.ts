// One person's queries on the disk, a row for each.
import { DAY_MS, addMonths, jstDate, leastBy, monthOf } from '@crewsched/core';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { createStore } from 'zustand';
import { logError } from '@/lib/logError';
import { SYNCED_DOCUMENTS, firstRecentMonth } from '@/lib/roster';
import { trueNow } from '@/stores/clock';
import { OUTBOX_ROW } from '@/stores/outbox';
import { cacheFolderOf, removeRows, rowNames, writeRow } from '../disk';
import { FORMAT_1_SYNC_ROW, readQueryRow } from './queryRows';

/** Android allows 6 MB in all. Older months are fetched when they are looked at. */
const MONTHS_BACK_ON_DISK = 24;

/** A notice or chat that has not been loaded for this long leaves the disk. */
const MESSAGING_KEPT_MS = 90 * DAY_MS;

/**
 * Rows are written in this order, and then any others. So a save that is cut short hides no update or pending change,
 * and leaves a cursor from which the next sync brings what is missing.
 */
const ROSTER_ROWS: string[] = [
  'lastSeen',
  'recovery',
  'extent',
  'months',
  ...SYNCED_DOCUMENTS,
  'sync',
  FORMAT_1_SYNC_ROW,
];

function turnOf(name: string): number {
  const turn = ROSTER_ROWS.indexOf(name.split('/')[0] ?? '');
  return turn < 0 ? ROSTER_ROWS.length : turn;
}

const isMonthBefore = (month: string, name: string) => name.startsWith('months/') && name < `months/${month}`;

const isTooOld = (name: string) => isMonthBefore(addMonths(monthOf(jstDate(trueNow())), -MONTHS_BACK_ON_DISK), name);

const isMessaging = (name: string) => turnOf(name) === ROSTER_ROWS.length && name !== OUTBOX_ROW;

/** On a full phone, these make room for the roster ahead. */
const isExpendable = (name: string) => isMonthBefore(firstRecentMonth(jstDate(trueNow())), name) || isMessaging(name);

const KEY_PREFIX = 'row';
const nameIn = (storageKey: string) => storageKey.slice(`${KEY_PREFIX}-`.length);

export function createDiskCopy(userId: string, ended: AbortSignal) {
  const folder = cacheFolderOf(userId);
  const status = createStore(() => ({ saveFailed: false }));
  /** A row that could not be written stays here, and is tried again with the next. */
  const unsaved = new Map<string, PersistedQuery>();
  let working = Promise.resolve();

  function inTurn(work: () => Promise<void>): Promise<void> {
    const done = working.then(work);
    working = done.catch(logError);
    return done;
  }

  async function discard(matches: (name: string) => boolean) {
    for (const name of unsaved.keys()) if (matches(name)) unsaved.delete(name);
    if (!ended.aborted) await removeRows(folder, matches);
  }

  async function writeUnsaved() {
    for (let next; !ended.aborted && (next = leastBy([...unsaved], ([name]) => turnOf(name)));) {
      const [name, row] = next;
      await writeRow(folder + name, row);
      if (unsaved.get(name) === row) unsaved.delete(name);
    }
  }

  async function makeRoomAndWrite(error: unknown) {
    logError(error);
    await discard(isExpendable);
    await writeUnsaved();
  }

  async function save() {
    if (unsaved.size === 0) return;
    try {
      await discard(isTooOld);
      await writeUnsaved().catch(makeRoomAndWrite);
      status.setState({ saveFailed: false });
    } catch (error) {
      logError(error);
      status.setState({ saveFailed: true });
    }
  }

  const names = () => rowNames(folder);
  const read = async (name: string) => unsaved.get(name) ?? readQueryRow(folder, name);
  const remove = (matches: (name: string) => boolean) => inTurn(() => discard(matches));

  async function prune() {
    const unused = new Set<string>();
    for (const name of (await names()).filter(isMessaging)) {
      const loadedAt = (await read(name))?.state.dataUpdatedAt;
      if (loadedAt && Date.now() - loadedAt > MESSAGING_KEPT_MS) unused.add(name);
    }
    await remove((name) => unused.has(name));
  }

  const persister = experimental_createQueryPersister<PersistedQuery>({
    prefix: KEY_PREFIX,
    maxAge: Infinity,
    serialize: (query) => query,
    deserialize: (query) => query,
    storage: {
      getItem: (key) => read(nameIn(key)),
      removeItem: (key) => remove((name) => name === nameIn(key)),
      setItem(key, row) {
        unsaved.set(nameIn(key), row);
        return inTurn(save);
      },
    },
  });

  return { persister, status, names, read, remove, prune, saved: () => working };
}

export type DiskCopy = ReturnType<typeof createDiskCopy>;
