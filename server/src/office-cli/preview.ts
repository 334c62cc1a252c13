// What --dry-run prints.
import {
  clockText,
  datesIn,
  anythingDiffers,
  jobEnd,
  jobStart,
  readClock,
  stepOf,
  type DutyDay,
  type Moment,
  type RosterPreview,
  type ZoneMode,
} from '@crewsched/core';
import { counted } from './output';
import type { TimeBasis } from '../import/read-roster';

export const ZONE_MODE: Record<TimeBasis, ZoneMode> = { local: 'LCL', utc: 'UTC', jst: 'JST' };

function describeDay(day: DutyDay | null | undefined, mode: ZoneMode): string {
  if (!day) return '(no duty)';
  const time = (moment: Moment) => clockText(readClock(moment, mode, day.date));
  const [report, release] = [stepOf(day, 'report'), stepOf(day, 'release')];
  const jobs = day.jobs.map((job) => {
    const name = [job.jobCode, job.flightNo, job.aircraftType, job.deadhead && '(deadhead)'].filter(Boolean).join(' ');
    return `${name} ${job.depAirport} ${time(jobStart(job))} → ${job.arrAirport} ${time(jobEnd(job))}`;
  });
  return [
    day.dutyCode,
    day.tripId && `trip ${day.tripId}`,
    report && `report ${time(report)}`,
    ...jobs,
    release && `release ${time(release)}`,
    day.passportRequired && 'passport',
    day.mealProvided && 'meal',
  ]
    .filter(Boolean)
    .join(' | ');
}

/** Empty where the person would see nothing new. */
export function describePreview(
  { publishedDays, corrections, change, superseded }: RosterPreview,
  times: TimeBasis,
): string[] {
  const describe = (day: DutyDay | null | undefined) => describeDay(day, ZONE_MODE[times]);
  const wasAndNow = ({ date, before, after }: { date: string; before?: DutyDay | null; after?: DutyDay | null }) => [
    `    ${date}  was  ${describe(before)}`,
    `                now  ${describe(after)}`,
  ];
  const section = (title: string, lines: string[]) => (lines.length > 0 ? [`  ${title}`, ...lines] : []);

  const changedDays = change
    ? datesIn({ from: change.fromDate, to: change.toDate })
        .map((date) => ({
          date,
          before: change.before.find((day) => day.date === date),
          after: change.after.find((day) => day.date === date),
        }))
        .filter(({ before, after }) => anythingDiffers(before ? [before] : [], after ? [after] : []))
    : [];
  return [
    ...section(
      'Published at once:',
      publishedDays.map((day) => `    ${day.date}  ${describe(day)}`),
    ),
    ...section('Corrected in place, since these days are over:', corrections.flatMap(wasAndNow)),
    ...section('A change to approve:', changedDays.flatMap(wasAndNow)),
    ...section(
      `${change ? 'It replaces' : 'Withdraws'} ${counted(superseded.length, 'pending change')}:`,
      superseded.map((id) => `    ${id}`),
    ),
  ];
}
