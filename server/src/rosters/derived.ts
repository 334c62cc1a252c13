// The fields of a day that the server works out. None of them is content, so none ever needs approval.
import type { DutyDay, Job } from '@crewsched/core';
import { offsetAt } from '../zones/offsets';

export type PlainJob = Omit<Job, 'startOffsetMin' | 'endOffsetMin'>;
export type PlainDay = Omit<DutyDay, 'reportOffsetMin' | 'releaseOffsetMin' | 'hasMemo' | 'jobs'> & {
  jobs: PlainJob[];
};

export const flightIdsOf = ({ jobs }: PlainDay) => [...new Set(jobs.flatMap(({ flightId }) => flightId ?? []))];

export function derive(day: PlainDay, baseZone: () => string, flightsWithMemo: ReadonlySet<string>): DutyDay {
  const { jobs, reportUtc, releaseUtc } = day;
  return {
    ...day,
    jobs: jobs.map((job) => ({
      ...job,
      startOffsetMin: offsetAt(job.depTz, job.startUtc),
      endOffsetMin: offsetAt(job.arrTz, job.endUtc),
    })),
    reportOffsetMin: reportUtc ? offsetAt(jobs.at(0)?.depTz ?? baseZone(), reportUtc) : null,
    releaseOffsetMin: releaseUtc ? offsetAt(jobs.at(-1)?.arrTz ?? baseZone(), releaseUtc) : null,
    hasMemo: jobs.some(({ flightId }) => flightId !== null && flightsWithMemo.has(flightId)),
  };
}
