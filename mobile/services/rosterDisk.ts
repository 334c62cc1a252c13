import { addMonths, jstDate, monthOf } from '@crewsched/core';
import { blockRange } from '@/lib/blocks';
import { trueNow } from '@/stores/clock';
import { useRoster, useSync, type Documents, type Months } from '@/stores/roster';
import { currentSession } from '@/stores/session';
import { cacheFolderOf, readRow, removeRows, writeRow } from './disk';
import { upgradeDocuments, upgradeMonth } from './rosterUpgrade';

/** Android allows 6 MB in all. Older months are fetched when they are looked at. */
const MONTHS_BACK_ON_DISK = 24;

/** Written after the months and in this order, so that a save cut short never hides a pending change or claims to be newer than it is. */
const DOCUMENT_NAMES = [
  'me',
  'codes',
  'places',
  'holidays',
  'flights',
  'changes',
  'updatedAt',
] as const satisfies (keyof Documents)[];

/** Written before the months, so that a save cut short never hides an update. */
const LAST_SEEN = 'lastSeen' satisfies keyof Documents;

const MONTHS_FOLDER = 'months/';

/** What each row is known to hold, so that a save writes only what differs. */
const onDisk = new Map<string, unknown>();
let saving = Promise.resolve();

async function readTracked<Value>(key: string, upgrade: (stored: Value) => Value) {
  const stored = await readRow<Value>(key);
  const value = stored && upgrade(stored);
  onDisk.set(key, value);
  return value;
}

export async function readMonths(userId: string, months: string[]): Promise<Months> {
  const folder = cacheFolderOf(userId) + MONTHS_FOLDER;
  const rows = await Promise.all(
    months.map(async (month) => [month, await readTracked(folder + month, upgradeMonth)] as const),
  );
  return Object.fromEntries(rows.filter(([, row]) => row));
}

async function readDocuments(userId: string): Promise<Documents> {
  const folder = cacheFolderOf(userId);
  const names = [LAST_SEEN, ...DOCUMENT_NAMES] as const;
  const rows = await Promise.all(names.map(async (name) => [name, await readRow(folder + name)]));
  const documents = upgradeDocuments(Object.fromEntries(rows));
  for (const name of names) onDisk.set(folder + name, documents[name]);
  return documents;
}

/** Reads only the months around today, so that launch costs the same however long the roster is. */
export async function restoreRoster(userId: string): Promise<void> {
  const [months, documents] = await Promise.all([
    readMonths(
      userId,
      [-1, 0, 1].map((offset) => addMonths(monthOf(jstDate(trueNow())), offset)),
    ),
    readDocuments(userId),
  ]);
  useRoster.setState({ ...documents, months });
}

async function writeRoster(userId: string, oldestMonth: string) {
  const folder = cacheFolderOf(userId);
  const state = useRoster.getState();
  await removeRows(folder + MONTHS_FOLDER, (month) => month < oldestMonth);
  const rows = [
    [LAST_SEEN, state.lastSeen] as const,
    ...Object.entries(state.months).flatMap(([month, row]) =>
      month < oldestMonth ? [] : [[MONTHS_FOLDER + month, row] as const],
    ),
    ...DOCUMENT_NAMES.map((name) => [name, state[name]] as const),
  ];
  for (const [name, value] of rows) {
    if (value === undefined || onDisk.get(folder + name) === value) continue;
    await writeRow(folder + name, value);
    onDisk.set(folder + name, value);
  }
}

export function saveRoster(): Promise<void> {
  saving = saving.then(async () => {
    const session = currentSession();
    if (!session) return;
    const today = jstDate(trueNow());
    const saved = await writeRoster(session.userId, addMonths(monthOf(today), -MONTHS_BACK_ON_DISK))
      // On a full phone, old months make room for the ones that matter.
      .catch(() => writeRoster(session.userId, monthOf(blockRange(0, today).from)))
      .then(
        () => true,
        () => false,
      );
    useSync.setState({ saveFailed: !saved });
  });
  return saving;
}

/** Resolves once no save is under way, so that nothing is written after the cache is cleared. */
export async function forgetRoster(): Promise<void> {
  useRoster.setState(useRoster.getInitialState(), true);
  await saving;
  useSync.setState(useSync.getInitialState());
  onDisk.clear();
}
