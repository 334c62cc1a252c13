// A duty abroad can fall on a JST date beyond its own file's rows. It belongs to the file that has the date it starts on.
import { addDays, dateAt, inRange, jobStart, stepOf, type DayInput, type DutyDay } from '@crewsched/core';
import type { PersonRoster } from '../import/person-roster';
import { FIXED_OFFSETS, type TimeBasis } from '../import/read-roster';
import { readSentRoster, type Client } from './client';
import { remark } from './output';

type StoredDuty = DutyDay & { rowDate: string };

/** The stored days that have jobs, each with the date on which it starts by the file's clock. */
const withRowDates = (days: DutyDay[], times: TimeBasis): StoredDuty[] =>
  days.flatMap((day) => {
    const [firstJob] = day.jobs;
    if (!firstJob) return [];
    const begins = stepOf(day, 'report') ?? jobStart(firstJob);
    return { ...day, rowDate: dateAt(Date.parse(begins.utc), FIXED_OFFSETS[times] ?? begins.offsetMin) };
  });

const sharesFlight = (a: DayInput, b?: DayInput) =>
  a.jobs.some(({ flightNo }) => flightNo && b?.jobs.some((job) => job.flightNo === flightNo));

/** Whether a stored duty just outside the range is one that the file has dropped, or has retimed onto `edgeDay`. */
function isReplaced(duty: StoredDuty, { rowRange, countsBack }: PersonRoster, edgeDay?: DayInput): boolean {
  if (!inRange(duty.rowDate, rowRange)) return false;
  return sharesFlight(duty, edgeDay) || (duty.rowDate !== duty.date && !countsBack);
}

/** Moves each end of the range in, to keep another file's duty, or out, to remove one of this file's own. */
export async function settleEdges(office: Client, roster: PersonRoster, times: TimeBasis): Promise<PersonRoster> {
  if (times === 'jst') return roster;
  const { id } = roster.person;
  const settled = { ...roster };

  for (const end of ['from', 'to'] as const) {
    const outwards = end === 'from' ? -1 : 1;
    const edge = roster[end];
    const pair = { from: edge, to: edge, [end]: addDays(edge, outwards) };
    const stored = withRowDates(await readSentRoster(office, id, pair), times);
    const [onEdge, beyond] = [stored.find(({ date }) => date === edge), stored.find(({ date }) => date !== edge)];
    const edgeDay = roster.days.find(({ date }) => date === edge);

    if (onEdge && !inRange(onEdge.rowDate, roster.rowRange) && !edgeDay?.jobs.length) {
      settled[end] = addDays(edge, -outwards);
      remark(`${id} keeps the duty on ${edge}. To replace it, include ${onEdge.rowDate}, on which it starts.`);
    } else if (beyond && isReplaced(beyond, roster, edgeDay)) {
      settled[end] = beyond.date;
      remark(
        `${id} no longer has the duty on ${beyond.date}, since the file covers ${beyond.rowDate}, when it starts.`,
      );
    }
  }
  return settled;
}
