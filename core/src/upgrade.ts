// Brings days stored in format 1 up to date, in the server's database and on the phone alike.
import type { DutyDay, Job, ScheduleChange } from './contract';
import { stepsOf } from './duty';
import { withOwnFlightIds } from './jobs';

/** It had no pick-up, hotel, note or venue. */
export type Format1Day = Omit<DutyDay, 'pickupUtc' | 'pickupOffsetMin' | 'stay' | 'note' | 'jobs'> & {
  jobs: Omit<Job, 'place'>[];
};

export function upgradeDay(stored: Format1Day | DutyDay): DutyDay {
  if ('pickupUtc' in stored) return stored;
  const jobs = withOwnFlightIds([stored]).flatMap((day) => day.jobs.map((job) => ({ ...job, place: null })));
  const day = { ...stored, pickupUtc: null, pickupOffsetMin: null, stay: null, note: null, jobs };

  // Format 1 put the report at the first job and the release at the last, which is not always where they are.
  const steps = stepsOf(day);
  function offsetOf(kind: 'report' | 'release', formerAirport: string | undefined) {
    const airport = steps.find((step) => step.kind === kind)?.airport;
    const jobThere = airport === formerAirport ? undefined : steps.find((step) => step.job && step.airport === airport);
    return jobThere?.offsetMin ?? stored[`${kind}OffsetMin`];
  }
  return {
    ...day,
    reportOffsetMin: offsetOf('report', jobs[0]?.depAirport),
    releaseOffsetMin: offsetOf('release', jobs.at(-1)?.arrAirport),
  };
}

export const upgradeChange = (
  stored: Omit<ScheduleChange, 'before' | 'after'> & Record<'before' | 'after', (Format1Day | DutyDay)[]>,
): ScheduleChange => ({ ...stored, before: stored.before.map(upgradeDay), after: stored.after.map(upgradeDay) });
