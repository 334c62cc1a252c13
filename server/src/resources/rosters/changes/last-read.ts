// What a person last read of the changes that another one replaces.
import { compareText, datesIn, inRange, rangeOf, type LastRead, type ScheduleChange } from '@crewsched/core';
import { withoutStatuses } from '../derived';
import { rangesOf } from '../ranges';

/** The change itself if it was read, and then what was read before it. */
function readingsOf(change: ScheduleChange): LastRead[] {
  const { seenAt, after, lastRead } = change;
  const own = seenAt === null ? null : { seenAt, ranges: [rangeOf(change)], days: after.map(withoutStatuses) };
  return [own, lastRead].filter((reading) => reading !== null);
}

const overlay = (earlier: LastRead, later: LastRead): LastRead => ({
  seenAt: later.seenAt,
  ranges: rangesOf([...earlier.ranges, ...later.ranges].flatMap(datesIn)),
  days: earlier.days
    .filter(({ date }) => !later.ranges.some((range) => inRange(date, range)))
    .concat(later.days)
    .sort((a, b) => compareText(a.date, b.date)),
});

/** `replaced` is oldest first. A look after the replacement itself was seen is a look at history, and does not count. */
export function lastReadOf(replaced: ScheduleChange[], replacementSeenAt: string | null = null): LastRead | null {
  const counts = ({ seenAt }: LastRead) => replacementSeenAt === null || seenAt <= replacementSeenAt;
  const readings = replaced
    .flatMap((change) => readingsOf(change).find(counts) ?? [])
    .sort((a, b) => compareText(a.seenAt, b.seenAt));
  return readings.length > 0 ? readings.reduce(overlay) : null;
}
