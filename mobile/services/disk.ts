import checksum from '@emotion/hash';
import AsyncStorage from '@react-native-async-storage/async-storage';

const ROOT = 'crewsched/1/';

/** Everything under this folder goes at sign-out. */
export const CACHE_FOLDER = 'cache/';

export const cacheFolderOf = (userId: string) => `${CACHE_FOLDER}${encodeURIComponent(userId)}/`;

/** A row that is missing, unreadable or altered reads as undefined, and is fetched again. */
export async function readRow<Value>(key: string): Promise<Value | undefined> {
  const row = (await AsyncStorage.getItem(ROOT + key).catch(() => null)) ?? '';
  const colon = row.indexOf(':');
  const json = row.slice(colon + 1);
  return colon > 0 && row.slice(0, colon) === checksum(json) ? (JSON.parse(json) as Value) : undefined;
}

export function writeRow(key: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  return AsyncStorage.setItem(ROOT + key, `${checksum(json)}:${json}`);
}

export async function removeRows(folder: string, matches: (name: string) => boolean = () => true): Promise<void> {
  const prefix = ROOT + folder;
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(prefix) && matches(key.slice(prefix.length)),
  );
  if (keys.length) await AsyncStorage.multiRemove(keys);
}
