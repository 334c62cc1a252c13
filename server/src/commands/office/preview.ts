// What --dry-run prints.
import {
  anythingDiffers,
  clockText,
  daysByDate,
  jobEnd,
  readClock,
  stepsOf,
  type DutyDay,
  type Moment,
  type RosterPreview,
  type Step,
  type ZoneMode,
} from '@crewsched/core';
import { counted } from './output';
import type { TimeBasis } from './readers/read-roster';

export const ZONE_MODE: Record<TimeBasis, ZoneMode> = { local: 'LCL', utc: 'UTC', jst: 'JST' };

function describeStep(step: Step, time: (moment: Moment) => string): string {
  const { kind, job } = step;
  if (!job) return `${kind === 'pickup' ? 'pick-up' : kind} ${time(step)}`;
  const route = `${job.depAirport} ${time(step)} → ${job.arrAirport} ${time(jobEnd(job))}`;
  return [
    job.jobCode,
    job.flightNo,
    job.aircraftType,
    job.deadhead && '(deadhead)',
    route,
    job.place && `at ${job.place}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function describeDay(day: DutyDay, mode: ZoneMode): string {
  const { stay, note } = day;
  const time = (moment: Moment) => clockText(readClock(moment, mode, day.date));
  const steps = stepsOf(day).filter(({ kind }) => kind !== 'jobEnd');
  return [
    day.dutyCode,
    day.tripId && `trip ${day.tripId}`,
    ...steps.map((step) => describeStep(step, time)),
    day.passportRequired && 'passport',
    day.mealProvided && 'meal',
    stay && `hotel ${[stay.hotel, stay.phone, stay.address].filter(Boolean).join(', ')}`,
    note && `note ${note}`,
  ]
    .filter(Boolean)
    .join(' | ')
    .replace(/[\r\n]+/g, ' / ');
}

/** Puts the label before the first line, and aligns the rest under it. */
const labelled = (label: string, lines: string[]) =>
  lines.map((line, index) => `${index === 0 ? label : ' '.repeat(label.length)}  ${line}`);

const section = (title: string, lines: string[]) =>
  lines.length > 0 ? [`  ${title}`, ...lines.map((line) => `    ${line}`)] : [];

/** Empty where the person would see nothing new. */
export function describePreview(
  { publishedDays, corrections, change, superseded }: RosterPreview,
  times: TimeBasis,
): string[] {
  const describe = (days: DutyDay[]) =>
    days.length > 0 ? days.map((day) => describeDay(day, ZONE_MODE[times])) : ['(no duty)'];
  const wasAndNow = (before: DutyDay[], after: DutyDay[]) =>
    [...daysByDate([...before, ...after]).keys()].sort().flatMap((date) => {
      const was = before.filter((day) => day.date === date);
      const now = after.filter((day) => day.date === date);
      if (!anythingDiffers(was, now)) return [];
      return labelled(date, [...labelled('was', describe(was)), ...labelled('now', describe(now))]);
    });
  const corrected = (side: 'before' | 'after') => corrections.flatMap((correction) => correction[side] ?? []);

  return [
    ...section(
      'Published at once:',
      [...daysByDate(publishedDays)].flatMap(([date, days]) => labelled(date, describe(days))),
    ),
    ...section(
      'Corrected in place, since these days are over or only a hotel or note differs:',
      wasAndNow(corrected('before'), corrected('after')),
    ),
    ...section('A change to approve:', change ? wasAndNow(change.before, change.after) : []),
    ...section(`${change ? 'It replaces' : 'Withdraws'} ${counted(superseded.length, 'pending change')}:`, superseded),
  ];
}
