// Brings what earlier releases stored up to date, in the server's database and on the phone alike.
import type { DutyDay, Job, ScheduleChange } from './contract';
import { stepOf, stepsOf } from './duty';
import { isDeadheadCode, withOwnFlightIds } from './jobs';
import { leastBy } from './lists';

/** It had no pick-up, hotel, note or venue. */
export type Format1Day = Omit<DutyDay, 'pickupUtc' | 'pickupOffsetMin' | 'stay' | 'note' | 'jobs'> & {
  jobs: Omit<Job, 'place'>[];
};

/** Format 1 stored false where the flag was left out. Kept so, the same roster sent again would raise a change. */
const upgradeJob = (job: Omit<Job, 'place'>): Job => ({
  ...job,
  place: null,
  deadhead: job.deadhead || isDeadheadCode(job.jobCode),
});

export function upgradeDay(stored: Format1Day | DutyDay): DutyDay {
  if ('pickupUtc' in stored) return stored;
  const jobs = withOwnFlightIds([stored]).flatMap((day) => day.jobs.map(upgradeJob));
  const day = { ...stored, pickupUtc: null, pickupOffsetMin: null, stay: null, note: null, jobs };

  // Format 1 put the report at the first job and the release at the last, which is not always where they are.
  function offsetOf(kind: 'report' | 'release', formerAirport: string | undefined) {
    const step = stepOf(day, kind);
    if (!step?.airport || step.airport === formerAirport) return stored[`${kind}OffsetMin`];
    const jobStepsThere = stepsOf(day).filter(({ job, airport }) => job && airport === step.airport);
    return (leastBy(jobStepsThere, ({ epochMs }) => Math.abs(epochMs - step.epochMs)) ?? step).offsetMin;
  }
  return {
    ...day,
    reportOffsetMin: offsetOf('report', jobs[0]?.depAirport),
    releaseOffsetMin: offsetOf('release', jobs.at(-1)?.arrAirport),
  };
}

/** Releases up to 0.2.0 kept none of these. */
type ChangeHistory = Pick<ScheduleChange, 'reasons' | 'seenAt' | 'recordedAt' | 'lastRead'>;

type StoredChange = Omit<ScheduleChange, 'before' | 'after' | keyof ChangeHistory> &
  Record<'before' | 'after', (Format1Day | DutyDay)[]> &
  Partial<ChangeHistory>;

export const upgradeChange = (stored: StoredChange): ScheduleChange => ({
  reasons: [{ issuedAt: stored.issuedAt, issuedBy: stored.issuedBy, reason: stored.reason }],
  seenAt: null,
  recordedAt: null,
  lastRead: null,
  ...stored,
  before: stored.before.map(upgradeDay),
  after: stored.after.map(upgradeDay),
});
