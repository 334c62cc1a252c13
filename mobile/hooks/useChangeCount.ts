import { useState } from 'react';

/** Goes up whenever the value is another one, even an equal one, and so makes a key for it. */
export function useChangeCount(value: unknown): number {
  const [last, setLast] = useState({ value, count: 0 });
  if (last.value !== value) setLast({ value, count: last.count + 1 });
  return last.count;
}
