// The keys of what a sync keeps current.
import type { DutyDay } from '@crewsched/core';
import { queryOptions, skipToken, type DataTag, type QueryKey } from '@tanstack/react-query';
import { isKnownEmpty, type Documents, type SyncState } from '@/lib/roster';
import type { Session } from '../session/session';

const keyOf = <Data>(...parts: string[]) => parts as QueryKey as DataTag<QueryKey, Data, Error>;

export const SYNC_KEY = keyOf<SyncState>('sync');

export const MONTHS_KEY = ['months'];

export const monthKey = (month: string) => keyOf<DutyDay[]>(...MONTHS_KEY, month);

export const documentKey = <Name extends keyof Documents>(name: Name) => keyOf<Documents[Name]>(name);

export const heldMonth = ({ cache }: Session, month: string): DutyDay[] | undefined =>
  cache.getQueryData(monthKey(month)) ??
  (isKnownEmpty(cache.getQueryData(documentKey('extent')), month) ? [] : undefined);

/** It is filled by a sync, and never fetched by itself. */
export const documentQuery = (name: keyof Documents) =>
  queryOptions({ queryKey: documentKey(name), queryFn: skipToken });

/** Changes and flights that are too old or far off to be kept. They are read again whenever a sync brings anything. */
export const LOOKUPS_KEY = ['lookups'];
