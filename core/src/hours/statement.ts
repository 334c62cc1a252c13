// Each stretch of time that counts towards a total. Totals, windows and the statement all add these up.
import { isOperatedLeg, isStandbyJob, type RosterContext } from '../context';
import type { DutyDay, Job } from '../contract';
import { minutesBetween } from '../dates';
import { dutiesIn, type Duty } from '../duty';
import { leastBy, sum } from '../lists';
import { isWaiting } from '../standby';

export const TIME_CATEGORIES = ['FLIGHT', 'DUTY', 'DEADHEAD', 'STANDBY'] as const;
export type TimeCategory = (typeof TIME_CATEGORIES)[number];

interface Stretch {
  startUtc: string;
  endUtc: string;
  /** A duty's is `actual` where it runs on to a flight's actual arrival. */
  basis: 'planned' | 'actual' | 'cancelled';
}

/** It counts wholly on the date of its day. */
export interface TimeEntry extends Stretch {
  category: TimeCategory;
  minutes: number;
  day: DutyDay;
  /** As flown, so a diverted leg ends where it landed. */
  job?: Job;
}

const toEntry = (category: TimeCategory, day: DutyDay, stretch: Stretch, job?: Job): TimeEntry => ({
  ...stretch,
  minutes: stretch.basis === 'cancelled' ? 0 : minutesBetween(stretch.startUtc, stretch.endUtc),
  category,
  day,
  job,
});

function categoryOf(job: Job, day: DutyDay, context: RosterContext): TimeCategory | undefined {
  if (job.deadhead) return 'DEADHEAD';
  if (isOperatedLeg(job, context)) return 'FLIGHT';
  return isStandbyJob(job, day, context) ? 'STANDBY' : undefined;
}

/** Actual times count only as a pair: a late departure with the planned arrival would shorten the flight. */
function jobEntry(category: TimeCategory, day: DutyDay, job: Job): TimeEntry {
  const { atdUtc, ataUtc, cancelled, divertedTo } = job.status ?? {};
  if (atdUtc && ataUtc && !cancelled) {
    const flown = { ...job, arrAirport: divertedTo ?? job.arrAirport };
    return toEntry(category, day, { startUtc: atdUtc, endUtc: ataUtc, basis: 'actual' }, flown);
  }
  const { startUtc, endUtc } = job;
  return toEntry(category, day, { startUtc, endUtc, basis: cancelled ? 'cancelled' : 'planned' }, job);
}

/** The duty, followed by its legs, deadheads and standby. */
export function entriesOf(duty: Duty, context: RosterContext): TimeEntry[] {
  const { day, start, end } = duty;
  const ofJobs = day.jobs.flatMap((job) => {
    const category = categoryOf(job, day, context);
    return category ? jobEntry(category, day, job) : [];
  });
  const planned: Stretch = { startUtc: start.utc, endUtc: end.utc, basis: 'planned' };
  const { endUtc, basis } = leastBy([planned, ...ofJobs], (stretch) => -Date.parse(stretch.endUtc)) ?? planned;
  const isBareStandby = day.jobs.length === 0 && isWaiting(duty, context);
  return [
    toEntry('DUTY', day, { ...planned, endUtc, basis }),
    ...(isBareStandby ? [toEntry('STANDBY', day, planned)] : ofJobs),
  ];
}

export const statementOf = (days: DutyDay[], context: RosterContext) =>
  dutiesIn(days, context).flatMap((duty) => entriesOf(duty, context));

export const minutesIn = (entries: TimeEntry[], category: TimeCategory) =>
  sum(entries.map((entry) => (entry.category === category ? entry.minutes : 0)));
