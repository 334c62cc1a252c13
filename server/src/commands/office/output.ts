import { inJapan, readClock, sum } from '@crewsched/core';

const PROGRESS_EVERY_MS = 2000;
const CALLS_AT_ONCE = 4;

/** Names and codes come from files and servers, and must not be able to move the cursor or recolour a terminal. */
export const printable = (text: string) => text.replace(/[^\P{Cc}\n]|[\u202A-\u202E\u2066-\u2069]/gu, '\uFFFD');

export const print = (text: string) => console.log(printable(text));

/** For the person at the terminal, so that redirected output holds only the result. */
export const remark = (text: string) => console.error(printable(text));

export const counted = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

export const countedPeople = (count: number) => counted(count, 'person', 'people');

/** Empty for none. */
export function inJst(instant: string | null): string {
  if (!instant) return '';
  const { date, time } = readClock(inJapan(instant), 'JST');
  return `${date} ${time}`;
}

/**
 * Works on a few items at a time, prints each one's lines in the items' order, and reports progress on a long run.
 * The first failure stops it, once the calls under way have ended and been printed.
 */
export async function forEachWithProgress<Item>(
  label: string,
  items: Item[],
  work: (item: Item) => Promise<string[]>,
  { atOnce = CALLS_AT_ONCE, sizeOf = () => 1 }: { atOnce?: number; sizeOf?: (item: Item) => number } = {},
) {
  const underWay: Promise<string[]>[] = [];
  const failures: unknown[] = [];
  let done = 0;
  async function printOldest() {
    const lines = (await underWay.shift()) ?? [];
    if (lines.length > 0) print(lines.join('\n'));
    done++;
  }

  const sizes = items.map(sizeOf);
  const progress = setInterval(
    () => remark(`${label} ${sum(sizes.slice(0, done))} of ${sum(sizes)}`),
    PROGRESS_EVERY_MS,
  );
  for (const item of items) {
    if (underWay.length === atOnce) await printOldest();
    if (failures.length > 0) break;
    underWay.push(
      work(item).catch((error: unknown) => {
        failures.push(error);
        return [];
      }),
    );
  }
  while (underWay.length > 0) await printOldest();
  clearInterval(progress);
  if (failures.length > 0) throw failures[0];
}
