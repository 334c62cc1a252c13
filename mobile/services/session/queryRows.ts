// Rows that earlier releases left on the phone are brought up to date as they are read, so an upgrade works offline.
import {
  upgradeChange,
  upgradeDay,
  type Conversation,
  type CrewUser,
  type DutyDay,
  type Notice,
  type Place,
  type ScheduleChange,
} from '@crewsched/core';
import type { PersistedQuery } from '@tanstack/query-persist-client-core';
import type { InfiniteData } from '@tanstack/react-query';
import { readRow } from '../disk';

export const FORMAT_1_SYNC_ROW = 'updatedAt';

const airportsOf = (cityId: string, city: string, cityJa: string, codes: string[]) =>
  codes.map((code): Place => ({ code, zone: 'Asia/Tokyo', name: code, nameJa: null, cityId, city, cityJa }));

/** It kept no places, and had these two cities built in. */
const FORMAT_1_PLACES = [
  ...airportsOf('TYO', 'Tokyo', '東京', ['HND', 'NRT']),
  ...airportsOf('OSA', 'Osaka', '大阪', ['ITM', 'KIX', 'UKB']),
];

const LOADED = {
  status: 'success',
  fetchStatus: 'idle',
  dataUpdateCount: 1,
  error: null,
  errorUpdateCount: 0,
  errorUpdatedAt: 0,
  fetchFailureCount: 0,
  fetchFailureReason: null,
  fetchMeta: null,
  isInvalidated: false,
} as const;

const LATER_PERSON_FIELDS = { formerBases: [], role: null, hourLimits: [] } satisfies Partial<CrewUser>;

const LATER_ITEM_FIELDS: Record<string, object | undefined> = {
  notices: { revision: 0 } satisfies Partial<Notice>,
  conversations: { readSeq: 0 } satisfies Partial<Conversation>,
};

function upgradeData(name: string, data: unknown): unknown {
  if (name === 'me') return { ...LATER_PERSON_FIELDS, ...(data as Partial<CrewUser>) };
  if (name === 'changes') return (data as ScheduleChange[]).map(upgradeChange);
  const [kind = '', form] = name.split('/');
  const later = LATER_ITEM_FIELDS[kind];
  if (!later) return data;
  if (form === 'one') return { ...later, ...(data as object) };
  const list = data as InfiniteData<object[]>;
  return { ...list, pages: list.pages.map((page) => page.map((item) => ({ ...later, ...item }))) };
}

const upgradeFormat1 = (name: string, data: unknown) =>
  name.startsWith('months/') ? (data as DutyDay[]).map(upgradeDay) : upgradeData(name, data);

async function standInFor(folder: string, name: string): Promise<unknown> {
  const syncedAt = name === 'sync' || name === 'places' ? await readRow<number>(folder + FORMAT_1_SYNC_ROW) : undefined;
  // Once a sync has been saved, a row that is missing is damaged, and must be fetched.
  if (!syncedAt || (await readRow(`${folder}sync`))) return undefined;
  return name === 'places' ? FORMAT_1_PLACES : { syncedAt };
}

export async function readQueryRow(folder: string, name: string): Promise<PersistedQuery | undefined> {
  const row = await readRow<PersistedQuery | { data: unknown }>(folder + name);
  if (row && 'state' in row) return { ...row, state: { ...row.state, data: upgradeData(name, row.state.data) } };
  const data = row ? upgradeFormat1(name, row.data) : await standInFor(folder, name);
  const state = { ...LOADED, data, dataUpdatedAt: Date.now() };
  return data ? { buster: '', queryHash: name, queryKey: name.split('/'), state } : undefined;
}
