/** A month's file repeats the same few dates, times and codes many thousands of times. */
export function memoized<Result, Key = string>(read: (key: Key) => Result) {
  const results = new Map<Key, Result>();
  return (key: Key) => results.get(key) ?? (results.set(key, read(key)).get(key) as Result);
}
