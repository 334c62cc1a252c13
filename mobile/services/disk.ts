import checksum from '@emotion/hash';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistStorage } from 'zustand/middleware';
import { logError } from '@/lib/logError';

const ROOT = 'crewsched/1/';

/** Everything under this folder goes at sign-out. */
export const CACHE_FOLDER = 'cache/';

export const cacheFolderOf = (userId: string) => `${CACHE_FOLDER}${encodeURIComponent(userId)}/`;

/** A row that is missing, unreadable or altered reads as undefined, and is fetched again. */
export async function readRow<Value>(key: string): Promise<Value | undefined> {
  const row = (await AsyncStorage.getItem(ROOT + key).catch(logError)) ?? '';
  const colon = row.indexOf(':');
  const json = row.slice(colon + 1);
  return colon > 0 && row.slice(0, colon) === checksum(json) ? (JSON.parse(json) as Value) : undefined;
}

export function writeRow(key: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  return AsyncStorage.setItem(ROOT + key, `${checksum(json)}:${json}`);
}

export async function rowNames(folder: string): Promise<string[]> {
  const prefix = ROOT + folder;
  return (await AsyncStorage.getAllKeys()).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
}

export async function removeRows(folder: string, matches: (name: string) => boolean = () => true): Promise<void> {
  const keys = (await rowNames(folder)).filter(matches).map((name) => ROOT + folder + name);
  if (keys.length) await AsyncStorage.multiRemove(keys);
}

/** A zustand store as one row. On a full phone it still holds until the app closes. */
export const rowStorage = <State>(ended?: AbortSignal): PersistStorage<State> => ({
  getItem: (key) => readRow<State>(key).then((state) => (state ? { state } : null)),
  setItem: (key, { state }) => ended?.aborted || writeRow(key, state).catch(logError),
  removeItem: (key) => AsyncStorage.removeItem(ROOT + key),
});
