// The words for a duty's steps and places, shared by cards, summaries, the top panel and the calendar file.
import { readClock, travels, type Job, type Moment, type Step, type ZoneMode } from '@crewsched/core';
import type { TFunction } from 'i18next';
import { fullDate, joinFacts, zoneLabel } from './format';

export const jobName = (job: Job) => job.flightNo ?? job.jobCode;

/** Within a sentence: "report 07:30", or "CS053 departs 10:00". */
export function stepPhrase(t: TFunction, { kind, job }: Step, time: string): string {
  if (kind !== 'jobStart' && kind !== 'jobEnd') return t(`step.${kind}`, { time });
  const verb = job && travels(job) ? (kind === 'jobStart' ? 'departs' : 'arrives') : kind;
  return t(`step.${verb}`, { name: job && jobName(job), time });
}

/** On its own: "Report 07:30". */
export const stepLabel = (t: TFunction, step: Step, time: string) =>
  step.kind === 'jobStart' || step.kind === 'jobEnd' ? stepPhrase(t, step, time) : t(`duty.${step.kind}At`, { time });

/** How a sentence gives its times. */
export interface TimeStyle {
  mode: ZoneMode;
  /** The date that the sentence has already named. A time on any other names its own. */
  date?: string;
  nameDate?(date: string): string;
  /** The zone is named just beside the sentence. */
  isZoneKnown?: boolean;
}

/** "07:30 JST", or "Thu 11, 00:30 JST". */
export function timePhrase(
  t: TFunction,
  moment: Moment,
  style: TimeStyle,
  zone = zoneLabel(t, moment, style.mode),
): string {
  const { date, time } = readClock(moment, style.mode);
  const day = date !== style.date && (style.nameDate?.(date) ?? fullDate(t, date));
  return joinFacts([day ? t('time.dayAndTime', { day, time }) : time, !style.isZoneKnown && zone], ' ');
}

/** "07:30 JST at HND". A pick-up is from a hotel or home, so its airport is not named. */
export function timeAndPlace(t: TFunction, step: Step, style: TimeStyle): string {
  if (!step.airport || step.kind === 'pickup') return timePhrase(t, step, style);
  const time = timePhrase(t, step, style, style.mode === 'LCL' ? t('time.local') : undefined);
  return t('time.atPlace', { time, airport: step.airport });
}

/** "pick-up 07:00 JST, report 08:15 JST at JFK" */
export const callsPhrase = (t: TFunction, calls: Step[], style: TimeStyle) =>
  calls
    .map((call, index) => {
      const earlier = calls[index - 1];
      const date = earlier ? readClock(earlier, style.mode).date : style.date;
      return stepPhrase(t, call, timeAndPlace(t, call, { ...style, date }));
    })
    .join(t('common.comma'));
