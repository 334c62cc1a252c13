// The keys of what a sync keeps current.
import type { DutyDay } from '@crewsched/core';
import { queryOptions, skipToken, type DataTag, type QueryKey } from '@tanstack/react-query';
import type { Documents, SyncState } from '@/lib/roster';

const keyOf = <Data>(...parts: string[]) => parts as QueryKey as DataTag<QueryKey, Data, Error>;

export const SYNC_KEY = keyOf<SyncState>('sync');

export const MONTHS_KEY = ['months'];

export const monthKey = (month: string) => keyOf<DutyDay[]>(...MONTHS_KEY, month);

export const documentKey = <Name extends keyof Documents>(name: Name) => keyOf<Documents[Name]>(name);

/** It is filled by a sync, and never fetched by itself. */
export const documentQuery = (name: keyof Documents) =>
  queryOptions({ queryKey: documentKey(name), queryFn: skipToken });

/** Changes and flights that are too old or far off to be kept. They are read again whenever a sync brings anything. */
export const LOOKUPS_KEY = ['lookups'];
