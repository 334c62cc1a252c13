// Which legs and other jobs go, come or alter.
import type { Comparison } from '../comparison';
import type { JobField } from '../content';
import type { DutyDay } from '../contract';
import { minutesBetween } from '../dates';
import type { Duty } from '../duty';
import { groupBy } from '../lists';
import type { DatedJob, JobPair } from '../pairing';
import { SMALL_SHIFT_MIN, between, type Impact } from './impact';

const timingOf = (items: DatedJob[]) =>
  between(
    items.map(({ date }) => date),
    ...items.flatMap(({ startMs, job }) => [startMs, Date.parse(job.endUtc)]),
  );

function alterations({ before, after, fields }: JobPair, isCoveredByDutyShift: boolean): Impact[] {
  const differs = (...wanted: JobField[]) => wanted.some((field) => fields.includes(field));
  const isRerouted = differs('depAirport', 'arrAirport');
  const isReplaced = differs('flightNo') || (differs('jobCode') && !after.job.flightNo);
  const isRetimed = differs('startUtc', 'endUtc');
  const kinds = [
    isRerouted && 'rerouted',
    differs('deadhead') && 'deadhead',
    isReplaced && 'replaced',
    isRetimed && !isRerouted && !isReplaced && !isCoveredByDutyShift && 'retimed',
    differs('place') && 'venue',
    differs('depTz', 'arrTz') && !isRerouted && !isRetimed && 'clock',
  ] as const;
  return kinds.flatMap((kind) =>
    kind ? { kind, before: before.job, after: after.job, ...timingOf([after, before]) } : [],
  );
}

/** `told` are the impacts found so far. A duty that comes or goes whole names its own jobs. */
export function jobImpacts({ jobs, whereabouts }: Comparison, told: Impact[]): Impact[] {
  const dutiesOf = (...kinds: Impact['kind'][]) =>
    new Map<DutyDay, Duty>(
      told.flatMap((impact) =>
        kinds.includes(impact.kind) && 'duty' in impact ? [[impact.duty.day, impact.duty]] : [],
      ),
    );
  const shifted = dutiesOf('shift');

  /** The duty's own shift has given each time that moved by much. */
  function isCoveredByDutyShift({ before, after }: JobPair) {
    const duty = shifted.get(after.day);
    const isSmall = (edge: 'startUtc' | 'endUtc') =>
      Math.abs(minutesBetween(before.job[edge], after.job[edge])) < SMALL_SHIFT_MIN;
    return (
      duty !== undefined &&
      (duty.start.job === after.job || isSmall('startUtc')) &&
      (duty.end.job === after.job || isSmall('endUtc'))
    );
  }

  // Some offices give a day off a job, which is no work.
  const workDays = new Set([...whereabouts.before.duties, ...whereabouts.after.duties].map(({ day }) => day));
  const listed = (kind: 'jobsRemoved' | 'jobsAdded', items: DatedJob[], whole: Map<DutyDay, Duty>) =>
    [...groupBy(items, ({ day }) => day)].flatMap(([day, group]): Impact[] =>
      whole.has(day) || !workDays.has(day) ? [] : [{ kind, jobs: group.map(({ job }) => job), ...timingOf(group) }],
    );
  return [
    ...jobs.pairs.flatMap((pair) => (pair.fields.length ? alterations(pair, isCoveredByDutyShift(pair)) : [])),
    ...listed('jobsRemoved', jobs.removed, dutiesOf('dutyRemoved')),
    ...listed('jobsAdded', jobs.added, dutiesOf('dutyAdded')),
  ];
}
