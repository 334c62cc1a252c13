// The words for a duty's steps and places, shared by cards, summaries, the top panel and the calendar file.
import {
  readClock,
  travels,
  type Job,
  type Moment,
  type RosterContext,
  type Step,
  type ZoneMode,
} from '@crewsched/core';
import { fullDate, zoneLabel } from './format';
import { currentLanguage, t } from './i18n';

export const jobName = (job: Job) => job.flightNo ?? job.jobCode;

export function cityName(airport: string, context: RosterContext): string {
  const place = context.placeOf(airport);
  return (currentLanguage() === 'ja' && place?.cityJa) || place?.city || airport;
}

export function airportWithCity(airport: string, context: RosterContext): string {
  const city = cityName(airport, context);
  return city === airport ? airport : t('duty.airportInCity', { airport, city });
}

export const stayLabel = ({ airport }: { airport: string }, context: RosterContext) =>
  t('duty.stayIn', { city: cityName(airport, context) });

/** Within a sentence: "report 07:30", or "CS053 departs 10:00". */
export function stepPhrase({ kind, job }: Step, time: string): string {
  if (kind !== 'jobStart' && kind !== 'jobEnd') return t(`step.${kind}`, { time });
  const verb = job && travels(job) ? (kind === 'jobStart' ? 'departs' : 'arrives') : kind;
  return t(`step.${verb}`, { name: job && jobName(job), time });
}

/** On its own: "Report 07:30". */
export const stepLabel = (step: Step, time: string) =>
  step.kind === 'jobStart' || step.kind === 'jobEnd' ? stepPhrase(step, time) : t(`duty.${step.kind}At`, { time });

/** How a sentence gives its times. */
export interface TimeStyle {
  mode: ZoneMode;
  /** The date that the sentence has already named. A time on any other names its own. */
  date?: string;
  nameDate?(date: string): string;
}

/** "07:30 JST", or "Thu 11, 00:30 JST". */
export function timePhrase(moment: Moment, style: TimeStyle, zone = zoneLabel(moment, style.mode)): string {
  const { date, time } = readClock(moment, style.mode);
  const { nameDate = fullDate } = style;
  return date === style.date ? `${time} ${zone}` : t('time.dateAndTime', { date: nameDate(date), time, zone });
}

/** "07:30 JST at HND". A pick-up is from a hotel or home, so its airport is not named. */
export function timeAndPlace(step: Step, style: TimeStyle): string {
  if (!step.airport || step.kind === 'pickup') return timePhrase(step, style);
  const time = timePhrase(step, style, style.mode === 'LCL' ? t('time.local') : undefined);
  return t('time.atPlace', { time, airport: step.airport });
}

/** "pick-up 07:00 JST, report 08:15 JST at JFK" */
export const callsPhrase = (calls: Step[], style: TimeStyle) =>
  calls
    .map((call, index) => {
      const earlier = calls[index - 1];
      const date = earlier ? readClock(earlier, style.mode).date : style.date;
      return stepPhrase(call, timeAndPlace(call, { ...style, date }));
    })
    .join(t('common.comma'));
