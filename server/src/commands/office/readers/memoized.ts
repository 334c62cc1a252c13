/** A month's file repeats the same few dates, times and codes many thousands of times. */
export function memoized<Result>(read: (text: string) => Result) {
  const results = new Map<string, Result>();
  return (text: string) => results.get(text) ?? (results.set(text, read(text)).get(text) as Result);
}
