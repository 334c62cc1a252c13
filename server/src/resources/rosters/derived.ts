// The fields of a day that the server works out. None of them is content, so none ever needs approval.
import { flightKey, placeOfStep, type DayStepKind, type DutyDay, type Job } from '@crewsched/core';
import { offsetAt } from '../../platform/zones/offsets';
import { statusBetween, type StoredStatus } from './flights/status-store';

export type PlainJob = Omit<Job, 'startOffsetMin' | 'endOffsetMin'>;
export type PlainDay = Omit<DutyDay, `${DayStepKind}OffsetMin` | 'hasMemo' | 'jobs'> & { jobs: PlainJob[] };

export function flightKeysOf({ jobs }: PlainDay): string[] {
  const keys = new Set<string>();
  for (const { flightId } of jobs) if (flightId) keys.add(flightKey(flightId));
  return [...keys];
}

export const placeCodesOf = (days: PlainDay[]) =>
  days.flatMap(({ jobs }) =>
    jobs.flatMap((job) => [job.depAirport, job.arrAirport].concat(job.status?.divertedTo ?? [])),
  );

/** `statuses` is by flight key. */
export const withStatuses = (day: DutyDay, statuses: ReadonlyMap<string, StoredStatus>): DutyDay => ({
  ...day,
  jobs: day.jobs.map((job) => {
    const status = job.flightId && statuses.get(flightKey(job.flightId));
    return status ? { ...job, status: statusBetween(status, job.depTz, job.arrTz) } : job;
  }),
});

export const withoutStatuses = (day: DutyDay): DutyDay => ({
  ...day,
  jobs: day.jobs.map(({ status: _status, ...job }) => job),
});

export function withDerivedFields(
  day: PlainDay,
  baseZone: () => string,
  flightsWithMemo: ReadonlySet<string>,
): DutyDay {
  const { jobs } = day;
  function offsetOf(kind: DayStepKind) {
    const utc = day[`${kind}Utc`];
    return utc ? offsetAt(placeOfStep(kind, utc, jobs)?.zone ?? baseZone(), utc) : null;
  }
  // V8 takes six times as long to add fields after a spread.
  return Object.assign({}, day, {
    jobs: jobs.map((job) =>
      Object.assign({}, job, {
        startOffsetMin: offsetAt(job.depTz, job.startUtc),
        endOffsetMin: offsetAt(job.arrTz, job.endUtc),
      }),
    ),
    pickupOffsetMin: offsetOf('pickup'),
    reportOffsetMin: offsetOf('report'),
    releaseOffsetMin: offsetOf('release'),
    hasMemo: flightKeysOf(day).some((key) => flightsWithMemo.has(key)),
  });
}
